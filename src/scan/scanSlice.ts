import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { findDraftWithCapture } from '../drafts/draftsSlice';
import type { RootState } from '../store/types';
import {
  findPageIndex,
  type CaptureMethod,
  type PageResult,
  type Scan,
  type ScanPage,
} from './scan';

export interface Extraction {
  /** Distinguishes this run from a cancelled one whose page is still being recognized. */
  id: string;
  /** `incomplete`: a page failed or none had text, and the user decides how to continue. */
  status: 'running' | 'incomplete';
}

export interface ScanEntry {
  scan: Scan;
  extraction: Extraction | null;
  /** May exceed the last index; the last page is then selected. */
  selectedPageIndex: number;
  hasWriteFailed: boolean;
}

export interface UnfinishedScan {
  id: string;
  draftId: string | null;
  pageCount: number;
  createdAt: string;
}

type ScanState = Record<string, ScanEntry>;
export type ScanAction<Fields = unknown> = PayloadAction<
  { scanId: string } & Fields
>;

export function createScanEntry(scan: Scan): ScanEntry {
  return {
    scan,
    extraction: null,
    selectedPageIndex: 0,
    hasWriteFailed: false,
  };
}

/** The reducer ignores a removed scan, whose asynchronous work can still report. */
function createEntryReducer<Fields>(
  updateEntry: (entry: ScanEntry, fields: Fields) => void,
): (state: ScanState, action: ScanAction<Fields>) => void {
  return (state, { payload }) => {
    const entry = state[payload.scanId];
    if (entry) {
      updateEntry(entry, payload);
    }
  };
}

const initialState: ScanState = {};

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanAdded(state, { payload: scan }: PayloadAction<Scan>) {
      state[scan.id] ??= createScanEntry(scan);
    },
    scanRemoved(state, { payload }: ScanAction) {
      delete state[payload.scanId];
    },
    scanWriteFinished: createEntryReducer<{ isWritten: boolean }>(
      (entry, { isWritten }) => {
        entry.hasWriteFailed = !isWritten;
      },
    ),
    captureStarted: createEntryReducer<{ method: CaptureMethod }>(
      (entry, { method }) => {
        entry.scan.pendingCapture = method;
        entry.selectedPageIndex = entry.scan.pages.length;
      },
    ),
    captureEnded: createEntryReducer(({ scan }) => {
      scan.pendingCapture = null;
    }),
    pageInserted: createEntryReducer<{ page: ScanPage; index?: number }>(
      ({ scan }, { page, index = scan.pages.length }) => {
        scan.pages.splice(index, 0, page);
      },
    ),
    pageSelected: createEntryReducer<{ index: number }>((entry, { index }) => {
      entry.selectedPageIndex = index;
    }),
    pageMoved: createEntryReducer<{ fromIndex: number; toIndex: number }>(
      (entry, { fromIndex, toIndex }) => {
        const movedPages = entry.scan.pages.splice(fromIndex, 1);
        entry.scan.pages.splice(toIndex, 0, ...movedPages);
        entry.selectedPageIndex = toIndex;
      },
    ),
    pageRemoved: createEntryReducer<{ pageId: string }>(
      ({ scan }, { pageId }) => {
        scan.pages = scan.pages.filter(page => page.id !== pageId);
      },
    ),
    extractionStarted: createEntryReducer<{ id: string; language: string }>(
      (entry, { id, language }) => {
        for (const page of entry.scan.pages) {
          if (page.status === 'failed' || language !== entry.scan.language) {
            page.status = 'pending';
          }
        }
        entry.scan.language = language;
        entry.extraction = { id, status: 'running' };
      },
    ),
    pageProcessed: createEntryReducer<{ pageId: string; result: PageResult }>(
      ({ scan }, { pageId, result }) => {
        scan.pages = scan.pages.map(page =>
          page.id === pageId ? { ...page, ...result } : page,
        );
        scan.isCounted ||= result.status !== 'failed';
      },
    ),
    extractionSuspended: createEntryReducer(entry => {
      const failedIndex = findPageIndex(entry.scan, 'failed');
      entry.selectedPageIndex = Math.max(0, failedIndex);
      if (entry.extraction) {
        entry.extraction.status = 'incomplete';
      }
    }),
    extractionCancelled: createEntryReducer(entry => {
      entry.extraction = null;
    }),
  },
  selectors: {
    selectScanEntry: (state, scanId: string): ScanEntry | undefined =>
      state[scanId],
    selectScan: (state, scanId: string): Scan | undefined =>
      state[scanId]?.scan,
    selectScans: createSelector([(state: ScanState) => state], state =>
      Object.values(state).map(entry => entry.scan),
    ),
  },
});

export const {
  scanAdded,
  scanRemoved,
  scanWriteFinished,
  captureStarted,
  captureEnded,
  pageInserted,
  pageSelected,
  pageMoved,
  pageRemoved,
  extractionStarted,
  pageProcessed,
  extractionSuspended,
  extractionCancelled,
} = scanSlice.actions;
export const { selectScanEntry, selectScan, selectScans } = scanSlice.selectors;

/** Scans whose text is in no draft yet, newest first. */
export const selectUnfinishedScans: (state: RootState) => UnfinishedScan[] =
  createSelector(
    [selectScans, (state: RootState) => state.drafts],
    (scans, drafts) =>
      scans
        .filter(
          scan =>
            scan.pages.length > 0 && !findDraftWithCapture(drafts, scan.id),
        )
        .map(({ id, draftId, pages, createdAt }) => ({
          id,
          draftId,
          pageCount: pages.length,
          createdAt,
        }))
        .sort(
          (left, right) =>
            Date.parse(right.createdAt) - Date.parse(left.createdAt),
        ),
  );
