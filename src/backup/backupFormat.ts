import * as v from 'valibot';
import type { Database } from '../library/database';
import { findFolderNameError } from '../library/folderName';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  NOTE_SOURCES,
} from '../library/types';
import type { SqlConnection } from '../services/sqlite/types';
import { countCodePoints } from '../utils/text';

/** "SYLF" in ASCII. */
export const BACKUP_APPLICATION_ID = 0x53594c46;
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_GB = 2;

/** The number of notes per statement, which bounds memory use. */
export const NOTE_BATCH_SIZE = 25;

export const BACKUP_FILE_ERROR_CODES = [
  'notBackup',
  'damaged',
  'newerBackup',
  'tooLarge',
  'unreadable',
] as const;
export type BackupFileErrorCode = (typeof BACKUP_FILE_ERROR_CODES)[number];

/** Receives a fraction from 0 to 1. If it throws, the operation is rolled back. */
export type ProgressListener = (progress: number) => void;

export const CREATE_BACKUP_SCHEMA = `
  PRAGMA backup.application_id = ${BACKUP_APPLICATION_ID};
  PRAGMA backup.user_version = ${BACKUP_VERSION};
  CREATE TABLE backup.folders (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE TABLE backup.notes (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL,
    source TEXT NOT NULL,
    language TEXT NOT NULL,
    folderId TEXT,
    pageCount INTEGER NOT NULL,
    durationSec INTEGER,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    body TEXT NOT NULL
  );
`;

// An id is also used as an object key and in storage keys.
const idSchema = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,64}$/),
  v.check(id => !(id in Object.prototype)),
);
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
);

export const backupFolderSchema = v.object({
  id: idSchema,
  name: v.pipe(
    v.string(),
    v.check(name => findFolderNameError(name, []) === null),
  ),
  sortIndex: v.number(),
  createdAt: timestampSchema,
});

export const backupNoteSchema = v.object({
  id: idSchema,
  title: v.pipe(
    v.string(),
    v.check(
      title =>
        title.trim() !== '' && countCodePoints(title) <= MAX_TITLE_LENGTH,
    ),
  ),
  body: v.pipe(
    v.string(),
    v.check(body => countCodePoints(body) <= MAX_BODY_LENGTH),
  ),
  source: v.picklist(NOTE_SOURCES),
  // The tag came from the system, so an irregular one must not block a restore.
  language: v.fallback(
    v.pipe(v.string(), v.regex(/^[a-z]{2,3}(-[a-z\d]{1,8}){0,8}$/i)),
    'und',
  ),
  folderId: v.nullable(idSchema),
  pageCount: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  durationSec: v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0))),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
});

export type BackupNote = v.InferOutput<typeof backupNoteSchema>;

export const BACKUP_COLUMNS = {
  folders: Object.keys(backupFolderSchema.entries),
  notes: Object.keys(backupNoteSchema.entries),
};

/** Runs `task` with the file at `path` attached as the schema `backup`. */
export function runWithBackupAttached<Result>(
  database: Database,
  path: string,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  return database.runExclusive(async connection => {
    await connection.runStatement('ATTACH ? AS backup', [path]);
    try {
      return await task(connection);
    } finally {
      await connection.runStatement('DETACH backup');
    }
  });
}
