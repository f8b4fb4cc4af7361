import NodeDatabase from 'libsql';
import type { Sqlite, SqlValue } from '../src/services/sqlite/types';

/** Real SQLite. All connections share one handle, so an in-memory database survives a relaunch. */
export function createNodeSqlite(path = ':memory:'): Sqlite {
  const database = new NodeDatabase(path);
  return {
    openConnection: async () => ({
      async executeScript(sql) {
        database.exec(sql);
      },
      async runStatement(sql, parameters = []) {
        database.prepare(sql).run(parameters);
      },
      queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
        database.prepare(sql).all(parameters) as Row[],
      async close() {},
    }),
  };
}
