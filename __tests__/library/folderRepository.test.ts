import { createFolder, createNote, seedLibrary } from '../../test/library';
import { createNodeSqlite } from '../../test/nodeSqlite';

const folder = createFolder({ name: 'Économie' });
const note = createNote({ folderId: folder.id });

function createLibrary(sqlite = createNodeSqlite()) {
  return seedLibrary({ sqlite }, { folders: [folder], notes: [note] });
}

test.each([
  ['  ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
  ['ALL', 'reserved'],
  [' unfiled ', 'reserved'],
  ['éCONOMIE ', 'duplicate'],
  ['Économie'.normalize('NFD'), 'duplicate'],
])('the name "%s" is rejected as %s', async (name, code) => {
  const library = await createLibrary();
  await expect(
    library.createFolder(createFolder({ name })),
  ).rejects.toMatchObject({ code });
});

test.each([
  ['  Organic   chemistry ', 'Organic chemistry'],
  ['Economie', 'Economie'],
  ['🧬'.repeat(40), '🧬'.repeat(40)],
])('the name "%s" is listed last as "%s"', async (name, expectedName) => {
  const library = await createLibrary();
  await library.createFolder(createFolder({ name }));
  expect((await library.listFolders()).at(-1)?.name).toBe(expectedName);
});

test('a rename may change only the case', async () => {
  const library = await createLibrary();
  await library.renameFolder(folder.id, 'ÉCONOMIE');
  expect(await library.listFolders()).toMatchObject([{ name: 'ÉCONOMIE' }]);
});

test('a rename to the name of another folder is rejected', async () => {
  const library = await createLibrary();
  await library.createFolder(createFolder({ name: 'Art' }));
  await expect(library.renameFolder(folder.id, 'art')).rejects.toMatchObject({
    code: 'duplicate',
  });
});

test('the note count excludes deleted notes', async () => {
  const library = await createLibrary();
  await library.upsertNote(createNote({ folderId: folder.id }));
  await library.deleteNote(note.id);
  expect(await library.listFolders()).toMatchObject([{ noteCount: 1 }]);
});

test('deleting a folder can move its notes to Unfiled', async () => {
  const library = await createLibrary();
  await library.deleteFolder(folder.id, 'unfile');
  expect(await library.findNoteById(note.id)).toEqual({
    ...note,
    folderId: null,
  });
});

test('deleting a folder can move its notes to Recently deleted', async () => {
  const library = await createLibrary();
  await library.deleteFolder(folder.id, 'delete');
  expect(await library.countNotes()).toEqual({
    activeCount: 0,
    deletedCount: 1,
  });
});

test('a failed folder deletion leaves its notes unchanged', async () => {
  const sqlite = createNodeSqlite();
  const library = await createLibrary(sqlite);
  sqlite.isFull = true;
  await expect(library.deleteFolder(folder.id, 'delete')).rejects.toThrow();
  expect(await library.findNoteById(note.id)).toEqual(note);
});
