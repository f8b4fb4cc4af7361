import { test as baseTest, expect, type Page } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 500;

/** Fails on an uncaught exception or on a request to another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.message));
    await page.route(
      url => url.protocol.startsWith('http') && url.origin !== baseURL,
      route => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

function getSafeAreaInsets(page: Page) {
  const { width, height } = page.viewportSize()!;
  if (width > height) {
    return { top: 24 };
  }
  return width === 320 ? { top: 20 } : { top: 44, bottom: 20 };
}

/** `url` is a deep link path with preview options, for example `/library?entitlement=active`. */
export async function openPreview(page: Page, url = '/') {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: getSafeAreaInsets(page),
  });
  await page.goto(url, { timeout: 150_000 });
  await page.getByTestId('app-frame').waitFor();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Writes `screenshots/<name>-<width>-<light|dark>.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.getByTestId('app-frame').screenshot({
      path: `screenshots/${name}-${page.viewportSize()?.width}-${colorScheme}.png`,
      // Expo shows this badge whenever a file of the project changes.
      style: '.__expo_fast_refresh { display: none !important }',
    });
  }
}
