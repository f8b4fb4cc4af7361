import { createAppStore } from '../../src/store/createAppStore';
import type { AppStore } from '../../src/store/types';
import { requestAccess, type GatedAction } from '../../src/subscription/access';
import { paywallClosed } from '../../src/subscription/paywallSlice';
import { purchaseProduct } from '../../src/subscription/purchaseThunks';
import {
  createServicesWithExpiredCache,
  DAY_MS,
} from '../../test/entitlementCache';
import { createTestServices, seedUserState } from '../../test/testServices';

const GRACE_PERIOD_MS = 3 * DAY_MS;

beforeEach(() => {
  jest.useFakeTimers();
});

/** Closes the Paywall, if it opens, without a purchase. */
async function requestWithoutPurchase(store: AppStore, action: GatedAction) {
  const isAllowed = store.dispatch(requestAccess(action));
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(paywallClosed());
  return isAllowed;
}

function launchOffline(elapsedSinceExpiryMs: number) {
  const services = createServicesWithExpiredCache(elapsedSinceExpiryMs);
  services.billing.isUnavailable = true;
  return createAppStore(services);
}

test.each([
  { offsetMs: -1, expected: true },
  { offsetMs: 0, expected: true },
  { offsetMs: 1, expected: false },
])(
  'offline at $offsetMs ms from the end of the grace period, access is $expected',
  async ({ offsetMs, expected }) => {
    const store = launchOffline(GRACE_PERIOD_MS + offsetMs);
    expect(await requestWithoutPurchase(store, 'saveNote')).toBe(expected);
  },
);

test('the grace period also ends while the app stays open', async () => {
  const store = launchOffline(GRACE_PERIOD_MS - 1000);
  await jest.advanceTimersByTimeAsync(1001);
  expect(await requestWithoutPurchase(store, 'saveNote')).toBe(false);
});

test('a cache past its grace period unlocks nothing while the store is slow', async () => {
  const services = createServicesWithExpiredCache(GRACE_PERIOD_MS + 1);
  services.billing.isSlow = true;
  const store = createAppStore(services);
  expect(await requestWithoutPurchase(store, 'saveNote')).toBe(false);
});

test('using every free recording leaves the free scans', async () => {
  const services = createTestServices();
  await seedUserState(services, { quota: { recordingsUsed: 3 } });
  const store = createAppStore(services);
  expect(await requestWithoutPurchase(store, 'record')).toBe(false);
  expect(await requestWithoutPurchase(store, 'scan')).toBe(true);
});

test('only the first of two requests resumes after a purchase', async () => {
  const services = createTestServices();
  const store = createAppStore(services);
  const requests = [
    store.dispatch(requestAccess('saveNote')),
    store.dispatch(requestAccess('saveNote')),
  ];
  await store.dispatch(purchaseProduct(services.billing.products[0]!));
  store.dispatch(paywallClosed());
  expect(await Promise.all(requests)).toEqual([true, false]);
});
