import type { Analytics } from '../src/services/analytics/types';

export interface FakeAnalytics extends Analytics {
  events: { name: string; props: object }[];
}

/** Records each event at once, so it has no queue to flush or clear. */
export function createFakeAnalytics(): FakeAnalytics {
  const events: FakeAnalytics['events'] = [];
  return {
    events,
    track: (name, props) => events.push({ name, props }),
    flushQueue() {},
    clearQueue() {},
  };
}
