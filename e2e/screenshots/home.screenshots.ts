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
