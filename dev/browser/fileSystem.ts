import {
  createFakeFileSystem,
  type FakeFileSystem,
} from '../../test/fileSystem.fake';

export function createBrowserFileSystem(): FakeFileSystem {
  return createFakeFileSystem();
}
