export interface Word {
  /** Lower case, without punctuation. */
  key: string;
  /** The offset after the word and its trailing punctuation. */
  endIndex: number;
  hasPunctuation: boolean;
  /** One character of a script that is written without spaces. */
  isUnspaced: boolean;
}

const PUNCTUATION = '.,;:!?¿¡…"“”«»。、，！？؟،।';
// Thai, kana and Han have no spaces, so each character is compared as a word.
const UNSPACED = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD = new RegExp(
  `(([${UNSPACED}])|[^\\s${UNSPACED}${PUNCTUATION}]+)( ?[${PUNCTUATION}]+(?=\\s|$)|[${PUNCTUATION}]*)`,
  'g',
);
/** Only this many words at the end of a prefix are aligned, which bounds the cost. */
const MAX_ALIGNED_WORD_COUNT = 40;
/** The edit distance of each word that a revision adds or removes before the aligned words. */
const DRIFT_COST = 1 / 32;
/** Breaks ties between alignments, so it is less than one edit. */
const NEXT_WORD_MISMATCH_COST = 0.5;
/** Holds a few words. */
const ENDING_LENGTH = 40;

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD), match => {
    const [wholeMatch, word = '', unspacedCharacter, punctuation] = match;
    return {
      key: word.toLowerCase(),
      endIndex: match.index + wholeMatch.length,
      hasPunctuation: punctuation !== '',
      isUnspaced: unspacedCharacter !== undefined,
    };
  });
}

/** Ignores case and punctuation, and reads only the end of both texts. */
export function compareEndings(
  previousText: string,
  text: string,
): 'wordAdded' | 'wordChanged' | 'unchanged' {
  const startIndex = Math.max(0, previousText.length - ENDING_LENGTH);
  const previousWords = splitWords(previousText.slice(startIndex));
  const words = splitWords(text.slice(startIndex));
  if (words.length > previousWords.length) {
    return 'wordAdded';
  }
  return words.at(-1)?.key === previousWords.at(-1)?.key
    ? 'unchanged'
    : 'wordChanged';
}

/** Element N approximates the Levenshtein distance between `source` and the first N words of `target`. */
function computePrefixDistances(source: Word[], target: Word[]): number[] {
  const skippedCount = Math.max(0, source.length - MAX_ALIGNED_WORD_COUNT);
  let distances = Array.from({ length: target.length + 1 }, (_, index) =>
    skippedCount === 0 ? index : Math.abs(index - skippedCount) * DRIFT_COST,
  );
  for (const sourceWord of source.slice(skippedCount)) {
    const previous = distances;
    const current = [(previous[0] ?? 0) + 1];
    target.forEach((targetWord, index) => {
      const substitutionCost = sourceWord.key === targetWord.key ? 0 : 1;
      current.push(
        Math.min(
          (previous[index] ?? 0) + substitutionCost,
          (previous[index + 1] ?? 0) + 1,
          (current[index] ?? 0) + 1,
        ),
      );
    });
    distances = current;
  }
  return distances;
}

interface PrefixAlignment {
  /** How many leading words correspond to the prefix. */
  wordCount: number;
  /** The share of the prefix that is unchanged, at most 1. */
  similarity: number;
}

/** Locates the end of `prefix` in `words`, which may contain a revision of it. `nextWord` followed `prefix`. */
export function alignPrefix(
  prefix: Word[],
  words: Word[],
  nextWord?: Word,
): PrefixAlignment {
  const distances = computePrefixDistances(prefix, words).map(
    (distance, index) =>
      nextWord && nextWord.key !== words[index]?.key
        ? distance + NEXT_WORD_MISMATCH_COST
        : distance,
  );
  const minDistance = distances.reduce((left, right) => Math.min(left, right));
  const matchedCount = distances.indexOf(minDistance);
  // Without `nextWord`, a revised ending ("twenty five" to "25") is taken to be
  // one word long, because assuming more could drop a new word.
  const hasRevisedEnding =
    !nextWord && distances[matchedCount + 1] === minDistance;
  const alignedCount = Math.min(prefix.length, MAX_ALIGNED_WORD_COUNT);
  return {
    wordCount: matchedCount + (hasRevisedEnding ? 1 : 0),
    similarity: 1 - minDistance / Math.max(1, alignedCount),
  };
}

/** Returns the offset in `revisedText` that corresponds to `offset` in `text`, at the end of a word. */
export function mapOffset(
  text: string,
  offset: number,
  revisedText: string,
): number {
  if (offset === 0) {
    return 0;
  }
  // Skips the unchanged beginning, which can hold hours of speech.
  let startIndex = Math.max(0, offset - ENDING_LENGTH);
  while (text.slice(0, startIndex) !== revisedText.slice(0, startIndex)) {
    startIndex = Math.max(0, offset - 2 * (offset - startIndex));
  }
  const words = splitWords(revisedText.slice(startIndex));
  const { wordCount } = alignPrefix(
    splitWords(text.slice(startIndex, offset)),
    words,
    splitWords(text.slice(offset, offset + ENDING_LENGTH))[0],
  );
  return startIndex + (words[wordCount - 1]?.endIndex ?? 0);
}
