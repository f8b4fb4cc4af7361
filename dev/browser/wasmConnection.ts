import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '../../src/services/sqlite/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';

// expo-sqlite's web build has no FTS5. dev/metro.config.js serves this package.
const MODULE_URL = '/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs';
// Paths in the WebAssembly module's in-memory file system.
const DATABASE_PATH = '/sayleaf.db';
const ATTACHED_PATH = '/attached.db';

/** Real SQLite in memory. Each commit is copied to Cache Storage, which survives a reload. */
export async function openWasmConnection(
  fileSystem: FakeFileSystem,
): Promise<SqlConnection> {
  const sqliteModule = (await import(/* @metro-ignore */ MODULE_URL)) as {
    default: typeof initializeSqlite;
  };
  const { capi, oo1 } = await sqliteModule.default();
  const cache = await caches.open('sqlite');
  const storedFile = await cache.match(DATABASE_PATH);
  if (storedFile) {
    capi.sqlite3_js_posix_create_file(
      DATABASE_PATH,
      await storedFile.arrayBuffer(),
    );
  }
  const database = new oo1.DB(DATABASE_PATH);
  let attachedSourcePath = '';

  async function queryRows<Row>(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<Row[]> {
    return database.exec(sql, {
      bind: parameters,
      rowMode: 'object',
      returnValue: 'resultRows',
    }) as Row[];
  }

  // The module cannot read `fileSystem`, so an attached file is copied in and back out.
  async function attachFile(sql: string, path: string): Promise<void> {
    const content = new Blob([(fileSystem.files.get(path) ?? '') as BlobPart]);
    capi.sqlite3_js_posix_create_file(
      ATTACHED_PATH,
      await content.arrayBuffer(),
    );
    attachedSourcePath = path;
    await queryRows(sql, [ATTACHED_PATH]);
  }

  async function detachFile(sql: string): Promise<void> {
    const content = capi.sqlite3_js_db_export(
      database,
      sql.replace('DETACH ', ''),
    );
    fileSystem.files.set(attachedSourcePath, content);
    await queryRows(sql);
  }

  return {
    queryRows,
    async executeScript(sql) {
      database.exec(sql);
      if (sql === 'COMMIT') {
        const content = capi.sqlite3_js_db_export(database);
        await cache.put(DATABASE_PATH, new Response(content));
      }
    },
    async runStatement(sql, parameters = []) {
      if (sql.startsWith('ATTACH ')) {
        await attachFile(sql, String(parameters[0]));
      } else if (sql.startsWith('DETACH ')) {
        await detachFile(sql);
      } else {
        await queryRows(sql, parameters);
      }
    },
    close: async () => database.close(),
  };
}
