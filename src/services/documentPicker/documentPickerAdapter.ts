import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker } from './types';

export function createDocumentPickerAdapter(): DocumentPicker {
  return {
    async pickFile() {
      try {
        const [{ uri }] = await pick();
        const [copy] = await keepLocalCopy({
          files: [{ uri, fileName: 'document' }],
          destination: 'cachesDirectory',
        });
        if (copy.status === 'error') {
          throw new Error('keepLocalCopy could not copy the selected file.');
        }
        return decodeURIComponent(copy.localUri.replace('file://', ''));
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
