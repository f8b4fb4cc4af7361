import type { Page } from '@playwright/test';
import { captureScreen, openPreview, pressButton, test } from '../preview';

async function openSheet(
  page: Page,
  name: string,
  options = '',
  noteId = 'respiration',
) {
  await openPreview(
    page,
    `/note/${noteId}?library=sample&entitlement=active&${options}`,
  );
  await pressButton(page, name);
  await page.getByRole('dialog', { name }).waitFor();
}

async function captureState(page: Page, expectedText: string, name: string) {
  await page.getByRole('dialog').getByText(expectedText).waitFor();
  await captureScreen(page, name);
}

test('export', async ({ page }) => {
  await openSheet(page, 'Export', 'pdf=slow');
  await captureScreen(page, 'export');
  await pressButton(page, 'PDF');
  await captureState(page, 'Preparing your file', 'export-preparing');
});

test('failed export', async ({ page }) => {
  await openSheet(page, 'Export', 'pdf=failing');
  await pressButton(page, 'PDF');
  await captureState(page, 'could not be created', 'export-failed');
});

test('translation', async ({ page }) => {
  await openSheet(page, 'Translate');
  await captureState(page, 'Ready to translate', 'translate');
  await pressButton(page, /^Translate from/);
  await captureState(page, 'Detect language', 'translate-source');
  await page.getByRole('radio', { name: 'English' }).click();
  await pressButton(page, /^Translate to/);
  await captureState(page, 'Available languages', 'translate-target');
  await page.getByRole('radio', { name: 'Brazil' }).click();
  await pressButton(page, 'Translate');
  await captureState(page, '[pt-BR]', 'translate-preview');
});

test('translation in parts', async ({ page }) => {
  await openSheet(page, 'Translate', 'translation=slow', 'long');
  await pressButton(page, 'Translate');
  await captureState(page, 'part 2 of', 'translate-progress');
});

test('end of a truncated preview', async ({ page }) => {
  await openSheet(page, 'Translate', '', 'long');
  await pressButton(page, 'Translate');
  await page.getByText('shows the beginning').scrollIntoViewIfNeeded();
  await captureScreen(page, 'translate-preview-truncated');
});

test('translation while connecting', async ({ page }) => {
  await openSheet(page, 'Translate', 'translation=connecting');
  await captureScreen(page, 'translate-connecting');
});

test('translation offline', async ({ page }) => {
  await openSheet(page, 'Translate', 'network=offline');
  await captureState(page, 'unavailable offline', 'translate-offline');
});

test('failed translation', async ({ page }) => {
  await openSheet(page, 'Translate', 'translation=failing');
  await pressButton(page, 'Translate');
  await captureState(page, 'Translation failed', 'translate-failed');
});

test('translation without an endpoint', async ({ page }) => {
  await openSheet(page, 'Translate', 'translation=unconfigured');
  await captureState(page, 'not available', 'translate-unconfigured');
});
