import type { NativeResult, ResultNormalizer } from './resultNormalizer';
import { isSentenceDiscarded } from './utteranceBoundary';
import { createUtteranceBuffer } from './utteranceBuffer';

const DUPLICATE_FINAL_INTERVAL_MS = 100;

/** Android reports each utterance separately, but its final result can be missing, empty or delivered twice. */
export function createAndroidNormalizer(): ResultNormalizer {
  const buffer = createUtteranceBuffer();
  let previous: NativeResult = { text: '', isFinal: true, atMs: 0 };

  return next => {
    const openText = previous.isFinal ? '' : previous.text;
    const text = next.text || openText;
    const isDuplicate =
      next.isFinal &&
      previous.isFinal &&
      previous.text === text &&
      next.atMs - previous.atMs <= DUPLICATE_FINAL_INTERVAL_MS;
    if (text === '' || isDuplicate) {
      return [];
    }
    previous = { ...next, text };
    const discardedLength = isSentenceDiscarded(openText, text)
      ? openText.length
      : 0;
    return [
      ...buffer.removeBeginning(discardedLength),
      ...buffer.replaceText(text),
      ...buffer.removeBeginning(next.isFinal ? text.length : 0),
    ];
  };
}
