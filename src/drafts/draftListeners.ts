import { isAnyOf } from '@reduxjs/toolkit';
import type { StartListening } from '../store/types';
import { getDraftKey } from './draftRecords';
import {
  captureAppended,
  draftBodyReplaced,
  draftEdited,
  draftRemoved,
  draftWriteFinished,
  selectDraftEntry,
} from './draftsSlice';

const isDraftChange = isAnyOf(captureAppended, draftEdited, draftBodyReplaced);

/** Writes each change synchronously. The editor throttles typing before it reaches the store. */
export function addDraftListeners(startListening: StartListening): void {
  startListening({
    matcher: isDraftChange,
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
    actionCreator: draftRemoved,
    effect({ payload }, { extra }) {
      extra.draftRecords.removeRecords([getDraftKey(payload.draftId)]);
    },
  });
}
