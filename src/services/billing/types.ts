export const BILLING_PERIODS = ['weekly', 'monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export interface Product {
  productId: string;
  period: BillingPeriod;
  /** Formatted by the store, in the currency of the user's account. */
  localizedPrice: string;
  /** The amount of `localizedPrice`, used only to compare products. */
  price: number;
}

export interface StoreEntitlement {
  isPro: boolean;
  productId: string | null;
  period: BillingPeriod | null;
  /** An estimate on Android, so it is never displayed. */
  expiresAt: string | null;
}

export const NO_ENTITLEMENT: StoreEntitlement = {
  isPro: false,
  productId: null,
  period: null,
  expiresAt: null,
};

/**
 * `Pending`: a purchase awaits approval or payment, and a change event follows.
 * `Suspended`: a subscription exists, and only the store's page can resume it.
 */
export type BillingErrorCode =
  'Unavailable' | 'Cancelled' | 'Pending' | 'Suspended' | 'Failed';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`The billing call ended with code ${code}.`);
  }
}

/** Every promise rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to the entitlement after the purchase. */
  purchase(productId: string): Promise<StoreEntitlement>;
  /** Resolves to the restored entitlement. Can prompt for credentials, so it requires a tap. */
  restore(): Promise<StoreEntitlement>;
  /** `cached` lets the adapter detect an empty answer that cannot be correct. */
  getEntitlement(cached?: StoreEntitlement): Promise<StoreEntitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(productId: string): Promise<void>;
  /** Reports renewals, refunds and approved purchases until the process ends. */
  addChangeListener(listener: () => void): void;
}
