import { expect, openPreview, pressButton, test } from './preview';

test.use({ viewport: { width: 320, height: 568 } });

test('the transcript follows new words until the user scrolls up', async ({
  page,
}) => {
  await openPreview(page, '/record');
  await pressButton(page, 'Start');
  await expect(page.getByText('Glycolysis comes first.')).toBeInViewport();

  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, -1000);
  const latestParagraph = page.getByText('needs no oxygen.');
  await latestParagraph.waitFor();
  await expect(latestParagraph).not.toBeInViewport();

  await pressButton(page, 'Jump to latest');
  await expect(latestParagraph).toBeInViewport();
});

test('a reload during a recording leaves a draft on Home', async ({ page }) => {
  await openPreview(page, '/record');
  await pressButton(page, 'Start');
  await page.getByText('Today we are looking').waitFor();
  await openPreview(page, '/');
  await expect(
    page.getByRole('button', { name: /Unsaved recording/ }),
  ).toBeVisible();
});
