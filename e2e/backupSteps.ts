import type { Page } from '@playwright/test';
import { openPreview, pressButton } from './preview';

export async function openBackupScreen(page: Page, previewOptions = '') {
  await openPreview(page, `/settings?entitlement=expired&${previewOptions}`);
  await pressButton(page, /Back up and restore/);
}

/** Resolves to the path of the downloaded backup. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  return (await download).path();
}

export async function selectBackupFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (await fileChooser).setFiles(path);
}
