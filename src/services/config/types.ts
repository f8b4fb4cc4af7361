import type { BillingPeriod } from '../billing/types';

/** Build-time settings from `.env`. An unset address is null. */
export interface AppConfig {
  version: string;
  translationUrl: string | null;
  translationApiKey: string | null;
  analyticsUrl: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
  productIds: Record<BillingPeriod, string>;
}
