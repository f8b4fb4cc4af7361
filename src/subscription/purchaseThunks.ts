import { i18n } from '../i18n';
import {
  BillingError,
  type BillingErrorCode,
  type Product,
  type StoreEntitlement,
} from '../services/billing/types';
import { trackEvent } from '../settings/trackEvent';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import {
  entitlementReceived,
  entitlementRefreshRequested,
  selectEntitlement,
} from './entitlementSlice';
import {
  operationEnded,
  operationStarted,
  selectBillingOperation,
  type BillingOperation,
} from './paywallSlice';

/** How a purchase or restore ended without granting Pro. */
export type BillingOutcome =
  | 'pending'
  | 'suspended'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'unavailable';

const OUTCOMES: Record<
  BillingOperation,
  Record<BillingErrorCode | 'Inactive', BillingOutcome | null>
> = {
  purchase: {
    Inactive: 'purchaseFailed',
    Pending: 'pending',
    Suspended: 'suspended',
    Cancelled: 'cancelled',
    Failed: 'purchaseFailed',
    Unavailable: 'unavailable',
  },
  restore: {
    Inactive: 'nothingToRestore',
    Pending: 'pending',
    Suspended: 'suspended',
    Cancelled: null,
    Failed: 'restoreFailed',
    Unavailable: 'unavailable',
  },
};

/** Resolves to null after a success, and for the second of two quick taps. */
export type BillingThunk = AppThunk<Promise<BillingOutcome | null>>;

function runOperation(
  operation: BillingOperation,
  callStore: () => Promise<StoreEntitlement>,
): BillingThunk {
  return async (dispatch, getState, { device }) => {
    if (selectBillingOperation(getState()) !== null) {
      return null;
    }
    dispatch(operationStarted(operation));
    const outcomes = OUTCOMES[operation];
    try {
      const entitlement = await callStore();
      if (!entitlement.isPro) {
        // A purchase can be approved during the call, so only a refresh may end Pro.
        dispatch(entitlementRefreshRequested());
        return outcomes.Inactive;
      }
      dispatch(entitlementReceived(entitlement));
      dispatch(snackbarShown({ message: i18n.t('subscription.activated') }));
      device.playHaptic('success');
      return null;
    } catch (error) {
      return outcomes[error instanceof BillingError ? error.code : 'Failed'];
    } finally {
      dispatch(operationEnded());
    }
  };
}

export function purchaseProduct({ productId, period }: Product): BillingThunk {
  return (dispatch, _getState, { billing }) =>
    dispatch(
      runOperation('purchase', async () => {
        const entitlement = await billing.purchase(productId);
        dispatch(trackEvent('purchase_completed', { period }));
        return entitlement;
      }),
    );
}

export function restorePurchases(): BillingThunk {
  return (dispatch, _getState, { billing }) =>
    dispatch(runOperation('restore', () => billing.restore()));
}

export function manageSubscription(): AppThunk {
  return (dispatch, getState, { billing }) => {
    const { productId } = selectEntitlement(getState());
    if (productId === null) {
      return;
    }
    billing.manageSubscription(productId).catch(() => {
      dispatch(
        snackbarShown({ message: i18n.t('subscription.outcomes.unavailable') }),
      );
    });
  };
}
