import type { DocumentPicker } from '../src/services/documentPicker/types';
import type { FileSystem } from '../src/services/fileSystem/types';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The file of `fileSystem` that the user selects. Null cancels the picker. */
  selectedPath: string | null;
}

export function createFakeDocumentPicker(
  fileSystem: FileSystem,
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    selectedPath: null,
    async pickFile() {
      const path = picker.selectedPath;
      if (path === null) {
        return null;
      }
      return {
        byteCount: await fileSystem.getFileSize(path),
        saveCopy: destinationPath => fileSystem.copyFile(path, destinationPath),
      };
    },
  };
  return picker;
}
