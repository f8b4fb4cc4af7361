export interface SpeechLanguage {
  tag: string;
  availability: 'installed' | 'downloadable';
}

/** Another run can resolve a `transient` error. The others usually need the user. */
export type SpeechErrorCode =
  | 'transient'
  | 'languageUnavailable'
  | 'permissionDenied'
  | 'recognizerUnavailable';

/** Replaces the text of the current utterance. A `final` result also ends that utterance. */
export interface SpeechResult {
  type: 'partial' | 'final';
  text: string;
}

/** The last event of a run. It ends the current utterance with its last partial text. */
export type RunEndEvent =
  | { type: 'segmentEnd' }
  | { type: 'interruption' }
  | { type: 'error'; code: SpeechErrorCode };

export type SpeechEvent = { type: 'start' } | SpeechResult | RunEndEvent;
export type SpeechListener = (event: SpeechEvent) => void;

/** One use of the recognizer. A recording consists of one or more runs. */
export interface SpeechRun {
  /** Requests the last result, followed by a `RunEndEvent`. */
  stop(): void;
  /** Closes the microphone immediately. No event follows. */
  abort(): void;
}

export interface Speech {
  /** A run that emits no event and no level for this long has stalled. */
  stallTimeoutMs: number;
  /** Lists on-device languages only. */
  getLanguages(): Promise<SpeechLanguage[]>;
  /** Resolves to `scheduled` if the system finishes the download later. */
  downloadLanguage(tag: string): Promise<'installed' | 'scheduled'>;
  /**
   * The previous run must have ended. Fails unless `languageTag` is installed
   * on the device. `listener` is never called before this function returns.
   */
  startRun(languageTag: string, listener: SpeechListener): SpeechRun;
  /** `level` is the input volume from 0 to 1. Returns the function that removes `listener`. */
  addLevelListener(listener: (level: number) => void): () => void;
}
