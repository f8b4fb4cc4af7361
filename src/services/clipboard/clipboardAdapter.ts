import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Clipboard } from './types';

// On Android, setString hides the exception thrown for a text that exceeds the
// Binder transaction limit, so a longer text is read back.
const MAX_UNVERIFIED_LENGTH = 50_000;

export function createClipboardAdapter(): Clipboard {
  return {
    async setText(text) {
      NativeClipboard.setString(text);
      if (
        Platform.OS === 'android' &&
        text.length > MAX_UNVERIFIED_LENGTH &&
        (await NativeClipboard.getString()) !== text
      ) {
        throw new Error(
          `The clipboard rejected text of length ${text.length}.`,
        );
      }
    },
  };
}
