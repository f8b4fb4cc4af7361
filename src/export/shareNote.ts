import { i18n } from '../i18n';
import type { NoteContent } from '../library/types';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import { MIME_TYPES, writeExportFile } from './exportFiles';
import { createShareMessage } from './noteText';

// A longer text can exceed the size limit of an Android intent.
const MAX_MESSAGE_LENGTH = 50_000;

/**
 * Shares the note as text, or as a TXT file if it is long. With a full disk,
 * a long note is tried as text too. Reports a failure in the snackbar.
 */
export function shareNote(content: NoteContent): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const filePath =
      content.body.length > MAX_MESSAGE_LENGTH
        ? await writeExportFile(content, 'txt', services).catch(() => null)
        : null;
    try {
      if (filePath) {
        await services.shareSheet.shareFile(filePath, MIME_TYPES.txt);
      } else {
        await services.shareSheet.shareText(createShareMessage(content));
      }
    } catch {
      dispatch(snackbarShown({ message: i18n.t('sharing.shareFailed') }));
    }
  };
}
