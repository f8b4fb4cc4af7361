import { draftRemoved, selectDraftEntry } from '../drafts/draftsSlice';
import { appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { startAutosave } from './autosave';
import {
  addAutomaticPauseListeners,
  startBackgroundSession,
} from './backgroundSession';
import { addFreeLimitListeners } from './freeLimitListeners';
import {
  listStoredRecordingIds,
  removeStoredRecording,
} from './recordingRecords';
import { recordingStarted } from './recordingSlice';
import { finishRecording, recoverRecordings } from './recordingThunks';
import { runRecording } from './runRecording';

export function addRecordingListeners(startListening: StartListening): void {
  addFreeLimitListeners(startListening);
  addAutomaticPauseListeners(startListening);
  startListening({
    actionCreator: recordingStarted,
    async effect(_action, api) {
      const stopBackgroundSession = api.dispatch(startBackgroundSession());
      const stopAutosave = api.dispatch(startAutosave(startListening));
      await runRecording(api);
      stopAutosave();
      api.dispatch(finishRecording());
      stopBackgroundSession();
    },
  });
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch }) => dispatch(recoverRecordings()),
  });
  // A recording's records outlive it only if its draft could not be written.
  startListening({
    actionCreator: draftRemoved,
    effect({ payload }, { getOriginalState, extra: { draftRecords } }) {
      const entry = selectDraftEntry(getOriginalState(), payload.draftId);
      listStoredRecordingIds(draftRecords)
        .filter(id => entry?.draft.captureIds.includes(id))
        .forEach(id => removeStoredRecording(draftRecords, id));
    },
  });
}
