import { i18n } from '../i18n';
import type { NoteContent } from '../library/types';
import { removePageMarkers } from '../scan/pageMarkers';
import { truncateText } from '../utils/graphemes';
import { collapseWhitespace } from '../utils/text';
import type { Draft } from './draft';

const DEFAULT_TITLE_LENGTH = 40;

export function createDefaultTitle(body: string): string {
  const leadingWords = removePageMarkers(body)
    .trim()
    .split(/\s+/, DEFAULT_TITLE_LENGTH);
  return (
    truncateText(leadingWords.join(' '), DEFAULT_TITLE_LENGTH).trimEnd() ||
    i18n.t('editor.untitledNote')
  );
}

/** Returns the title that a save or an export uses. */
export function getDraftTitle({
  title,
  body,
}: Pick<Draft, 'title' | 'body'>): string {
  if (title === null) {
    return createDefaultTitle(body);
  }
  return collapseWhitespace(title) || i18n.t('editor.untitledNote');
}

export function getDraftContent(draft: Draft): NoteContent {
  const { body, language, createdAt } = draft;
  return { title: getDraftTitle(draft), body, language, createdAt };
}
