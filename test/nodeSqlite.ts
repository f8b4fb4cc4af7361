import NodeDatabase from 'libsql';
import type { Sqlite, SqlValue } from '../src/services/sqlite/types';

export interface NodeSqlite extends Sqlite {
  /** While true, every commit fails as it does on a full disk. */
  isFull: boolean;
}

/** Real SQLite. Without `path`, the database is in memory and survives a relaunch. */
export function createNodeSqlite(path?: string): NodeSqlite {
  let memoryDatabase: NodeDatabase.Database | undefined;

  function openDatabase(): NodeDatabase.Database {
    if (path) {
      return new NodeDatabase(path);
    }
    memoryDatabase ??= new NodeDatabase(':memory:');
    // A killed process loses its open transaction.
    if (memoryDatabase.inTransaction) {
      memoryDatabase.exec('ROLLBACK');
    }
    return memoryDatabase;
  }

  const sqlite: NodeSqlite = {
    isFull: false,
    async openConnection() {
      const database = openDatabase();
      return {
        async executeScript(sql) {
          if (sqlite.isFull && sql === 'COMMIT') {
            throw new Error('database or disk is full');
          }
          database.exec(sql);
        },
        async runStatement(sql, parameters = []) {
          database.prepare(sql).run(parameters);
        },
        queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
          database.prepare(sql).all(parameters) as Row[],
        async close() {
          if (path) {
            database.close();
          }
        },
      };
    },
  };
  return sqlite;
}

export function executeSqlOnFile(path: string, sql: string): void {
  const database = new NodeDatabase(path);
  database.exec(sql);
  database.close();
}
