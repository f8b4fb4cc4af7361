/** Keeps the process, the microphone and the screen available during a recording. */
export interface RecordingSession {
  /** Rejects if the system refuses to let the recording continue in the background. */
  startSession(): Promise<void>;
  stopSession(): void;
  showPauseNotification(message: string): void;
  dismissPauseNotification(): void;
  /**
   * Reports that a call or another app took or released the microphone; the
   * same value can repeat. Returns the function that removes `listener`.
   */
  addMicrophoneListener(listener: (isAvailable: boolean) => void): () => void;
}
