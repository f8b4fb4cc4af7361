import type { SqlConnection, Sqlite } from '../services/sqlite/types';
import { createSerialQueue } from '../utils/serialQueue';
import { MIGRATIONS } from './migrations';
import { queryNumber } from './queryNumber';
import { getStorageErrorCode, StorageError } from './storageError';

// journal_size_limit shrinks the write-ahead log after a large transaction.
// secure_delete overwrites removed text, which would otherwise stay in free pages.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection, opened on first use, whose tasks never interleave. If opening
 * fails, the task rejects with a `StorageError` and the next task tries again.
 */
export interface Database {
  runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits if `task` resolves and rolls back if it rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite already rolled back, as it can on SQLITE_FULL.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  // Reading comes first, so that a damaged or newer file is never written to.
  const version = await queryNumber(connection, 'PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new StorageError('newerSchema');
  }
  await connection.executeScript(CONNECTION_PRAGMAS);
  if (version < MIGRATIONS.length) {
    await runInTransaction(connection, () =>
      connection.executeScript(
        `${MIGRATIONS.slice(version).join('')}
         PRAGMA user_version = ${MIGRATIONS.length};`,
      ),
    );
  }
}

async function openDatabase(sqlite: Sqlite): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await sqlite.openConnection();
    await prepareConnection(connection);
    return connection;
  } catch (error) {
    await connection?.close();
    throw new StorageError<string>(getStorageErrorCode(error, 'cannotOpen'));
  }
}

export function createDatabase(sqlite: Sqlite): Database {
  const enqueueTask = createSerialQueue();
  let openConnection: SqlConnection | undefined;

  function runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return enqueueTask(async () => {
      openConnection ??= await openDatabase(sqlite);
      return task(openConnection);
    });
  }

  return {
    runExclusive,
    runTransaction: task =>
      runExclusive(connection => runInTransaction(connection, task)),
  };
}
