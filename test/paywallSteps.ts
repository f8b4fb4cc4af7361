import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressTab, renderApp } from './renderApp';
import { createTestServices, type TestServices } from './testServices';

/** Launches the app as a free user, with `billingState` applied, and opens the Paywall from Settings. */
export async function renderPaywall(
  billingState: Partial<TestServices['billing']> = {},
) {
  const services = createTestServices();
  Object.assign(services.billing, billingState);
  await renderApp({ services });
  await pressTab('Settings');
  await pressButton('Get Pro');
  return services;
}

/** From an open Paywall: buys the selected plan, which resumes the locked action. */
export async function subscribeOnPaywall() {
  await pressButton(/^Subscribe for /);
  await advanceTime();
}

/** Returns the Paywall's renewal terms, or null unless its offer is on the screen. */
export function queryPaywall() {
  return screen.queryByText(/^Renews automatically/);
}
