import { commitCapture } from '../drafts/commitCapture';
import { findDraftWithCapture, selectDraftEntry } from '../drafts/draftsSlice';
import type { Services } from '../services/types';
import { trackEvent } from '../settings/trackEvent';
import { snackbarDismissed } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import { requestAccess } from '../subscription/access';
import { selectIsPro } from '../subscription/entitlementSlice';
import { freeScanUsed } from '../subscription/quotaSlice';
import { getImageUri } from './pageImages';
import {
  countPages,
  createCaptureFromScan,
  FAILED_PAGE_RESULT,
  MAX_FREE_PAGE_COUNT,
  type PageResult,
  type Scan,
  type ScanPage,
} from './scan';
import {
  extractionStarted,
  extractionSuspended,
  pageProcessed,
  selectScan,
  selectScanEntry,
} from './scanSlice';

async function recognizePage(
  { fileSystem, ocr }: Services,
  page: ScanPage,
  language: string,
): Promise<PageResult> {
  try {
    const text = (
      await ocr.recognize(getImageUri(fileSystem, page), language)
    ).trim();
    return { status: text === '' ? 'empty' : 'done', text };
  } catch {
    return FAILED_PAGE_RESULT;
  }
}

/** Writes the scan's text, with a marker for each empty or failed page, to its draft. */
export function finishScan(scanId: string): AppThunk {
  return (dispatch, getState, { device }) => {
    const state = getState();
    const scan = selectScan(state, scanId);
    if (!scan || findDraftWithCapture(state.drafts, scanId)) {
      return;
    }
    // A saved note takes its draft's id. A new draft with that id would overwrite the note.
    const draftId =
      scan.draftId !== null && selectDraftEntry(state, scan.draftId)
        ? scan.draftId
        : device.createUuid();
    dispatch(commitCapture(createCaptureFromScan(scan, draftId)));
    dispatch(trackEvent('scan_finished', { pageCount: scan.pages.length }));
    device.playHaptic('success');
  };
}

/** Recognizes one page at a time, which bounds memory, until none is pending or the run is cancelled. */
function recognizePendingPages(
  scanId: string,
  extractionId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    function getRunningScan(): Scan | undefined {
      const entry = selectScanEntry(getState(), scanId);
      return entry?.extraction?.id === extractionId ? entry.scan : undefined;
    }

    for (let scan = getRunningScan(); scan; scan = getRunningScan()) {
      const page = scan.pages.find(({ status }) => status === 'pending');
      if (!page) {
        const isComplete =
          countPages(scan, 'failed') === 0 && countPages(scan, 'done') > 0;
        if (isComplete) {
          dispatch(finishScan(scanId));
        } else {
          dispatch(extractionSuspended({ scanId }));
        }
        return;
      }
      const result = await recognizePage(services, page, scan.language);
      if (!getRunningScan()) {
        return;
      }
      dispatch(pageProcessed({ scanId, pageId: page.id, result }));
      // Counted after `isCounted` is stored, so that a kill cannot count a scan twice.
      if (
        !scan.isCounted &&
        result.status !== 'failed' &&
        !selectIsPro(getState())
      ) {
        dispatch(freeScanUsed());
      }
    }
  };
}

/** Recognizes the pending and failed pages, or every page if `language` has changed. */
export function extractText(
  scan: Scan,
  language: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const gatedAction =
      scan.pages.length > MAX_FREE_PAGE_COUNT ? 'scanMorePages' : 'scan';
    const isAllowed =
      scan.isCounted || (await dispatch(requestAccess(gatedAction)));
    const extraction = selectScanEntry(getState(), scan.id)?.extraction;
    if (!isAllowed || extraction?.status === 'running') {
      return;
    }
    const id = device.createUuid();
    // A page that Undo restored after the extraction would never be recognized.
    dispatch(snackbarDismissed());
    dispatch(extractionStarted({ scanId: scan.id, id, language }));
    await dispatch(recognizePendingPages(scan.id, id));
  };
}
