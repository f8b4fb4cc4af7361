import { screen } from '@testing-library/react-native';
import {
  createServicesWithExpiredCache,
  DAY_MS,
} from '../../test/entitlementCache';
import { attemptAction, GATED_ACTIONS } from '../../test/gatedActions';
import { queryPaywall, subscribeOnPaywall } from '../../test/paywallSteps';
import { renderRecordScreen, startSpeaking } from '../../test/recordingSteps';
import {
  advanceTime,
  openDeepLink,
  pressButton,
  pressTab,
  renderApp,
} from '../../test/renderApp';
import { capturePages } from '../../test/scanSteps';
import { createTestServices, type UserState } from '../../test/testServices';

const GRACE_PERIOD_MS = 3 * DAY_MS;
const MARGIN_MS = 120_000;

function createOnlineUser(userState: UserState = {}) {
  return { services: createTestServices(), ...userState };
}

function createOfflineUser(elapsedSinceExpiryMs: number) {
  const services = createServicesWithExpiredCache(elapsedSinceExpiryMs);
  services.billing.isUnavailable = true;
  return { services };
}

const createExhaustedUser = () =>
  createOnlineUser({ quota: { recordingsUsed: 3, scansUsed: 3 } });

const USERS = [
  { user: 'free', access: 'quota', createUser: () => createOnlineUser() },
  { user: 'quota-exhausted', access: 'none', createUser: createExhaustedUser },
  {
    user: 'Pro',
    access: 'full',
    createUser: () => createOnlineUser({ entitlement: 'active' }),
  },
  {
    user: 'offline, just inside the grace period',
    access: 'full',
    createUser: () => createOfflineUser(GRACE_PERIOD_MS - MARGIN_MS),
  },
  {
    user: 'offline, just past the grace period',
    access: 'quota',
    createUser: () => createOfflineUser(GRACE_PERIOD_MS + MARGIN_MS),
  },
  {
    user: 'lapsed',
    access: 'quota',
    createUser: () => createOnlineUser({ entitlement: 'expired' }),
  },
];

describe.each(USERS)('gates: $user', ({ access, createUser }) => {
  test.each(GATED_ACTIONS)('$name', async action => {
    const services = await attemptAction(action, createUser());
    const isAllowed =
      access === 'full' || (access === 'quota' && action.usesQuota);
    expect(action.countEffects(services)).toBe(isAllowed ? 1 : 0);
    expect(queryPaywall() !== null).toBe(!isAllowed);
  });

  test('an empty Library', async () => {
    await renderApp(createUser());
    await pressTab('Library');
    const isLocked =
      screen.queryByRole('button', { name: 'See plans' }) !== null;
    expect(isLocked).toBe(access !== 'full');
  });
});

describe.each(USERS.filter(({ access }) => access !== 'none'))(
  'limits: $user',
  ({ access, createUser }) => {
    test('recording past 60 s', async () => {
      await startSpeaking(await renderRecordScreen(createUser()), 'Hello');
      await advanceTime(62_000);
      const isRecording =
        screen.queryByRole('button', { name: 'Stop' }) !== null;
      expect(isRecording).toBe(access === 'full');
    });

    test('importing an eleventh page', async () => {
      const services = await renderApp(createUser());
      await openDeepLink('sayleaf://scan');
      await capturePages(services, Array<string>(10).fill('Page'));
      await pressButton('Add pages');
      await capturePages(services, ['Page']);
      expect(services.scanner.launchCount).toBe(access === 'full' ? 2 : 1);
    });
  },
);

test.each(GATED_ACTIONS)(
  '$name opens a Paywall that names it, and runs once after the purchase',
  async action => {
    const services = await attemptAction(action, createExhaustedUser());
    expect(screen.getByText(action.expectedPaywallLine)).toBeOnTheScreen();
    await subscribeOnPaywall();
    expect(action.countEffects(services)).toBe(1);
  },
);
