import type { Ocr } from '../src/services/ocr/types';
import type { FakeFileSystem } from './fileSystem.fake';

export interface FakeOcr extends Ocr {
  /** The duration of each recognition. */
  delayMs: number;
  /** Recognition rejects for an image with one of these contents. */
  failingTexts: Set<string>;
  /** If set, every other language finds no text. */
  requiredLanguage: string | null;
  requests: { text: string; language: string }[];
}

/** Recognizes an image file's content as its text. */
export function createFakeOcr(fileSystem: FakeFileSystem): FakeOcr {
  const ocr: FakeOcr = {
    delayMs: 0,
    failingTexts: new Set(),
    requiredLanguage: null,
    requests: [],
    getLanguages: async () => ['en-US', 'de-DE', 'es-ES', 'zh-Hans'],
    async recognize(imageUri, language) {
      const text = fileSystem.files.get(imageUri.replace('file://', ''));
      if (typeof text !== 'string') {
        throw new Error(`No image at imageUri ${imageUri}`);
      }
      ocr.requests.push({ text, language });
      if (ocr.delayMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, ocr.delayMs));
      }
      if (ocr.failingTexts.has(text)) {
        throw new Error(`Recognition failed for imageUri ${imageUri}`);
      }
      return (ocr.requiredLanguage ?? language) === language ? text : '';
    },
  };
  return ocr;
}
