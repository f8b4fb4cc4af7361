import type { SqlConnection, Sqlite } from '../services/sqlite/types';
import { createSerialQueue } from '../utils/serialQueue';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** One connection, opened on first use, whose tasks never interleave. */
export interface Database {
  runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export function createDatabase(sqlite: Sqlite): Database {
  const enqueueTask = createSerialQueue();
  let connection: SqlConnection | undefined;
  return {
    runExclusive: task =>
      enqueueTask(async () => {
        connection ??= await sqlite.openConnection();
        return task(connection);
      }),
  };
}
