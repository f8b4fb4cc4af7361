import { alignPrefix, countOverlap, type Word } from './wordAlignment';

/** One result of Apple's recognizer. */
export interface Hypothesis {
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

function estimateSpokenLength({ words }: Hypothesis): number {
  const characters = words.map(word => word.key).join('');
  const digitCount = characters.match(/\d/g)?.length ?? 0;
  return characters.length + digitCount * (LETTERS_PER_DIGIT - 1);
}

/** Whether `next` starts with the text of `final`, as opposed to a speaker who repeats its words. */
export function isCumulative(final: Hypothesis, next: Hypothesis): boolean {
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
export function isReset(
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

/** If `next` lost the beginning of `previous` in mid-utterance but kept its end, returns that end; otherwise "". */
export function findRetainedEnding(
  previous: Hypothesis,
  next: Hypothesis,
  pauseMs: number,
): string {
  if (
    previous.isFinal ||
    pauseMs >= MIN_RESET_PAUSE_MS ||
    next.words.length >= previous.words.length
  ) {
    return '';
  }
  const retainedCount = countOverlap(previous.words, next.words);
  const droppedCount = previous.words.length - retainedCount;
  return retainedCount >= 2 && droppedCount >= 4
    ? next.text.slice(0, next.words[retainedCount - 1]?.endIndex)
    : '';
}
