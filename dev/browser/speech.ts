import type { Services } from '../../src/services/types';
import { createFakeRecordingSession } from '../../test/recordingSession.fake';
import { createFakeSpeech } from '../../test/speech.fake';

export function createBrowserSpeechServices(): Pick<
  Services,
  'speech' | 'recordingSession'
> {
  return {
    speech: createFakeSpeech(),
    recordingSession: createFakeRecordingSession(),
  };
}
