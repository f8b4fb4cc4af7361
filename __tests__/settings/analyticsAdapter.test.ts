import axios from 'axios';
import {
  createAnalyticsAdapter,
  FLUSH_DELAY_MS,
  MAX_BATCH_SIZE,
} from '../../src/services/analytics/analyticsAdapter';
import { fakeConfig } from '../../test/config.fake';

jest.mock('axios', () => ({ post: jest.fn() }));
const postMock = jest.mocked(axios.post);

beforeEach(() => {
  jest.useFakeTimers();
  postMock.mockReset().mockResolvedValue({});
});

const getBatchSizes = () =>
  postMock.mock.calls.map(
    ([, batch]) => (batch as { events: unknown[] }).events.length,
  );

test('a batch has the version, the platform and the events, and no identifier', () => {
  const analytics = createAnalyticsAdapter(fakeConfig);
  analytics.track('scan_finished', { pageCount: 2 });
  analytics.flushQueue();
  expect(postMock).toHaveBeenCalledWith(
    fakeConfig.analyticsUrl,
    {
      appVersion: fakeConfig.version,
      platform: 'ios',
      events: [{ name: 'scan_finished', props: { pageCount: 2 } }],
    },
    { timeout: 10_000, withCredentials: false },
  );
});

test('events are sent together after the flush delay', () => {
  const analytics = createAnalyticsAdapter(fakeConfig);
  analytics.track('app_opened', { isPro: false });
  jest.advanceTimersByTime(FLUSH_DELAY_MS - 1);
  analytics.track('scan_finished', { pageCount: 2 });
  jest.advanceTimersByTime(1);
  expect(getBatchSizes()).toEqual([2]);
});

test('a full queue is sent at once', () => {
  const analytics = createAnalyticsAdapter(fakeConfig);
  for (let index = 0; index < 2 * MAX_BATCH_SIZE; index++) {
    analytics.track('scan_finished', { pageCount: 1 });
  }
  expect(getBatchSizes()).toEqual([MAX_BATCH_SIZE, MAX_BATCH_SIZE]);
});

test('flushing an empty queue sends nothing', () => {
  createAnalyticsAdapter(fakeConfig).flushQueue();
  expect(postMock).not.toHaveBeenCalled();
});

test('a batch that fails is not sent again', async () => {
  postMock.mockRejectedValueOnce(new Error('Network Error'));
  const analytics = createAnalyticsAdapter(fakeConfig);
  analytics.track('app_opened', { isPro: false });
  await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);
  analytics.track('scan_finished', { pageCount: 1 });
  await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);
  expect(getBatchSizes()).toEqual([1, 1]);
});

test('cleared events are not part of a later batch', () => {
  const analytics = createAnalyticsAdapter(fakeConfig);
  analytics.track('app_opened', { isPro: false });
  analytics.clearQueue();
  analytics.track('scan_finished', { pageCount: 1 });
  analytics.flushQueue();
  expect(getBatchSizes()).toEqual([1]);
});

test('nothing is sent without a configured endpoint', () => {
  const analytics = createAnalyticsAdapter({
    ...fakeConfig,
    analyticsUrl: null,
  });
  analytics.track('app_opened', { isPro: false });
  analytics.flushQueue();
  expect(postMock).not.toHaveBeenCalled();
});
