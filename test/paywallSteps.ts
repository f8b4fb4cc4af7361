import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from './renderApp';

/** From an open Paywall: buys the selected plan, which resumes the locked action. */
export async function subscribeOnPaywall() {
  await pressButton(/^Subscribe for /);
  await advanceTime();
}

/** Returns the Paywall's renewal terms, or null unless its offer is on the screen. */
export function queryPaywall() {
  return screen.queryByText(/^Renews automatically/);
}
