import type { Permissions } from '../../src/services/permissions/types';
import type { Scanner } from '../../src/services/scanner/types';
import type { FakeFileSystem } from '../../test/fileSystem.fake';
import { createFakeScanner } from '../../test/scanner.fake';

export function createBrowserScanner(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
): Scanner {
  return createFakeScanner(fileSystem, permissions);
}
