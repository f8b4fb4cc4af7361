import fc from 'fast-check';
import {
  findFolderNameError,
  getFolderNameKey,
} from '../../src/library/folderName';
import { NOTE_SOURCES } from '../../src/library/types';
import {
  backUpInstallation,
  createInstallation,
  restoreFile,
  type Installation,
} from '../../test/backup';
import { createFolder } from '../../test/library';

const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

const foldersArbitrary = fc
  .uniqueArray(
    fc
      .string({ unit: 'grapheme' })
      .filter(name => !findFolderNameError(name, [])),
    { selector: getFolderNameKey, maxLength: 4 },
  )
  .map(names =>
    names.map((name, index) => createFolder({ id: `folder-${index}`, name })),
  );

const noteArbitrary = fc.record({
  id: fc.uuid(),
  title: fc
    .string({ unit: 'binary', maxLength: 119, size: 'max' })
    .map(text => `T${text}`),
  body: fc.string({ unit: 'binary', size: 'medium' }),
  source: fc.constantFrom(...NOTE_SOURCES),
  language: fc.constantFrom('en-US', 'cmn-Hans-CN', 'es-419', 'ar'),
  folderId: fc.option(fc.nat(3).map(index => `folder-${index}`)),
  pageCount: fc.nat(),
  durationSec: fc.option(fc.nat()),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

const libraryArbitrary = fc
  .tuple(
    foldersArbitrary,
    fc.uniqueArray(noteArbitrary, {
      selector: note => note.id,
      maxLength: 60,
      size: 'max',
    }),
    fc.nat(3),
  )
  .map(([folders, notes, deletedCount]) => ({
    folders,
    notes: notes.slice(deletedCount),
    deletedNotes: notes.slice(0, deletedCount),
  }));

async function readLibrary({ database, listFolders }: Installation) {
  const notes = await database.runExclusive(connection =>
    connection.queryRows(
      'SELECT * FROM notes JOIN noteBodies USING (noteKey) ORDER BY id',
    ),
  );
  return { notes, folders: await listFolders() };
}

test('backup then restore gives equal notes and folders', async () => {
  const property = fc.asyncProperty(libraryArbitrary, async content => {
    const source = await createInstallation(content);
    const target = await createInstallation();
    await restoreFile(target, await backUpInstallation(source));
    expect(await readLibrary(target)).toEqual(await readLibrary(source));
  });
  await fc.assert(property, { seed: 8, numRuns: 50 });
});
