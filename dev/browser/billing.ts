import type {
  Billing,
  BillingErrorCode,
  StoreEntitlement,
} from '../../src/services/billing/types';
import { createKeyValueStorageAdapter } from '../../src/services/keyValueStorage/keyValueStorageAdapter';
import { createRecordStore } from '../../src/store/recordStore';
import { createFakeBilling } from '../billing.fake';
import { getPreviewOption } from './previewOptions';

const PURCHASE_ERROR_CODES = new Map<string | null, BillingErrorCode>([
  ['cancelled', 'Cancelled'],
  ['failed', 'Failed'],
  ['pending', 'Pending'],
  ['suspended', 'Suspended'],
]);

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Caches `entitlement` as a plan whose grace period has ended. */
function writeStaleCache(entitlement: StoreEntitlement): void {
  const pastDate = new Date(0).toISOString();
  createRecordStore(createKeyValueStorageAdapter('settings')).writeRecord(
    'entitlement',
    { ...entitlement, expiresAt: pastDate, lastCheckedAt: pastDate },
  );
}

/** Preview options: `entitlement`, `store` and `purchase`. */
export function createBrowserBilling(): Billing {
  const status = getPreviewOption('entitlement');
  const storeOption = getPreviewOption('store');
  const purchaseOption = getPreviewOption('purchase');
  const billing = createFakeBilling(
    status === 'active' || status === 'expired' ? status : 'none',
  );
  billing.isSlow = storeOption === 'slow';
  billing.isUnavailable =
    storeOption === 'unavailable' || getPreviewOption('network') === 'offline';
  billing.purchaseErrorCode = PURCHASE_ERROR_CODES.get(purchaseOption) ?? null;
  if (status === 'stale') {
    billing.setEntitlement('active');
    writeStaleCache(billing.entitlement);
  }

  // A purchase lasts as long as the tab keeps the same `entitlement` option.
  const storageKey = `previewPurchase/${status}`;
  const storedPurchase = sessionStorage.getItem(storageKey);
  if (storedPurchase !== null) {
    billing.entitlement = JSON.parse(storedPurchase) as StoreEntitlement;
  }

  async function purchaseAndStore(
    productId: string,
  ): Promise<StoreEntitlement> {
    const entitlement = await billing.purchase(productId);
    sessionStorage.setItem(storageKey, JSON.stringify(entitlement));
    return entitlement;
  }

  if (storeOption === 'unresponsive') {
    return {
      ...billing,
      getEntitlement: waitForever,
      getProducts: waitForever,
      restore: waitForever,
    };
  }
  return {
    ...billing,
    purchase:
      purchaseOption === 'unresponsive' ? waitForever : purchaseAndStore,
  };
}
