import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

export interface LeaveRequest {
  confirm: () => void;
  cancel: () => void;
}

/**
 * Intercepts every way of leaving the route (header, Android back, iOS swipe,
 * deep link) while `isEnabled`. Returns the request that awaits the user's
 * answer, unless `shouldConfirm` returns false at the time of leaving.
 */
export function useLeaveConfirmation(
  isEnabled: boolean,
  shouldConfirm: () => boolean = () => true,
): LeaveRequest | null {
  const navigation = useNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  // React Navigation does not intercept the same action object twice for one route.
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (shouldConfirm()) {
      setPendingAction(action);
      // A deep link can remove a covered route, whose dialog would be invisible.
      if (!navigation.isFocused()) {
        navigation.dispatch(StackActions.popTo(route.name, route.params));
      }
    } else {
      navigation.dispatch(action);
    }
  });

  if (!pendingAction) {
    return null;
  }
  return {
    confirm() {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
    cancel: () => setPendingAction(null),
  };
}
