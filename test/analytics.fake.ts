import type { Analytics } from '../src/services/analytics/types';

export interface FakeAnalytics extends Analytics {
  events: { name: string; props: object }[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const events: FakeAnalytics['events'] = [];
  return { events, track: (name, props) => events.push({ name, props }) };
}
