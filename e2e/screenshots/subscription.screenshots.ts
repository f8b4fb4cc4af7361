import type { Page } from '@playwright/test';
import { captureScreen, openPreview, pressButton, test } from '../preview';

async function openPaywall(page: Page, options = '') {
  await openPreview(page, `/settings?${options}`);
  await pressButton(page, 'Get Pro');
}

for (const [name, options, expectedText] of [
  ['paywall', '', 'Best value'],
  ['paywall-loading', 'store=unresponsive', 'Loading prices'],
  ['paywall-unavailable', 'store=unavailable', 'The store is unavailable'],
] as const) {
  test(name, async ({ page }) => {
    await openPaywall(page, options);
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, name);
  });
}

for (const [name, purchase, expectedText] of [
  ['paywall-purchasing', 'unresponsive', 'Waiting for the store'],
  ['paywall-pending', 'pending', 'waiting for approval'],
  ['paywall-suspended', 'suspended', 'Your plan is paused'],
  ['paywall-cancelled', 'cancelled', 'Purchase cancelled'],
  ['paywall-failed', 'failed', 'did not go through'],
] as const) {
  test(name, async ({ page }) => {
    await openPaywall(page, `purchase=${purchase}`);
    await pressButton(page, /^Subscribe for /);
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, name);
  });
}

test('paywall-nothing-to-restore', async ({ page }) => {
  await openPaywall(page);
  await pressButton(page, 'Restore');
  await page.getByText('Nothing to restore').waitFor();
  await captureScreen(page, 'paywall-nothing-to-restore');
});

test('paywall-unverified', async ({ page }) => {
  await openPreview(page, '/settings?entitlement=stale&store=unavailable');
  await pressButton(page, 'Check');
  await page.getByText('The store is unavailable').waitFor();
  await captureScreen(page, 'paywall-unverified');
});

test('settings and paywall in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 422 });
  await openPreview(page, '/settings?purchase=failed&orientation=landscape');
  await captureScreen(page, 'settings-landscape');
  await pressButton(page, 'Get Pro');
  await page.getByText('Best value').waitFor();
  await captureScreen(page, 'paywall-landscape');
  await pressButton(page, /^Subscribe for /);
  await captureScreen(page, 'paywall-landscape-failed');
});

test('unavailable store in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 422 });
  await openPaywall(page, 'store=unavailable&orientation=landscape');
  await captureScreen(page, 'paywall-landscape-unavailable');
});

test('lapsed-notice', async ({ page }) => {
  await openPreview(page, '/library?entitlement=expired&library=sample');
  await page.getByRole('button', { name: 'Renew' }).waitFor();
  await captureScreen(page, 'lapsed-notice');
});

test('paywall-verifying', async ({ page }) => {
  await openPreview(page, '/?entitlement=stale&store=unresponsive');
  await pressButton(page, /^Record/);
  await page.getByText('Checking your subscription').waitFor();
  await captureScreen(page, 'paywall-verifying');
});

for (const [name, options, expectedText] of [
  ['settings', 'entitlement=active', 'Yearly plan'],
  ['settings-free', 'entitlement=none', 'Free plan'],
  ['settings-lapsed', 'entitlement=expired', 'Subscription ended'],
  ['settings-verifying', 'entitlement=stale&store=unresponsive', 'Checking'],
  ['settings-unverified', 'entitlement=stale&store=unavailable', 'Go online'],
] as const) {
  test(name, async ({ page }) => {
    await openPreview(page, `/settings?${options}`);
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, name);
  });
}

test('settings-restoring', async ({ page }) => {
  await openPreview(page, '/settings?store=unresponsive');
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'settings-restoring');
});

test('settings-nothing-to-restore', async ({ page }) => {
  await openPreview(page, '/settings');
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'settings-nothing-to-restore');
});

test('settings-language', async ({ page }) => {
  await openPreview(page, '/settings?entitlement=active');
  await pressButton(page, /^Transcription language/);
  await page.getByRole('radio', { name: /Phone language/ }).waitFor();
  await captureScreen(page, 'settings-language');
});

test('privacy', async ({ page }) => {
  await openPreview(page, '/settings');
  await pressButton(page, 'What leaves this phone');
  await captureScreen(page, 'privacy');
  await page.getByRole('switch').click();
  await page
    .getByRole('link', { name: 'Read the privacy policy' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-analytics-off');
});
