import { readdirSync, readFileSync } from 'node:fs';
import { writeBackup } from '../../src/backup/writeBackup';
import { ignoreProgress } from '../../test/backup';
import { createNote, seedLibrary } from '../../test/library';
import { createNodeSqlite } from '../../test/nodeSqlite';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';

const PRIVATE_TEXT = 'my locker code is 4821';

async function createLibraryWithDeletedNote() {
  const directory = createTemporaryDirectory();
  const deletedNote = createNote({
    id: 'private',
    title: PRIVATE_TEXT,
    body: `${PRIVATE_TEXT}. `.repeat(2000),
  });
  const library = await seedLibrary(
    { sqlite: createNodeSqlite(`${directory}/sayleaf.db`) },
    { notes: [createNote()], deletedNotes: [deletedNote] },
  );
  return { directory, library };
}

function listFilesWithPrivateText(directory: string) {
  return readdirSync(directory).filter(fileName =>
    readFileSync(`${directory}/${fileName}`).includes(PRIVATE_TEXT),
  );
}

test('the database files do not contain the text of a purged note', async () => {
  const { directory, library } = await createLibraryWithDeletedNote();
  expect(listFilesWithPrivateText(directory)).not.toEqual([]);
  await library.purgeNote('private');
  expect(listFilesWithPrivateText(directory)).toEqual([]);
});

test('a later backup does not contain the text of a purged note', async () => {
  const { library } = await createLibraryWithDeletedNote();
  const outputDirectory = createTemporaryDirectory();
  await library.purgeNote('private');
  await writeBackup(
    library.database,
    `${outputDirectory}/backup`,
    ignoreProgress,
  );
  expect(listFilesWithPrivateText(outputDirectory)).toEqual([]);
});
