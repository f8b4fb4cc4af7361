import { createDefaultTitle } from '../drafts/draftTitle';
import type { NoteContent } from '../library/types';
import { collapseWhitespace, PARAGRAPH_SEPARATOR } from '../utils/text';

/** Returns the content of a TXT export, whose first line is the title. */
export function createNoteText({ title, body }: NoteContent): string {
  return collapseWhitespace(title) + PARAGRAPH_SEPARATOR + body;
}

/** Omits the default title, which only repeats the start of the body. */
export function createShareMessage(content: NoteContent): string {
  return content.title === createDefaultTitle(content.body)
    ? content.body
    : createNoteText(content);
}
