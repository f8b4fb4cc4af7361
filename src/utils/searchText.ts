/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** A character whose length changed in normalization, such as "ß" to "ss". */
interface ResizedCharacter {
  original: TextRange;
  normalized: TextRange;
}

interface NormalizedText {
  text: string;
  resizedCharacters: ResizedCharacter[];
}

// A code point with its combining marks or Hangul jamo. The lookahead skips
// runs of ASCII and Han characters, which need only `toLowerCase`.
const FOLDABLE_CHARACTER =
  /(?=[^]?[^\s!-~\u4e00-\u9fff])[^][\p{M}\u1160-\u11ff]*/gu;
const ACCENTED_LATIN_OR_GREEK =
  /^([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/;
const FULL_WIDTH_ALPHANUMERIC = /[０-９Ａ-Ｚａ-ｚ]/;
const EMOJI_VARIATION_SELECTOR = /\ufe0e|\ufe0f/g;
// The FTS5 tokenizer splits at ASCII control characters as well as whitespace.
// eslint-disable-next-line no-control-regex
const WORD = /[^\s\x00-\x1f\x7f]+/g;

// On Android, Hermes calls into Java for each normalization and case mapping.
const foldCache = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldCache.get(character);
  if (folded === undefined) {
    folded = character
      .normalize(FULL_WIDTH_ALPHANUMERIC.test(character) ? 'NFKD' : 'NFD')
      .toLowerCase()
      .replace(EMOJI_VARIATION_SELECTOR, '')
      .replace(ACCENTED_LATIN_OR_GREEK, '$1')
      // The round trip maps "ß" to "ss", "ς" to "σ" and "ı" to "i".
      .toUpperCase()
      .toLowerCase()
      .replace(/[‘’‚ʼ]/, "'")
      .replace(/[“”„]/, '"')
      .normalize('NFC');
    foldCache.set(character, folded);
  }
  return folded;
}

export function normalizeWithOffsets(originalText: string): NormalizedText {
  const resizedCharacters: ResizedCharacter[] = [];
  let offsetShift = 0;
  const text = originalText
    .replace(FOLDABLE_CHARACTER, (character, start: number) => {
      const folded = foldCharacter(character);
      if (folded.length !== character.length) {
        const foldedStart = start + offsetShift;
        resizedCharacters.push({
          original: { start, end: start + character.length },
          normalized: { start: foldedStart, end: foldedStart + folded.length },
        });
        offsetShift += folded.length - character.length;
      }
      return folded;
    })
    .toLowerCase();
  return { text, resizedCharacters };
}

/** Removes differences of case, composition, quote style and Latin or Greek accents. */
export function normalizeSearchText(text: string): string {
  return normalizeWithOffsets(text).text;
}

export function listDistinctWords(text: string): string[] {
  return [...new Set(text.match(WORD))];
}

export function parseSearchTerms(searchText: string): string[] {
  return listDistinctWords(normalizeSearchText(searchText));
}

function findOccurrences(text: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = text.indexOf(term);
  while (start !== -1) {
    const end = start + term.length;
    ranges.push({ start, end });
    start = text.indexOf(term, end);
  }
  return ranges;
}

/** An `offset` inside a resized character maps to that character's `edge`. */
function getOriginalOffset(
  resizedCharacters: ResizedCharacter[],
  offset: number,
  edge: keyof TextRange,
): number {
  // Binary search for the last resized character that starts before `offset`.
  let low = 0;
  let high = resizedCharacters.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (resizedCharacters[middle]!.normalized.start < offset) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  const previous = resizedCharacters[low - 1];
  if (!previous) {
    return offset;
  }
  return offset < previous.normalized.end
    ? previous.original[edge]
    : previous.original.end + offset - previous.normalized.end;
}

function mergeOverlappingRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start < lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint ranges of `text` that match any term of `searchText`. */
export function findMatchRanges(text: string, searchText: string): TextRange[] {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) {
    return [];
  }
  const normalized = normalizeWithOffsets(text);
  return mergeOverlappingRanges(
    terms
      .flatMap(term => findOccurrences(normalized.text, term))
      .map(({ start, end }) => ({
        start: getOriginalOffset(normalized.resizedCharacters, start, 'start'),
        end: getOriginalOffset(normalized.resizedCharacters, end, 'end'),
      })),
  );
}
