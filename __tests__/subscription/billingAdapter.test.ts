import { Platform } from 'react-native';
import {
  InAppBilling,
  type NativeSubscription,
} from '../../modules/in-app-billing';
import { createBillingAdapter } from '../../src/services/billing/billingAdapter';
import { NO_ENTITLEMENT } from '../../src/services/billing/types';
import { fakeConfig } from '../../test/config.fake';
import { createFakeNetwork } from '../../test/network.fake';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getProducts: jest.fn(),
    getSubscriptions: jest.fn(),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn(),
  }),
}));

const UNAVAILABLE = { code: 'Unavailable' };
const ENTITLEMENT = {
  isPro: true,
  productId: 'pro.monthly',
  period: 'monthly',
  expiresAt: '2026-04-10T00:00:00.000Z',
} as const;
const PLAY_PURCHASE: NativeSubscription = {
  productId: 'pro.monthly',
  state: 'active',
  purchasedAtMs: Date.parse('2025-11-10'),
};
const TRANSACTION = { ...PLAY_PURCHASE, expiresAtMs: Date.parse('2026-04-10') };

const native = jest.mocked(InAppBilling);

function setUpAdapter(
  platform: 'ios' | 'android',
  subscriptions: NativeSubscription[] = [],
  { isOnline = true } = {},
) {
  jest.useFakeTimers({ now: Date.parse('2026-03-20') });
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  native.getSubscriptions.mockResolvedValue(subscriptions);
  native.syncPurchases.mockResolvedValue();
  return createBillingAdapter(fakeConfig, createFakeNetwork({ isOnline }));
}

describe('getProducts', () => {
  test('assigns each product the period of its configured id', async () => {
    const product = { productId: 'pro.weekly', localizedPrice: '¥4', price: 4 };
    native.getProducts.mockResolvedValue([product]);
    expect(await setUpAdapter('ios').getProducts()).toEqual([
      { ...product, period: 'weekly' },
    ]);
  });

  test('treats an empty catalog as Unavailable', async () => {
    native.getProducts.mockResolvedValue([]);
    await expect(setUpAdapter('ios').getProducts()).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });
});

describe('getEntitlement', () => {
  test('accepts an unexpired StoreKit transaction while offline', async () => {
    const billing = setUpAdapter('ios', [TRANSACTION], { isOnline: false });
    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
  });

  test('estimates the expiry of a Play purchase', async () => {
    const billing = setUpAdapter('android', [PLAY_PURCHASE]);
    expect(await billing.getEntitlement()).toEqual(ENTITLEMENT);
  });

  test('does not advance that estimate while offline', async () => {
    const billing = setUpAdapter('android', [PLAY_PURCHASE], {
      isOnline: false,
    });
    await expect(billing.getEntitlement()).rejects.toMatchObject(UNAVAILABLE);
  });

  test('treats an empty answer while offline as Unavailable', async () => {
    const billing = setUpAdapter('android', [], { isOnline: false });
    await expect(billing.getEntitlement()).rejects.toMatchObject(UNAVAILABLE);
  });

  test('treats an empty answer from Play while online as no subscription', async () => {
    const billing = setUpAdapter('android');
    expect(await billing.getEntitlement(ENTITLEMENT)).toEqual(NO_ENTITLEMENT);
  });

  test('treats a failed query as Unavailable', async () => {
    const billing = setUpAdapter('android');
    native.getSubscriptions.mockRejectedValue({ code: 'Failed' });
    await expect(billing.getEntitlement()).rejects.toMatchObject(UNAVAILABLE);
  });

  test('keeps an unexpired cache when StoreKit omits the subscription', async () => {
    const result = setUpAdapter('ios').getEntitlement(ENTITLEMENT);
    await expect(result).rejects.toMatchObject(UNAVAILABLE);
  });

  test('ends an unexpired cache when StoreKit reports a refund', async () => {
    const billing = setUpAdapter('ios', [{ ...TRANSACTION, state: 'revoked' }]);
    expect((await billing.getEntitlement(ENTITLEMENT)).isPro).toBe(false);
  });

  test('never gives an active subscription a past expiry', async () => {
    const billing = setUpAdapter('ios', [{ ...TRANSACTION, expiresAtMs: 1 }]);
    expect((await billing.getEntitlement()).expiresAt).toBe(
      new Date().toISOString(),
    );
  });

  test('does not report a pending purchase as a subscription that ended', async () => {
    const billing = setUpAdapter('android', [
      { ...PLAY_PURCHASE, state: 'pending' },
    ]);
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  test('does not grant Pro for a suspended subscription', async () => {
    const billing = setUpAdapter('android', [
      { ...PLAY_PURCHASE, state: 'suspended' },
    ]);
    expect((await billing.getEntitlement(ENTITLEMENT)).isPro).toBe(false);
  });

  test('ignores a product that is not configured', async () => {
    const billing = setUpAdapter('ios', [{ ...TRANSACTION, productId: 'tip' }]);
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });
});

describe('purchase', () => {
  test('grants Pro even if the store does not list the purchase yet', async () => {
    native.purchaseProduct.mockResolvedValue([TRANSACTION]);
    expect(await setUpAdapter('ios').purchase('pro.monthly')).toEqual(
      ENTITLEMENT,
    );
  });

  test('does not sell a second plan to a subscriber', async () => {
    const billing = setUpAdapter('android', [PLAY_PURCHASE]);
    expect(await billing.purchase('pro.yearly')).toEqual(ENTITLEMENT);
    expect(native.purchaseProduct).not.toHaveBeenCalled();
  });

  test.each([
    ['pending', 'Pending'],
    ['suspended', 'Suspended'],
  ] as const)(
    'does not sell a second plan while the first is %s',
    async (state, expectedCode) => {
      const billing = setUpAdapter('android', [{ ...PLAY_PURCHASE, state }]);
      const result = billing.purchase('pro.yearly');
      await expect(result).rejects.toMatchObject({ code: expectedCode });
      expect(native.purchaseProduct).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['Cancelled', 'Cancelled'],
    ['Pending', 'Pending'],
    ['Unavailable', 'Unavailable'],
    ['ERR_UNEXPECTED', 'Failed'],
  ])('maps the native code %s to %s', async (code, expectedCode) => {
    native.purchaseProduct.mockRejectedValue({ code });
    const result = setUpAdapter('ios').purchase('pro.monthly');
    await expect(result).rejects.toMatchObject({ code: expectedCode });
  });
});

test.each([
  ['ios', 1],
  ['android', 0],
] as const)('restore on %s syncs %i times', async (platform, expectedCount) => {
  const billing = setUpAdapter(platform, [TRANSACTION]);
  expect(await billing.restore()).toEqual(ENTITLEMENT);
  expect(native.syncPurchases).toHaveBeenCalledTimes(expectedCount);
});
