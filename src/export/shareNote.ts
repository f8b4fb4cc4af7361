import { i18n } from '../i18n';
import type { NoteContent } from '../library/types';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import { exportNote } from './exportNote';
import { createShareMessage } from './noteText';

// A longer text can exceed the size limit of an Android intent.
const MAX_MESSAGE_LENGTH = 50_000;

/** Shares the note as text, or as a TXT file if it is long. Reports a failure in the snackbar. */
export function shareNote(content: NoteContent): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { shareSheet }) => {
    if (content.body.length > MAX_MESSAGE_LENGTH) {
      const failure = await dispatch(exportNote(content, 'txt'));
      if (failure) {
        dispatch(snackbarShown({ message: i18n.t(`sharing.${failure}`) }));
      }
      return;
    }
    try {
      await shareSheet.shareText(createShareMessage(content));
    } catch {
      dispatch(snackbarShown({ message: i18n.t('sharing.shareFailed') }));
    }
  };
}
