import {
  BillingError,
  NO_ENTITLEMENT,
  type Billing,
  type BillingErrorCode,
  type BillingPeriod,
  type Product,
  type StoreEntitlement,
} from '../src/services/billing/types';

export const SLOW_CALL_DELAY_MS = 2000;
const MILLISECONDS_PER_DAY = 86_400_000;
const DAY_COUNTS = { weekly: 7, monthly: 30, yearly: 365 };

export type FakeEntitlementStatus = 'active' | 'expired' | 'none';

export interface FakeBilling extends Billing {
  products: Product[];
  entitlement: StoreEntitlement;
  /** A call that starts while this is true answers after `SLOW_CALL_DELAY_MS`. */
  isSlow: boolean;
  /** A call that starts while this is true rejects with `Unavailable`. */
  isUnavailable: boolean;
  /** While set, `purchase` rejects with this code. */
  purchaseErrorCode: BillingErrorCode | null;
  managedProductIds: string[];
  /** Changes the store's record without a change event. */
  setEntitlement(status: FakeEntitlementStatus): void;
  /** Completes the purchase that rejected with `Pending`. */
  approvePendingPurchase(): void;
  emitChange(): void;
}

export function createFakeProduct(
  period: BillingPeriod,
  price: number,
): Product {
  return {
    productId: `pro.${period}`,
    period,
    price,
    localizedPrice: `$${price.toFixed(2)}`,
  };
}

function createEntitlement(
  status: FakeEntitlementStatus,
  period: BillingPeriod = 'yearly',
): StoreEntitlement {
  if (status === 'none') {
    return NO_ENTITLEMENT;
  }
  const isPro = status === 'active';
  const remainingDayCount = isPro ? DAY_COUNTS[period] : -1;
  return {
    isPro,
    productId: `pro.${period}`,
    period,
    expiresAt: new Date(
      Date.now() + remainingDayCount * MILLISECONDS_PER_DAY,
    ).toISOString(),
  };
}

export function createFakeBilling(
  initialStatus: FakeEntitlementStatus = 'none',
): FakeBilling {
  // One listener: a relaunched app replaces that of the killed process.
  let changeListener: (() => void) | undefined;
  let requestedPeriod: BillingPeriod | undefined;

  /** A slow call answers with the `result` of the time at which it started. */
  async function simulateCall<Result>(result: Result): Promise<Result> {
    const { isSlow, isUnavailable } = billing;
    if (isSlow) {
      await new Promise(resolve => setTimeout(resolve, SLOW_CALL_DELAY_MS));
    }
    if (isUnavailable) {
      throw new BillingError('Unavailable');
    }
    return result;
  }

  const billing: FakeBilling = {
    products: [
      createFakeProduct('weekly', 2.99),
      createFakeProduct('monthly', 6.99),
      createFakeProduct('yearly', 39.99),
    ],
    entitlement: createEntitlement(initialStatus),
    isSlow: false,
    isUnavailable: false,
    purchaseErrorCode: null,
    managedProductIds: [],
    setEntitlement(status) {
      billing.entitlement = createEntitlement(status);
    },
    approvePendingPurchase() {
      billing.entitlement = createEntitlement('active', requestedPeriod);
      billing.emitChange();
    },
    emitChange: () => changeListener?.(),
    getProducts: () => simulateCall(billing.products),
    async purchase(productId) {
      requestedPeriod = billing.products.find(
        product => product.productId === productId,
      )?.period;
      const errorCode = await simulateCall(billing.purchaseErrorCode);
      if (errorCode !== null) {
        throw new BillingError(errorCode);
      }
      billing.entitlement = createEntitlement('active', requestedPeriod);
      return billing.entitlement;
    },
    restore: () => simulateCall(billing.entitlement),
    getEntitlement: () => simulateCall(billing.entitlement),
    async manageSubscription(productId) {
      billing.managedProductIds.push(await simulateCall(productId));
    },
    addChangeListener(listener) {
      changeListener = listener;
    },
  };
  return billing;
}
