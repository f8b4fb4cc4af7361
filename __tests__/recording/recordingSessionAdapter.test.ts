import { nativeSession, resetNativeSpeech } from '../../test/nativeSpeech.mock';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppRegistry } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { createRecordingSessionAdapter } from '../../src/services/recordingSession/recordingSessionAdapter';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  requestNotifications: jest.fn(),
}));

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

beforeEach(() => resetNativeSpeech('android'));

test('the headless task lasts until the session stops', async () => {
  const session = createRecordingSessionAdapter();
  const [, createTask] = registerHeadlessTask.mock.lastCall!;
  const onTaskEnd = jest.fn();
  await session.startSession();
  void createTask()({}).then(onTaskEnd);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(onTaskEnd).not.toHaveBeenCalled();
  session.stopSession();
  await jest.advanceTimersByTimeAsync(0);
  expect(onTaskEnd).toHaveBeenCalled();
});

test('the screen stays awake until the session stops', async () => {
  const session = createRecordingSessionAdapter();
  await session.startSession();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
  session.stopSession();
  expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

test('an unanswered notification prompt does not delay the service', () => {
  jest.mocked(requestNotifications).mockReturnValueOnce(new Promise(() => {}));
  void createRecordingSessionAdapter().startSession();
  expect(nativeSession.startSession).toHaveBeenCalled();
});
