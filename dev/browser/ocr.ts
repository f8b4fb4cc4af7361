import type { Ocr } from '../../src/services/ocr/types';

export function createBrowserOcr(): Ocr {
  return {
    getLanguages: async () => ['en-US'],
    recognize: () => Promise.reject(new Error('Not implemented.')),
  };
}
