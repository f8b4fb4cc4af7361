export const PARAGRAPH_SEPARATOR = '\n\n';

// Code point ranges are explicit because a script property escape expands to
// a large table in the bundle.
const HAN_AND_KANA =
  '\\u3040-\\u30ff\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{3ffff}';
const FULL_WIDTH_FORMS = '\\u3000-\\u303f\\uff00-\\uff9f';

const UNSPACED_CHARACTER = new RegExp(
  `[${HAN_AND_KANA}${FULL_WIDTH_FORMS}]`,
  'u',
);
const WORD = new RegExp(
  `[${HAN_AND_KANA}]|[^\\s${HAN_AND_KANA}${FULL_WIDTH_FORMS}]+`,
  'gu',
);
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** True for Han, kana and full-width characters. Korean is written with spaces. */
export function isUnspacedCharacter(character: string): boolean {
  return UNSPACED_CHARACTER.test(character);
}

/** Returns "" between Chinese or Japanese characters or beside an empty text, otherwise " ". */
export function getWordSeparator(leftText: string, rightText: string): string {
  const lastCharacter = Array.from(leftText.slice(-2)).at(-1);
  const firstCharacter = Array.from(rightText.slice(0, 2)).at(0);
  if (!lastCharacter || !firstCharacter) {
    return '';
  }
  return isUnspacedCharacter(lastCharacter) &&
    isUnspacedCharacter(firstCharacter)
    ? ''
    : ' ';
}

export function joinWords(leftText: string, rightText: string): string {
  return leftText + getWordSeparator(leftText, rightText) + rightText;
}

/** Each Chinese or Japanese character counts as one word. */
export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
