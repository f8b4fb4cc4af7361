import type { SqlConnection, Sqlite } from '../../src/services/sqlite/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { seedLibrary } from '../../test/library';
import { createSampleLibrary } from '../sampleLibrary';
import { getPreviewOption } from './previewOptions';
import { openWasmConnection } from './wasmConnection';

const SLOW_STATEMENT_DELAY_MS = 1000;

async function seedEmptyLibrary(connection: SqlConnection): Promise<void> {
  const services = { sqlite: { openConnection: async () => connection } };
  const library = await seedLibrary(services);
  const { activeCount, deletedCount } = await library.countNotes();
  const folders = await library.listFolders();
  if (
    getPreviewOption('library') === 'sample' &&
    activeCount + deletedCount + folders.length === 0
  ) {
    await seedLibrary(services, createSampleLibrary());
  }
}

/** Runs before each statement, and fails or delays it as the preview options specify. */
async function simulateFault(sql: string): Promise<void> {
  const databaseOption = getPreviewOption('database');
  if (getPreviewOption('disk') === 'full' && sql === 'COMMIT') {
    throw new Error('database or disk is full');
  }
  if (databaseOption === 'damaged') {
    throw new Error('file is not a database');
  }
  if (databaseOption === 'readError' && sql.includes(' OFFSET ')) {
    throw new Error('disk I/O error');
  }
  if (databaseOption === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_STATEMENT_DELAY_MS));
  }
}

/** Preview options: `library=sample`, `disk=full` and `database=damaged|newer|readError|slow`. */
export function createBrowserSqlite(fileSystem: FakeFileSystem): Sqlite {
  return {
    async openConnection() {
      const connection = await openWasmConnection(fileSystem);
      await seedEmptyLibrary(connection);
      if (getPreviewOption('database') === 'newer') {
        // No commit follows, so the stored database keeps its version.
        await connection.executeScript('PRAGMA user_version = 1000');
      }
      return {
        ...connection,
        executeScript: sql =>
          simulateFault(sql).then(() => connection.executeScript(sql)),
        queryRows: (sql, parameters) =>
          simulateFault(sql).then(() => connection.queryRows(sql, parameters)),
      };
    },
  };
}
