import Share from 'react-native-share';
import { getFileUri } from '../../utils/fileUri';
import type { ShareSheet } from './types';

export function createShareSheetAdapter(): ShareSheet {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    async shareFile(path, mimeType) {
      const { success } = await Share.open({
        url: getFileUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      return { isShared: success };
    },
  };
}
