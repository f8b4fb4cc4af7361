import { countCodePoints } from './text';

// Hermes has no Intl.Segmenter. This matches a flag, or a code point with its
// combining marks, emoji modifiers, emoji tags and zero-width-joiner sequence.
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d[^]?)*/gu;

/** Returns the longest prefix of whole graphemes whose total `measureLength` is at most `maxLength`. */
export function truncateText(
  text: string,
  maxLength: number,
  measureLength: (grapheme: string) => number = countCodePoints,
): string {
  let totalLength = 0;
  for (const match of text.matchAll(GRAPHEME)) {
    totalLength += measureLength(match[0]);
    if (totalLength > maxLength) {
      return text.slice(0, match.index);
    }
  }
  return text;
}
