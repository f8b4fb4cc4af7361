import type { DocumentPicker } from '../src/services/documentPicker/types';
import type { FakeFileSystem } from './fileSystem.fake';

export function createFakeDocumentPicker(
  fileSystem: FakeFileSystem,
): DocumentPicker {
  void fileSystem;
  return { pickFile: async () => null };
}
