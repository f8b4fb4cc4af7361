import {
  recordingPaused,
  recordingResumed,
  recordingStopped,
} from '../../src/recording/recordingSlice';
import { createAppStore } from '../../src/store/createAppStore';
import { appForegrounded } from '../../src/store/lifecycleSlice';
import {
  advanceTimers,
  getDrafts,
  startStoreRecording,
} from '../../test/recordingStore';
import { createServicesAfterKill } from '../../test/testServices';

const startFreeRecording = () => startStoreRecording({ entitlement: 'none' });

test('a free recording counts once, even if the process is killed', async () => {
  const { services, speech } = await startFreeRecording();
  speech.emitEvent({ type: 'final', text: 'One.' });
  await advanceTimers(10_000);
  speech.emitEvent({ type: 'partial', text: 'Two' });
  const store = createAppStore(createServicesAfterKill(services));
  expect(store.getState().quota.recordingsUsed).toBe(1);
});

test('a recording without words does not count', async () => {
  const { speech, store } = await startFreeRecording();
  speech.emitEvent({ type: 'final', text: ' ' });
  store.dispatch(recordingStopped('user'));
  await advanceTimers();
  expect(store.getState().quota.recordingsUsed).toBe(0);
});

test("a subscriber's recording does not count", async () => {
  const { speech, store } = await startStoreRecording();
  speech.emitEvent({ type: 'final', text: 'One.' });
  expect(store.getState().quota.recordingsUsed).toBe(0);
});

test('the limit and the duration exclude paused time', async () => {
  const { speech, store, getStatus } = await startFreeRecording();
  speech.emitEvent({ type: 'partial', text: 'One' });
  await advanceTimers(40_000);
  store.dispatch(recordingPaused('user'));
  await advanceTimers(300_000);
  store.dispatch(recordingResumed());
  await advanceTimers(19_999);
  expect(getStatus()).toBe('listening');
  await advanceTimers(1);
  expect(getDrafts(store)).toMatchObject([{ durationSec: 60 }]);
});

test('setting the system clock back does not extend the limit', async () => {
  const { store, getStatus } = await startFreeRecording();
  await advanceTimers(30_000);
  jest.setSystemTime(Date.now() - 3_600_000);
  store.dispatch(recordingPaused('user'));
  store.dispatch(recordingResumed());
  await advanceTimers(30_000);
  expect(getStatus()).toBe('idle');
});

test('a subscription that lapses during a recording does not stop it', async () => {
  const { billing, store, getStatus } = await startStoreRecording();
  billing.setEntitlement('expired');
  store.dispatch(appForegrounded());
  await advanceTimers(90_000);
  expect(getStatus()).toBe('listening');
});
