import {
  emitNativeEvent,
  emitNativeResult,
  nativeRecognizer,
  nativeSession,
  resetNativeSpeech,
} from '../../test/nativeSpeech.mock';
import { createSpeechAdapter } from '../../src/services/speech/speechAdapter';
import type { SpeechEvent } from '../../src/services/speech/types';

async function startRun(languageTag = 'en-US', speech = createSpeechAdapter()) {
  const events: SpeechEvent[] = [];
  const run = speech.startRun(languageTag, event => events.push(event));
  await jest.advanceTimersByTimeAsync(0);
  return { speech, run, events };
}

async function endNativeRun(error?: string) {
  if (error) {
    emitNativeEvent('error', { error });
  }
  emitNativeEvent('end');
  await jest.advanceTimersByTimeAsync(0);
}

describe.each(['ios', 'android'] as const)('%s', platform => {
  beforeEach(() => resetNativeSpeech(platform));

  test('requires on-device recognition', async () => {
    await startRun();
    expect(nativeRecognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({
        lang: 'en-US',
        requiresOnDeviceRecognition: true,
      }),
    );
  });

  test('does not ask the library to save audio', async () => {
    await startRun();
    const [options] = nativeRecognizer.start.mock.lastCall as [object];
    expect(options).not.toHaveProperty('recordingOptions');
  });

  test('refuses a language that is not on the device', async () => {
    const { events } = await startRun('th-TH');
    expect(nativeRecognizer.start).not.toHaveBeenCalled();
    expect(events).toEqual([{ type: 'error', code: 'languageUnavailable' }]);
  });

  test('refuses to start if the on-device check fails', async () => {
    nativeSession.supportsOnDeviceRecognition.mockRejectedValue(new Error());
    nativeRecognizer.getSupportedLocales.mockRejectedValue(new Error());
    const { events } = await startRun();
    expect(nativeRecognizer.start).not.toHaveBeenCalled();
    expect(events).toEqual([{ type: 'error', code: 'transient' }]);
  });

  test('a stop during the on-device check never opens the microphone', async () => {
    createSpeechAdapter().startRun('en-US', jest.fn()).stop();
    await jest.advanceTimersByTimeAsync(1000);
    expect(nativeRecognizer.start).not.toHaveBeenCalled();
  });

  test('a stop before the start event is sent after that event', async () => {
    const { run } = await startRun();
    run.stop();
    expect(nativeRecognizer.stop).not.toHaveBeenCalled();
    emitNativeEvent('start');
    expect(nativeRecognizer.stop).toHaveBeenCalledTimes(1);
  });
});

describe('iOS', () => {
  beforeEach(() => resetNativeSpeech('ios'));

  test('hides server-only languages', async () => {
    expect(await createSpeechAdapter().getLanguages()).toEqual([
      { tag: 'en-US', availability: 'installed' },
    ]);
  });

  test.each([
    ['no-speech', { type: 'segmentEnd' }],
    ['interrupted', { type: 'interruption' }],
    ['network', { type: 'error', code: 'transient' }],
    ['audio-capture', { type: 'error', code: 'transient' }],
    ['service-not-allowed', { type: 'error', code: 'recognizerUnavailable' }],
  ])('%s ends the run with %j', async (error, expected) => {
    const { events } = await startRun();
    await endNativeRun(error);
    expect(events).toEqual([expected]);
  });

  test('an error without an end event ends the run', async () => {
    const { events } = await startRun();
    emitNativeEvent('error', { error: 'not-allowed' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(events).toEqual([{ type: 'error', code: 'permissionDenied' }]);
  });

  test('the run after an abort waits for the native end and gets none of its events', async () => {
    const { speech, run } = await startRun();
    run.abort();
    const { events } = await startRun('en-US', speech);
    expect(nativeRecognizer.start).toHaveBeenCalledTimes(1);
    await endNativeRun('aborted');
    expect(nativeRecognizer.start).toHaveBeenCalledTimes(2);
    expect(events).toEqual([]);
  });
});

describe('Android', () => {
  beforeEach(() => resetNativeSpeech('android'));

  test('distinguishes installed from downloadable languages', async () => {
    expect(await createSpeechAdapter().getLanguages()).toEqual([
      { tag: 'en-US', availability: 'installed' },
      { tag: 'th-TH', availability: 'downloadable' },
    ]);
  });

  test('an unanswered language query rejects', async () => {
    nativeRecognizer.getSupportedLocales.mockReturnValue(new Promise(() => {}));
    const languages = createSpeechAdapter().getLanguages();
    jest.runOnlyPendingTimers();
    await expect(languages).rejects.toThrow('exceeded');
  });

  test('a duplicate end event does not end the next run', async () => {
    const { speech } = await startRun();
    await endNativeRun('speech-timeout');
    const { events } = await startRun('en-US', speech);
    await jest.advanceTimersByTimeAsync(250);
    await endNativeRun();
    emitNativeEvent('start');
    expect(events).toEqual([{ type: 'start' }]);
  });

  test.each([
    ['the final result', () => emitNativeResult('Bring a calculator.', true)],
    ['a timeout', () => jest.advanceTimersByTime(2000)],
  ])('a stop in mid-utterance waits for %s', async (_name, endUtterance) => {
    const { run } = await startRun();
    emitNativeResult('Bring a');
    run.stop();
    expect(nativeRecognizer.stop).not.toHaveBeenCalled();
    endUtterance();
    expect(nativeRecognizer.stop).toHaveBeenCalledTimes(1);
  });

  test('the client error after a stop is a normal end', async () => {
    const { run, events } = await startRun();
    emitNativeEvent('start');
    run.stop();
    await endNativeRun('client');
    expect(events.at(-1)).toEqual({ type: 'segmentEnd' });
  });

  test('clamps the level to the range from 0 to 1', () => {
    const levels: number[] = [];
    createSpeechAdapter().addLevelListener(level => levels.push(level));
    [-9, 4, 30].forEach(value => emitNativeEvent('volumechange', { value }));
    expect(levels).toEqual([0, 0.5, 1]);
  });
});
