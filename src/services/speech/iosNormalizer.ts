import { joinWords } from '../../utils/text';
import { splitTextIntoChunks } from '../../utils/textChunks';
import type { ResultNormalizer } from './resultNormalizer';
import type { SpeechResult } from './types';
import {
  findRetainedEnding,
  isCumulative,
  isReset,
  type Hypothesis,
} from './utteranceBoundary';
import { findPrefixEnd, splitWords } from './wordAlignment';

const UTTERANCE_PAUSE_MS = 4000;
const MAX_PARTIAL_LENGTH = 400;
/** The end of a long hypothesis stays partial, because it may still be revised. */
const REVISABLE_LENGTH = 120;

function createHypothesis(text: string, isFinal: boolean): Hypothesis {
  return { text, words: splitWords(text), isFinal };
}

/**
 * Depending on the iOS version, a result covers one utterance or the whole run,
 * and either can follow a native final result. An utterance therefore becomes
 * final only when the next result shows that it has ended.
 */
export function createIosNormalizer(): ResultNormalizer {
  let previous = createHypothesis('', false);
  let lastWordAtMs = Infinity;
  /** The text of this run before `previous`. */
  let earlierText = '';
  /** The beginning of `previous.text` that is already emitted as final. */
  let finalPrefix = '';

  /** Returns the part of `next` that is already final, or null if `next` is unrelated to `previous`. */
  function findFinalPrefix(next: Hypothesis, pauseMs: number): string | null {
    if (!previous.isFinal) {
      return isReset(previous, next, pauseMs) ? null : finalPrefix;
    }
    if (isCumulative(previous, next)) {
      return finalPrefix;
    }
    if (earlierText !== '' && next.text.length > earlierText.length) {
      const runText = joinWords(earlierText, previous.text);
      if (isCumulative(createHypothesis(runText, true), next)) {
        const prefix = joinWords(earlierText, finalPrefix);
        earlierText = '';
        return prefix;
      }
    }
    return null;
  }

  /** Returns the offset up to which `text`, a continuation of `previous`, becomes final. */
  function findFinalEnd(
    text: string,
    startIndex: number,
    pauseMs: number,
  ): number {
    const pauseIndex =
      pauseMs >= UTTERANCE_PAUSE_MS
        ? findPrefixEnd(previous.text, text)
        : text.length;
    if (pauseIndex > startIndex && pauseIndex < text.length) {
      return pauseIndex;
    }
    const openText = text.slice(startIndex);
    if (openText.length <= MAX_PARTIAL_LENGTH) {
      return startIndex;
    }
    const [stableText = ''] = splitTextIntoChunks(
      openText,
      openText.length - REVISABLE_LENGTH,
    );
    return startIndex + stableText.length;
  }

  return ({ text, isFinal, atMs }) => {
    if (text === '') {
      previous.isFinal ||= isFinal;
      return [];
    }
    const next = createHypothesis(text, isFinal);
    const pauseMs = atMs - lastWordAtMs;
    const retainedEnding = findRetainedEnding(previous, next, pauseMs);
    const prefix = retainedEnding ? null : findFinalPrefix(next, pauseMs);
    let finalText: string;
    if (prefix === null) {
      finalText = previous.text.slice(finalPrefix.length);
      earlierText = joinWords(earlierText, previous.text);
      finalPrefix = retainedEnding;
    } else {
      const startIndex = findPrefixEnd(prefix, text);
      finalPrefix = text.slice(0, findFinalEnd(text, startIndex, pauseMs));
      finalText = finalPrefix.slice(startIndex);
    }
    if (prefix === null || next.words.length !== previous.words.length) {
      lastWordAtMs = atMs;
    }
    previous = next;
    const results: SpeechResult[] = [
      { type: 'final', text: finalText.trim() },
      { type: 'partial', text: text.slice(finalPrefix.length).trim() },
    ];
    return results.filter(result => result.text !== '');
  };
}
