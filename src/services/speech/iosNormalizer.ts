import { joinWords } from '../../utils/text';
import type { NativeResult, ResultNormalizer } from './resultNormalizer';
import {
  isWholeRun,
  measureDroppedText,
  MIN_RESET_PAUSE_MS,
} from './utteranceBoundary';
import { createUtteranceBuffer } from './utteranceBuffer';
import { compareEndings } from './wordAlignment';

/**
 * Depending on the iOS version, a result covers one utterance or the whole run,
 * and either can follow a native final result. An utterance therefore becomes
 * final only when the next result shows that it has ended.
 */
export function createIosNormalizer(): ResultNormalizer {
  const buffer = createUtteranceBuffer();
  let previous: NativeResult = { text: '', isFinal: false, atMs: 0 };
  let lastWordAtMs: number | undefined;
  /** The text of this run before `previous`. */
  let earlierText = '';

  return next => {
    if (next.text === '') {
      previous = { ...previous, isFinal: previous.isFinal || next.isFinal };
      return [];
    }
    const pauseMs = next.atMs - (lastWordAtMs ?? next.atMs);
    let droppedLength = 0;
    if (isWholeRun(earlierText, previous.text, next.text)) {
      buffer.restoreBeginning(earlierText);
      earlierText = '';
    } else {
      const hasReset = earlierText !== '';
      droppedLength = measureDroppedText(previous, next, { pauseMs, hasReset });
      const droppedText = previous.text.slice(0, droppedLength).trim();
      earlierText = joinWords(earlierText, droppedText);
    }

    // A word changes while it is spoken, but a revision during a pause does not end that pause.
    const change = compareEndings(previous.text, next.text);
    if (
      droppedLength > 0 ||
      change === 'wordAdded' ||
      (change === 'wordChanged' && pauseMs < MIN_RESET_PAUSE_MS)
    ) {
      lastWordAtMs = next.atMs;
    }
    previous = next;
    return [
      ...buffer.removeBeginning(droppedLength),
      ...buffer.replaceText(next.text, pauseMs),
    ];
  };
}
