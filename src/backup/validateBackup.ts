import { isValiError } from 'valibot';
import { queryNumber } from '../library/queryNumber';
import { getStorageErrorCode, StorageError } from '../library/storageError';
import type { SqlConnection } from '../services/sqlite/types';
import {
  BACKUP_APPLICATION_ID,
  BACKUP_COLUMNS,
  BACKUP_VERSION,
  MAX_BACKUP_SIZE_GB,
  type BackupFileErrorCode,
} from './backupFormat';

const MAX_FOLDER_COUNT = 10_000;
// Above the largest valid row, and checked before any row is read into memory.
const MAX_ROW_BYTE_COUNTS = { folders: 1000, notes: 1_000_000 };

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_SIZE_GB * 1e9) {
    throw new StorageError<BackupFileErrorCode>('tooLarge');
  }
}

/** Each query selects 1 if `table` is valid. */
function buildTableChecks(table: keyof typeof BACKUP_COLUMNS): string[] {
  const rowByteCount = BACKUP_COLUMNS[table]
    .map(column => `ifnull(octet_length(${column}), 0)`)
    .join(' + ');
  return [
    // A view of this name could run a query that never ends.
    `SELECT type = 'table' FROM pragma_table_list('${table}') WHERE schema = 'backup'`,
    `SELECT count(*) = 0 FROM backup.${table} WHERE ${rowByteCount} > ${MAX_ROW_BYTE_COUNTS[table]}`,
    `SELECT count(*) = count(DISTINCT id) FROM backup.${table}`,
  ];
}

/** Checks the attached file's header and structure. `readBackup.ts` validates its rows. */
export async function validateBackupFile(
  connection: SqlConnection,
  byteCount: number,
): Promise<void> {
  const readPragma = (name: string): Promise<number> =>
    queryNumber(connection, `PRAGMA backup.${name}`);

  if ((await readPragma('application_id')) !== BACKUP_APPLICATION_ID) {
    throw new StorageError<BackupFileErrorCode>('notBackup');
  }
  if ((await readPragma('user_version')) > BACKUP_VERSION) {
    throw new StorageError<BackupFileErrorCode>('newerBackup');
  }
  // SQLite reads the missing part of a truncated last page as zeros.
  if (
    byteCount <
    (await readPragma('page_count')) * (await readPragma('page_size'))
  ) {
    throw new StorageError<BackupFileErrorCode>('damaged');
  }
  const checks = [
    ...buildTableChecks('folders'),
    ...buildTableChecks('notes'),
    `SELECT count(*) <= ${MAX_FOLDER_COUNT} FROM backup.folders`,
    // An interrupted download can leave zeros, which no saved body contains.
    'SELECT count(*) = 0 FROM backup.notes WHERE instr(body, char(0)) > 0',
  ];
  for (const sql of checks) {
    if ((await queryNumber(connection, sql)) !== 1) {
      throw new StorageError<BackupFileErrorCode>('damaged');
    }
  }
}

/** Adds the failures that SQLite and the row schemas report for an invalid file. */
export function getInspectionErrorCode(error: unknown): string {
  if (isValiError(error) || /malformed|no such column/.test(String(error))) {
    return 'damaged';
  }
  if (/not a database|same text encoding/.test(String(error))) {
    return 'notBackup';
  }
  return getStorageErrorCode(error);
}
