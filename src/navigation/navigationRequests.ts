import type { NavigationAction } from '@react-navigation/routers';
import { createAction } from '@reduxjs/toolkit';

/** Lets a thunk or listener navigate. `AppNavigator` forwards the payload to the root stack. */
export const navigationRequested = createAction<NavigationAction>(
  'navigation/navigationRequested',
);
