import { isAnyOf } from '@reduxjs/toolkit';
import type { StartListening } from '../store/types';
import { AUTOSAVE_INTERVAL_MS } from './draft';
import { getDraftKey } from './draftRecords';
import {
  captureAppended,
  draftEdited,
  draftRemoved,
  draftTranslated,
  draftWriteFinished,
  draftWriteRequested,
  selectDraftEntry,
  translationUndone,
} from './draftsSlice';

const requiresWrite = isAnyOf(
  draftWriteRequested,
  captureAppended,
  draftEdited,
  draftTranslated,
  translationUndone,
);

/** Writes each change synchronously. The editor throttles typing before it reaches the store. */
export function addDraftListeners(startListening: StartListening): void {
  startListening({
    matcher: requiresWrite,
    async effect(
      { payload: { draftId } },
      { delay, dispatch, getState, extra },
    ) {
      const entry = selectDraftEntry(getState(), draftId);
      if (!entry) {
        return;
      }
      const isWritten = extra.draftRecords.writeRecord(
        getDraftKey(draftId),
        entry.draft,
      );
      dispatch(draftWriteFinished({ draftId, isWritten }));
      // Only the first of consecutive failures starts a retry loop.
      while (
        entry.status !== 'writeFailed' &&
        selectDraftEntry(getState(), draftId)?.status === 'writeFailed'
      ) {
        await delay(AUTOSAVE_INTERVAL_MS);
        dispatch(draftWriteRequested({ draftId }));
      }
    },
  });
  startListening({
    actionCreator: draftRemoved,
    effect({ payload }, { extra }) {
      extra.draftRecords.removeRecords([getDraftKey(payload.draftId)]);
    },
  });
}
