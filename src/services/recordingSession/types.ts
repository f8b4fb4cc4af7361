/** Keeps the process, the microphone and the screen available during a recording. */
export interface RecordingSession {
  startSession(): Promise<void>;
  stopSession(): Promise<void>;
}
