import { isAnyOf } from '@reduxjs/toolkit';
import { AUTOSAVE_INTERVAL_MS } from '../drafts/draft';
import { appBackgrounded } from '../store/lifecycleSlice';
import type { AppThunk, StartListening } from '../store/types';
import { createThrottle } from '../utils/throttle';
import { createRecordingWriter } from './recordingRecords';
import {
  autosaveFinished,
  selectHasWords,
  selectRecording,
  speechEventReceived,
} from './recordingSlice';

/**
 * Stores the active recording at its first word, on backgrounding, and within a
 * second of any other change. The returned function writes pending changes and stops.
 */
export function startAutosave(
  startListening: StartListening,
): AppThunk<() => void> {
  return (dispatch, getState, { draftRecords }) => {
    const writeRecording = createRecordingWriter(draftRecords);
    const autosave = createThrottle(saveRecording, AUTOSAVE_INTERVAL_MS);

    function saveRecording(): void {
      const recording = selectRecording(getState());
      const isWritten = !recording || writeRecording(recording);
      dispatch(autosaveFinished({ isWritten }));
      if (!isWritten) {
        autosave.schedule();
      }
    }

    const stopListening = startListening({
      matcher: isAnyOf(speechEventReceived, appBackgrounded),
      effect(action, { getOriginalState }) {
        if (selectHasWords(getState())) {
          autosave.schedule();
        }
        if (
          appBackgrounded.match(action) ||
          !selectHasWords(getOriginalState())
        ) {
          autosave.flush();
        }
      },
    });

    return () => {
      stopListening();
      autosave.flush();
      // A failed write has scheduled a retry.
      autosave.cancel();
    };
  };
}
