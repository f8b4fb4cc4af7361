import type { Ocr } from '../src/services/ocr/types';
import type { FakeFileSystem } from './fileSystem.fake';

export function createFakeOcr(fileSystem: FakeFileSystem): Ocr {
  return {
    getLanguages: async () => ['en-US'],
    recognize: async imageUri => String(fileSystem.files.get(imageUri)),
  };
}
