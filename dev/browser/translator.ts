import type { Translator } from '../../src/services/translator/types';
import { createFakeTranslator } from '../../test/translator.fake';

export function createBrowserTranslator(): Translator {
  return createFakeTranslator();
}
