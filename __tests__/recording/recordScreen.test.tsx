import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  recordText,
  renderRecordScreen,
  startSpeaking,
} from '../../test/recordingSteps';
import { getDraftsAfterKill } from '../../test/recordingStore';
import {
  advanceTime,
  openDeepLink,
  pressAndroidBack,
  pressButton,
  relaunchApp,
  renderApp,
  setForeground,
} from '../../test/renderApp';

test('opening Record does not open the microphone', async () => {
  const { speech } = await renderRecordScreen();
  expect(screen.getByText('Free recordings stop at 1:00')).toBeOnTheScreen();
  expect(speech.startedTags).toEqual([]);
});

test('Stop opens the editor with the text', async () => {
  const services = await renderRecordScreen();
  await recordText(services, 'Cells need energy');
  expect(screen.getAllByDisplayValue('Cells need energy')).not.toHaveLength(0);
});

test('a double tap on Start starts one recording', async () => {
  const { speech } = await renderRecordScreen();
  const button = screen.getByRole('button', { name: 'Start' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  expect(speech.startedTags).toEqual(['en-US']);
});

test('the second tap of a double tap does not stop the recording', async () => {
  const { speech } = await renderRecordScreen();
  await pressButton('Start');
  await pressButton('Stop');
  expect(speech.isRunning()).toBe(true);
});

test('Start opens the Paywall when no free recording is left', async () => {
  const { speech } = await renderRecordScreen({ quota: { recordingsUsed: 3 } });
  await pressButton('Start');
  expect(
    await screen.findByRole('button', { name: /^Subscribe for/ }),
  ).toBeOnTheScreen();
  expect(speech.startedTags).toEqual([]);
});

test('Stop without words stays on Record with a message', async () => {
  await renderRecordScreen();
  await pressButton('Start');
  await advanceTime(1000);
  await pressButton('Stop');
  expect(screen.getByText('No words heard')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a permission granted in the system settings is noticed on return', async () => {
  const services = await renderApp();
  services.permissions.deniedPermissions.add('speechRecognition');
  await openDeepLink('sayleaf://record');
  expect(screen.getByText('Speech recognition is off')).toBeOnTheScreen();
  await setForeground(services, false);
  services.permissions.deniedPermissions.clear();
  await setForeground(services, true);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('"Keep recording" cancels leaving', async () => {
  const services = await renderRecordScreen();
  await startSpeaking(services, 'Cells need energy');
  await pressAndroidBack(services);
  await pressButton('Keep recording');
  expect(screen.getByText('Cells need energy')).toBeOnTheScreen();
  expect(services.speech.isRunning()).toBe(true);
});

test('"Stop and leave" keeps a draft on Home', async () => {
  const services = await renderRecordScreen();
  await startSpeaking(services, 'Cells need energy');
  await pressButton('Back');
  await pressButton('Stop and leave');
  expect(services.speech.isRunning()).toBe(false);
  expect(
    screen.getByRole('button', { name: /Unsaved recording/ }),
  ).toBeOnTheScreen();
});

test('unmounting closes the microphone and keeps the text', async () => {
  const services = await renderRecordScreen();
  await startSpeaking(services, 'Cells need energy');
  await screen.unmountAsync();
  await advanceTime();
  expect(services.speech.isRunning()).toBe(false);
  expect(getDraftsAfterKill(services)).toMatchObject([
    { body: 'Cells need energy' },
  ]);
});

test('Home offers the recording after a process kill', async () => {
  const services = await renderRecordScreen();
  await startSpeaking(services, 'Cells need energy');
  await relaunchApp(services);
  await pressButton(/Unsaved recording/);
  expect(screen.getAllByDisplayValue('Cells need energy')).not.toHaveLength(0);
});

test('a failed autosave is shown until a retry succeeds', async () => {
  const services = await renderRecordScreen();
  services.draftStorage.isFull = true;
  await startSpeaking(services, 'Cells need energy');
  expect(screen.getByText(/Autosave isn’t working/)).toBeOnTheScreen();
  services.draftStorage.isFull = false;
  await advanceTime(1000);
  expect(screen.queryByText(/Autosave isn’t working/)).toBeNull();
  expect(getDraftsAfterKill(services)).toHaveLength(1);
});
