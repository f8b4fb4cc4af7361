import {
  emitNativeEvent,
  emitNativeResult,
  resetNativeSpeech,
} from '../../test/nativeSpeech.mock';
import { selectTranscript } from '../../src/recording/recordingSlice';
import { getLastParagraph } from '../../src/recording/transcript';
import { createSpeechAdapter } from '../../src/services/speech/speechAdapter';
import { collapseWhitespace } from '../../src/utils/text';
import {
  advanceTimers,
  getDraftsAfterKill,
  startStoreRecording,
} from '../../test/recordingStore';
import { createPartials, createWords } from '../../test/speechSteps';
import { createTestServices } from '../../test/testServices';

const TEXT = createWords(750).join(' ');

describe.each(['ios', 'android'] as const)(
  '%s: five minutes without a final result',
  platform => {
    async function recordPartials() {
      resetNativeSpeech(platform);
      const services = createTestServices();
      Object.assign(services.speech, createSpeechAdapter());
      const setString = jest.spyOn(services.draftStorage, 'setString');
      const { store } = await startStoreRecording({ services });
      emitNativeEvent('start');
      const lastParagraphLengths = [];
      for (const partial of createPartials(TEXT)) {
        emitNativeResult(partial);
        jest.advanceTimersByTime(400);
        lastParagraphLengths.push(
          getLastParagraph(selectTranscript(store.getState())).length,
        );
      }
      await advanceTimers(1000);
      const writeLengths = setString.mock.calls.map(
        ([, value]) => value.length,
      );
      return { services, lastParagraphLengths, writeLengths };
    }

    test('the paragraph that renders on each result stays short', async () => {
      const { lastParagraphLengths } = await recordPartials();
      expect(Math.max(...lastParagraphLengths)).toBeLessThanOrEqual(1000);
    });

    test('each autosave stays small', async () => {
      const { writeLengths } = await recordPartials();
      expect(Math.max(...writeLengths)).toBeLessThanOrEqual(1300);
    });

    test('every word survives a kill', async () => {
      const { services } = await recordPartials();
      const [draft] = getDraftsAfterKill(services);
      expect(collapseWhitespace(draft!.body)).toBe(TEXT);
    });
  },
);
