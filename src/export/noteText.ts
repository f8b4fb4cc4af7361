import type { NoteContent } from '../library/types';
import { collapseWhitespace, PARAGRAPH_SEPARATOR } from '../utils/text';

/** Returns the content of a TXT export, whose first line is the title. */
export function createNoteText({ title, body }: NoteContent): string {
  return collapseWhitespace(title) + PARAGRAPH_SEPARATOR + body;
}

/** Omits a title that only repeats the start of the body, as a default title does. */
export function createShareMessage(content: NoteContent): string {
  return collapseWhitespace(content.body).startsWith(content.title)
    ? content.body
    : createNoteText(content);
}
