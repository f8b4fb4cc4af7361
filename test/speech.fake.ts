import type { Speech } from '../src/services/speech/types';

export function createFakeSpeech(): Speech {
  return {
    getLanguages: async () => [{ tag: 'en-US', availability: 'installed' }],
  };
}
