import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import {
  createBackupFile,
  createInstallation,
  type Installation,
} from '../../test/backup';
import {
  createFolder,
  createNote,
  readNotes,
  type LibraryContent,
} from '../../test/library';
import { executeSqlOnFile } from '../../test/nodeSqlite';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
} from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

const note = createNote({ title: 'Enzymes' });
const CONTENT = { folders: [createFolder()], notes: [note] };

let services: Installation;

async function openBackupScreen(content?: LibraryContent) {
  services = await createInstallation(content);
  await renderApp({ services, entitlement: 'expired' });
  await pressTab('Settings');
  await pressButton(/Back up and restore/);
}

async function selectBackup(modifyFile?: (path: string) => void) {
  services.documentPicker.selectedPath = await createBackupFile(CONTENT);
  modifyFile?.(services.documentPicker.selectedPath);
  await pressButton('Restore from a backup');
}

async function selectSlowBackup() {
  const { copyFile } = services.fileSystem;
  services.fileSystem.copyFile = async (...paths) => {
    await new Promise(resolve => setTimeout(resolve, 5000));
    await copyFile(...paths);
  };
  await selectBackup();
}

const listCachedFiles = () => readdirSync(services.fileSystem.cacheDirectory);

describe('backing up as a lapsed user', () => {
  beforeEach(() => openBackupScreen(CONTENT));

  test('shares a file named after the local date', async () => {
    jest.setSystemTime(new Date(2030, 0, 5, 23));
    await pressButton('Back up now');
    expect(services.shareSheet.sharedFiles[0]?.path).toMatch(
      /\/Sayleaf backup 2030-01-05\.sqlite$/,
    );
  });

  test('shows the date of the backup', async () => {
    await pressButton('Back up now');
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('records no backup if the share sheet is dismissed', async () => {
    services.shareSheet.shareFile = async () => ({ isShared: false });
    await pressButton('Back up now');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('removes the cached file at once on iOS', async () => {
    await pressButton('Back up now');
    expect(listCachedFiles()).toEqual([]);
  });

  test('explains a full disk', async () => {
    services.sqlite.isFull = true;
    await pressButton('Back up now');
    expect(screen.getByText(/Your phone is out of space/)).toBeOnTheScreen();
  });
});

describe('the cached backup on Android', () => {
  const listBackupFiles = () =>
    readdirSync(`${services.fileSystem.cacheDirectory}/backup`);

  beforeEach(async () => {
    await openBackupScreen(CONTENT);
    services.device.platform = 'android';
  });

  test('is kept if the share sheet reports a dismissal', async () => {
    services.shareSheet.shareFile = async () => ({ isShared: false });
    await pressButton('Back up now');
    expect(listBackupFiles()).toHaveLength(1);
  });

  test('is kept during a restore', async () => {
    await pressButton('Back up now');
    await selectBackup();
    await pressButton('Close');
    expect(listBackupFiles()).toHaveLength(1);
  });

  test('is removed at the next launch', async () => {
    await pressButton('Back up now');
    await screen.unmountAsync();
    await renderApp({ services: createTestServices(services.fileSystem) });
    expect(listCachedFiles()).toEqual([]);
  });
});

describe('restoring as a lapsed user', () => {
  beforeEach(() => openBackupScreen());

  test('says what it will add before it adds anything', async () => {
    await selectBackup();
    expect(screen.getByText('1 note')).toBeOnTheScreen();
    expect(screen.getByText('1 folder')).toBeOnTheScreen();
    expect(await readNotes(services)).toEqual([]);
  });

  test('lists the restored note in Library', async () => {
    await selectBackup();
    await pressButton('Restore');
    await pressButton('Back');
    await pressTab('Library');
    expect(await screen.findByText('Enzymes')).toBeOnTheScreen();
  });

  test('has nothing to add the second time', async () => {
    await selectBackup();
    await pressButton('Restore');
    await selectBackup();
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test.each(['Restore', 'Cancel'])(
    'removes the cached copy after %s',
    async buttonName => {
      await selectBackup();
      await pressButton(buttonName);
      expect(listCachedFiles()).toEqual([]);
    },
  );

  test('can be cancelled while it shows progress', async () => {
    await selectSlowBackup();
    expect(
      screen.getByRole('progressbar', { name: 'Checking the backup' }),
    ).toBeOnTheScreen();
    await pressButton('Cancel');
    await advanceTime(5000);
    expect(
      screen.getByRole('button', { name: 'Restore from a backup' }),
    ).toBeOnTheScreen();
  });

  test('keeps the screen awake only while it shows progress', async () => {
    await selectSlowBackup();
    expect(services.device.isScreenKeptAwake).toBe(true);
    await advanceTime(5000);
    expect(services.device.isScreenKeptAwake).toBe(false);
  });

  test('stops when the user confirms leaving', async () => {
    await selectSlowBackup();
    await pressButton('Back');
    await pressButton('Stop');
    await advanceTime(5000);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(listCachedFiles()).toEqual([]);
  });

  test.each<[RegExp, (path: string) => void]>([
    [/incomplete or damaged/, path => truncateSync(path, 5000)],
    [/not a Sayleaf backup/, path => writeFileSync(path, 'Shopping list')],
    [
      /newer version/,
      path => executeSqlOnFile(path, 'PRAGMA user_version = 1000'),
    ],
    [/larger than the 2 GB limit/, path => truncateSync(path, 2e9 + 1)],
  ])('names the cause %s', async (message, modifyFile) => {
    await selectBackup(modifyFile);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
