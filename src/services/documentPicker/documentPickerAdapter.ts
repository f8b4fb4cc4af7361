import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker } from './types';

async function copyDocument(
  uri: string,
  destinationPath: string,
): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy could not copy the selected document.');
  }
  // keepLocalCopy creates a randomly named directory for each copy.
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    await moveFile(copyPath, destinationPath);
  } finally {
    await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export function createDocumentPickerAdapter(): DocumentPicker {
  return {
    async pickFile() {
      try {
        const [{ uri, size }] = await pick();
        return {
          // iOS has already copied the file. Without a size, the caller takes
          // over that copy with saveCopy, and removes it if it is too large.
          byteCount: uri.startsWith('file:') ? null : size,
          saveCopy: destinationPath => copyDocument(uri, destinationPath),
        };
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
