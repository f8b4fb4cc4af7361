import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsActionAllowed, type GatedAction } from './access';
import { selectSubscriptionStatus } from './entitlementSlice';
import { paywallClosed, selectPendingAction } from './paywallSlice';

/**
 * Returns the action that opened the Paywall. Closes the route when that action
 * is unlocked, and resumes `requestAccess` when the route closes for any reason.
 */
export function usePaywallRoute(): GatedAction {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const action = useAppSelector(selectPendingAction) ?? 'upgrade';
  const status = useAppSelector(selectSubscriptionStatus);
  const isAllowed = useAppSelector(state =>
    selectIsActionAllowed(state, action),
  );
  const [wasAllowedOnOpen] = useState(isAllowed);
  const shouldClose = status === 'active' || (isAllowed && !wasAllowedOnOpen);

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  useEffect(
    () => () => {
      dispatch(paywallClosed());
    },
    [dispatch],
  );

  return action;
}
