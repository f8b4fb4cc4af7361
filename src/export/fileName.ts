import { i18n } from '../i18n';
import type { NoteContent } from '../library/types';
import { truncateText } from '../utils/graphemes';
import { collapseWhitespace } from '../utils/text';

// A file name has at most 255 bytes. The rest is for the date, the extension
// and a suffix that the receiving app may add.
const MAX_TITLE_BYTES = 200;

// Reserved punctuation, control characters, unpaired surrogates, noncharacters,
// and the bidirectional controls that can disguise an extension.
const UNSAFE_CHARACTER =
  /[/\\:*?"<>|\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}\p{Bidi_Control}]/u;

/** Measures the decomposed form, in which iOS passes a name to its file system. */
function countBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function sanitizeTitle(title: string): string {
  const safeText = Array.from(collapseWhitespace(title))
    .filter(character => !UNSAFE_CHARACTER.test(character))
    .join('')
    .normalize('NFC');
  // A leading dot would hide the file.
  const visibleName = collapseWhitespace(safeText).replace(/^[. ]+/, '');
  return truncateText(visibleName, MAX_TITLE_BYTES, countBytes).trimEnd();
}

/** Returns YYYY-MM-DD in the device's time zone. */
function formatLocalDate(isoDate: string): string {
  const date = new Date(isoDate);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(value => String(value).padStart(2, '0'))
    .join('-');
}

/** Returns, for example, "Biology L3 2026-01-05.pdf". */
export function createFileName(
  { title, createdAt }: Pick<NoteContent, 'title' | 'createdAt'>,
  extension: string,
): string {
  const name = sanitizeTitle(title) || i18n.t('sharing.defaultFileName');
  return `${name} ${formatLocalDate(createdAt)}.${extension}`;
}
