import type { NoteQuery } from '../../src/library/types';
import {
  createFolder,
  createNote,
  seedLibrary,
  type LibraryContent,
} from '../../test/library';
import { createNodeSqlite } from '../../test/nodeSqlite';

const DAY_MS = 86_400_000;
const ALL_NOTES: NoteQuery = {
  scope: { kind: 'all' },
  searchText: '',
  sortOrder: 'newest',
};
const note = createNote();

function createLibrary(content?: LibraryContent) {
  return seedLibrary({ sqlite: createNodeSqlite() }, content);
}

afterEach(() => jest.useRealTimers());

test('a saved note is read back unchanged', async () => {
  const folder = createFolder();
  const savedNote = createNote({
    folderId: folder.id,
    body: ` e\u0301\r\n'; --🧬${'x'.repeat(199_000)} `,
  });
  const library = await createLibrary({
    folders: [folder],
    notes: [savedNote],
  });
  expect(await library.findNoteById(savedNote.id)).toEqual(savedNote);
});

test('text after a null character is kept', async () => {
  const library = await createLibrary({
    notes: [{ ...note, body: 'before\0after' }],
  });
  expect((await library.findNoteById(note.id))?.body).toBe('before after');
});

test('saving an existing id replaces that note', async () => {
  const library = await createLibrary({ notes: [note] });
  await library.upsertNote({ ...note, title: 'Edited' });
  expect(await library.queryNotes(ALL_NOTES)).toMatchObject([
    { title: 'Edited' },
  ]);
});

test('saving a deleted note restores it', async () => {
  const library = await createLibrary({ deletedNotes: [note] });
  await library.upsertNote(note);
  expect(await library.countNotes()).toEqual({
    activeCount: 1,
    deletedCount: 0,
  });
});

test('a note saved to a missing folder is unfiled', async () => {
  const library = await createLibrary({
    notes: [{ ...note, folderId: 'missing' }],
  });
  expect((await library.findNoteById(note.id))?.folderId).toBeNull();
});

test('a deleted note is not found by id', async () => {
  const library = await createLibrary({ deletedNotes: [note] });
  expect(await library.findNoteById(note.id)).toBeNull();
});

test.each([
  ['newest', ['Zoology', 'Éclipse', 'lecture 2', 'Lecture 10']],
  ['oldest', ['Lecture 10', 'lecture 2', 'Éclipse', 'Zoology']],
  ['title', ['Éclipse', 'lecture 2', 'Lecture 10', 'Zoology']],
] as const)('sorts by %s', async (sortOrder, expectedTitles) => {
  const notes = ['Lecture 10', 'lecture 2', 'Éclipse', 'Zoology'].map(
    (title, index) =>
      createNote({ title, createdAt: new Date(index * DAY_MS).toISOString() }),
  );
  const library = await createLibrary({ notes });
  const page = await library.queryNotes({ ...ALL_NOTES, sortOrder });
  expect(page.map(summary => summary.title)).toEqual(expectedTitles);
});

test('pages list each note once when timestamps are equal', async () => {
  const notes = Array.from({ length: 45 }, () =>
    createNote({ createdAt: note.createdAt }),
  );
  const library = await createLibrary({ notes });
  const summaries = [
    ...(await library.queryNotes(ALL_NOTES, 0)),
    ...(await library.queryNotes(ALL_NOTES, 1)),
  ];
  expect(summaries.map(({ id }) => id).sort()).toEqual(
    notes.map(({ id }) => id).sort(),
  );
});

test('purging ignores a note that is not deleted', async () => {
  const library = await createLibrary({ notes: [note] });
  await library.purgeNote(note.id);
  expect(await library.findNoteById(note.id)).toEqual(note);
});

test('purging all deleted notes keeps the others', async () => {
  const library = await createLibrary({
    notes: [note],
    deletedNotes: [createNote()],
  });
  await library.purgeDeletedNotes();
  expect(await library.countNotes()).toEqual({
    activeCount: 1,
    deletedCount: 0,
  });
});

test.each([
  ['keeps a note deleted just under 30 days ago', 30 * DAY_MS - 1, 1],
  ['removes a note deleted 30 days ago', 30 * DAY_MS, 0],
])('the expiry purge %s', async (_name, elapsedMs, deletedCount) => {
  jest.useFakeTimers();
  const library = await createLibrary({
    notes: [createNote()],
    deletedNotes: [note],
  });
  jest.advanceTimersByTime(elapsedMs);
  await library.purgeExpiredNotes();
  expect(await library.countNotes()).toEqual({ activeCount: 1, deletedCount });
});
