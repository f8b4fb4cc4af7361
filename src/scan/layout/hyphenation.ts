import { getWordSeparator } from '../../utils/text';
import { startsWithLowercase } from './textPatterns';

// A word that ends in a hyphen, a soft hyphen or the double hyphen of old prints.
const SPLIT_WORD = /^(.*[^-])[-‐\u00ad¬⸗]$/;
const WORD_DELIMITER = /[\s.,;:!?()"“”«»]+/;

function getLastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1);
}

export function endsWithHyphen(text: string): boolean {
  return SPLIT_WORD.test(getLastWord(text));
}

/** Returns the hyphenated words of `texts` in lowercase. */
export function findCompounds(texts: string[]): string[] {
  return texts
    .filter(text => text.includes('-'))
    .flatMap(text => text.toLowerCase().split(WORD_DELIMITER))
    .filter(word => word.includes('-'));
}

/** The hyphen belongs to the word in "Etats-Unis", "20-fold", "up-to-date" and any of `compounds`. */
function hasLineBreakHyphen(
  text: string,
  nextText: string,
  compounds: Set<string>,
): boolean {
  const prefix = SPLIT_WORD.exec(getLastWord(text))?.[1];
  if (!prefix || /-|\d$/.test(prefix) || !startsWithLowercase(nextText)) {
    return false;
  }
  const [compound = ''] = findCompounds([`${prefix}-${nextText}`]);
  return prefix.length > 1 && !compounds.has(compound);
}

/** Joins the lines of one paragraph. `compounds` are the hyphenated words elsewhere on the page. */
export function joinWrappedLines(
  texts: string[],
  compounds: Set<string>,
): string {
  return texts
    .map((text, index) => {
      const nextText = texts[index + 1] ?? '';
      if (hasLineBreakHyphen(text, nextText, compounds)) {
        return text.slice(0, -1);
      }
      return /\S[-‐–—]$/.test(text)
        ? text
        : text + getWordSeparator(text, nextText);
    })
    .join('');
}
