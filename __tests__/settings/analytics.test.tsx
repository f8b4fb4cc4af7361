import axios from 'axios';
import {
  createAnalyticsAdapter,
  FLUSH_DELAY_MS,
} from '../../src/services/analytics/analyticsAdapter';
import {
  advanceTime,
  pressByRole,
  pressTab,
  renderApp,
  setForeground,
} from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

jest.mock('axios', () => ({ post: jest.fn() }));
const postMock = jest.mocked(axios.post);

function renderWithProductionAnalytics() {
  postMock.mockReset().mockResolvedValue({});
  const services = createTestServices();
  Object.assign(services.analytics, createAnalyticsAdapter(services.config));
  return renderApp({ services });
}

test('backgrounding the app sends the queued events', async () => {
  const services = await renderWithProductionAnalytics();
  expect(postMock).not.toHaveBeenCalled();
  await setForeground(services, false);
  expect(postMock).toHaveBeenCalledTimes(1);
});

test('turning analytics off discards the queued events', async () => {
  const services = await renderWithProductionAnalytics();
  await pressTab('Settings');
  await pressByRole('switch', /^Share anonymous usage/);
  await advanceTime(FLUSH_DELAY_MS);
  await setForeground(services, false);
  expect(postMock).not.toHaveBeenCalled();
});

test('a damaged settings record turns analytics off', async () => {
  const services = createTestServices();
  services.settingsStorage.setString('settings', '{"version":1,"val');
  await renderApp({ services });
  expect(services.analytics.events).toEqual([]);
});
