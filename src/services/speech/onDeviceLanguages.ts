import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { RecordingSessionModule } from '../../../modules/recording-session';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import type { SpeechLanguage } from './types';

/** Android's speech service can leave the request unanswered. */
const LOCALES_TIMEOUT_MS = 8000;

export async function listOnDeviceLanguages(): Promise<SpeechLanguage[]> {
  const { locales, installedLocales } = await rejectAfterTimeout(
    // Without a service package, Android queries the recognizer that start() uses.
    recognizer.getSupportedLocales({}),
    LOCALES_TIMEOUT_MS,
  );
  if (Platform.OS === 'android') {
    return locales.map(tag => ({
      tag,
      availability: installedLocales.includes(tag)
        ? 'installed'
        : 'downloadable',
    }));
  }
  // On iOS, `installedLocales` includes languages that only Apple's servers recognize.
  const isOnDevice = await Promise.all(
    locales.map(tag => RecordingSessionModule.supportsOnDeviceRecognition(tag)),
  );
  return locales
    .filter((_tag, index) => isOnDevice[index])
    .map(tag => ({ tag, availability: 'installed' }));
}
