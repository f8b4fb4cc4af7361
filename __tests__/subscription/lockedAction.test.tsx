import { act, screen } from '@testing-library/react-native';
import {
  SLOW_CALL_DELAY_MS,
  type FakeEntitlementStatus,
} from '../../dev/billing.fake';
import {
  createServicesWithExpiredCache,
  DAY_MS,
} from '../../test/entitlementCache';
import { createNote, seedLibrary } from '../../test/library';
import { queryPaywall, subscribeOnPaywall } from '../../test/paywallSteps';
import {
  advanceTime,
  openDeepLink,
  pressButton,
  renderApp,
  setForeground,
} from '../../test/renderApp';

async function requestCamera() {
  await openDeepLink('sayleaf://scan');
  await pressButton(/^Take a photo/);
}

test('a restore performs the locked action', async () => {
  const { billing, scanner } = await renderApp();
  await requestCamera();
  billing.setEntitlement('active');
  await pressButton('Restore');
  await advanceTime();
  expect(scanner.launchCount).toBe(1);
});

test('the refreshes that follow a purchase do not repeat the action', async () => {
  const services = await renderApp();
  await requestCamera();
  await subscribeOnPaywall();
  await act(async () => services.billing.emitChange());
  await setForeground(services, true);
  expect(services.scanner.launchCount).toBe(1);
});

test('a purchase approved after the Paywall closed does not perform the action', async () => {
  const { billing, scanner } = await renderApp();
  billing.purchaseErrorCode = 'Pending';
  await requestCamera();
  await subscribeOnPaywall();
  await pressButton('Close');
  await act(async () => billing.approvePendingPurchase());
  await advanceTime();
  expect(scanner.launchCount).toBe(0);
});

describe('with a cache past its grace period', () => {
  function renderWithSlowStore(status: FakeEntitlementStatus) {
    const services = createServicesWithExpiredCache(10 * DAY_MS);
    services.billing.setEntitlement(status);
    services.billing.isSlow = true;
    return renderApp({ services });
  }

  async function waitForStore() {
    await advanceTime(SLOW_CALL_DELAY_MS);
    await advanceTime();
  }

  test('Home shows no locked state while the store is slow', async () => {
    await renderWithSlowStore('active');
    expect(screen.getByRole('button', { name: /^Record/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Get Pro|recordings left/)).toBeNull();
  });

  test('an action waits for the store without showing the offer', async () => {
    const { scanner } = await renderWithSlowStore('active');
    await requestCamera();
    expect(screen.getByText('Checking your subscription')).toBeOnTheScreen();
    expect(queryPaywall()).toBeNull();
    expect(scanner.launchCount).toBe(0);
  });

  test('the action runs when the store reports a renewal', async () => {
    const { scanner } = await renderWithSlowStore('active');
    await requestCamera();
    await waitForStore();
    expect(scanner.launchCount).toBe(1);
  });

  test('the offer appears when the store reports an expiry', async () => {
    const { scanner } = await renderWithSlowStore('expired');
    await requestCamera();
    await waitForStore();
    expect(queryPaywall()).toBeOnTheScreen();
    expect(scanner.launchCount).toBe(0);
  });

  test('an action within the free quota runs when the store reports an expiry', async () => {
    await renderWithSlowStore('expired');
    await pressButton(/^Record/);
    await waitForStore();
    expect(await screen.findByText(/^Free recordings stop/)).toBeOnTheScreen();
  });
});

describe('with a renewal that the store could not confirm', () => {
  async function renderWithUnreachableStore() {
    const services = createServicesWithExpiredCache(10 * DAY_MS);
    services.billing.setEntitlement('active');
    services.billing.isUnavailable = true;
    await seedLibrary(services, { notes: [createNote()] });
    return renderApp({ services });
  }

  test('Check restores the plan once the store is reachable', async () => {
    const { billing } = await renderWithUnreachableStore();
    expect(screen.getByText(/^Go online to confirm/)).toBeOnTheScreen();

    billing.isUnavailable = false;
    await pressButton('Check');
    expect(queryPaywall()).toBeNull();
    expect(screen.queryByText(/^Go online to confirm/)).toBeNull();
  });

  test('the Paywall says why the action is locked', async () => {
    await renderWithUnreachableStore();
    await requestCamera();
    expect(
      screen.getByText('Go online to confirm your plan.'),
    ).toBeOnTheScreen();
  });

  test('Retry performs the action once the store is reachable', async () => {
    const { billing, scanner } = await renderWithUnreachableStore();
    await requestCamera();
    billing.isUnavailable = false;
    await pressButton('Retry');
    await advanceTime();
    expect(scanner.launchCount).toBe(1);
  });
});
