import { joinWords } from '../../utils/text';
import type { NativeResult } from './resultNormalizer';
import {
  alignPrefix,
  countOverlap,
  splitWords,
  type Word,
} from './wordAlignment';

/** One result of Apple's recognizer. */
interface Hypothesis {
  text: string;
  words: Word[];
  isFinal: boolean;
}

// These thresholds are heuristics. In doubt, they repeat words rather than lose them.
const MIN_RESET_PAUSE_MS = 1000;
/** The first partial result of an utterance rarely has more words. */
const MAX_OPENING_WORD_COUNT = 3;
const PHRASE_WORD_COUNT = 5;
const SENTENCE_WORD_COUNT = 8;
/** A number in digits is about this many times shorter than in words. */
const LETTERS_PER_DIGIT = 8;
/** A common beginning of this length proves a continuation, so hours of cumulative text need no alignment. */
const CONCLUSIVE_PREFIX_LENGTH = 200;

function createHypothesis(text: string, isFinal: boolean): Hypothesis {
  return { text, words: splitWords(text), isFinal };
}

function estimateSpokenLength({ words }: Hypothesis): number {
  const characters = words.map(word => word.key).join('');
  const digitCount = characters.match(/\d/g)?.length ?? 0;
  return characters.length + digitCount * (LETTERS_PER_DIGIT - 1);
}

/** Whether `next` starts with the text of `final`, as opposed to a speaker who repeats its words. */
function isCumulative(final: Hypothesis, next: Hypothesis): boolean {
  const { wordCount, similarity } = alignPrefix(final.words, next.words);
  const lastWord = next.words[wordCount - 1];
  const isLong = final.words.length > MAX_OPENING_WORD_COUNT;
  if (!lastWord || similarity < 0.6) {
    return false;
  }
  if (final.words.length >= SENTENCE_WORD_COUNT && similarity >= 0.8) {
    return true;
  }
  // A few similar words are weak evidence, so the ending must match too.
  if (wordCount === next.words.length) {
    return (
      similarity === 1 &&
      (next.isFinal || isLong || (wordCount > 1 && next.text === final.text))
    );
  }
  return (
    lastWord.hasPunctuation ||
    next.text.startsWith(final.text) ||
    (isLong && lastWord.key === final.words.at(-1)?.key)
  );
}

/** Whether the recognizer discarded `partial` without a final result, as opposed to revising it. */
function isReset(
  partial: Hypothesis,
  next: Hypothesis,
  pauseMs: number,
): boolean {
  const isOpening = next.words.length <= MAX_OPENING_WORD_COUNT;
  const lengthRatio =
    estimateSpokenLength(next) / estimateSpokenLength(partial);
  // No revision removes most of a sentence.
  if (
    (partial.words.length >= PHRASE_WORD_COUNT && lengthRatio < 0.4) ||
    (partial.words.length >= SENTENCE_WORD_COUNT &&
      isOpening &&
      lengthRatio < 0.75)
  ) {
    return true;
  }
  if (pauseMs < MIN_RESET_PAUSE_MS) {
    return false;
  }
  // After a pause, a continuation keeps most of the words.
  const { similarity } = alignPrefix(partial.words, next.words);
  if (!next.isFinal && isOpening) {
    return similarity <= 0.5 || lengthRatio < 0.75;
  }
  const isFormattedNumber = next.isFinal && /\d/.test(next.text);
  return partial.words.length >= 3 && similarity <= 0.25 && !isFormattedNumber;
}

/** If `next` lost the beginning of `partial` but kept its end, returns the length of that end; otherwise 0. */
function measureRetainedEnding(partial: Hypothesis, next: Hypothesis): number {
  const retainedCount = countOverlap(partial.words, next.words);
  const droppedCount = partial.words.length - retainedCount;
  return retainedCount >= 2 &&
    droppedCount >= 4 &&
    next.words.length < partial.words.length
    ? (next.words[retainedCount - 1]?.endIndex ?? 0)
    : 0;
}

type ResultRelation =
  /** Revises or extends the previous result. */
  | { type: 'continuation' }
  /** Starts with the earlier utterances of the run, followed by the previous result. */
  | { type: 'wholeRun' }
  /** Its first `repeatedLength` characters repeat the end of the previous result. */
  | { type: 'newUtterance'; repeatedLength: number };

/** `earlierText` is the run's text before `previous`; `pauseMs` is the time since the last new word. */
export function classifyResult(
  previous: NativeResult,
  next: NativeResult,
  { earlierText, pauseMs }: { earlierText: string; pauseMs: number },
): ResultRelation {
  const prefix = previous.text.slice(0, CONCLUSIVE_PREFIX_LENGTH);
  if (
    prefix.length === CONCLUSIVE_PREFIX_LENGTH &&
    next.text.startsWith(prefix)
  ) {
    return { type: 'continuation' };
  }
  const before = createHypothesis(previous.text, previous.isFinal);
  const after = createHypothesis(next.text, next.isFinal);
  if (!previous.isFinal) {
    const repeatedLength =
      pauseMs < MIN_RESET_PAUSE_MS ? measureRetainedEnding(before, after) : 0;
    return repeatedLength > 0 || isReset(before, after, pauseMs)
      ? { type: 'newUtterance', repeatedLength }
      : { type: 'continuation' };
  }
  if (isCumulative(before, after)) {
    return { type: 'continuation' };
  }
  const isWholeRun =
    next.text.length > earlierText.length &&
    isCumulative(
      createHypothesis(joinWords(earlierText, previous.text), true),
      after,
    );
  return isWholeRun
    ? { type: 'wholeRun' }
    : { type: 'newUtterance', repeatedLength: 0 };
}
