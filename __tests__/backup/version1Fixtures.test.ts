import { copyFileSync } from 'node:fs';
import { createInstallation, restoreFile } from '../../test/backup';
import expectedLibrary from '../../test/fixtures/library-v1.json';
import { readNotes, seedLibrary } from '../../test/library';
import { createNodeSqlite } from '../../test/nodeSqlite';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';

// Version 1 wrote these files. Never regenerate them: users have such files.

function copyFixture(fileName: string) {
  const path = `${createTemporaryDirectory()}/${fileName}`;
  copyFileSync(`test/fixtures/${fileName}`, path);
  return path;
}

async function openDatabaseFixture() {
  const sqlite = createNodeSqlite(copyFixture('database-v1.sqlite'));
  return { sqlite, ...(await seedLibrary({ sqlite })) };
}

async function restoreBackupFixture() {
  const installation = await createInstallation();
  await restoreFile(installation, copyFixture('backup-v1.sqlite'));
  return installation;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-09-10') });
});

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_name, openLibrary) => {
  test('has its notes', async () => {
    expect(await readNotes(await openLibrary())).toEqual(expectedLibrary.notes);
  });

  test('has its folders', async () => {
    const library = await openLibrary();
    expect(await library.listFolders()).toMatchObject(expectedLibrary.folders);
  });

  test.each([
    ['resume itochondria', 'all', 'Résumé of lecture 2'],
    ['叶绿体', 'all', '光合作用'],
    ['chapters', 'deleted', 'Old reading list'],
  ] as const)('finds "%s" in the %s scope', async (searchText, kind, title) => {
    const library = await openLibrary();
    expect(
      await library.queryNotes({
        scope: { kind },
        searchText,
        sortOrder: 'title',
      }),
    ).toMatchObject([{ title }]);
  });
});
