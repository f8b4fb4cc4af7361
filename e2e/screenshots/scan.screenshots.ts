import { BANNER_HEIGHT } from '../../dev/browser/frameSize';
import { captureScreen, openPreview, pressButton, test } from '../preview';
import { dragThumbnail, importFiles } from '../scanSteps';

const HANDOUT_PATH = 'test/fixtures/handout.png';

test('scan options for a free user', async ({ page }) => {
  await openPreview(page, '/scan');
  await captureScreen(page, 'scan-options-free');
  await pressButton(page, /^Language/);
  await captureScreen(page, 'scan-language');
});

test('scan import over the page limit', async ({ page }) => {
  await openPreview(page, '/scan');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import photos');
  await captureScreen(page, 'scan-adding-pages');
  await (await fileChooser).setFiles(Array<string>(12).fill(HANDOUT_PATH));
  await page.getByText(/^Added 10 of 12/).waitFor();
  await captureScreen(page, 'scan-too-many-images');
});

test('scan page review', async ({ page }) => {
  await openPreview(page, '/scan?entitlement=active');
  await page
    .getByRole('button', { name: 'Scan document', exact: true })
    .waitFor();
  await captureScreen(page, 'scan-options-pro');
  await pressButton(page, 'Scan document');
  await page.getByLabel('Preview of page 1').waitFor();
  await captureScreen(page, 'scan-pages');
  await dragThumbnail(page, 1, 2);
  await captureScreen(page, 'scan-dragging');
  await page.mouse.up();
  await pressButton(page, 'Delete page 2');
  await captureScreen(page, 'scan-page-deleted');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Back');
  await captureScreen(page, 'scan-leave');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add pages');
  await captureScreen(page, 'scan-add-pages');
});

test('scan extraction', async ({ page }) => {
  await openPreview(page, '/scan?entitlement=active&ocr=slow');
  await pressButton(page, 'Scan document');
  await pressButton(page, 'Extract text');
  await page.getByText('Reading page 2').waitFor();
  await captureScreen(page, 'scan-extracting');
});

test('scan with an unreadable image', async ({ page }) => {
  await openPreview(page, '/scan?entitlement=active');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Add pages');
  await importFiles(page, {
    name: 'truncated.png',
    mimeType: 'image/png',
    buffer: Buffer.from('PNG'),
  });
  await pressButton(page, 'Extract text');
  await page.getByText('Page 2 couldn’t be read').waitFor();
  await captureScreen(page, 'scan-page-failed');
  await pressButton(page, 'Edit pages');
  await captureScreen(page, 'scan-image-missing');
});

test('scan without text', async ({ page }) => {
  const buffer = await page.screenshot();
  await openPreview(page, '/scan');
  await importFiles(page, { name: 'blank.png', mimeType: 'image/png', buffer });
  await pressButton(page, 'Extract text');
  await page.getByText('No text found').waitFor();
  await captureScreen(page, 'scan-no-text');
});

for (const [name, option] of [
  ['camera-denied', 'denied=camera'],
  ['scanner-unavailable', 'scanner=unavailable'],
  ['disk-full', 'disk=full'],
]) {
  test(`scan with ${option}`, async ({ page }) => {
    await openPreview(page, `/scan?entitlement=active&${option}`);
    await pressButton(page, 'Scan document');
    await page.getByRole('button', { name: /Not now|Extract text/ }).waitFor();
    await captureScreen(page, `scan-${name}`);
  });
}

test('scan without a camera or a picker', async ({ page }) => {
  await openPreview(page, '/scan?entitlement=active&capture=unavailable');
  await pressButton(page, 'Take a photo');
  await page.getByText('The camera didn’t open').waitFor();
  await captureScreen(page, 'scan-camera-unavailable');
  await importFiles(page, HANDOUT_PATH);
  await page.getByText('Photos couldn’t be imported').waitFor();
  await captureScreen(page, 'scan-import-failed');
});

test('scan without a language list', async ({ page }) => {
  await openPreview(page, '/scan?ocr=noLanguages');
  await pressButton(page, /^Language/);
  await captureScreen(page, 'scan-language-error');
});

test('scan in landscape', async ({ page }) => {
  const { width, height } = page.viewportSize()!;
  await openPreview(
    page,
    '/scan?entitlement=active&orientation=landscape&ocr=slow',
  );
  await page.setViewportSize({
    width: height - BANNER_HEIGHT,
    height: width + BANNER_HEIGHT,
  });
  await captureScreen(page, 'scan-landscape-options');
  await pressButton(page, 'Scan document');
  await page.getByLabel('Preview of page 1').waitFor();
  await captureScreen(page, 'scan-landscape-pages');
  await pressButton(page, 'Extract text');
  await captureScreen(page, 'scan-landscape-extracting');
});
