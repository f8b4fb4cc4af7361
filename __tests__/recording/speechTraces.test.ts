import {
  emitNativeEvent,
  emitNativeResult,
  resetNativeSpeech,
} from '../../test/nativeSpeech.mock';
import { isRunEnd } from '../../src/recording/recording';
import {
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  reduceTranscript,
} from '../../src/recording/transcript';
import { createSpeechAdapter } from '../../src/services/speech/speechAdapter';
import { joinWords, PARAGRAPH_SEPARATOR } from '../../src/utils/text';
import traces from '../../test/fixtures/speech-traces.json';

/** Model-written events that reproduce the fault reported at `sourceUrl`. */
interface Trace {
  id: string;
  platform: 'ios' | 'android';
  language: string;
  expectedText: string;
  events: {
    atMs: number;
    type: string;
    transcript?: string;
    isFinal?: boolean;
  }[];
}

test.each(traces as Trace[])(
  '$id',
  async ({ platform, language, events, expectedText }) => {
    resetNativeSpeech(platform, language);
    const speech = createSpeechAdapter();
    let transcript = EMPTY_TRANSCRIPT;
    function startRun() {
      speech.startRun(language, event => {
        transcript = reduceTranscript(transcript, event, performance.now());
        if (isRunEnd(event)) {
          startRun();
        }
      });
    }

    startRun();
    const startMs = performance.now();
    for (const { atMs, type, ...payload } of events) {
      await jest.advanceTimersByTimeAsync(startMs + atMs - performance.now());
      if (type === 'result') {
        emitNativeResult(payload.transcript, payload.isFinal);
      } else {
        emitNativeEvent(type, payload);
      }
    }

    const paragraphs = getTranscriptText(transcript).split(PARAGRAPH_SEPARATOR);
    expect(paragraphs.reduce(joinWords)).toBe(expectedText);
  },
);
