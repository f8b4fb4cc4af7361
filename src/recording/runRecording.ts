import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import type { AppDispatch, RootState, StoreServices } from '../store/types';
import { isCapturing, isRunEnd, type PauseReason } from './recording';
import {
  audioInputEnded,
  recordingPaused,
  selectHasWords,
  selectRecording,
  selectRecordingStatus,
  speechEventReceived,
} from './recordingSlice';
import { startMonitoredRun, type RunSummary } from './watchdog';

/** The delay before each consecutive retry. One more failure pauses the recording. */
export const RETRY_DELAYS_MS = [250, 500, 1000, 2000, 4000];
/** A run without words that ends sooner has failed; a longer one heard silence. */
const MIN_SILENT_RUN_MS = 1000;
const MIN_SILENT_RUN_BEFORE_ERROR_MS = 20_000;

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreServices>;

function isFailedRun({
  endEvent,
  durationMs,
  hasResults,
}: RunSummary): boolean {
  const minDurationMs =
    endEvent.type === 'error'
      ? MIN_SILENT_RUN_BEFORE_ERROR_MS
      : MIN_SILENT_RUN_MS;
  return !hasResults && durationMs < minDurationMs;
}

function getPauseReason({ endEvent }: RunSummary): PauseReason {
  if (endEvent.type === 'error') {
    return endEvent.code;
  }
  return endEvent.type === 'interruption' ? 'interruption' : 'transient';
}

/** A recognizer that has produced words is set up, so it may be unavailable only briefly. */
function isRetryable(reason: PauseReason, hasWords: boolean): boolean {
  return (
    reason === 'transient' || (reason === 'recognizerUnavailable' && hasWords)
  );
}

/** Restarts the recognizer until the recording pauses, stops or changes its language. */
async function captureSpeech(
  { condition, dispatch, extra, getState, take }: ListenerApi,
  language: string,
): Promise<void> {
  const isCancelled = (state: RootState): boolean =>
    !isCapturing(selectRecordingStatus(state)) ||
    selectRecording(state)?.language !== language;
  let failureCount = 0;

  while (!isCancelled(getState())) {
    const run = startMonitoredRun(extra.speech, language, event =>
      dispatch(speechEventReceived(event)),
    );
    const [, state] = await take(
      (action, nextState) =>
        isCancelled(nextState) ||
        (speechEventReceived.match(action) && isRunEnd(action.payload)),
    );
    const summary = await run.stopRun();
    if (isCancelled(state)) {
      return;
    }
    if (summary.lastLevelAtMs !== undefined) {
      dispatch(audioInputEnded(summary.lastLevelAtMs));
    }

    failureCount = isFailedRun(summary) ? failureCount + 1 : 0;
    const pauseReason = getPauseReason(summary);
    if (
      !isRetryable(pauseReason, selectHasWords(state)) ||
      failureCount > RETRY_DELAYS_MS.length
    ) {
      dispatch(recordingPaused(pauseReason));
    } else if (failureCount > 0) {
      await condition(
        (_action, nextState) => isCancelled(nextState),
        RETRY_DELAYS_MS[failureCount - 1],
      );
    }
  }
}

/** Keeps the recognizer in step with the recording's status. Resolves after Stop and the last result. */
export async function runRecording(api: ListenerApi): Promise<void> {
  let recording = selectRecording(api.getState());
  while (recording && recording.status !== 'stopping') {
    if (recording.status === 'paused') {
      await api.condition(
        (_action, state) => selectRecordingStatus(state) !== 'paused',
      );
    } else {
      await captureSpeech(api, recording.language);
    }
    recording = selectRecording(api.getState());
  }
}
