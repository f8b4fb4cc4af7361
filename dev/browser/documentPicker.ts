import type { DocumentPicker } from '../../src/services/documentPicker/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { chooseFiles } from './chooseFiles';

export function createBrowserDocumentPicker(
  fileSystem: FakeFileSystem,
): DocumentPicker {
  return {
    async pickFile() {
      const [file] = await chooseFiles();
      if (!file) {
        return null;
      }
      return {
        byteCount: file.size,
        async saveCopy(destinationPath) {
          const content = new Uint8Array(await file.arrayBuffer());
          fileSystem.files.set(destinationPath, content);
        },
      };
    },
  };
}
