import type { FileSystem } from '../src/services/fileSystem/types';

export type FileContent = string | Uint8Array;

export interface FakeFileSystem extends FileSystem {
  /** Contents by absolute path. Directories are implied by these paths. */
  files: Map<string, FileContent>;
}

export function createFakeFileSystem(
  files = new Map<string, FileContent>(),
): FakeFileSystem {
  function readFile(path: string): FileContent {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return content;
  }

  function listDescendants(directory: string): string[] {
    return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  return {
    files,
    cacheDirectory: '/cache',
    documentDirectory: '/documents',
    temporaryDirectory: '/temporary',
    async createDirectory() {},
    async listDirectory(directory) {
      const names = listDescendants(directory).map(path =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    getFileSize: async path => readFile(path).length,
    async writeTextFile(path, text) {
      files.set(path, text);
    },
    getFileUri: path => `file://${path}`,
    async copyFile(sourcePath, destinationPath) {
      files.set(destinationPath, readFile(sourcePath));
    },
    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    async removePath(path) {
      [path, ...listDescendants(path)].forEach(filePath =>
        files.delete(filePath),
      );
    },
  };
}
