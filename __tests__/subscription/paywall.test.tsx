import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeProduct, SLOW_CALL_DELAY_MS } from '../../dev/billing.fake';
import { PRODUCTS_TIMEOUT_MS } from '../../src/subscription/plansApi';
import { queryPaywall, renderPaywall } from '../../test/paywallSteps';
import {
  advanceTime,
  openDeepLink,
  pressAndroidBack,
  pressButton,
  pressByRole,
  renderApp,
} from '../../test/renderApp';
import type { TestServices } from '../../test/testServices';

test('lists the three periods at store prices, longest first', async () => {
  await renderPaywall();
  const [yearly, monthly, weekly] = screen.getAllByRole('radio');
  expect(yearly).toHaveAccessibleName('Yearly, $39.99 per year, Best value');
  expect(monthly).toHaveAccessibleName('Monthly, $6.99 per month');
  expect(weekly).toHaveAccessibleName('Weekly, $2.99 per week');
});

test('shows a price exactly as the store formats it', async () => {
  await renderPaywall({
    products: [
      { ...createFakeProduct('monthly', 7.99), localizedPrice: '7,99 €' },
    ],
  });
  expect(
    screen.getByRole('button', { name: 'Subscribe for 7,99 € a month' }),
  ).toBeEnabled();
});

test('the button states the price of the selected plan', async () => {
  await renderPaywall();
  await pressByRole('radio', /^Weekly/);
  expect(screen.getByRole('radio', { name: /^Weekly/ })).toBeChecked();
  expect(
    screen.getByRole('button', { name: 'Subscribe for $2.99 a week' }),
  ).toBeEnabled();
});

test('shows a loading state until a slow store answers', async () => {
  await renderPaywall({ isSlow: true });
  expect(
    screen.getByRole('button', { name: 'Loading prices…' }),
  ).toBeDisabled();
  await advanceTime(SLOW_CALL_DELAY_MS);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('Retry loads the prices once the store is available', async () => {
  const { billing } = await renderPaywall({ isUnavailable: true });
  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  billing.isUnavailable = false;
  await pressButton('Retry');
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('Retry removes the message of a restore that failed offline', async () => {
  const { billing } = await renderPaywall({ isUnavailable: true });
  await pressButton('Restore');
  billing.isUnavailable = false;
  await pressButton('Retry');
  expect(screen.queryByText(/could not be reached/)).toBeNull();
});

test('a store that never answers is reported as unavailable', async () => {
  await renderPaywall({ getProducts: () => new Promise(() => {}) });
  await advanceTime(PRODUCTS_TIMEOUT_MS);
  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
});

test('Terms and Privacy open the configured addresses', async () => {
  const { device, config } = await renderPaywall();
  await pressByRole('link', 'Terms');
  await pressByRole('link', 'Privacy');
  expect(device.openedUrls).toEqual([config.termsUrl, config.privacyUrl]);
});

test('a link that no app can open shows its address', async () => {
  const { device, config } = await renderPaywall();
  jest.spyOn(device, 'openUrl').mockRejectedValue(new Error('No handler'));
  await pressByRole('link', 'Terms');
  expect(
    screen.getByText(`No app could open ${config.termsUrl}`),
  ).toBeOnTheScreen();
});

test.each([
  ['Close', () => pressButton('Close')],
  ['the back button', (services: TestServices) => pressAndroidBack(services)],
  ['a deep link', () => openDeepLink('sayleaf://settings')],
])('opens again after %s closed it', async (_name, closePaywall) => {
  await closePaywall(await renderPaywall());
  expect(queryPaywall()).toBeNull();
  await pressButton('Get Pro');
  expect(queryPaywall()).toBeOnTheScreen();
});

test('a double tap opens one Paywall', async () => {
  await renderApp();
  await openDeepLink('sayleaf://settings');
  const button = screen.getByRole('button', { name: 'Get Pro' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  await pressButton('Close');
  expect(queryPaywall()).toBeNull();
});
