import { joinWords } from '../../utils/text';
import { splitTextIntoChunks } from '../../utils/textChunks';
import type { NativeResult, ResultNormalizer } from './resultNormalizer';
import type { SpeechResult } from './types';
import { classifyResult } from './utteranceBoundary';
import { findPrefixEnd, hasNewWord } from './wordAlignment';

const UTTERANCE_PAUSE_MS = 4000;
const MAX_PARTIAL_LENGTH = 400;
/** The end of a long result stays partial, because it may still be revised. */
const REVISABLE_LENGTH = 120;

/** Returns the beginning of `openText` that becomes final: up to a long pause, or enough to bound the rest. */
function findStableText(
  previousOpenText: string,
  openText: string,
  pauseMs: number,
): string {
  const pauseIndex =
    pauseMs >= UTTERANCE_PAUSE_MS
      ? findPrefixEnd(previousOpenText, openText)
      : 0;
  if (pauseIndex > 0 && pauseIndex < openText.length) {
    return openText.slice(0, pauseIndex);
  }
  if (openText.length <= MAX_PARTIAL_LENGTH) {
    return '';
  }
  return (
    splitTextIntoChunks(openText, openText.length - REVISABLE_LENGTH)[0] ?? ''
  );
}

/**
 * Depending on the iOS version, a result covers one utterance or the whole run,
 * and either can follow a native final result. An utterance therefore becomes
 * final only when the next result shows that it has ended.
 */
export function createIosNormalizer(): ResultNormalizer {
  let previous: NativeResult = { text: '', isFinal: false, atMs: 0 };
  let lastWordAtMs: number | undefined;
  /** The text of this run before `previous`. */
  let earlierText = '';
  /** The length of the beginning of `previous.text` that was emitted as final. */
  let finalLength = 0;

  return next => {
    if (next.text === '') {
      previous = { ...previous, isFinal: previous.isFinal || next.isFinal };
      return [];
    }
    const pauseMs = next.atMs - (lastWordAtMs ?? next.atMs);
    const relation = classifyResult(previous, next, { earlierText, pauseMs });
    const previousOpenText = previous.text.slice(finalLength);
    let finalText = previousOpenText;

    if (relation.type === 'newUtterance') {
      earlierText = joinWords(earlierText, previous.text);
      finalLength = relation.repeatedLength;
    } else {
      let finalPrefix = previous.text.slice(0, finalLength);
      if (relation.type === 'wholeRun') {
        finalPrefix = joinWords(earlierText, finalPrefix);
        earlierText = '';
      }
      const openIndex = findPrefixEnd(finalPrefix, next.text);
      finalText = findStableText(
        previousOpenText,
        next.text.slice(openIndex),
        pauseMs,
      );
      finalLength = openIndex + finalText.length;
    }

    if (
      relation.type === 'newUtterance' ||
      hasNewWord(previous.text, next.text)
    ) {
      lastWordAtMs = next.atMs;
    }
    previous = next;
    const results: SpeechResult[] = [
      { type: 'final', text: finalText.trim() },
      { type: 'partial', text: next.text.slice(finalLength).trim() },
    ];
    return results.filter(result => result.text !== '');
  };
}
