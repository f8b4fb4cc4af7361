import {
  copyFileSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { getInspectionErrorCode } from '../../src/backup/validateBackup';
import {
  createBackupFile,
  createInstallation,
  restoreFile,
  type Installation,
} from '../../test/backup';
import { createFolder, createNote, readNotes } from '../../test/library';
import { executeSqlOnFile } from '../../test/nodeSqlite';

let path: string;
let installation: Installation;

beforeEach(async () => {
  installation = await createInstallation();
  path = await createBackupFile({
    folders: [createFolder()],
    notes: [
      createNote(),
      createNote({ id: 'last', body: 'word '.repeat(5000) }),
    ],
  });
});

async function expectRefusal(expectedCode: string) {
  expect(
    await restoreFile(installation, path).catch(getInspectionErrorCode),
  ).toBe(expectedCode);
  expect(await readNotes(installation)).toEqual([]);
  expect(await installation.listFolders()).toEqual([]);
}

function fillEndWithZeros(byteCount: number) {
  const content = readFileSync(path);
  writeFileSync(path, content.fill(0, content.length - byteCount));
}

test.each([
  ['an empty file', 'notBackup', () => truncateSync(path)],
  ['a PDF', 'notBackup', () => writeFileSync(path, '%PDF-1.7\n'.repeat(999))],
  [
    'another SQLite database',
    'notBackup',
    () => copyFileSync('test/fixtures/database-v1.sqlite', path),
  ],
  [
    'half of a backup',
    'damaged',
    () => truncateSync(path, statSync(path).size / 2),
  ],
  [
    'a backup without its last byte',
    'damaged',
    () => truncateSync(path, statSync(path).size - 1),
  ],
  [
    'a backup whose last bytes are zeros',
    'damaged',
    () => fillEndWithZeros(3000),
  ],
  [
    'a backup whose last pages are zeros',
    'damaged',
    () => fillEndWithZeros(12_000),
  ],
  ['a file above 2 GB', 'tooLarge', () => truncateSync(path, 2e9 + 1)],
])('%s is refused as %s', async (_name, expectedCode, modifyFile) => {
  modifyFile();
  await expectRefusal(expectedCode);
});

test('a backup from a newer version is refused', async () => {
  executeSqlOnFile(path, 'PRAGMA user_version = 1000');
  await expectRefusal('newerBackup');
});

test.each([
  "title = ' '",
  "title = printf('%.121c', 'x')",
  "body = printf('%.200001c', 'x')",
  "body = printf('%.5000000c', 'x')",
  "body = x'0102'",
  "source = 'video'",
  'pageCount = -1',
  "durationSec = 'long'",
  "createdAt = 'yesterday'",
  "id = '../other'",
  "id = '__proto__'",
])('a note with %s is refused', async assignment => {
  executeSqlOnFile(path, `UPDATE notes SET ${assignment} WHERE id = 'last'`);
  await expectRefusal('damaged');
});

test.each([
  ['a reserved folder name', "UPDATE folders SET name = 'Unfiled'"],
  ['a missing table', 'DROP TABLE folders'],
  ['a missing column', 'ALTER TABLE notes DROP COLUMN body'],
  [
    'a view as its notes',
    'ALTER TABLE notes RENAME TO other; CREATE VIEW notes AS SELECT * FROM other',
  ],
  [
    'duplicate ids',
    'ALTER TABLE notes RENAME TO other; CREATE TABLE notes AS SELECT * FROM other UNION ALL SELECT * FROM other',
  ],
])('a backup with %s is refused', async (_name, sql) => {
  executeSqlOnFile(path, sql);
  await expectRefusal('damaged');
});

test('an irregular language tag is restored as undetermined', async () => {
  executeSqlOnFile(path, "UPDATE notes SET language = '<b>'");
  await restoreFile(installation, path);
  expect((await installation.findNoteById('last'))?.language).toBe('und');
});

test('a valid backup is restored after a refused one', async () => {
  truncateSync(path, 5000);
  await expectRefusal('damaged');
  await restoreFile(
    installation,
    await createBackupFile({ notes: [createNote()] }),
  );
  expect(await readNotes(installation)).toHaveLength(1);
});
