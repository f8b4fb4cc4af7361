import type { DocumentPicker } from '../../src/services/documentPicker/types';
import { createFakeDocumentPicker } from '../../test/documentPicker.fake';
import type { FakeFileSystem } from '../../test/fileSystem.fake';

export function createBrowserDocumentPicker(
  fileSystem: FakeFileSystem,
): DocumentPicker {
  return createFakeDocumentPicker(fileSystem);
}
