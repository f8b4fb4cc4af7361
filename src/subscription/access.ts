import { addListener } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../store/types';
import {
  entitlementRefreshRequested,
  isPastGracePeriod,
  selectEntitlement,
  selectIsPro,
  selectSubscriptionStatus,
} from './entitlementSlice';
import {
  paywallClosed,
  paywallRequested,
  selectPendingAction,
} from './paywallSlice';
import {
  selectRemainingRecordingCount,
  selectRemainingScanCount,
} from './quotaSlice';

export type GatedAction =
  | 'record'
  | 'recordWithoutLimit'
  | 'scan'
  | 'scanMorePages'
  | 'useCamera'
  | 'saveNote'
  | 'editNote'
  | 'moveNote'
  | 'editFolders'
  | 'openLibrary'
  | 'upgrade';

export function selectIsActionAllowed(
  state: RootState,
  action: GatedAction,
): boolean {
  // Free use waits too: it would apply the free limits to a renewed plan.
  if (selectSubscriptionStatus(state) === 'verifying') {
    return false;
  }
  return (
    selectIsPro(state) ||
    (action === 'record' && selectRemainingRecordingCount(state) > 0) ||
    (action === 'scan' && selectRemainingScanCount(state) > 0)
  );
}

/**
 * The Pro gate. Resolves to whether the caller may perform `action`. If the
 * action is locked, opens the Paywall and resolves after it closes.
 */
export function requestAccess(action: GatedAction): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // The grace period can end while the app stays in the foreground.
    if (isPastGracePeriod(selectEntitlement(getState()), Date.now())) {
      dispatch(entitlementRefreshRequested());
    }
    if (selectIsActionAllowed(getState(), action)) {
      return true;
    }
    // Only the first of two quick taps resumes after a purchase.
    if (selectPendingAction(getState()) !== null) {
      return false;
    }
    await new Promise<void>(resolve => {
      dispatch(
        addListener({
          actionCreator: paywallClosed,
          effect(_action, listener) {
            listener.unsubscribe();
            resolve();
          },
        }),
      );
      dispatch(paywallRequested(action));
    });
    return selectIsActionAllowed(getState(), action);
  };
}
