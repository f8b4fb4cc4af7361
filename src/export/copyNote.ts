import { i18n } from '../i18n';
import type { NoteContent } from '../library/types';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';

/** Copies the whole body and reports the outcome in the snackbar. */
export function copyNote({ body }: NoteContent): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clipboard, device }) => {
    try {
      await clipboard.setText(body);
      device.playHaptic('success');
      dispatch(snackbarShown({ message: i18n.t('sharing.copied') }));
    } catch {
      dispatch(snackbarShown({ message: i18n.t('sharing.copyFailed') }));
    }
  };
}
