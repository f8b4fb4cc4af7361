import type { Sqlite } from '../../src/services/sqlite/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';

export function createBrowserSqlite(fileSystem: FakeFileSystem): Sqlite {
  void fileSystem;
  return {
    openConnection: () => Promise.reject(new Error('Not implemented.')),
  };
}
