import type { Translator } from '../src/services/translator/types';

export function createFakeTranslator(): Translator {
  return { translate: async (text, _source, target) => `[${target}] ${text}` };
}
