import type { RecordingSession } from '../src/services/recordingSession/types';

export function createFakeRecordingSession(): RecordingSession {
  return { async startSession() {}, async stopSession() {} };
}
