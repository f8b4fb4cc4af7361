import { createDeviceAdapter } from '../../src/services/device/deviceAdapter';
import type { Device } from '../../src/services/device/types';

/** The Escape key acts as Android's back button for sheets and dialogs. */
export function createBrowserDevice(): Device {
  return {
    ...createDeviceAdapter(),
    addBackButtonListener(listener) {
      const handleKey = (event: KeyboardEvent): boolean =>
        event.key === 'Escape' && listener();
      document.addEventListener('keyup', handleKey);
      return () => document.removeEventListener('keyup', handleKey);
    },
  };
}
