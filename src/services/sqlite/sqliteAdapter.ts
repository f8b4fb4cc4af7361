import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from './types';

const DATABASE_FILE_NAME = 'sayleaf.db';

export function createSqliteAdapter(): Sqlite {
  return {
    async openConnection() {
      const database = await openDatabaseAsync(DATABASE_FILE_NAME, {
        // The default also finalizes FTS5's own statements, which SQLite then
        // finalizes a second time.
        finalizeUnusedStatementsBeforeClosing: false,
      });
      return {
        executeScript: sql => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
          await database.runAsync(sql, parameters);
        },
        queryRows: (sql, parameters = []) =>
          database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
      };
    },
  };
}
