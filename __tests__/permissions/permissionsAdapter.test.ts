import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { createPermissionsAdapter } from '../../src/services/permissions/permissionsAdapter';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

function createPermissions(platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPermissionsAdapter();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'speechRecognition', 'ios.permission.SPEECH_RECOGNITION'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
] as const)(
  '%s requests %s as %s',
  async (platform, permission, nativeName) => {
    await createPermissions(platform).requestPermission(permission);
    expect(request).toHaveBeenCalledWith(nativeName);
  },
);

test.each(['camera', 'speechRecognition'] as const)(
  'Android grants %s without a prompt',
  async permission => {
    expect(
      await createPermissions('android').requestPermission(permission),
    ).toBe(true);
    expect(request).not.toHaveBeenCalled();
  },
);

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('the status %s gives %s', async (status, expectedResult) => {
  jest.mocked(check).mockResolvedValue(status);
  expect(await createPermissions().isGranted('camera')).toBe(expectedResult);
});

test('isGranted never prompts', async () => {
  await createPermissions().isGranted('microphone');
  expect(request).not.toHaveBeenCalled();
});

test('openSettings opens the page of the app', async () => {
  await createPermissions().openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
