import { PARAGRAPH_PAUSE_MS } from '../../src/recording/transcript';
import type { SpeechResult } from '../../src/services/speech/types';
import type { Services } from '../../src/services/types';
import { createFakeRecordingSession } from '../../test/recordingSession.fake';
import { createFakeSpeech } from '../../test/speech.fake';
import { SAMPLE_LECTURE } from '../sampleLecture';
import { getPreviewOption } from './previewOptions';

const TICK_INTERVAL_MS = 150;
const UTTERANCE_PAUSE_MS = 450;
const CALL_DURATION_MS = 10_000;
/** With `speech=call` or `speech=failing`, the fault follows this many utterances. */
const UTTERANCE_COUNT_BEFORE_FAULT = 4;

/** Like a recognizer, guesses each word from its first half and adds punctuation last. */
function createResults(utterance: string): SpeechResult[] {
  const words = utterance.replace(/[.,?]/g, '').split(' ');
  const partials = words.flatMap((word, index) =>
    [word.slice(0, Math.max(4, word.length / 2)), word].map(
      (lastWord): SpeechResult => ({
        type: 'partial',
        text: [...words.slice(0, index), lastWord].join(' '),
      }),
    ),
  );
  return [...partials, { type: 'final', text: utterance }];
}

function createSilence(durationMs: number): null[] {
  return Array<null>(Math.ceil(durationMs / TICK_INTERVAL_MS)).fill(null);
}

/** One element per tick. */
const TIMELINE = SAMPLE_LECTURE.flatMap(paragraph => [
  ...paragraph.flatMap(utterance => [
    ...createSilence(UTTERANCE_PAUSE_MS),
    ...createResults(utterance),
  ]),
  ...createSilence(PARAGRAPH_PAUSE_MS),
]);

/** Replays the sample lecture. The `speech` option is `silent`, `call`, `failing` or `unavailable`. */
export function createBrowserSpeechServices(): Pick<
  Services,
  'speech' | 'recordingSession'
> {
  const scenario = getPreviewOption('speech');
  const speech = createFakeSpeech();
  const recordingSession = createFakeRecordingSession();
  let tickCount = 0;
  let utteranceCount = 0;

  function simulateFault(): void {
    if (scenario === 'call') {
      recordingSession.setMicrophoneAvailable(false);
      setTimeout(
        () => recordingSession.setMicrophoneAvailable(true),
        CALL_DURATION_MS,
      );
    } else if (scenario === 'failing') {
      speech.startResponse = { type: 'error', code: 'transient' };
      speech.emitEvent(speech.startResponse);
    }
  }

  function emitNextTick(): void {
    const result =
      scenario === 'silent' ? null : TIMELINE[tickCount % TIMELINE.length];
    tickCount += 1;
    speech.emitLevel(Math.random() * (result ? 1 : 0.08));
    if (result) {
      speech.emitEvent(result);
    }
    if (result?.type === 'final') {
      utteranceCount += 1;
      if (utteranceCount === UTTERANCE_COUNT_BEFORE_FAULT) {
        simulateFault();
      }
    }
  }

  if (scenario === 'unavailable') {
    speech.languages = [];
  }
  if (getPreviewOption('network') === 'offline') {
    speech.downloadLanguage = () =>
      Promise.reject(new Error('The network is offline.'));
  }
  setInterval(() => speech.isRunning() && emitNextTick(), TICK_INTERVAL_MS);
  return { speech, recordingSession };
}
