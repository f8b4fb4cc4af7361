import { expect, openPreview, pressButton, test } from './preview';

test('a purchase survives a reload of the preview', async ({ page }) => {
  await openPreview(page, '/settings');
  await pressButton(page, 'Get Pro');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await pressButton(page, 'Subscribe for $6.99 a month');
  await expect(page.getByText('Monthly plan · Active')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('Sayleaf Pro is active.')).toBeVisible();
  await expect(page.getByText('Monthly plan · Active')).toBeVisible();
});

for (const [orientation, viewportSize] of [
  ['portrait', { width: 390, height: 876 }],
  ['landscape', { width: 844, height: 422 }],
] as const) {
  test(`every plan is visible without scrolling in ${orientation}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewportSize);
    await openPreview(page, `/settings?orientation=${orientation}`);
    await pressButton(page, 'Get Pro');
    await expect(page.getByRole('radio', { name: /^Weekly/ })).toBeInViewport({
      ratio: 1,
    });
  });
}
