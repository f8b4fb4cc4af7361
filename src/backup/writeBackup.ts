import { runInTransaction, type Database } from '../library/database';
import { queryNumber } from '../library/queryNumber';
import type { SqlConnection } from '../services/sqlite/types';
import {
  BACKUP_COLUMNS,
  CREATE_BACKUP_SCHEMA,
  NOTE_BATCH_SIZE,
  runWithBackupAttached,
  type ProgressListener,
} from './backupFormat';

async function copyLibrary(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<void> {
  const folderColumns = BACKUP_COLUMNS.folders.join();
  const noteColumns = BACKUP_COLUMNS.notes.join();
  await connection.executeScript(CREATE_BACKUP_SCHEMA);
  await connection.runStatement(
    `INSERT INTO backup.folders (${folderColumns})
     SELECT ${folderColumns} FROM main.folders`,
  );
  const maxNoteKey = await queryNumber(
    connection,
    'SELECT max(noteKey) FROM main.notes',
  );
  for (let noteKey = 0; noteKey < maxNoteKey; noteKey += NOTE_BATCH_SIZE) {
    onProgress(noteKey / maxNoteKey);
    await connection.runStatement(
      `INSERT INTO backup.notes (${noteColumns})
       SELECT ${noteColumns} FROM main.notes JOIN main.noteBodies USING (noteKey)
       WHERE noteKey > ? AND noteKey <= ?`,
      [noteKey, noteKey + NOTE_BATCH_SIZE],
    );
  }
}

/** Writes the library to a new file at `path`, and resolves to its note count. */
export function writeBackup(
  database: Database,
  path: string,
  onProgress: ProgressListener,
): Promise<number> {
  return runWithBackupAttached(database, path, async connection => {
    await runInTransaction(connection, () =>
      copyLibrary(connection, onProgress),
    );
    onProgress(1);
    return queryNumber(connection, 'SELECT count(*) FROM backup.notes');
  });
}
