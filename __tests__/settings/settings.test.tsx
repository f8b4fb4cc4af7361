import { screen } from '@testing-library/react-native';
import { BillingError } from '../../src/services/billing/types';
import { queryPaywall } from '../../test/paywallSteps';
import {
  openDeepLink,
  pressButton,
  pressByRole,
  pressTab,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

const ANALYTICS_SWITCH = /^Share anonymous usage/;

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressTab('Settings');
  return services;
}

describe('subscription', () => {
  test('a free user sees the remaining quota', async () => {
    await renderSettings({ quota: { recordingsUsed: 1, scansUsed: 2 } });
    expect(
      screen.getByText('2 recordings left\n1 scan left'),
    ).toBeOnTheScreen();
  });

  test('a lapsed user can renew', async () => {
    await renderSettings({ entitlement: 'expired' });
    expect(screen.getByText('Subscription ended')).toBeOnTheScreen();
    await pressButton('Renew');
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test.each(['active', 'expired'] as const)(
    'Manage opens the store page of an %s plan',
    async entitlement => {
      const { billing } = await renderSettings({ entitlement });
      await pressButton('Manage subscription');
      expect(billing.managedProductIds).toEqual(['pro.yearly']);
    },
  );

  test.each(['Manage subscription', 'Restore purchases'])(
    '%s reports an unreachable store and keeps the plan',
    async buttonName => {
      const { billing } = await renderSettings({ entitlement: 'active' });
      billing.isUnavailable = true;
      await pressButton(buttonName);
      expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
      expect(screen.getByText('Yearly plan · Active')).toBeOnTheScreen();
    },
  );

  test('Restore purchases activates a subscription of the store account', async () => {
    const { billing } = await renderSettings();
    billing.setEntitlement('active');
    await pressButton('Restore purchases');
    expect(screen.getByText('Sayleaf Pro is active.')).toBeOnTheScreen();
    expect(screen.getByText('Yearly plan · Active')).toBeOnTheScreen();
  });

  test('cancelling the sign-in of a restore is not reported as a cancelled purchase', async () => {
    const { billing } = await renderSettings();
    jest
      .spyOn(billing, 'restore')
      .mockRejectedValue(new BillingError('Cancelled'));
    await pressButton('Restore purchases');
    expect(screen.queryByText(/cancelled/)).toBeNull();
  });
});

test('Record opens in the chosen transcription language', async () => {
  await renderSettings();
  await pressButton('Transcription language, English (US)');
  await pressByRole('radio', /^Español \(España\)/);
  await openDeepLink('sayleaf://record');
  expect(
    screen.getByRole('button', { name: /^Language: (Español|Spanish)/ }),
  ).toBeOnTheScreen();
});

test('choosing the phone language follows later changes of that language', async () => {
  const services = await renderSettings({
    settings: { defaultLanguage: 'es-ES' },
  });
  await pressButton(/^Transcription language/);
  await pressByRole('radio', /Phone language/);
  services.device.languageTags = ['es-ES'];
  await openDeepLink('sayleaf://record');
  expect(
    screen.getByRole('button', { name: /^Language: (Español|Spanish)/ }),
  ).toBeOnTheScreen();
});

test('analytics stays off after a relaunch', async () => {
  const services = await renderSettings();
  await pressByRole('switch', ANALYTICS_SWITCH);
  const { analytics } = await relaunchApp(services);
  await pressTab('Settings');
  expect(
    screen.getByRole('switch', { name: ANALYTICS_SWITCH }),
  ).not.toBeChecked();
  expect(analytics.events).toEqual([]);
});

test('Back up and restore opens its screen', async () => {
  await renderSettings();
  await pressButton('Back up and restore');
  expect(
    screen.getByRole('heading', { name: 'Back up and restore' }),
  ).toBeOnTheScreen();
});

test('shows the version', async () => {
  const { config } = await renderSettings();
  expect(screen.getByText(`Sayleaf ${config.version}`)).toBeOnTheScreen();
});

test.each([
  ['ios', /part of your own iCloud or computer backup/, 1],
  ['ios', /Google Play/, 0],
  ['android', /Google Play services runs the scanner/, 1],
  ['android', /cloud backup is off/, 1],
  ['android', /iCloud/, 0],
] as const)(
  'the privacy screen on %s matches %s %i times',
  async (platform, text, expectedCount) => {
    const services = createTestServices();
    services.device.platform = platform;
    await renderSettings({ services });
    await pressButton('What leaves this phone');
    expect(screen.queryAllByText(text)).toHaveLength(expectedCount);
  },
);
