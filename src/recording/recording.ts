import type {
  RunEndEvent,
  SpeechErrorCode,
  SpeechEvent,
} from '../services/speech/types';
import type { Transcript } from './transcript';

/** `starting` also covers the time between two recognizer runs. */
export type RecordingStatus = 'starting' | 'listening' | 'paused' | 'stopping';
export type AutomaticPauseReason = 'interruption' | SpeechErrorCode;
export type PauseReason = 'user' | AutomaticPauseReason;
export type StopReason = 'user' | 'freeLimit' | 'screenClosed';

export interface RecordingOptions {
  id: string;
  /** The open draft to append to. Equals `id` for a new draft. */
  draftId: string;
  language: string;
  createdAt: string;
  /** Fixed at the start, so a change of entitlement does not affect the recording. */
  isFree: boolean;
}

/** Times are `performance.now()` values, which changes to the system clock do not affect. */
export interface RecordingClock {
  /** The duration before `runningSinceMs`. */
  accumulatedMs: number;
  runningSinceMs: number | null;
}

export interface Recording extends RecordingOptions {
  status: RecordingStatus;
  pauseReason: PauseReason | null;
  stopReason: StopReason | null;
  clock: RecordingClock;
  transcript: Transcript;
  /** When listening ended without the user asking for it. */
  gapStartMs: number | null;
  /** The total length of the long gaps that the user has not dismissed. */
  missedMs: number;
  isAutosaveFailing: boolean;
}

export type RecordingOutcome =
  { type: 'captured'; draftId: string } | { type: 'noWords' };

export const INITIAL_CLOCK: RecordingClock = {
  accumulatedMs: 0,
  runningSinceMs: null,
};

export function getElapsedMs(clock: RecordingClock, nowMs: number): number {
  return (
    clock.accumulatedMs + Math.max(0, nowMs - (clock.runningSinceMs ?? nowMs))
  );
}

/** Whether the recognizer should be running. */
export function isCapturing(status: RecordingStatus | 'idle'): boolean {
  return status === 'starting' || status === 'listening';
}

export function isRunEnd(event: SpeechEvent): event is RunEndEvent {
  return ['segmentEnd', 'interruption', 'error'].includes(event.type);
}
