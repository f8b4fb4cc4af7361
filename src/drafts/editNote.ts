import { CommonActions } from '@react-navigation/routers';
import { i18n } from '../i18n';
import type { Note } from '../library/types';
import { navigationRequested } from '../navigation/navigationRequests';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import { requestAccess } from '../subscription/access';
import type { AppliedTranslation } from './applyTranslation';
import { createDraftFromNote } from './draft';
import {
  draftTranslated,
  noteEditStarted,
  selectNoteDraftEntry,
} from './draftsSlice';

/** Opens the note's only draft in the editor. Resolves to false if the Pro gate refuses. */
export function editNote(
  note: Note,
  translation?: AppliedTranslation,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device }) => {
    if (!(await dispatch(requestAccess('editNote')))) {
      return false;
    }
    const existingDraft = selectNoteDraftEntry(getState(), note.id)?.draft;
    const draft =
      existingDraft ?? createDraftFromNote(device.createUuid(), note);
    if (!existingDraft) {
      dispatch(noteEditStarted(draft));
    }
    const hasUnsavedText = draft.body !== note.body;
    if (translation) {
      // The translation is of the saved text, so it must not replace unsaved text.
      const mode = hasUnsavedText ? 'addBelow' : translation.mode;
      dispatch(draftTranslated({ ...translation, draftId: draft.id, mode }));
    }
    if (hasUnsavedText) {
      dispatch(
        snackbarShown({
          message: i18n.t(
            translation
              ? 'editor.translationAddedToDraft'
              : 'editor.draftReopened',
          ),
        }),
      );
    }
    dispatch(
      navigationRequested(
        CommonActions.navigate('Editor', { draftId: draft.id }),
      ),
    );
    return true;
  };
}
