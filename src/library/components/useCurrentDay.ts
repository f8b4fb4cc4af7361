import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns a key for the local date. It is read again when the app returns to
 * the foreground, so that a "Today" label does not outlast its day.
 */
export function useCurrentDay(): string {
  const { device } = useServices();
  return useSyncExternalStore(device.addForegroundListener, () =>
    new Date().toDateString(),
  );
}
