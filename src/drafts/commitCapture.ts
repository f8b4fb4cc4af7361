import { i18n } from '../i18n';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import type { Capture } from './draft';
import { captureAppended, selectDraftEntry } from './draftsSlice';

/**
 * Creates or extends the capture's draft; idempotent for one `capture.id`.
 * Returns whether the draft is stored. Until it is, the caller must keep its
 * own stored copy of the text, and delete that copy on `draftRemoved`.
 */
export function commitCapture(capture: Capture): AppThunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectDraftEntry(getState(), capture.draftId)?.draft;
    dispatch(captureAppended(capture));
    // The end of a long draft is out of view in the Editor.
    if (draft && !draft.captureIds.includes(capture.id)) {
      dispatch(snackbarShown({ message: i18n.t('editor.add.added') }));
    }
    return selectDraftEntry(getState(), capture.draftId)?.status === 'stored';
  };
}
