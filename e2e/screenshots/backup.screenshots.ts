import { BANNER_HEIGHT } from '../../dev/browser/frameSize';
import { executeSqlOnFile } from '../../test/nodeSqlite';
import {
  downloadBackup,
  openBackupScreen,
  selectBackupFile,
} from '../backupSteps';
import { captureScreen, openPreview, pressButton, test } from '../preview';

test('backup and restore', async ({ page }) => {
  await openBackupScreen(page, 'library=sample');
  await page.getByText('11 notes and 3 folders').waitFor();
  await captureScreen(page, 'backup');
  const backupPath = await downloadBackup(page);
  await captureScreen(page, 'backup-created');
  await page.getByText('Backup created').waitFor({ state: 'hidden' });

  await selectBackupFile(page, backupPath);
  await page.getByText('Nothing to restore').waitFor();
  await captureScreen(page, 'backup-nothing-new');
  await pressButton(page, 'Close');

  await selectBackupFile(page, 'test/fixtures/handout.png');
  await page.getByText('not a Sayleaf backup').waitFor();
  await captureScreen(page, 'backup-refused');
  await pressButton(page, 'Close');

  executeSqlOnFile(
    backupPath,
    `UPDATE notes SET id = id || '-2' WHERE source = 'voice';
     UPDATE notes SET body = 'An earlier version.' WHERE source = 'scan';
     UPDATE folders SET id = 'art', name = 'Art' WHERE id = 'spanish';`,
  );
  await selectBackupFile(page, backupPath);
  await page.getByText('Restore this backup?').waitFor();
  await captureScreen(page, 'backup-review');
});

test('empty library and progress', async ({ page }) => {
  await openBackupScreen(page, 'database=slow');
  await page.getByText('There are no saved notes').waitFor();
  await captureScreen(page, 'backup-empty');
  await selectBackupFile(page, 'test/fixtures/backup-v1.sqlite');
  await captureScreen(page, 'backup-progress');
  await pressButton(page, 'Back');
  await captureScreen(page, 'backup-leave');
});

test('backup in landscape', async ({ page }) => {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width: height - BANNER_HEIGHT,
    height: width + BANNER_HEIGHT,
  });
  await openBackupScreen(
    page,
    'library=sample&database=slow&orientation=landscape',
  );
  await page.getByText('11 notes and 3 folders').waitFor();
  await captureScreen(page, 'backup-landscape');
  await pressButton(page, 'Back up now');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'backup-landscape-progress');
});

for (const fault of ['damaged', 'newer']) {
  test(`${fault} database`, async ({ page }) => {
    await openPreview(page, `/?database=${fault}`);
    await page.getByText('Continue without the library').waitFor();
    await captureScreen(page, `database-${fault}`);
  });
}
