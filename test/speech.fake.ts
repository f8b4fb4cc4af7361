import { isRunEnd } from '../src/recording/recording';
import type {
  Speech,
  SpeechEvent,
  SpeechLanguage,
  SpeechListener,
} from '../src/services/speech/types';

export interface FakeSpeech extends Speech {
  languages: SpeechLanguage[];
  /** The language tag of every run so far. */
  startedTags: string[];
  /** What a run emits when it starts. Null simulates an unresponsive recognizer. */
  startResponse: SpeechEvent | null;
  /** What a run emits on `stop`. With null, the run stays open. */
  stopResponse: SpeechEvent | null;
  isRunning(): boolean;
  /** Does nothing between runs, when the microphone is closed. */
  emitEvent(event: SpeechEvent): void;
  emitLevel(level: number): void;
}

export function createFakeSpeech(): FakeSpeech {
  const levelListeners = new Set<(level: number) => void>();
  let runListener: SpeechListener | null = null;

  function emitEvent(event: SpeechEvent | null) {
    const listener = runListener;
    if (event && listener) {
      runListener = isRunEnd(event) ? null : listener;
      listener(event);
    }
  }

  const speech: FakeSpeech = {
    languages: [
      { tag: 'en-US', availability: 'installed' },
      { tag: 'es-ES', availability: 'installed' },
      { tag: 'de-DE', availability: 'downloadable' },
      { tag: 'fr-FR', availability: 'downloadable' },
      { tag: 'ja-JP', availability: 'downloadable' },
    ],
    startedTags: [],
    startResponse: { type: 'start' },
    stopResponse: { type: 'segmentEnd' },
    stallTimeoutMs: 60_000,
    isRunning: () => runListener !== null,
    emitEvent,
    emitLevel: level => levelListeners.forEach(listener => listener(level)),
    getLanguages: async () => [...speech.languages],
    async downloadLanguage(tag) {
      speech.languages = speech.languages.map(language =>
        language.tag === tag ? { tag, availability: 'installed' } : language,
      );
      return 'installed';
    },
    startRun(languageTag, listener) {
      if (runListener) {
        throw new Error('startRun was called before the previous run ended.');
      }
      runListener = listener;
      speech.startedTags.push(languageTag);
      void Promise.resolve(speech.startResponse).then(emitEvent);
      return {
        stop: () => emitEvent(speech.stopResponse),
        abort() {
          runListener = null;
        },
      };
    },
    addLevelListener(listener) {
      levelListeners.add(listener);
      return () => {
        levelListeners.delete(listener);
      };
    },
  };
  return speech;
}
