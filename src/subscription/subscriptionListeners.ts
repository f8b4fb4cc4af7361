import { StackActions } from '@react-navigation/routers';
import { isAnyOf } from '@reduxjs/toolkit';
import { navigationRequested } from '../navigation/navigationRequests';
import { trackEvent } from '../settings/trackEvent';
import { appForegrounded, appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import {
  entitlementReceived,
  entitlementRefreshFailed,
  entitlementRefreshRequested,
  gracePeriodEnded,
  isPastGracePeriod,
  selectEntitlement,
  selectSubscriptionStatus,
} from './entitlementSlice';
import { paywallRequested, selectPendingAction } from './paywallSlice';

export const VERIFICATION_TIMEOUT_MS = 8000;

export function addSubscriptionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, extra }) {
      extra.billing.addChangeListener(() =>
        dispatch(entitlementRefreshRequested()),
      );
    },
  });

  startListening({
    matcher: isAnyOf(
      appLaunched,
      appForegrounded,
      entitlementRefreshRequested,
      entitlementReceived,
    ),
    async effect(action, listener) {
      const { dispatch, getState, extra, signal } = listener;
      // A newer refresh, purchase or restore supersedes a refresh in progress.
      listener.cancelActiveListeners();
      if (entitlementReceived.match(action)) {
        return;
      }
      const cached = selectEntitlement(getState());
      if (isPastGracePeriod(cached, Date.now())) {
        dispatch(gracePeriodEnded());
      }
      const result = await extra.billing
        .getEntitlement(cached)
        .then(entitlementReceived, () => entitlementRefreshFailed());
      if (!signal.aborted) {
        dispatch(result);
      }
    },
  });

  // Free use must not wait indefinitely. An answer after the timeout still applies.
  startListening({
    actionCreator: gracePeriodEnded,
    async effect(_action, { delay, dispatch }) {
      await delay(VERIFICATION_TIMEOUT_MS);
      dispatch(entitlementRefreshFailed());
    },
  });

  startListening({
    actionCreator: paywallRequested,
    effect({ payload }, { dispatch, getState, getOriginalState }) {
      const wasOpen = selectPendingAction(getOriginalState()) !== null;
      if (!wasOpen) {
        dispatch(navigationRequested(StackActions.push('Paywall')));
        dispatch(trackEvent('paywall_opened', { action: payload }));
      }
      // A subscriber who is back online must not be asked to pay again.
      if (selectSubscriptionStatus(getState()) === 'unverified') {
        dispatch(entitlementRefreshRequested());
      }
    },
  });
}
