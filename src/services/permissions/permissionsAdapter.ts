import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission as NativePermission,
} from 'react-native-permissions';
import type { Permission, Permissions } from './types';

type PermissionMap = Partial<Record<Permission, NativePermission>>;

const IOS_PERMISSIONS: PermissionMap = {
  microphone: PERMISSIONS.IOS.MICROPHONE,
  speechRecognition: PERMISSIONS.IOS.SPEECH_RECOGNITION,
  camera: PERMISSIONS.IOS.CAMERA,
};

// Android has no speech permission. Its camera app and document scanner run in
// other processes, so the manifest does not declare CAMERA.
const ANDROID_PERMISSIONS: PermissionMap = {
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
};

export function createPermissionsAdapter(): Permissions {
  const nativePermissions =
    Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;

  async function queryPermission(
    permission: Permission,
    getStatus: typeof check,
  ): Promise<boolean> {
    const nativePermission = nativePermissions[permission];
    return (
      !nativePermission ||
      (await getStatus(nativePermission)) === RESULTS.GRANTED
    );
  }

  return {
    isGranted: permission => queryPermission(permission, check),
    requestPermission: permission => queryPermission(permission, request),
    openSettings: () => openSettings('application'),
  };
}
