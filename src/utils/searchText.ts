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
const REGEXP_SYNTAX_CHARACTER = /[\\^$.*+?()[\]{}|]/g;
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

/** Each phrase is a list of normalized words, which any whitespace may separate. */
function findRanges(text: string, phrases: string[][]): TextRange[] {
  if (phrases.length === 0) {
    return [];
  }
  const { text: normalizedText, resizedCharacters } =
    normalizeWithOffsets(text);
  const matches = phrases.flatMap(words => {
    const pattern = words
      .map(word => word.replace(REGEXP_SYNTAX_CHARACTER, '\\$&'))
      .join('\\s+');
    return [...normalizedText.matchAll(new RegExp(pattern, 'g'))];
  });
  return mergeOverlappingRanges(
    matches.map(match => ({
      start: getOriginalOffset(resizedCharacters, match.index, 'start'),
      end: getOriginalOffset(
        resizedCharacters,
        match.index + match[0].length,
        'end',
      ),
    })),
  );
}

/** Returns the sorted, disjoint ranges of `text` that match any term of `searchText`. */
export function findMatchRanges(text: string, searchText: string): TextRange[] {
  return findRanges(
    text,
    parseSearchTerms(searchText).map(term => [term]),
  );
}

/** Returns the sorted, disjoint ranges of `text` that match all words of `searchText` in order. */
export function findPhraseRanges(
  text: string,
  searchText: string,
): TextRange[] {
  const words = normalizeSearchText(searchText).match(WORD);
  return findRanges(text, words ? [words] : []);
}
