import type { SqlConnection } from '../services/sqlite/types';
import type { Database } from './database';
import {
  findFolderNameError,
  normalizeFolderName,
  type FolderNameError,
} from './folderName';
import { StorageError } from './storageError';
import type { Folder, FolderSummary } from './types';

/** What happens to the notes of a deleted folder. */
export type FolderNoteAction = 'unfile' | 'delete';

type NewFolder = Omit<Folder, 'sortIndex'>;

/** An invalid name rejects with a `StorageError` whose code is a `FolderNameError`. */
export interface FolderRepository {
  listFolders(): Promise<FolderSummary[]>;
  createFolder(folder: NewFolder): Promise<Folder>;
  renameFolder(folderId: string, name: string): Promise<void>;
  deleteFolder(folderId: string, noteAction: FolderNoteAction): Promise<void>;
}

async function assertValidName(
  connection: SqlConnection,
  folderId: string,
  name: string,
): Promise<void> {
  const otherFolders = await connection.queryRows<Pick<Folder, 'name'>>(
    'SELECT name FROM folders WHERE id != ?',
    [folderId],
  );
  const nameError = findFolderNameError(name, otherFolders);
  if (nameError) {
    throw new StorageError<FolderNameError>(nameError);
  }
}

/** Inserts a folder after the existing ones. Its name must be valid. */
export async function appendFolder(
  connection: SqlConnection,
  { id, name, createdAt }: NewFolder,
): Promise<Folder> {
  const [folder] = await connection.queryRows<Folder>(
    `INSERT INTO folders (id, name, sortIndex, createdAt)
     SELECT ?, ?, coalesce(max(sortIndex) + 1, 0), ? FROM folders
     RETURNING *`,
    [id, normalizeFolderName(name), createdAt],
  );
  return folder!;
}

export function createFolderRepository(database: Database): FolderRepository {
  return {
    listFolders: () =>
      database.runExclusive(connection =>
        connection.queryRows<FolderSummary>(
          `SELECT folders.*, coalesce(noteCount, 0) AS noteCount
           FROM folders LEFT JOIN (
             SELECT folderId, count(*) AS noteCount FROM notes
             WHERE deletedAt IS NULL GROUP BY folderId
           ) ON folderId = id
           ORDER BY sortIndex`,
        ),
      ),

    createFolder: folder =>
      database.runTransaction(async connection => {
        await assertValidName(connection, folder.id, folder.name);
        return appendFolder(connection, folder);
      }),

    renameFolder: (folderId, name) =>
      database.runTransaction(async connection => {
        await assertValidName(connection, folderId, name);
        await connection.runStatement(
          'UPDATE folders SET name = ? WHERE id = ?',
          [normalizeFolderName(name), folderId],
        );
      }),

    deleteFolder: (folderId, noteAction) =>
      database.runTransaction(async connection => {
        if (noteAction === 'delete') {
          await connection.runStatement(
            'UPDATE notes SET deletedAt = ? WHERE folderId = ? AND deletedAt IS NULL',
            [new Date().toISOString(), folderId],
          );
        }
        // The foreign key sets `folderId` of the folder's notes to null.
        await connection.runStatement('DELETE FROM folders WHERE id = ?', [
          folderId,
        ]);
      }),
  };
}
