import type { RecordingSession } from '../src/services/recordingSession/types';

export interface FakeRecordingSession extends RecordingSession {
  isActive: boolean;
  notificationMessage: string | null;
  setMicrophoneAvailable(isAvailable: boolean): void;
}

export function createFakeRecordingSession(): FakeRecordingSession {
  const listeners = new Set<(isAvailable: boolean) => void>();
  const session: FakeRecordingSession = {
    isActive: false,
    notificationMessage: null,
    setMicrophoneAvailable: isAvailable =>
      listeners.forEach(listener => listener(isAvailable)),
    async startSession() {
      session.isActive = true;
    },
    stopSession() {
      session.isActive = false;
    },
    showPauseNotification(message) {
      session.notificationMessage = message;
    },
    dismissPauseNotification() {
      session.notificationMessage = null;
    },
    addMicrophoneListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
  return session;
}
