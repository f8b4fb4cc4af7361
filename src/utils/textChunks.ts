import { truncateText } from './graphemes';

// Excludes an initial or title ("J.", "Dr.") and punctuation before a lower-case word ("e.g. this").
const SENTENCE_END =
  /[.!?…؟।](?<!\b[A-Z][a-z]?\.)["'”’»)]*\s+(?![a-z\s])|[。！？][」』”）]*/g;
/** In order of preference: paragraph, line, sentence, word. */
const SEPARATORS = [/\n\s*\n/g, /\n/g, SENTENCE_END, /\s+/g];
const SURROGATE_PAIR_LENGTH = 2;

function findSeparatorEnd(text: string): number | undefined {
  for (const separator of SEPARATORS) {
    const lastMatch = Array.from(text.matchAll(separator)).at(-1);
    if (lastMatch) {
      return lastMatch.index + lastMatch[0].length;
    }
  }
  return undefined;
}

/** A grapheme longer than `maxLength` is divided between two code points. */
function findCharacterEnd(text: string, maxLength: number): number {
  const graphemes = truncateText(text, maxLength, grapheme => grapheme.length);
  if (graphemes !== '') {
    return graphemes.length;
  }
  const isInsideSurrogatePair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return isInsideSurrogatePair ? maxLength - 1 : maxLength;
}

/**
 * Returns non-empty chunks of at most `maxLength` UTF-16 code units whose
 * concatenation is `text`. A chunk includes the separator at which it ends.
 */
export function splitTextIntoChunks(text: string, maxLength: number): string[] {
  if (maxLength < SURROGATE_PAIR_LENGTH) {
    throw new RangeError(`maxLength must be at least 2, got ${maxLength}.`);
  }
  const chunks: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > maxLength) {
    const limitIndex = startIndex + maxLength;
    const chunkLength =
      findSeparatorEnd(text.slice(startIndex, limitIndex)) ??
      // The code point after the limit shows whether the last grapheme continues.
      findCharacterEnd(
        text.slice(startIndex, limitIndex + SURROGATE_PAIR_LENGTH),
        maxLength,
      );
    chunks.push(text.slice(startIndex, startIndex + chunkLength));
    startIndex += chunkLength;
  }
  return text === '' ? [] : [...chunks, text.slice(startIndex)];
}
