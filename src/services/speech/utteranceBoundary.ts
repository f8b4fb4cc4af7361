import { joinWords } from '../../utils/text';
import type { NativeResult } from './resultNormalizer';
import { alignPrefix, splitWords, type Word } from './wordAlignment';

/** One result of the recognizer. */
interface Hypothesis {
  text: string;
  words: Word[];
  /** Counts two characters of an unspaced script as one word. */
  wordCount: number;
  /** The estimated number of letters if numbers are spelled out. */
  spokenLength: number;
  isFinal: boolean;
}

// These thresholds are heuristics. In doubt, they repeat words rather than lose them.
export const MIN_RESET_PAUSE_MS = 1000;
/** The first partial result of an utterance rarely has more words. */
const MAX_OPENING_WORD_COUNT = 3;
const PHRASE_WORD_COUNT = 5;
const SENTENCE_WORD_COUNT = 8;
/** A revision keeps at least this share of the spoken length. */
const MIN_REVISION_LENGTH_RATIO = 0.75;
const MIN_SAME_TEXT_SIMILARITY = 0.8;
const MIN_KEPT_TEXT_SIMILARITY = 0.75;
const MAX_UNRELATED_SIMILARITY = 0.25;
/** A number in digits is about this many times shorter than in words. */
const LETTERS_PER_DIGIT = 8;
/** A common beginning of this length proves a continuation, so hours of cumulative text need no alignment. */
const CONCLUSIVE_PREFIX_LENGTH = 200;

function createHypothesis(text: string, isFinal = false): Hypothesis {
  const words = splitWords(text);
  const characters = words.map(word => word.key).join('');
  const digitCount = characters.match(/\d/g)?.length ?? 0;
  return {
    text,
    words,
    wordCount: words.length - words.filter(word => word.isUnspaced).length / 2,
    spokenLength: characters.length + digitCount * (LETTERS_PER_DIGIT - 1),
    isFinal,
  };
}

/**
 * Whether `next` starts with the text of `final`, as opposed to a speaker who
 * repeats its words. `hasReset` is true if the run's text has restarted before.
 */
function isCumulative(
  final: Hypothesis,
  next: Hypothesis,
  hasReset: boolean,
): boolean {
  const { wordCount, similarity } = alignPrefix(final.words, next.words);
  const lastWord = next.words[wordCount - 1];
  const isLong = final.wordCount > MAX_OPENING_WORD_COUNT;
  if (!lastWord || similarity < 0.6) {
    return false;
  }
  if (
    final.wordCount >= SENTENCE_WORD_COUNT &&
    similarity >= MIN_SAME_TEXT_SIMILARITY
  ) {
    return true;
  }
  // A few similar words are weak evidence, so the ending must match too.
  if (wordCount === next.words.length) {
    return (
      similarity === 1 &&
      (next.isFinal ||
        isLong ||
        (final.wordCount > 1 && next.text === final.text))
    );
  }
  const isVerbatim = next.text.startsWith(final.text);
  if (hasReset && !isLong) {
    return lastWord.hasPunctuation && isVerbatim;
  }
  return (
    lastWord.hasPunctuation ||
    isVerbatim ||
    (isLong && lastWord.key === final.words.at(-1)?.key)
  );
}

/** Whether the recognizer discarded `partial` without a final result, as opposed to revising it. */
function isReset(
  partial: Hypothesis,
  next: Hypothesis,
  pauseMs: number,
): boolean {
  const { wordCount } = partial;
  const lengthRatio = next.spokenLength / partial.spokenLength;
  const isShortened = lengthRatio < MIN_REVISION_LENGTH_RATIO;
  const { similarity } = alignPrefix(partial.words, next.words);
  const isUnrelated = similarity <= MAX_UNRELATED_SIMILARITY;
  const isOpening = next.wordCount <= MAX_OPENING_WORD_COUNT;
  // No revision removes most of a sentence.
  if (
    (wordCount >= PHRASE_WORD_COUNT && lengthRatio < 0.4) ||
    (wordCount >= PHRASE_WORD_COUNT && isShortened && isUnrelated) ||
    (wordCount >= SENTENCE_WORD_COUNT && isShortened && isOpening)
  ) {
    return true;
  }
  if (pauseMs < MIN_RESET_PAUSE_MS) {
    return false;
  }
  // A final result can replace a word or two, or format a number.
  if (next.isFinal) {
    return (
      isUnrelated && (wordCount > 2 || lengthRatio > 2) && !/\d/.test(next.text)
    );
  }
  // After a pause, a continuation keeps most of the words and does not merely remove text.
  const isProperPrefix =
    partial.text.startsWith(next.text) && partial.text !== next.text;
  return (
    isShortened ||
    (isOpening ? similarity <= 0.5 || isProperPrefix : isUnrelated)
  );
}

/** If `next` starts with the last `minKeptCount` or more words of `partial`, returns the length of the text before them. */
function measureTruncation(
  partial: Hypothesis,
  next: Hypothesis,
  minKeptCount: number,
): number | undefined {
  if (next.words.length >= partial.words.length) {
    return undefined;
  }
  const droppedCount = partial.words.findIndex(
    (word, index, words) =>
      words.length - index >= minKeptCount &&
      word.key === next.words[0]?.key &&
      words[index + 1]?.key === next.words[1]?.key &&
      alignPrefix(words.slice(index), next.words).similarity >=
        MIN_KEPT_TEXT_SIMILARITY,
  );
  // A revision can remove a false start.
  return droppedCount > MAX_OPENING_WORD_COUNT
    ? partial.words[droppedCount - 1]?.endIndex
    : undefined;
}

/**
 * Returns the length of the beginning of `previous` that `next` no longer
 * contains: 0 for a continuation, and the whole text for a new utterance.
 */
export function measureDroppedText(
  previous: NativeResult,
  next: NativeResult,
  { pauseMs, hasReset }: { pauseMs: number; hasReset: boolean },
): number {
  const prefix = previous.text.slice(0, CONCLUSIVE_PREFIX_LENGTH);
  if (
    next.text.startsWith(prefix) &&
    (prefix.length === CONCLUSIVE_PREFIX_LENGTH ||
      (!previous.isFinal && pauseMs < MIN_RESET_PAUSE_MS))
  ) {
    return 0;
  }
  const before = createHypothesis(previous.text, previous.isFinal);
  const after = createHypothesis(next.text, next.isFinal);
  if (previous.isFinal) {
    return isCumulative(before, after, hasReset) ? 0 : previous.text.length;
  }
  // After a pause, a speaker may repeat the last few words.
  const minKeptCount = pauseMs < MIN_RESET_PAUSE_MS ? 2 : SENTENCE_WORD_COUNT;
  return (
    measureTruncation(before, after, minKeptCount) ??
    (isReset(before, after, pauseMs) ? previous.text.length : 0)
  );
}

/** Whether `nextText` is too short to be a revision of `partialText`, at any timing. */
export function isSentenceDiscarded(
  partialText: string,
  nextText: string,
): boolean {
  return (
    nextText.length < partialText.length * MIN_REVISION_LENGTH_RATIO &&
    isReset(createHypothesis(partialText), createHypothesis(nextText), 0)
  );
}

/** Whether `nextText` starts with `earlierText`, which `previousText` had dropped. */
export function isWholeRun(
  earlierText: string,
  previousText: string,
  nextText: string,
): boolean {
  const addedLength = nextText.length - previousText.length;
  if (earlierText === '' || addedLength < earlierText.length / 2) {
    return false;
  }
  const words = splitWords(nextText);
  const runWords = splitWords(joinWords(earlierText, previousText));
  const { similarity } = alignPrefix(runWords, words);
  return (
    similarity >= MIN_SAME_TEXT_SIMILARITY &&
    similarity > alignPrefix(splitWords(previousText), words).similarity
  );
}
