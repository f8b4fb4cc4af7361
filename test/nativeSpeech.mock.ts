import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const emitter = new EventEmitter();

function addListener(name: string, listener: (payload: unknown) => void) {
  emitter.on(name, listener);
  return { remove: () => emitter.off(name, listener) };
}

export const nativeRecognizer = {
  addListener,
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  getSupportedLocales: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
};

export const nativeSession = {
  addListener,
  supportsOnDeviceRecognition: jest.fn(),
  startSession: jest.fn(),
  stopSession: jest.fn(),
};

// Import this file before an adapter, so that the adapter loads these mocks.
jest.doMock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: nativeRecognizer,
}));
jest.doMock('expo', () => ({ requireNativeModule: () => nativeSession }));

export function emitNativeEvent(name: string, payload?: unknown) {
  emitter.emit(name, payload);
}

export function emitNativeResult(
  transcript: string | undefined,
  isFinal = false,
) {
  emitNativeEvent('result', {
    isFinal,
    results: transcript === undefined ? [] : [{ transcript }],
  });
}

/** Simulates a phone on fake timers on which only `installedTag` is on-device. */
export function resetNativeSpeech(
  platform: 'ios' | 'android',
  installedTag = 'en-US',
) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  // Node throws on an `error` event that has no listener.
  emitter.removeAllListeners().on('error', () => undefined);
  const locales = [installedTag, 'th-TH'];
  nativeRecognizer.getSupportedLocales.mockResolvedValue({
    locales,
    installedLocales: platform === 'ios' ? locales : [installedTag],
  });
  nativeSession.supportsOnDeviceRecognition.mockImplementation(
    async tag => tag === installedTag,
  );
}
