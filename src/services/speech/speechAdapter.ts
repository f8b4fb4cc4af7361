import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { RecordingSessionModule } from '../../../modules/recording-session';
import { createSerialQueue } from '../../utils/serialQueue';
import { startNativeRun } from './nativeRun';
import { listOnDeviceLanguages } from './onDeviceLanguages';
import type {
  RunEndEvent,
  Speech,
  SpeechEvent,
  SpeechLanguage,
  SpeechListener,
  SpeechRun,
} from './types';

/** A teardown queued by the previous run would destroy a recognizer started sooner. */
const ANDROID_TEARDOWN_DELAY_MS = 250;
/** iOS reports the volume during silence too; Android may emit nothing. */
const IOS_STALL_TIMEOUT_MS = 5000;
const ANDROID_STALL_TIMEOUT_MS = 60_000;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

export function createSpeechAdapter(): Speech {
  const isAndroid = Platform.OS === 'android';
  // Native events carry no run identifier, so runs must not overlap.
  const enqueueRun = createSerialQueue();
  let knownLanguages: SpeechLanguage[] = [];

  async function getLanguages(): Promise<SpeechLanguage[]> {
    knownLanguages = await listOnDeviceLanguages();
    return knownLanguages;
  }

  async function confirmOnDevice(tag: string): Promise<boolean> {
    if (!isAndroid) {
      return RecordingSessionModule.supportsOnDeviceRecognition(tag);
    }
    // Android's on-device recognizer has no server fallback, so a cached answer
    // is safe, and a query would lengthen the gap at every restart.
    const isInstalled = (language: SpeechLanguage): boolean =>
      language.tag === tag && language.availability === 'installed';
    return (
      knownLanguages.some(isInstalled) ||
      (await getLanguages()).some(isInstalled)
    );
  }

  function startRun(languageTag: string, listener: SpeechListener): SpeechRun {
    let nativeRun: SpeechRun | undefined;
    let isOpen = true;

    function emitEvent(event: SpeechEvent): void {
      if (isOpen) {
        listener(event);
      }
    }

    function closeRun(event: RunEndEvent): void {
      nativeRun = undefined;
      emitEvent(event);
      isOpen = false;
    }

    async function recognizeSpeech(): Promise<RunEndEvent> {
      if (!(await confirmOnDevice(languageTag))) {
        return { type: 'error', code: 'languageUnavailable' };
      }
      if (!isOpen) {
        return { type: 'segmentEnd' };
      }
      return new Promise(resolve => {
        nativeRun = startNativeRun(languageTag, emitEvent, resolve);
      });
    }

    void enqueueRun(async () => {
      await recognizeSpeech().then(closeRun, () =>
        closeRun({ type: 'error', code: 'transient' }),
      );
      if (isAndroid) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, ANDROID_TEARDOWN_DELAY_MS),
        );
      }
    });

    return {
      stop: () =>
        nativeRun ? nativeRun.stop() : closeRun({ type: 'segmentEnd' }),
      abort() {
        isOpen = false;
        nativeRun?.abort();
      },
    };
  }

  return {
    stallTimeoutMs: isAndroid ? ANDROID_STALL_TIMEOUT_MS : IOS_STALL_TIMEOUT_MS,
    getLanguages,
    startRun,
    async downloadLanguage(locale) {
      const { status } = await recognizer.androidTriggerOfflineModelDownload({
        locale,
      });
      return status === 'download_success' ? 'installed' : 'scheduled';
    },
    addLevelListener(listener) {
      const subscription = recognizer.addListener(
        'volumechange',
        ({ value }) => {
          const level = (value - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
          listener(Math.min(1, Math.max(0, level)));
        },
      );
      return () => subscription.remove();
    },
  };
}
