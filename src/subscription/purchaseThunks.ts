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
import { entitlementReceived, selectEntitlement } from './entitlementSlice';
import {
  operationEnded,
  operationStarted,
  selectBillingOperation,
  type BillingOperation,
} from './paywallSlice';

export type BillingOutcome =
  | 'subscribed'
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'unavailable';

type OperationResult = BillingErrorCode | 'Active' | 'Inactive';

const OUTCOMES: Record<
  BillingOperation,
  Record<OperationResult, BillingOutcome | null>
> = {
  purchase: {
    Active: 'subscribed',
    Inactive: 'purchaseFailed',
    Pending: 'pending',
    Cancelled: 'cancelled',
    Failed: 'purchaseFailed',
    Unavailable: 'unavailable',
  },
  restore: {
    Active: 'subscribed',
    Inactive: 'nothingToRestore',
    Pending: 'pending',
    Cancelled: null,
    Failed: 'restoreFailed',
    Unavailable: 'unavailable',
  },
};

/** Resolves to null if there is nothing to report, as for the second of two quick taps. */
export type BillingThunk = AppThunk<Promise<BillingOutcome | null>>;

function runOperation(
  operation: BillingOperation,
  callStore: () => Promise<StoreEntitlement>,
): BillingThunk {
  return async (dispatch, getState) => {
    if (selectBillingOperation(getState()) !== null) {
      return null;
    }
    dispatch(operationStarted(operation));
    const outcomes = OUTCOMES[operation];
    try {
      const entitlement = await callStore();
      dispatch(entitlementReceived(entitlement));
      return entitlement.isPro ? outcomes.Active : outcomes.Inactive;
    } catch (error) {
      return outcomes[error instanceof BillingError ? error.code : 'Failed'];
    } finally {
      dispatch(operationEnded());
    }
  };
}

export function purchaseProduct({ productId, period }: Product): BillingThunk {
  return async (dispatch, _getState, { billing, device }) => {
    const outcome = await dispatch(
      runOperation('purchase', () => billing.purchase(productId)),
    );
    if (outcome === 'subscribed') {
      device.playHaptic('success');
      dispatch(trackEvent('purchase_completed', { period }));
    }
    return outcome;
  };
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
