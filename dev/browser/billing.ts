import type { Billing } from '../../src/services/billing/types';
import { createFakeBilling } from '../billing.fake';
import { getPreviewOption } from './previewOptions';

export function createBrowserBilling(): Billing {
  const status = getPreviewOption('entitlement');
  return createFakeBilling(
    status === 'active' || status === 'expired' ? status : 'none',
  );
}
