import {
  downloadBackup,
  openBackupScreen,
  selectBackupFile,
} from './backupSteps';
import { expect, openPreview, pressButton, test } from './preview';

test('a downloaded backup restores an erased library', async ({ page }) => {
  await openBackupScreen(page, 'library=sample');
  const backupPath = await downloadBackup(page);
  await page.evaluate(() => caches.delete('sqlite'));

  await openBackupScreen(page);
  await selectBackupFile(page, backupPath);
  await pressButton(page, 'Restore');
  await expect(page.getByText('11 notes restored')).toBeVisible();

  await openPreview(page, '/library');
  await expect(
    page.getByRole('button', { name: /Cellular respiration/ }),
  ).toBeVisible();
});
