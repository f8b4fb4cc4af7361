import { i18n } from '../i18n';
import { snackbarDismissed, snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import type { ScanPage } from './scan';
import {
  captureEnded,
  extractionCancelled,
  pageInserted,
  pageRemoved,
  scanRemoved,
  selectScan,
} from './scanSlice';

/** The image stays for Undo, until the scan is removed or the app launches again. */
export function deletePage(
  scanId: string,
  page: ScanPage,
  index: number,
): AppThunk {
  return dispatch => {
    dispatch(pageRemoved({ scanId, pageId: page.id }));
    dispatch(
      snackbarShown({
        message: i18n.t('scan.review.pageDeleted', { pageNumber: index + 1 }),
        button: {
          label: i18n.t('common.undo'),
          action: pageInserted({ scanId, page, index }),
        },
      }),
    );
  };
}

/** Returns the scan to page review, where it opens when the user continues it. */
export function suspendScan(scanId: string): AppThunk {
  return dispatch => {
    dispatch(extractionCancelled({ scanId }));
    // Android's document scanner never settles if the activity was recreated.
    dispatch(captureEnded({ scanId }));
  };
}

export function discardScan(scanId: string): AppThunk {
  return dispatch => {
    dispatch(snackbarDismissed());
    dispatch(scanRemoved({ scanId }));
  };
}

export function discardScanIfEmpty(scanId: string): AppThunk {
  return (dispatch, getState) => {
    const scan = selectScan(getState(), scanId);
    if (scan?.pages.length === 0 && !scan.pendingCapture) {
      dispatch(discardScan(scanId));
    }
  };
}
