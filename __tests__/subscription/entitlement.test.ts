import { SLOW_CALL_DELAY_MS } from '../../dev/billing.fake';
import { createAppStore } from '../../src/store/createAppStore';
import { appForegrounded } from '../../src/store/lifecycleSlice';
import type { AppStore } from '../../src/store/types';
import { selectSubscriptionStatus } from '../../src/subscription/entitlementSlice';
import {
  purchaseProduct,
  restorePurchases,
} from '../../src/subscription/purchaseThunks';
import { VERIFICATION_TIMEOUT_MS } from '../../src/subscription/subscriptionListeners';
import {
  createServicesWithExpiredCache,
  DAY_MS,
} from '../../test/entitlementCache';
import {
  createServicesAfterKill,
  createTestServices,
  seedUserState,
  type TestServices,
} from '../../test/testServices';

beforeEach(() => {
  jest.useFakeTimers();
});

const getStatus = (store: AppStore) =>
  selectSubscriptionStatus(store.getState());
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchStore(services: TestServices) {
  const store = createAppStore(services);
  await flushPromises();
  return store;
}

async function createSubscriberServices() {
  const services = createTestServices();
  await seedUserState(services, { entitlement: 'active' });
  return services;
}

test('a subscriber is Pro before the store answers', async () => {
  const services = await createSubscriberServices();
  services.billing.isSlow = true;
  expect(getStatus(createAppStore(services))).toBe('active');
});

test('a purchase is still Pro after a kill and an offline launch', async () => {
  const services = createTestServices();
  const store = await launchStore(services);
  await store.dispatch(purchaseProduct(services.billing.products[0]!));
  services.billing.isUnavailable = true;
  const nextStore = await launchStore(createServicesAfterKill(services));
  expect(getStatus(nextStore)).toBe('active');
});

test('a definite expiry applies at once, without the grace period', async () => {
  const services = createServicesWithExpiredCache(1000);
  services.billing.setEntitlement('expired');
  expect(getStatus(await launchStore(services))).toBe('lapsed');
});

test('a former subscriber stays lapsed when the store reports no history', async () => {
  const services = await createSubscriberServices();
  services.billing.setEntitlement('none');
  expect(getStatus(await launchStore(services))).toBe('lapsed');
});

test('returning to the foreground refreshes the entitlement', async () => {
  const services = await createSubscriberServices();
  const store = await launchStore(services);
  services.billing.setEntitlement('expired');
  store.dispatch(appForegrounded());
  await flushPromises();
  expect(getStatus(store)).toBe('lapsed');
});

test('a change event from the store refreshes the entitlement', async () => {
  const services = await createSubscriberServices();
  const store = await launchStore(services);
  services.billing.setEntitlement('expired');
  services.billing.emitChange();
  await flushPromises();
  expect(getStatus(store)).toBe('lapsed');
});

describe('a slow "no subscription" answer', () => {
  async function launchWithSlowAnswer() {
    const services = createTestServices();
    services.billing.isSlow = true;
    const store = await launchStore(services);
    services.billing.isSlow = false;
    return { store, billing: services.billing };
  }

  test('does not overwrite a later purchase', async () => {
    const { store, billing } = await launchWithSlowAnswer();
    await store.dispatch(purchaseProduct(billing.products[0]!));
    await jest.advanceTimersByTimeAsync(SLOW_CALL_DELAY_MS);
    expect(getStatus(store)).toBe('active');
  });

  test('does not overwrite a later refresh', async () => {
    const { store, billing } = await launchWithSlowAnswer();
    billing.setEntitlement('active');
    store.dispatch(appForegrounded());
    await jest.advanceTimersByTimeAsync(SLOW_CALL_DELAY_MS);
    expect(getStatus(store)).toBe('active');
  });
});

test('a slow restore that finds nothing does not overwrite a later approval', async () => {
  const services = createTestServices();
  const store = await launchStore(services);
  services.billing.isSlow = true;
  void store.dispatch(restorePurchases());
  services.billing.isSlow = false;
  services.billing.approvePendingPurchase();
  await jest.advanceTimersByTimeAsync(SLOW_CALL_DELAY_MS);
  expect(getStatus(store)).toBe('active');
});

describe('a renewal that the store reports after the verification timeout', () => {
  function launchWithLateAnswer() {
    const services = createServicesWithExpiredCache(4 * DAY_MS);
    services.billing.setEntitlement('active');
    services.billing.getEntitlement = async () => {
      await new Promise(resolve =>
        setTimeout(resolve, 2 * VERIFICATION_TIMEOUT_MS),
      );
      return services.billing.entitlement;
    };
    return launchStore(services);
  }

  test('is unverified at the timeout', async () => {
    const store = await launchWithLateAnswer();
    await jest.advanceTimersByTimeAsync(VERIFICATION_TIMEOUT_MS);
    expect(getStatus(store)).toBe('unverified');
  });

  test('is active once the answer arrives', async () => {
    const store = await launchWithLateAnswer();
    await jest.advanceTimersByTimeAsync(2 * VERIFICATION_TIMEOUT_MS);
    expect(getStatus(store)).toBe('active');
  });
});

test('setting the clock back does not restart a grace period that ended', async () => {
  const services = createServicesWithExpiredCache(4 * DAY_MS);
  services.billing.isUnavailable = true;
  await launchStore(services);
  jest.setSystemTime(Date.now() - 10 * DAY_MS);
  const store = await launchStore(createServicesAfterKill(services));
  expect(getStatus(store)).toBe('unverified');
});
