import axios from 'axios';
import { Platform } from 'react-native';
import { createThrottle } from '../../utils/throttle';
import type { AppConfig } from '../config/types';
import type { Analytics } from './types';

export const MAX_BATCH_SIZE = 20;
export const FLUSH_DELAY_MS = 60_000;
const REQUEST_TIMEOUT_MS = 10_000;

/** Queues at most `MAX_BATCH_SIZE` events, in memory. A batch that fails is dropped. */
export function createAnalyticsAdapter({
  analyticsUrl,
  version,
}: AppConfig): Analytics {
  let queue: { name: string; props: object }[] = [];
  const throttle = createThrottle(postBatch, FLUSH_DELAY_MS);

  function postBatch(): void {
    const batch = { appVersion: version, platform: Platform.OS, events: queue };
    queue = [];
    if (analyticsUrl !== null) {
      axios
        .post(analyticsUrl, batch, {
          timeout: REQUEST_TIMEOUT_MS,
          // React Native sends cookies by default, and a cookie is an identifier.
          withCredentials: false,
        })
        .catch(() => undefined);
    }
  }

  return {
    track(name, props) {
      queue.push({ name, props });
      throttle.schedule();
      if (queue.length >= MAX_BATCH_SIZE) {
        throttle.flush();
      }
    },
    flushQueue: throttle.flush,
    clearQueue() {
      throttle.cancel();
      queue = [];
    },
  };
}
