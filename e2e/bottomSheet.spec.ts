import { expect, openPreview, pressButton, test } from './preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, '/?draft=sample');
  await pressButton(page, /^Unsaved recording/);
  await pressButton(page, 'Add');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
});

test('a tap on the scrim closes a sheet', async ({ page }) => {
  await pressButton(page, 'Dismiss');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('dragging the handle down closes a sheet', async ({ page }) => {
  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet that is resized while it closes is removed', async ({ page }) => {
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 390, height: 600 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
