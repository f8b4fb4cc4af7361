import { useEffect, useState } from 'react';
import type { Permissions } from '../services/permissions/types';
import { useServices } from '../services/ServicesContext';
import { createSerialQueue } from '../utils/serialQueue';

const REQUIRED_PERMISSIONS = ['microphone', 'speechRecognition'] as const;

export type RecordingPermission = (typeof REQUIRED_PERMISSIONS)[number];

interface PermissionState {
  isChecking: boolean;
  deniedPermission?: RecordingPermission;
}

/** Prompts on mount, and checks again without a prompt on return from the system settings. */
export function useRecordingPermission(): PermissionState {
  const { device, permissions } = useServices();
  const [state, setState] = useState<PermissionState>({ isChecking: true });

  useEffect(() => {
    // A system prompt backgrounds the app, so a check must wait for the prompts.
    const enqueueCheck = createSerialQueue();
    function checkPermissions(query: Permissions['isGranted']): void {
      void enqueueCheck(() => findDeniedPermission(query)).then(
        deniedPermission => setState({ isChecking: false, deniedPermission }),
      );
    }
    checkPermissions(permissions.requestPermission);
    return device.addForegroundListener(isInForeground => {
      if (isInForeground) {
        checkPermissions(permissions.isGranted);
      }
    });
  }, [device, permissions]);

  return state;
}

async function findDeniedPermission(
  query: Permissions['isGranted'],
): Promise<RecordingPermission | undefined> {
  for (const permission of REQUIRED_PERMISSIONS) {
    if (!(await query(permission).catch(() => false))) {
      return permission;
    }
  }
  return undefined;
}
