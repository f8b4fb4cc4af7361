import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { getDraftKey } from './draftRecords';
import {
  captureAppended,
  draftBodyReplaced,
  draftEdited,
  draftRemoved,
  draftWriteFinished,
  draftWriteRequested,
  selectDraftEntry,
} from './draftsSlice';

const requiresWrite = isAnyOf(
  draftWriteRequested,
  captureAppended,
  draftEdited,
  draftBodyReplaced,
);

/** Writes each change synchronously. The editor throttles typing before it reaches the store. */
export function addDraftListeners(startListening: StartListening): void {
  startListening({
    matcher: requiresWrite,
    effect({ payload: { draftId } }, { dispatch, getState, extra }) {
      const entry = selectDraftEntry(getState(), draftId);
      if (entry) {
        const isWritten = extra.draftRecords.writeRecord(
          getDraftKey(draftId),
          entry.draft,
        );
        dispatch(draftWriteFinished({ draftId, isWritten }));
      }
    },
  });
  startListening({
    matcher: isAnyOf(appForegrounded, appBackgrounded),
    effect(_action, { dispatch, getState }) {
      for (const { draft, status } of Object.values(getState().drafts)) {
        if (status === 'writeFailed') {
          dispatch(draftWriteRequested({ draftId: draft.id }));
        }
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
