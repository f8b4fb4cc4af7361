import type { NoteContent } from '../library/types';
import { trackEvent } from '../settings/trackEvent';
import type { AppThunk } from '../store/types';
import { MIME_TYPES, writeExportFile, type ExportFormat } from './exportFiles';

export type ExportFailure = 'writeFailed' | 'shareFailed';

/**
 * Writes the file and opens the share sheet with it, unless `signal` was
 * aborted meanwhile. Resolves to the failure, or to null if there was none.
 */
export function exportNote(
  content: NoteContent,
  format: ExportFormat,
  signal: AbortSignal,
): AppThunk<Promise<ExportFailure | null>> {
  return async (dispatch, _getState, services) => {
    let path: string;
    try {
      path = await writeExportFile(content, format, services);
    } catch {
      return 'writeFailed';
    }
    if (signal.aborted) {
      return null;
    }
    try {
      const { isShared } = await services.shareSheet.shareFile(
        path,
        MIME_TYPES[format],
      );
      if (isShared) {
        dispatch(trackEvent('note_exported', { format }));
      }
      return null;
    } catch {
      return 'shareFailed';
    }
  };
}
