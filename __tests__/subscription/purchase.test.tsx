import { act, fireEvent, screen } from '@testing-library/react-native';
import { SLOW_CALL_DELAY_MS } from '../../dev/billing.fake';
import {
  queryPaywall,
  renderPaywall,
  subscribeOnPaywall,
} from '../../test/paywallSteps';
import {
  advanceTime,
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
} from '../../test/renderApp';

test('a purchase returns to the calling screen with the selected plan', async () => {
  await renderPaywall();
  await pressByRole('radio', /^Monthly/);
  await subscribeOnPaywall();
  expect(screen.getByText('Monthly plan · Active')).toBeOnTheScreen();
});

test('a purchase is reported to analytics with its period', async () => {
  const { analytics } = await renderPaywall();
  await subscribeOnPaywall();
  expect(analytics.events).toEqual([
    { name: 'app_opened', props: { isPro: false } },
    { name: 'paywall_opened', props: { action: 'upgrade' } },
    { name: 'purchase_completed', props: { period: 'yearly' } },
  ]);
});

test('a double tap starts one purchase', async () => {
  const { billing } = await renderPaywall();
  const purchaseSpy = jest.spyOn(billing, 'purchase');
  const button = screen.getByRole('button', { name: /^Subscribe for / });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  expect(purchaseSpy).toHaveBeenCalledTimes(1);
});

test('a purchase in progress disables the plans and Restore', async () => {
  const { billing } = await renderPaywall();
  billing.isSlow = true;
  await subscribeOnPaywall();
  expect(
    screen.getByRole('button', { name: 'Waiting for the store…' }),
  ).toBeBusy();
  expect(screen.getByRole('radio', { name: /^Weekly/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('a purchase that completes after the Paywall closed still applies', async () => {
  const { billing } = await renderPaywall();
  billing.isSlow = true;
  await subscribeOnPaywall();
  await pressButton('Close');
  await advanceTime(SLOW_CALL_DELAY_MS);
  expect(screen.getByText('Yearly plan · Active')).toBeOnTheScreen();
});

test.each([
  ['Cancelled', /^Purchase cancelled/],
  ['Failed', /^The purchase did not go through/],
  ['Unavailable', /^The store could not be reached/],
  ['Pending', /^Your purchase is waiting for approval/],
  ['Suspended', /^Your plan is paused/],
] as const)(
  'a purchase that ends with %s leaves the Paywall open with a message',
  async (purchaseErrorCode, expectedMessage) => {
    await renderPaywall({ purchaseErrorCode });
    await subscribeOnPaywall();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryPaywall()).toBeOnTheScreen();
  },
);

test('a purchase can be repeated after a failure', async () => {
  const { billing } = await renderPaywall({ purchaseErrorCode: 'Failed' });
  await subscribeOnPaywall();
  billing.purchaseErrorCode = null;
  await subscribeOnPaywall();
  expect(screen.getByText('Yearly plan · Active')).toBeOnTheScreen();
});

test('a pending purchase disables a second one', async () => {
  await renderPaywall({ purchaseErrorCode: 'Pending' });
  await subscribeOnPaywall();
  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeDisabled();
});

test('the approval of a pending purchase closes the Paywall', async () => {
  const { billing } = await renderPaywall({ purchaseErrorCode: 'Pending' });
  await subscribeOnPaywall();
  await act(async () => billing.approvePendingPurchase());
  await advanceTime();
  expect(screen.getByText('Yearly plan · Active')).toBeOnTheScreen();
});

test('the message about a suspended plan opens its store page', async () => {
  const { billing } = await renderApp({ entitlement: 'expired' });
  billing.purchaseErrorCode = 'Suspended';
  await pressTab('Settings');
  await pressButton('Renew');
  await subscribeOnPaywall();
  await pressButton('Manage');
  expect(billing.managedProductIds).toEqual(['pro.yearly']);
});

test('Restore returns to the calling screen when it finds a subscription', async () => {
  const { billing } = await renderPaywall();
  billing.setEntitlement('active');
  await pressButton('Restore');
  expect(screen.getByText('Yearly plan · Active')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall();
  await pressButton('Restore');
  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});
