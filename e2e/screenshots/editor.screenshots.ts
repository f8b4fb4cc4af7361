import type { Page } from '@playwright/test';
import { BANNER_HEIGHT } from '../../dev/browser/frameSize';
import { captureScreen, openPreview, pressButton, test } from '../preview';

async function openEditor(page: Page, options: string) {
  await openPreview(page, `/?${options}`);
  await pressButton(page, /^Unsaved recording/);
  await page.getByLabel('Title').fill('Cellular respiration');
}

test('editor and its sheets', async ({ page }) => {
  await openEditor(page, 'draft=sample&entitlement=active&library=sample');
  await captureScreen(page, 'editor');
  for (const [buttonName, name] of [
    ['Add', 'add'],
    ['Save', 'save'],
    ['Back', 'leave'],
  ] as const) {
    await pressButton(page, buttonName);
    await captureScreen(page, `editor-${name}`);
    await page.keyboard.press('Escape');
  }
  await page.getByLabel('Title').fill('');
  await page.getByLabel('Note text').fill('');
  await page.getByText('0 words', { exact: true }).waitFor();
  await captureScreen(page, 'editor-empty');
});

test('editor of a free user', async ({ page }) => {
  await openEditor(page, 'draft=sample');
  await captureScreen(page, 'editor-free');
  await pressButton(page, 'Translate');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Translate', exact: true })
    .click();
  await pressButton(page, 'Replace');
  await captureScreen(page, 'editor-replaced');
  await pressButton(page, 'Copy');
  await pressButton(page, 'Add');
  await captureScreen(page, 'editor-add-free');
});

test('editor over the length limits', async ({ page }) => {
  await openEditor(page, 'draft=overlong&entitlement=active');
  await page.getByLabel('Title').fill('Cellular respiration '.repeat(6));
  await captureScreen(page, 'editor-title-too-long');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-body-too-long');
});

test('editor on a full disk', async ({ page }) => {
  await openEditor(page, 'draft=sample&entitlement=active&disk=full');
  await page.getByText(/Autosave failed/).waitFor();
  await captureScreen(page, 'editor-autosave-failed');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save to Unfiled');
  await captureScreen(page, 'editor-disk-full');
});

test('home and editor in landscape', async ({ page }) => {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width: height - BANNER_HEIGHT,
    height: width + BANNER_HEIGHT,
  });
  await openPreview(
    page,
    '/?draft=sample&entitlement=active&library=sample&orientation=landscape',
  );
  await captureScreen(page, 'home-landscape');
  await pressButton(page, /^Unsaved recording/);
  await captureScreen(page, 'editor-landscape');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-landscape-save');
});
