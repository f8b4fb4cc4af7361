import { inspectBackup, restoreBackup } from '../../src/backup/restoreBackup';
import {
  createBackupFile,
  createInstallation,
  ignoreProgress,
  restoreFile,
} from '../../test/backup';
import {
  createFolder,
  createNote,
  readNotes,
  type LibraryContent,
} from '../../test/library';

const EMPTY_SUMMARY = {
  noteCount: 0,
  folderCount: 0,
  conflictCount: 0,
  deletedNoteCount: 0,
};
const folder = createFolder({ name: 'Biology' });
const note = createNote({ title: 'Enzymes', folderId: folder.id });
const editedNote = { ...note, body: 'Edited on this phone.' };
const BACKUP_CONTENT = { folders: [folder], notes: [note] };

async function restoreInto(
  content: LibraryContent,
  backupContent: LibraryContent = BACKUP_CONTENT,
) {
  const installation = await createInstallation(content);
  await restoreFile(installation, await createBackupFile(backupContent));
  return installation;
}

afterEach(() => jest.useRealTimers());

test('the summary counts what the restore will add', async () => {
  const installation = await createInstallation({ notes: [editedNote] });
  const path = await createBackupFile({
    folders: [folder],
    notes: [note, createNote(), createNote()],
    deletedNotes: [createNote()],
  });
  expect(await inspectBackup(installation, path, ignoreProgress)).toEqual({
    noteCount: 2,
    folderCount: 1,
    conflictCount: 1,
    deletedNoteCount: 1,
  });
});

test('a conflict keeps both notes', async () => {
  const installation = await restoreInto({
    folders: [folder],
    notes: [editedNote],
  });
  expect(await readNotes(installation)).toMatchObject([
    editedNote,
    { title: 'Enzymes (from backup)', body: note.body },
  ]);
});

test('the title of a conflict copy stays within the length limit', async () => {
  const installation = await restoreInto(
    { notes: [note] },
    { notes: [{ ...note, title: 'x'.repeat(120) }] },
  );
  expect((await readNotes(installation))[1]?.title).toHaveLength(120);
});

test.each([
  ['an empty library', {}],
  ['a library with a conflict', { notes: [editedNote] }],
  ['a library with a folder of the same name', { folders: [createFolder()] }],
])('a second restore into %s adds nothing', async (_name, content) => {
  const installation = await restoreInto(content);
  const expectedNotes = await readNotes(installation);
  const summary = await restoreFile(
    installation,
    await createBackupFile(BACKUP_CONTENT),
  );
  expect(summary).toEqual(EMPTY_SUMMARY);
  expect(await readNotes(installation)).toEqual(expectedNotes);
});

test('notes join an existing folder of the same name', async () => {
  const existingFolder = createFolder({ name: 'BIOLOGY' });
  const installation = await restoreInto({ folders: [existingFolder] });
  expect(await installation.listFolders()).toEqual([
    { ...existingFolder, noteCount: 1 },
  ]);
});

test('a renamed folder keeps its new name', async () => {
  const installation = await restoreInto({
    folders: [{ ...folder, name: 'Bio 101' }],
  });
  expect(await installation.listFolders()).toMatchObject([
    { name: 'Bio 101', noteCount: 1 },
  ]);
});

test('a moved note stays where it is', async () => {
  const movedNote = { ...note, folderId: null };
  expect(await readNotes(await restoreInto({ notes: [movedNote] }))).toEqual([
    movedNote,
  ]);
});

test('a note deleted since the backup returns', async () => {
  expect(await readNotes(await restoreInto({ deletedNotes: [note] }))).toEqual([
    note,
  ]);
});

test('a note that is deleted only in the backup stays in the library', async () => {
  const installation = await restoreInto(BACKUP_CONTENT, {
    deletedNotes: [note],
  });
  expect(await readNotes(installation)).toEqual([note]);
});

test('a note deleted more than 30 days ago is not restored', async () => {
  const path = await createBackupFile({ deletedNotes: [note] });
  jest.useFakeTimers({ now: Date.now() + 31 * 86_400_000 });
  expect(await restoreFile(await createInstallation(), path)).toEqual(
    EMPTY_SUMMARY,
  );
});

test('a failure after the last note leaves the library unchanged', async () => {
  const installation = await createInstallation();
  const path = await createBackupFile(BACKUP_CONTENT);
  const restoring = restoreBackup(installation, path, progress => {
    if (progress === 1) {
      throw new Error('Injected failure.');
    }
  });
  await expect(restoring).rejects.toThrow('Injected failure.');
  expect(await readNotes(installation)).toEqual([]);
  expect(await installation.listFolders()).toEqual([]);
});
