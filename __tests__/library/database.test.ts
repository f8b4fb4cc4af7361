import { readFileSync, writeFileSync } from 'node:fs';
import { createDatabase } from '../../src/library/database';
import { getStorageErrorCode } from '../../src/library/storageError';
import { writeNote } from '../../src/library/writeNote';
import { createNote, readNotes, seedLibrary } from '../../test/library';
import { createNodeSqlite, executeSqlOnFile } from '../../test/nodeSqlite';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';

let path: string;

beforeEach(() => {
  path = `${createTemporaryDirectory()}/sayleaf.db`;
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['user_version', 1],
])('a new database has %s = %s', async (pragma, value) => {
  const rows = await createDatabase(createNodeSqlite(path)).runExclusive(
    connection => connection.queryRows(`PRAGMA ${pragma}`),
  );
  expect(rows).toEqual([{ [pragma]: value }]);
});

test.each([
  [
    'is not a database',
    'cannotOpen',
    () => writeFileSync(path, 'text'.repeat(2000)),
  ],
  [
    'is truncated',
    'cannotOpen',
    () =>
      writeFileSync(
        path,
        readFileSync('test/fixtures/database-v1.sqlite').subarray(0, 9000),
      ),
  ],
  [
    'has a newer schema',
    'newerSchema',
    () => executeSqlOnFile(path, 'PRAGMA user_version = 1000'),
  ],
])(
  'a file that %s is refused as %s and left untouched',
  async (_name, code, createFile) => {
    createFile();
    const originalContent = readFileSync(path);
    await expect(
      readNotes({ sqlite: createNodeSqlite(path) }),
    ).rejects.toMatchObject({ code });
    expect(readFileSync(path).equals(originalContent)).toBe(true);
  },
);

test('a failing transaction does not roll back a concurrent save', async () => {
  const sqlite = createNodeSqlite();
  const library = await seedLibrary({ sqlite });
  const note = createNote();
  await Promise.allSettled([
    library.database.runTransaction(async connection => {
      await writeNote(connection, createNote());
      throw new Error('Injected failure.');
    }),
    library.upsertNote(note),
  ]);
  expect(await readNotes({ sqlite })).toEqual([note]);
});

describe('when SQLite runs out of pages', () => {
  const note = createNote();

  async function saveOnFullDisk() {
    const library = await seedLibrary(
      { sqlite: createNodeSqlite(path) },
      { notes: [note] },
    );
    await library.database.runExclusive(connection =>
      connection.executeScript('PRAGMA max_page_count = 1'),
    );
    const errorCode = await library
      .upsertNote({ ...note, body: 'word '.repeat(10_000) })
      .catch(getStorageErrorCode);
    return { library, errorCode };
  }

  test('the error code is diskFull', async () => {
    expect((await saveOnFullDisk()).errorCode).toBe('diskFull');
  });

  test('the saved version of the note is kept', async () => {
    const { library } = await saveOnFullDisk();
    expect(await library.findNoteById(note.id)).toEqual(note);
  });
});
