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
    dispatch(captureAppended(capture));
    return selectDraftEntry(getState(), capture.draftId)?.status === 'stored';
  };
}
