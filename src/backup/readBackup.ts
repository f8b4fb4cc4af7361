import * as v from 'valibot';
import { getFolderNameKey } from '../library/folderName';
import { getPurgeCutoff } from '../library/noteRepository';
import { queryNumber } from '../library/queryNumber';
import type { Folder } from '../library/types';
import type { SqlConnection } from '../services/sqlite/types';
import {
  BACKUP_COLUMNS,
  backupFolderSchema,
  backupNoteSchema,
  NOTE_BATCH_SIZE,
  type BackupNote,
  type ProgressListener,
} from './backupFormat';

interface FolderMerge {
  newFolders: Folder[];
  libraryIdsByBackupId: Map<string | null, string>;
}

/** `copy` keeps both versions of a note whose text differs in the library. */
export type NoteMergeAction = 'add' | 'copy' | 'skip';

interface NoteComparison {
  rowId: number;
  /** The state of the library's note with the same id. */
  libraryState: 'missing' | 'equal' | 'deleted' | 'copied' | 'different';
}

// The copy from an earlier restore has another id and title, but the same
// timestamps and body.
const SELECT_NOTE_BATCH = `
  SELECT incoming.rowid AS rowId,
    ${BACKUP_COLUMNS.notes.map(column => `incoming.${column}`).join()},
    CASE
      WHEN existing.id IS NULL THEN 'missing'
      WHEN existing.title = incoming.title AND existingBody.body = incoming.body
        THEN iif(existing.deletedAt IS NULL, 'equal', 'deleted')
      WHEN EXISTS (
        SELECT 1 FROM main.notes JOIN main.noteBodies USING (noteKey)
        WHERE createdAt = incoming.createdAt AND updatedAt = incoming.updatedAt
          AND id != incoming.id AND body = incoming.body
      ) THEN 'copied'
      ELSE 'different'
    END AS libraryState
  FROM backup.notes AS incoming
  LEFT JOIN main.notes AS existing ON existing.id = incoming.id
  LEFT JOIN main.noteBodies AS existingBody ON existingBody.noteKey = existing.noteKey
  WHERE incoming.rowid > ? ORDER BY incoming.rowid LIMIT ${NOTE_BATCH_SIZE}`;

/** Matches the attached backup's folders to the library's by id, then by name. */
export async function planFolderMerge(
  connection: SqlConnection,
): Promise<FolderMerge> {
  const columns = BACKUP_COLUMNS.folders.join();
  const libraryFolders = await connection.queryRows<Folder>(
    `SELECT ${columns} FROM main.folders`,
  );
  const backupFolders = v.parse(
    v.array(backupFolderSchema),
    await connection.queryRows(
      `SELECT ${columns} FROM backup.folders ORDER BY sortIndex`,
    ),
  );
  const libraryIds = new Set(libraryFolders.map(folder => folder.id));
  const idsByNameKey = new Map(
    libraryFolders.map(folder => [getFolderNameKey(folder.name), folder.id]),
  );

  const merge: FolderMerge = {
    newFolders: [],
    libraryIdsByBackupId: new Map(),
  };
  for (const folder of backupFolders) {
    const nameKey = getFolderNameKey(folder.name);
    const matchingId = libraryIds.has(folder.id)
      ? folder.id
      : idsByNameKey.get(nameKey);
    if (matchingId === undefined) {
      merge.newFolders.push(folder);
      idsByNameKey.set(nameKey, folder.id);
    }
    merge.libraryIdsByBackupId.set(folder.id, matchingId ?? folder.id);
  }
  return merge;
}

function getMergeAction(
  note: BackupNote,
  { libraryState }: NoteComparison,
): NoteMergeAction {
  switch (libraryState) {
    case 'missing':
      return 'add';
    case 'deleted':
      return note.deletedAt === null ? 'add' : 'skip';
    case 'different':
      return 'copy';
    case 'equal':
    case 'copied':
      return 'skip';
  }
}

/** Validates and visits the attached backup's notes, except those due for the purge. */
export async function forEachBackupNote(
  connection: SqlConnection,
  onProgress: ProgressListener,
  visitNote: (
    note: BackupNote,
    action: NoteMergeAction,
  ) => Promise<void> | void,
): Promise<void> {
  const noteCount = await queryNumber(
    connection,
    'SELECT count(*) FROM backup.notes',
  );
  const purgeCutoff = getPurgeCutoff();
  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (let index = 0; index < noteCount; index += NOTE_BATCH_SIZE) {
    onProgress(index / noteCount);
    const rows = await connection.queryRows<NoteComparison>(SELECT_NOTE_BATCH, [
      lastRowId,
    ]);
    for (const row of rows) {
      const note = v.parse(backupNoteSchema, row);
      if (note.deletedAt === null || note.deletedAt > purgeCutoff) {
        await visitNote(note, getMergeAction(note, row));
      }
      lastRowId = row.rowId;
    }
  }
  onProgress(1);
}
