import fs from 'node:fs';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem.fake';

/** Replaces the operations that backups use with real ones, since SQLite attaches real files. */
export function createNodeFileSystem(cacheDirectory: string): FakeFileSystem {
  return {
    ...createFakeFileSystem(),
    cacheDirectory,
    async createDirectory(path) {
      fs.mkdirSync(path, { recursive: true });
    },
    getFileSize: async path => fs.statSync(path).size,
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(sourcePath, destinationPath),
    removePath: async path => fs.rmSync(path, { recursive: true, force: true }),
  };
}
