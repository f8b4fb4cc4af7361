import {
  recordingPaused,
  recordingResumed,
  recordingStopped,
  selectRecording,
} from '../../src/recording/recordingSlice';
import { RETRY_DELAYS_MS } from '../../src/recording/runRecording';
import {
  START_TIMEOUT_MS,
  STOP_TIMEOUT_MS,
} from '../../src/recording/watchdog';
import {
  advanceTimers,
  getDrafts,
  startStoreRecording,
} from '../../test/recordingStore';

const TRANSIENT_ERROR = { type: 'error', code: 'transient' } as const;

test.each(['active', 'none'] as const)(
  'a segment end restarts the recognizer at once (entitlement: %s)',
  async entitlement => {
    const { speech, getStatus } = await startStoreRecording({ entitlement });
    speech.emitEvent({ type: 'partial', text: 'Rivers' });
    speech.emitEvent({ type: 'segmentEnd' });
    await advanceTimers();
    expect(speech.startedTags).toHaveLength(2);
    expect(getStatus()).toBe('listening');
  },
);

test('a final result does not restart the recognizer', async () => {
  const { speech } = await startStoreRecording();
  speech.emitEvent({ type: 'final', text: 'Acids donate protons.' });
  await advanceTimers(5000);
  expect(speech.startedTags).toHaveLength(1);
});

test('the status is not "listening" between runs', async () => {
  const { speech, getStatus } = await startStoreRecording();
  speech.startResponse = null;
  speech.emitEvent({ type: 'segmentEnd' });
  await advanceTimers(1000);
  expect(getStatus()).toBe('starting');
});

test('failed runs are retried with backoff, then the recording pauses', async () => {
  const { speech, getStatus } = await startStoreRecording();
  speech.startResponse = TRANSIENT_ERROR;
  speech.emitEvent(TRANSIENT_ERROR);
  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await advanceTimers(delayMs - 1);
    expect(speech.startedTags).toHaveLength(index + 1);
    await advanceTimers(1);
    expect(speech.startedTags).toHaveLength(index + 2);
  }
  expect(getStatus()).toBe('paused');
});

test('runs that hear only silence never pause the recording', async () => {
  const { speech, getStatus } = await startStoreRecording();
  for (let index = 0; index < 20; index += 1) {
    await advanceTimers(5000);
    speech.emitEvent({ type: 'segmentEnd' });
  }
  await advanceTimers(20 * speech.stallTimeoutMs);
  expect(getStatus()).toBe('listening');
});

test.each([
  'languageUnavailable',
  'permissionDenied',
  'recognizerUnavailable',
] as const)('%s pauses without a retry', async code => {
  const { speech, getStatus } = await startStoreRecording();
  speech.emitEvent({ type: 'error', code });
  await advanceTimers(60_000);
  expect(getStatus()).toBe('paused');
  expect(speech.startedTags).toHaveLength(1);
});

test('a recognizer that becomes unavailable in mid-lecture is retried', async () => {
  const { speech, getStatus } = await startStoreRecording();
  speech.emitEvent({ type: 'partial', text: 'Vectors' });
  speech.startResponse = { type: 'error', code: 'recognizerUnavailable' };
  speech.emitEvent(TRANSIENT_ERROR);
  await advanceTimers(1000);
  speech.startResponse = { type: 'start' };
  await advanceTimers(1000);
  expect(getStatus()).toBe('listening');
});

test('a stall is reported as a gap from the last level', async () => {
  const { speech, store } = await startStoreRecording();
  speech.emitLevel(0.5);
  await advanceTimers(speech.stallTimeoutMs);
  expect(selectRecording(store.getState())?.missedMs).toBe(
    speech.stallTimeoutMs,
  );
});

test('silence is not reported as a gap if the recognizer has no levels', async () => {
  const { speech, store } = await startStoreRecording();
  await advanceTimers(speech.stallTimeoutMs);
  expect(selectRecording(store.getState())?.missedMs).toBe(0);
});

test('the watchdog restarts a stalled run', async () => {
  const { speech } = await startStoreRecording();
  speech.emitEvent({ type: 'partial', text: 'Neurons fire' });
  await advanceTimers(speech.stallTimeoutMs);
  expect(speech.startedTags).toHaveLength(2);
});

test('a level resets the watchdog', async () => {
  const { speech } = await startStoreRecording();
  await advanceTimers(speech.stallTimeoutMs - 1);
  speech.emitLevel(0);
  await advanceTimers(speech.stallTimeoutMs - 1);
  expect(speech.startedTags).toHaveLength(1);
});

test('a run that never starts is retried', async () => {
  const { speech } = await startStoreRecording();
  speech.startResponse = null;
  speech.emitEvent({ type: 'segmentEnd' });
  await advanceTimers(START_TIMEOUT_MS + 1000);
  expect(speech.startedTags).toHaveLength(3);
});

test('Resume waits for the paused run to end', async () => {
  const { speech, store } = await startStoreRecording();
  speech.stopResponse = null;
  store.dispatch(recordingPaused('user'));
  store.dispatch(recordingResumed());
  await advanceTimers(1000);
  expect(speech.startedTags).toHaveLength(1);
  speech.emitEvent({ type: 'segmentEnd' });
  await advanceTimers();
  expect(speech.startedTags).toHaveLength(2);
});

test('Stop waits for the last result', async () => {
  const { speech, store } = await startStoreRecording();
  speech.stopResponse = null;
  speech.emitEvent({ type: 'partial', text: 'Bring a' });
  store.dispatch(recordingStopped('user'));
  await advanceTimers(800);
  speech.emitEvent({ type: 'final', text: 'Bring a calculator.' });
  speech.emitEvent({ type: 'segmentEnd' });
  await advanceTimers();
  expect(getDrafts(store)).toMatchObject([{ body: 'Bring a calculator.' }]);
});

test('Stop aborts an unresponsive run and keeps its partial result', async () => {
  const { speech, store } = await startStoreRecording();
  speech.stopResponse = null;
  speech.emitEvent({ type: 'partial', text: 'Bring a' });
  store.dispatch(recordingStopped('user'));
  await advanceTimers(STOP_TIMEOUT_MS);
  expect(speech.isRunning()).toBe(false);
  expect(getDrafts(store)).toMatchObject([{ body: 'Bring a' }]);
});
