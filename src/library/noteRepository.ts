import type { SqlValue } from '../services/sqlite/types';
import type { Database } from './database';
import { selectNotePage } from './noteQuery';
import {
  DELETED_NOTE_RETENTION_DAYS,
  type Note,
  type NoteCounts,
  type NoteQuery,
  type NoteSummary,
} from './types';
import { writeNote } from './writeNote';

const RETENTION_MS = DELETED_NOTE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** A `folderId` that names no folder is stored as null (Unfiled). */
export interface NoteRepository {
  /** Also restores the note if it is deleted. */
  upsertNote(note: Note): Promise<void>;
  /** Resolves to null if the note is missing or deleted. */
  findNoteById(noteId: string): Promise<Note | null>;
  /** Resolves to one page. The `deleted` scope is ordered by deletion time. */
  queryNotes(query: NoteQuery, pageIndex?: number): Promise<NoteSummary[]>;
  countNotes(): Promise<NoteCounts>;
  moveNote(noteId: string, folderId: string | null): Promise<void>;
  /** Moves the note to the `deleted` scope. */
  deleteNote(noteId: string): Promise<void>;
  restoreNote(noteId: string): Promise<void>;
  /** Permanently removes the note if it is deleted. */
  purgeNote(noteId: string): Promise<void>;
  purgeDeletedNotes(): Promise<void>;
  /** Purges the notes deleted at least `DELETED_NOTE_RETENTION_DAYS` ago. */
  purgeExpiredNotes(): Promise<void>;
}

/** A note whose `deletedAt` is at or before this timestamp is due for the purge. */
export function getPurgeCutoff(): string {
  return new Date(Date.now() - RETENTION_MS).toISOString();
}

export function createNoteRepository(database: Database): NoteRepository {
  function commitStatement(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<void> {
    return database.runTransaction(connection =>
      connection.runStatement(sql, parameters),
    );
  }

  async function purgeNotes(
    condition: string,
    parameters?: SqlValue[],
  ): Promise<void> {
    await commitStatement(`DELETE FROM notes WHERE ${condition}`, parameters);
    // The write-ahead log still holds the text. If the checkpoint fails, the
    // deletion is committed anyway and the next purge repeats the checkpoint.
    await database
      .runExclusive(connection =>
        connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'),
      )
      .catch(() => undefined);
  }

  return {
    upsertNote: note =>
      database.runTransaction(connection => writeNote(connection, note)),

    async findNoteById(noteId) {
      const [note] = await database.runExclusive(connection =>
        connection.queryRows<Note>(
          `SELECT id, title, body, source, language, folderId, pageCount,
             durationSec, createdAt, updatedAt
           FROM notes JOIN noteBodies USING (noteKey)
           WHERE id = ? AND deletedAt IS NULL`,
          [noteId],
        ),
      );
      return note ?? null;
    },

    queryNotes: (query, pageIndex = 0) =>
      database.runExclusive(connection =>
        selectNotePage(connection, query, pageIndex),
      ),

    async countNotes() {
      const [counts] = await database.runExclusive(connection =>
        connection.queryRows<NoteCounts>(
          `SELECT count(*) - count(deletedAt) AS activeCount,
             count(deletedAt) AS deletedCount
           FROM notes`,
        ),
      );
      return counts!;
    },

    moveNote: (noteId, folderId) =>
      commitStatement(
        `UPDATE notes SET folderId = (SELECT id FROM folders WHERE id = ?)
         WHERE id = ?`,
        [folderId, noteId],
      ),

    deleteNote: noteId =>
      commitStatement(
        'UPDATE notes SET deletedAt = ? WHERE id = ? AND deletedAt IS NULL',
        [new Date().toISOString(), noteId],
      ),

    restoreNote: noteId =>
      commitStatement('UPDATE notes SET deletedAt = NULL WHERE id = ?', [
        noteId,
      ]),

    purgeNote: noteId =>
      purgeNotes('id = ? AND deletedAt IS NOT NULL', [noteId]),

    purgeDeletedNotes: () => purgeNotes('deletedAt IS NOT NULL'),

    purgeExpiredNotes: () => purgeNotes('deletedAt <= ?', [getPurgeCutoff()]),
  };
}
