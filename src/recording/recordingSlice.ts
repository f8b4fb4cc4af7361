import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { SpeechEvent } from '../services/speech/types';
import {
  getElapsedMs,
  INITIAL_CLOCK,
  isCapturing,
  isRunEnd,
  type PauseReason,
  type Recording,
  type RecordingOptions,
  type RecordingOutcome,
  type StopReason,
} from './recording';
import { EMPTY_TRANSCRIPT, hasWords, reduceTranscript } from './transcript';

const MIN_REPORTED_GAP_MS = 3000;

interface RecordingState {
  active: Recording | null;
  /** The result of the last recording, until the Record screen closes. */
  outcome: RecordingOutcome | null;
}

type TimedAction<Payload> = PayloadAction<Payload, string, { atMs: number }>;

const initialState: RecordingState = { active: null, outcome: null };

function addTimestamp<Payload>(
  payload: Payload,
): Omit<TimedAction<Payload>, 'type'> {
  return { payload, meta: { atMs: performance.now() } };
}

function stopClock(recording: Recording, atMs: number): void {
  recording.clock = {
    accumulatedMs: getElapsedMs(recording.clock, atMs),
    runningSinceMs: null,
  };
}

function enterListening(recording: Recording, atMs: number): void {
  const gapMs = atMs - (recording.gapStartMs ?? atMs);
  if (gapMs >= MIN_REPORTED_GAP_MS) {
    recording.missedMs += gapMs;
  }
  recording.status = 'listening';
  recording.gapStartMs = null;
  recording.clock.runningSinceMs ??= atMs;
}

/** The state machine. `runRecording` makes the recognizer follow it. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingStarted(state, { payload }: PayloadAction<RecordingOptions>) {
      state.outcome = null;
      state.active = {
        ...payload,
        status: 'starting',
        pauseReason: null,
        stopReason: null,
        clock: INITIAL_CLOCK,
        transcript: EMPTY_TRANSCRIPT,
        gapStartMs: null,
        missedMs: 0,
        isAutosaveFailing: false,
      };
    },
    speechEventReceived: {
      prepare: addTimestamp<SpeechEvent>,
      reducer({ active }, { payload: event, meta }: TimedAction<SpeechEvent>) {
        if (!active) {
          return;
        }
        active.transcript = reduceTranscript(
          current(active.transcript),
          event,
          meta.atMs,
        );
        if (event.type === 'start' && active.status === 'starting') {
          enterListening(active, meta.atMs);
        } else if (isRunEnd(event) && active.status === 'listening') {
          active.status = 'starting';
          active.gapStartMs = meta.atMs;
        }
      },
    },
    /** A stalled run stops hearing long before it ends. The payload is the time of its last input. */
    audioInputEnded({ active }, { payload: atMs }: PayloadAction<number>) {
      if (active?.status === 'starting') {
        active.gapStartMs = Math.min(active.gapStartMs ?? atMs, atMs);
      }
    },
    recordingPaused: {
      prepare: addTimestamp<PauseReason>,
      reducer({ active }, { payload: reason, meta }: TimedAction<PauseReason>) {
        if (active && isCapturing(active.status)) {
          active.status = 'paused';
          active.pauseReason = reason;
          active.gapStartMs =
            reason === 'user' ? null : (active.gapStartMs ?? meta.atMs);
          stopClock(active, meta.atMs);
        }
      },
    },
    recordingResumed({ active }) {
      if (active?.status === 'paused') {
        active.status = 'starting';
        active.pauseReason = null;
      }
    },
    recordingStopped: {
      prepare: addTimestamp<StopReason>,
      reducer(state, { payload: reason, meta }: TimedAction<StopReason>) {
        state.outcome = null;
        if (state.active) {
          state.active.status = 'stopping';
          state.active.pauseReason = null;
          state.active.stopReason = reason;
          stopClock(state.active, meta.atMs);
        }
      },
    },
    recordingFinished: (
      state,
      { payload }: PayloadAction<RecordingOutcome>,
    ) => ({
      active: null,
      outcome: state.active?.stopReason === 'screenClosed' ? null : payload,
    }),
    recordingLanguageChanged({ active }, { payload }: PayloadAction<string>) {
      if (active) {
        active.language = payload;
      }
    },
    autosaveFinished(
      { active },
      { payload }: PayloadAction<{ isWritten: boolean }>,
    ) {
      if (active) {
        active.isAutosaveFailing = !payload.isWritten;
      }
    },
    gapNoticeDismissed({ active }) {
      if (active) {
        active.missedMs = 0;
      }
    },
  },
  selectors: {
    selectRecording: state => state.active,
    selectRecordingOutcome: state => state.outcome,
    selectRecordingStatus: ({ active }) => active?.status ?? 'idle',
    selectAutomaticPauseReason: ({ active }) =>
      active && active.pauseReason !== 'user' ? active.pauseReason : null,
    selectRecordingClock: ({ active }) => active?.clock ?? INITIAL_CLOCK,
    selectTranscript: ({ active }) => active?.transcript ?? EMPTY_TRANSCRIPT,
    selectHasWords: ({ active }) =>
      active !== null && hasWords(active.transcript),
  },
});

export const {
  recordingStarted,
  speechEventReceived,
  audioInputEnded,
  recordingPaused,
  recordingResumed,
  recordingStopped,
  recordingFinished,
  recordingLanguageChanged,
  autosaveFinished,
  gapNoticeDismissed,
} = recordingSlice.actions;
export const {
  selectRecording,
  selectRecordingOutcome,
  selectRecordingStatus,
  selectAutomaticPauseReason,
  selectRecordingClock,
  selectTranscript,
  selectHasWords,
} = recordingSlice.selectors;
