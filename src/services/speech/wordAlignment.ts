export interface Word {
  /** Lower case, without punctuation. */
  key: string;
  /** The offset after the word and its trailing punctuation. */
  endIndex: number;
  hasPunctuation: boolean;
}

const PUNCTUATION = '.,;:!?¿¡…"“”«»。、，！？؟،।';
// Thai, kana and Han have no spaces, so each character is compared as a word.
const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD = new RegExp(
  `([${UNSPACED}]|[^\\s${UNSPACED}${PUNCTUATION}]+)( ?[${PUNCTUATION}]+(?=\\s|$)|[${PUNCTUATION}]*)`,
  'g',
);
/** Bounds the cost of an alignment, which is quadratic. */
const MAX_ALIGNED_WORD_COUNT = 40;
const ALIGNED_TEXT_LENGTH = 200;
const MAX_WORD_LENGTH = 30;

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD), match => ({
    key: (match[1] ?? '').toLowerCase(),
    endIndex: match.index + match[0].length,
    hasPunctuation: match[2] !== '',
  }));
}

function getLastWord(text: string): string | undefined {
  return splitWords(text.slice(-MAX_WORD_LENGTH)).at(-1)?.key;
}

/** False if `text` only repeats or punctuates `previousText`. Reads only the end of both. */
export function hasNewWord(previousText: string, text: string): boolean {
  return (
    text.length > previousText.length + 1 ||
    getLastWord(text) !== getLastWord(previousText)
  );
}

/** Element N is the Levenshtein distance between `source` and the first N words of `target`. */
function computePrefixDistances(source: Word[], target: Word[]): number[] {
  let distances = Array.from(
    { length: target.length + 1 },
    (_, index) => index,
  );
  for (const [sourceIndex, sourceWord] of source.entries()) {
    const previous = distances;
    distances = [sourceIndex + 1];
    for (const [index, targetWord] of target.entries()) {
      const substitutionCost = sourceWord.key === targetWord.key ? 0 : 1;
      distances.push(
        Math.min(
          (previous[index] ?? 0) + substitutionCost,
          (previous[index + 1] ?? 0) + 1,
          (distances[index] ?? 0) + 1,
        ),
      );
    }
  }
  return distances;
}

interface PrefixAlignment {
  /** How many leading words correspond to the prefix. */
  wordCount: number;
  /** The share of the prefix that is unchanged, from 0 to 1. */
  similarity: number;
}

/** Locates the end of `prefix` in `words`, which may contain a revision of it. */
export function alignPrefix(prefix: Word[], words: Word[]): PrefixAlignment {
  const startIndex = Math.max(0, prefix.length - MAX_ALIGNED_WORD_COUNT);
  const distances = computePrefixDistances(
    prefix.slice(startIndex),
    words.slice(startIndex, prefix.length + MAX_ALIGNED_WORD_COUNT),
  );
  const minDistance = Math.min(...distances);
  const matchedCount = distances.indexOf(minDistance);
  // A revised ending ("twenty five" to "25") is taken to be one word long,
  // because assuming more could drop a new word.
  const revisedCount = distances[matchedCount + 1] === minDistance ? 1 : 0;
  return {
    wordCount: Math.min(words.length, startIndex + matchedCount + revisedCount),
    similarity: 1 - minDistance / Math.max(1, prefix.length - startIndex),
  };
}

/** Returns the offset in `text` at which `prefix`, or a revision of it, ends. */
export function findPrefixEnd(prefix: string, text: string): number {
  const beginning = prefix.slice(0, -ALIGNED_TEXT_LENGTH);
  const offset = text.startsWith(beginning) ? beginning.length : 0;
  const words = splitWords(text.slice(offset));
  const { wordCount } = alignPrefix(splitWords(prefix.slice(offset)), words);
  return offset + (words[wordCount - 1]?.endIndex ?? 0);
}

/** Counts the words that both end `left` and start `right`. */
export function countOverlap(left: Word[], right: Word[]): number {
  const tail = left.slice(-MAX_ALIGNED_WORD_COUNT);
  const startIndex = tail.findIndex((_, tailIndex) =>
    tail
      .slice(tailIndex)
      .every((word, index) => word.key === right[index]?.key),
  );
  return startIndex === -1 ? 0 : tail.length - startIndex;
}
