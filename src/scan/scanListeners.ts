import { isAnyOf } from '@reduxjs/toolkit';
import { draftRemoved, findDraftWithCapture } from '../drafts/draftsSlice';
import { appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { recoverCapture } from './capturePages';
import { discardScanIfEmpty } from './editScan';
import {
  ignoreCleanupError,
  removeTemporaryImages,
  removeUnreferencedImages,
} from './imageCleanup';
import { getImageDirectory } from './pageImages';
import { getScanKey, loadScans } from './scanRecords';
import {
  captureEnded,
  captureStarted,
  extractionStarted,
  pageInserted,
  pageMoved,
  pageProcessed,
  pageRemoved,
  scanAdded,
  scanRemoved,
  scanWriteFinished,
  selectScan,
  selectScans,
  type ScanAction,
} from './scanSlice';

const isScanChange = isAnyOf(
  captureStarted,
  captureEnded,
  pageInserted,
  pageMoved,
  pageRemoved,
  extractionStarted,
  pageProcessed,
);

export function addScanListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { dispatch, extra }) {
      const scans = loadScans(extra.draftRecords);
      scans.forEach(scan => dispatch(scanAdded(scan)));
      await Promise.allSettled(
        scans
          .filter(scan => scan.pendingCapture)
          .map(scan => dispatch(recoverCapture(scan))),
      );
      scans.forEach(scan => dispatch(discardScanIfEmpty(scan.id)));
      await dispatch(removeUnreferencedImages()).catch(ignoreCleanupError);
      await dispatch(removeTemporaryImages()).catch(ignoreCleanupError);
    },
  });
  startListening({
    matcher: isScanChange,
    effect({ payload: { scanId } }: ScanAction, { dispatch, getState, extra }) {
      const scan = selectScan(getState(), scanId);
      if (scan) {
        const isWritten = extra.draftRecords.writeRecord(
          getScanKey(scanId),
          scan,
        );
        dispatch(scanWriteFinished({ scanId, isWritten }));
      }
    },
  });
  startListening({
    actionCreator: scanRemoved,
    async effect(
      { payload: { scanId } },
      { extra: { draftRecords, fileSystem } },
    ) {
      if (draftRecords.removeRecords([getScanKey(scanId)])) {
        await fileSystem
          .removePath(getImageDirectory(fileSystem, scanId))
          .catch(ignoreCleanupError);
      }
    },
  });
  // An unfinished scan outlives its draft and later creates a new one.
  startListening({
    actionCreator: draftRemoved,
    effect({ payload: { draftId } }, { dispatch, getOriginalState }) {
      const state = getOriginalState();
      for (const scan of selectScans(state)) {
        if (findDraftWithCapture(state.drafts, scan.id)?.id === draftId) {
          dispatch(scanRemoved({ scanId: scan.id }));
        }
      }
    },
  });
}
