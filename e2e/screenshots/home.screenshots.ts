import { captureScreen, openPreview, pressButton, test } from '../preview';

const STATES = [
  ['free', '/', '3 scans left'],
  ['free-draft', '/?draft=sample', 'Unsaved recording'],
  ['subscriber-empty', '/?entitlement=active', 'Pages, whiteboards'],
  ['subscriber', '/?entitlement=active&library=sample&draft=sample', 'See all'],
  ['lapsed', '/?entitlement=expired&library=sample', 'See all'],
] as const;

for (const [name, url, expectedText] of STATES) {
  test(`home ${name}`, async ({ page }) => {
    await openPreview(page, url);
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, `home-${name}`);
  });
}

test('home with a damaged draft', async ({ page }) => {
  await openPreview(page, '/?draft=damaged');
  await captureScreen(page, 'home-damaged-draft');
  await pressButton(page, 'Details');
  await captureScreen(page, 'home-damaged-draft-dialog');
});

test('recovery screen after a render error', async ({ page }) => {
  // The row of a draft formats its time while it renders.
  await page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      value: undefined,
    });
  });
  await openPreview(page, '/?draft=sample');
  await page.addStyleTag({
    content: '#error-overlay, #error-toast { display: none }',
  });
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'render-error');
});
