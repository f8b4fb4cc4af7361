// Skips digits, punctuation and symbols. `\p{L}` expands to a large table in the bundle.
const LETTER = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff\ufb1d-\ufdff\ufe70-\ufefc]/;
// The blocks from Hebrew to Arabic Extended-A, and their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The first letter of a paragraph sets its direction. */
export function isRightToLeftParagraph(paragraph: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(paragraph)?.[0] ?? '');
}
