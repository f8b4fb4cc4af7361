import type { StartListening } from '../store/types';
import {
  freeRecordingUsed,
  MAX_FREE_RECORDING_SEC,
} from '../subscription/quotaSlice';
import { getElapsedMs } from './recording';
import {
  recordingStopped,
  selectHasWords,
  selectRecording,
  selectRecordingClock,
} from './recordingSlice';

export function addFreeLimitListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectHasWords(state) && !selectHasWords(previousState),
    effect(_action, { dispatch, getState }) {
      if (selectRecording(getState())?.isFree) {
        dispatch(freeRecordingUsed());
      }
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectRecordingClock(state) !== selectRecordingClock(previousState),
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) {
      cancelActiveListeners();
      const recording = selectRecording(getState());
      if (recording?.isFree && recording.clock.runningSinceMs !== null) {
        const elapsedMs = getElapsedMs(recording.clock, performance.now());
        await delay(MAX_FREE_RECORDING_SEC * 1000 - elapsedMs);
        dispatch(recordingStopped('freeLimit'));
      }
    },
  });
}
