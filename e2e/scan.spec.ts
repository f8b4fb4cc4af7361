import type { Page } from '@playwright/test';
import { expect, openPreview, pressButton, test } from './preview';
import { dragThumbnail, importFiles } from './scanSteps';

const OCR_TIMEOUT_MS = 120_000;

function getEditorBody(page: Page) {
  return page.getByRole('textbox', { name: 'Note text' });
}

test('dragging a thumbnail changes the order of the extracted text', async ({
  page,
}) => {
  await openPreview(page, '/scan?entitlement=active');
  await pressButton(page, 'Scan document');

  await dragThumbnail(page, 1, 2);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete page 2' }).waitFor();
  await pressButton(page, 'Extract text');

  await expect(getEditorBody(page)).toHaveValue(
    /^The Krebs cycle.*\n\nHandout 3.*\n\nElectron transport/s,
    { timeout: OCR_TIMEOUT_MS },
  );
});

test('tapping a thumbnail shows its page', async ({ page }) => {
  await openPreview(page, '/scan?entitlement=active');
  await pressButton(page, 'Scan document');

  await pressButton(page, 'Page 3');

  await expect(page.getByLabel('Preview of page 3')).toBeVisible();
});

test('a long strip holds images only for the thumbnails near the viewport', async ({
  page,
}) => {
  const files = Array<string>(10).fill('test/fixtures/handout.png');
  const getThumbnailImage = (name: string) =>
    page.getByRole('button', { name, exact: true }).locator('img');
  await openPreview(page, '/scan?entitlement=active');
  await importFiles(page, files);

  await pressButton(page, 'Add pages');
  await importFiles(page, files);

  await expect(getThumbnailImage('Page 11')).toBeInViewport();
  await expect(getThumbnailImage('Page 1')).toHaveCount(0);
});

test('an unfinished scan can be extracted after a reload', async ({ page }) => {
  await openPreview(page, '/scan?entitlement=active');
  await pressButton(page, 'Take a photo');
  await page.getByLabel('Preview of page 1').waitFor();

  await openPreview(page, '/');
  await pressButton(page, /^Unfinished scan/);
  await pressButton(page, 'Extract text');

  await expect(getEditorBody(page)).toHaveValue(/^Handout 3/, {
    timeout: OCR_TIMEOUT_MS,
  });
});
