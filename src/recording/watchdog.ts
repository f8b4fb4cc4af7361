import type {
  RunEndEvent,
  Speech,
  SpeechEvent,
  SpeechListener,
} from '../services/speech/types';
import { isRunEnd } from './recording';

export const START_TIMEOUT_MS = 8000;
export const STOP_TIMEOUT_MS = 3000;

export interface RunSummary {
  endEvent: RunEndEvent;
  durationMs: number;
  hasResults: boolean;
  /** Undefined if the recognizer reported no level. */
  lastLevelAtMs: number | undefined;
}

interface MonitoredRun {
  /** Stops the run unless it has ended, and resolves after its last event. */
  stopRun(): Promise<RunSummary>;
}

/** Starts a run that is aborted with a transient error if it fails to start, stalls or fails to stop. */
export function startMonitoredRun(
  speech: Speech,
  languageTag: string,
  listener: SpeechListener,
): MonitoredRun {
  const startMs = performance.now();
  let phase: 'running' | 'stopping' | 'ended' = 'running';
  let hasResults = false;
  let lastLevelAtMs: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveSummary: (summary: RunSummary) => void;
  const summary = new Promise<RunSummary>(resolve => {
    resolveSummary = resolve;
  });

  function resetTimeout(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      run.abort();
      handleEvent({ type: 'error', code: 'transient' });
    }, timeoutMs);
  }

  function handleHeartbeat(): void {
    if (phase === 'running') {
      resetTimeout(speech.stallTimeoutMs);
    }
  }

  function handleEvent(event: SpeechEvent): void {
    if (isRunEnd(event)) {
      phase = 'ended';
      clearTimeout(timer);
      removeLevelListener();
      resolveSummary({
        endEvent: event,
        durationMs: performance.now() - startMs,
        hasResults,
        lastLevelAtMs,
      });
    } else {
      hasResults ||= event.type !== 'start';
      handleHeartbeat();
    }
    listener(event);
  }

  resetTimeout(START_TIMEOUT_MS);
  const removeLevelListener = speech.addLevelListener(() => {
    lastLevelAtMs = performance.now();
    handleHeartbeat();
  });
  const run = speech.startRun(languageTag, handleEvent);

  return {
    stopRun() {
      if (phase === 'running') {
        phase = 'stopping';
        resetTimeout(STOP_TIMEOUT_MS);
        run.stop();
      }
      return summary;
    },
  };
}
