import type { Translator } from '../../src/services/translator/types';
import {
  createFakeTranslator,
  type FakeTranslator,
} from '../../test/translator.fake';
import { getPreviewOption } from './previewOptions';

const OVERRIDES_BY_OPTION: Record<string, Partial<FakeTranslator>> = {
  connecting: { capabilitiesDelayMs: 15_000 },
  slow: { delayMs: 5000 },
  timeout: { outcome: 'timeout' },
  failing: { outcome: 'error' },
  unconfigured: { isConfigured: false },
};

/** Preview option: `translation=connecting|slow|timeout|failing|unconfigured`. */
export function createBrowserTranslator(): Translator {
  return createFakeTranslator({
    delayMs: 400,
    ...OVERRIDES_BY_OPTION[getPreviewOption('translation') ?? ''],
  });
}
