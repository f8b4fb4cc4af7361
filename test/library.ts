import { nanoid } from '@reduxjs/toolkit';
import { createDatabase } from '../src/library/database';
import { createFolderRepository } from '../src/library/folderRepository';
import { createNoteRepository } from '../src/library/noteRepository';
import type { Folder, Note } from '../src/library/types';
import type { Services } from '../src/services/types';

type SqliteServices = Pick<Services, 'sqlite'>;

export interface LibraryContent {
  /** Stored in array order, whatever their `sortIndex`. */
  folders?: Folder[];
  notes?: Note[];
  deletedNotes?: Note[];
}

export function createNote(overrides: Partial<Note> = {}): Note {
  const createdAt = overrides.createdAt ?? new Date().toISOString();
  return {
    id: nanoid(),
    title: 'Cellular respiration',
    body: 'Cells turn glucose into energy.',
    source: 'voice',
    language: 'en-US',
    folderId: null,
    pageCount: 0,
    durationSec: 60,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function createFolder(overrides: Partial<Folder> = {}): Folder {
  return {
    id: nanoid(),
    name: 'Biology',
    sortIndex: 0,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Writes through the real repositories, and resolves to them. */
export async function seedLibrary(
  { sqlite }: SqliteServices,
  { folders = [], notes = [], deletedNotes = [] }: LibraryContent = {},
) {
  const database = createDatabase(sqlite);
  const library = {
    database,
    ...createFolderRepository(database),
    ...createNoteRepository(database),
  };
  for (const folder of folders) {
    await library.createFolder(folder);
  }
  for (const note of [...notes, ...deletedNotes]) {
    await library.upsertNote(note);
  }
  for (const note of deletedNotes) {
    await library.deleteNote(note.id);
  }
  return library;
}

/** Resolves to the stored notes that are not deleted, oldest first. */
export function readNotes({ sqlite }: SqliteServices): Promise<Note[]> {
  return createDatabase(sqlite).runExclusive(connection =>
    connection.queryRows<Note>(
      `SELECT id, title, body, source, language, folderId, pageCount,
         durationSec, createdAt, updatedAt
       FROM notes JOIN noteBodies USING (noteKey)
       WHERE deletedAt IS NULL ORDER BY createdAt, noteKey`,
    ),
  );
}
