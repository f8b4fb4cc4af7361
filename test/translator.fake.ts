import {
  MAX_REQUEST_LENGTH,
  TRANSLATION_TIMEOUT_MS,
  type Translator,
  type TranslatorCapabilities,
} from '../src/services/translator/types';

const LANGUAGE_TAGS =
  'ar de en es fr hi it ja ko pt pt-BR uk zh-Hans zh-Hant'.split(' ');

export interface FakeTranslator extends Translator {
  capabilities: TranslatorCapabilities;
  capabilitiesDelayMs: number;
  /** How the next calls of `translate` end. */
  outcome: 'success' | 'timeout' | 'error';
  delayMs: number;
  requests: { text: string; source: string; target: string }[];
}

async function waitForDelay(delayMs: number, signal?: AbortSignal) {
  if (delayMs === 0) {
    return;
  }
  await new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted.'));
    });
  });
}

/** Returns the text prefixed with the target code, for example "[es] Hello". */
export function createFakeTranslator(
  overrides: Partial<FakeTranslator> = {},
): FakeTranslator {
  const translator: FakeTranslator = {
    isConfigured: true,
    capabilities: {
      languages: LANGUAGE_TAGS.map(tag => ({
        tag,
        targetTags: LANGUAGE_TAGS.filter(targetTag => targetTag !== tag),
      })),
      maxRequestLength: MAX_REQUEST_LENGTH,
    },
    capabilitiesDelayMs: 0,
    outcome: 'success',
    delayMs: 0,
    requests: [],
    async getCapabilities() {
      await waitForDelay(translator.capabilitiesDelayMs);
      return translator.capabilities;
    },
    async translate(text, source, target, signal) {
      translator.requests.push({ text, source, target });
      const { outcome } = translator;
      const delayMs =
        outcome === 'timeout' ? TRANSLATION_TIMEOUT_MS : translator.delayMs;
      await waitForDelay(delayMs, signal);
      if (outcome !== 'success') {
        throw new Error(`The request ended with outcome "${outcome}".`);
      }
      return `[${target}] ${text}`;
    },
    ...overrides,
  };
  return translator;
}
