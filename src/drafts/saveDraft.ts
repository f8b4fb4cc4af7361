import { i18n } from '../i18n';
import { libraryApi } from '../library/libraryApi';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type Note } from '../library/types';
import { settingsChanged } from '../settings/settingsSlice';
import { trackEvent } from '../settings/trackEvent';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import { collapseWhitespace, countCodePoints } from '../utils/text';
import { getNoteId, type Draft } from './draft';
import { draftRemoved, selectDraftEntry } from './draftsSlice';
import { getDraftContent } from './draftTitle';

export type SaveFailure =
  | { code: 'titleTooLong' | 'bodyTooLong'; excessCount: number }
  | { code: 'diskFull' | 'storageFailed' };

/** Zero or negative if `title` fits. */
export function countExcessTitleCharacters(title: string): number {
  return countCodePoints(collapseWhitespace(title)) - MAX_TITLE_LENGTH;
}

export function findLengthFailure({ title, body }: Draft): SaveFailure | null {
  const excessBodyCount = countCodePoints(body) - MAX_BODY_LENGTH;
  if (excessBodyCount > 0) {
    return { code: 'bodyTooLong', excessCount: excessBodyCount };
  }
  const excessTitleCount = countExcessTitleCharacters(title ?? '');
  return excessTitleCount > 0
    ? { code: 'titleTooLong', excessCount: excessTitleCount }
    : null;
}

function createNoteFromDraft(draft: Draft, folderId: string | null): Note {
  return {
    ...getDraftContent(draft),
    id: getNoteId(draft),
    source: draft.source,
    folderId,
    pageCount: draft.pageCount,
    durationSec: draft.durationSec,
    updatedAt: new Date().toISOString(),
  };
}

/** Resolves to null once the note is stored. The draft is removed only after that. */
export function saveDraft(
  draft: Draft,
  folderId: string | null,
): AppThunk<Promise<SaveFailure | null>> {
  return async (dispatch, getState, { device }) => {
    const lengthFailure = findLengthFailure(draft);
    if (lengthFailure) {
      return lengthFailure;
    }
    const note = createNoteFromDraft(draft, folderId);
    const { error } = await dispatch(
      libraryApi.endpoints.saveNote.initiate(note, { track: false }),
    );
    if (error) {
      return { code: error.code === 'diskFull' ? 'diskFull' : 'storageFailed' };
    }
    // Text that arrived during the save stays in the draft.
    if (selectDraftEntry(getState(), draft.id)?.draft === draft) {
      dispatch(draftRemoved({ draftId: draft.id }));
    }
    dispatch(settingsChanged({ lastFolderId: folderId }));
    dispatch(snackbarShown({ message: i18n.t('editor.saved') }));
    dispatch(trackEvent('note_saved', { source: note.source }));
    device.playHaptic('success');
    return null;
  };
}
