import { StackActions } from '@react-navigation/routers';
import { isAnyOf } from '@reduxjs/toolkit';
import { navigationRequested } from '../navigation/navigationRequests';
import { appForegrounded, appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { entitlementReceived } from './entitlementSlice';
import { paywallRequested } from './paywallSlice';

export function addSubscriptionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded),
    async effect(_action, { dispatch, extra }) {
      const entitlement = await extra.billing.getEntitlement();
      dispatch(
        entitlementReceived({
          ...entitlement,
          lastCheckedAt: new Date().toISOString(),
        }),
      );
    },
  });
  startListening({
    actionCreator: paywallRequested,
    effect(_action, { dispatch }) {
      dispatch(navigationRequested(StackActions.push('Paywall')));
    },
  });
}
