import { isUnspacedCharacter } from '../../utils/text';

const MAX_SHORT_TEXT_LENGTH = 22;

// The ranges are arrows, circled numbers, geometric shapes, check boxes and dingbats.
const BULLET = /^([•‣⁃·・→-⇒①-⑳■-◿☐-☒✀-➿]|[-–—*+>](\s|$))/;
// For example "1.", "2.3)", "(a)", "iv." and "[12]".
const ENUMERATOR = /^[([]?(\d{1,3}(\.\d{1,2})*|[a-z]|[ivx]{2,4})[.)\]](\s|$)/i;
const CJK_ENUMERATOR = /^（?[\d０-９一二三四五六七八九十]{1,3}[、．）]/;
const SENTENCE_END = /[.!?:。！？：؟।]["'”’»)」』）]*$/;
// Hebrew, Arabic, Syriac and Thaana, with their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u07bf\ufb1d-\ufdff\ufe70-\ufefc]/;
const HANGUL_SYLLABLE = /[가-힣]/;
const NUMBER = /^[\d\s.,:/%()+−–$€£¥-]+$/;

export function isBulletedItem(text: string): boolean {
  return text.length > 1 && BULLET.test(text);
}

export function startsWithListMarker(text: string): boolean {
  return [BULLET, ENUMERATOR, CJK_ENUMERATOR].some(marker => marker.test(text));
}

export function startsWithLowercase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}

export function startsWithUppercaseOrDigit(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase() || /^\d/.test(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

export function containsSentenceEnd(text: string): boolean {
  return /[.!?]["'”’»)]*(\s|$)/.test(text);
}

export function isRightToLeftWord(word: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(word);
}

export function isNumber(text: string): boolean {
  return NUMBER.test(text);
}

function isFullWidth(character: string): boolean {
  return isUnspacedCharacter(character) || HANGUL_SYLLABLE.test(character);
}

/** True if `text` is too short for a line of prose. Full-width characters count twice. */
export function isShortText(text: string): boolean {
  const spareLength = MAX_SHORT_TEXT_LENGTH - text.length;
  return (
    spareLength >= 0 &&
    Array.from(text).filter(isFullWidth).length <= spareLength
  );
}

/** True for a name or a value: short, and neither a sentence nor a list item. */
export function isLabel(text: string): boolean {
  const isSentenceOrListItem =
    text.includes(' ') && (text.endsWith('.') || startsWithListMarker(text));
  return isShortText(text) && !isSentenceOrListItem && !isBulletedItem(text);
}

/** True for an equation or source code. */
export function isFormula(text: string): boolean {
  return /[={}]|\);$/.test(text);
}
