import type { SqlConnection, Sqlite } from '../../src/services/sqlite/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { seedLibrary } from '../../test/library';
import { createSampleLibrary } from '../sampleLibrary';
import { getPreviewOption } from './previewOptions';
import { openWasmConnection } from './wasmConnection';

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

function simulateFullDisk(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async executeScript(sql) {
      if (sql === 'COMMIT') {
        throw new Error('database or disk is full');
      }
      await connection.executeScript(sql);
    },
  };
}

/** Preview options: `library=sample`, `disk=full` and `database=damaged|newer`. */
export function createBrowserSqlite(fileSystem: FakeFileSystem): Sqlite {
  return {
    async openConnection() {
      if (getPreviewOption('database') === 'damaged') {
        throw new Error('file is not a database');
      }
      const connection = await openWasmConnection(fileSystem);
      await seedEmptyLibrary(connection);
      if (getPreviewOption('database') === 'newer') {
        // No commit follows, so the stored database keeps its version.
        await connection.executeScript('PRAGMA user_version = 1000');
      }
      return getPreviewOption('disk') === 'full'
        ? simulateFullDisk(connection)
        : connection;
    },
  };
}
