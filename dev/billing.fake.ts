import type { Billing } from '../src/services/billing/types';

export type FakeEntitlementStatus = 'active' | 'expired' | 'none';

export interface FakeBilling extends Billing {
  setEntitlement(status: FakeEntitlementStatus): void;
}

const MONTH_MS = 30 * 86_400_000;

export function createFakeBilling(
  initialStatus: FakeEntitlementStatus = 'none',
): FakeBilling {
  let status = initialStatus;
  return {
    setEntitlement(nextStatus) {
      status = nextStatus;
    },
    getProducts: async () => [
      { productId: 'pro.weekly', period: 'weekly', localizedPrice: '$2.99' },
      { productId: 'pro.monthly', period: 'monthly', localizedPrice: '$6.99' },
      { productId: 'pro.yearly', period: 'yearly', localizedPrice: '$39.99' },
    ],
    async purchase() {
      status = 'active';
    },
    async restore() {},
    async getEntitlement() {
      if (status === 'none') {
        return { isPro: false, productId: null, period: null, expiresAt: null };
      }
      const isPro = status === 'active';
      return {
        isPro,
        productId: 'pro.yearly',
        period: 'yearly',
        expiresAt: new Date(
          Date.now() + (isPro ? MONTH_MS : -MONTH_MS),
        ).toISOString(),
      };
    },
  };
}
