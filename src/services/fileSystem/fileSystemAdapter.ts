import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { getFileUri } from '../../utils/fileUri';
import type { FileSystem } from './types';

export function createFileSystemAdapter(): FileSystem {
  return {
    cacheDirectory: CachesDirectoryPath,
    documentDirectory: DocumentDirectoryPath,
    // NSTemporaryDirectory() ends with a slash.
    temporaryDirectory: TemporaryDirectoryPath.replace(/\/$/, ''),
    createDirectory: path =>
      mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    listDirectory: async path => ((await exists(path)) ? readdir(path) : []),
    getFileSize: async path => (await stat(path)).size,
    writeTextFile: (path, text) => writeFile(path, text, 'utf8'),
    getFileUri,
    copyFile,
    moveFile,
    async removePath(path) {
      if (await exists(path)) {
        await unlink(path);
      }
    },
  };
}
