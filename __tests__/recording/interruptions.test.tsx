import { act, screen } from '@testing-library/react-native';
import {
  emitSpeechEvent,
  renderRecordScreen,
  startSpeaking,
} from '../../test/recordingSteps';
import { advanceTime, pressButton, setForeground } from '../../test/renderApp';
import type { TestServices } from '../../test/testServices';

async function startLecture() {
  const services = await renderRecordScreen({ entitlement: 'active' });
  await startSpeaking(services, 'Supply shifts left');
  return services;
}

async function setCallActive(services: TestServices, isActive: boolean) {
  await act(async () =>
    services.recordingSession.setMicrophoneAvailable(!isActive),
  );
  await advanceTime();
}

test('a call pauses the recording and its timer, and keeps the text', async () => {
  const services = await startLecture();
  await advanceTime(7000);
  await setCallActive(services, true);
  await advanceTime(30_000);
  expect(screen.getByText(/Paused for a call/)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:07');
  expect(screen.getByText('Supply shifts left')).toBeOnTheScreen();
});

test('the recording resumes after a call and reports the gap', async () => {
  const services = await startLecture();
  await emitSpeechEvent(services, { type: 'interruption' });
  await advanceTime(121_000);
  await setCallActive(services, false);
  expect(screen.getByText('Listening on this phone')).toBeOnTheScreen();
  expect(screen.getByText(/interrupted for 2:01/)).toBeOnTheScreen();
});

test("neither a call nor foregrounding ends the user's pause", async () => {
  const services = await startLecture();
  await pressButton('Pause');
  await setCallActive(services, true);
  await setCallActive(services, false);
  await setForeground(services, true);
  expect(services.speech.isRunning()).toBe(false);
  await pressButton('Resume');
  expect(services.speech.isRunning()).toBe(true);
});

test('the recording resumes after a call during which Resume failed', async () => {
  const services = await startLecture();
  await setCallActive(services, true);
  services.speech.startResponse = { type: 'error', code: 'transient' };
  await pressButton('Resume');
  await advanceTime(10_000);
  expect(screen.getByText(/stopped working/)).toBeOnTheScreen();
  services.speech.startResponse = { type: 'start' };
  await setCallActive(services, false);
  expect(screen.getByText('Listening on this phone')).toBeOnTheScreen();
});

test('a pause in the background shows a notification until it ends', async () => {
  const services = await startLecture();
  await setForeground(services, false);
  await setCallActive(services, true);
  expect(services.recordingSession.notificationMessage).toMatch(
    /Paused for a call/,
  );
  await setCallActive(services, false);
  expect(services.recordingSession.notificationMessage).toBeNull();
});

test('a restart refused in the background is retried in the foreground', async () => {
  const services = await startLecture();
  await setForeground(services, false);
  await emitSpeechEvent(services, { type: 'error', code: 'permissionDenied' });
  expect(services.speech.isRunning()).toBe(false);
  await setForeground(services, true);
  expect(services.speech.isRunning()).toBe(true);
});

test('a refused background session is reported and recording continues', async () => {
  const services = await renderRecordScreen();
  jest
    .spyOn(services.recordingSession, 'startSession')
    .mockRejectedValue(new Error());
  await pressButton('Start');
  expect(
    screen.getByText(/can’t continue in the background/),
  ).toBeOnTheScreen();
  expect(services.speech.isRunning()).toBe(true);
});
