export const BILLING_PERIODS = ['weekly', 'monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export interface Product {
  productId: string;
  period: BillingPeriod;
  /** Formatted by the store, in the currency of the user's account. */
  localizedPrice: string;
}

export interface StoreEntitlement {
  isPro: boolean;
  productId: string | null;
  period: BillingPeriod | null;
  expiresAt: string | null;
}

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<void>;
  restore(): Promise<void>;
  getEntitlement(): Promise<StoreEntitlement>;
}
