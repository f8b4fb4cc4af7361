/** All paths are absolute and plain: no `file://` scheme and no percent-encoding. */
export interface FileSystem {
  /** The only directory from which Android can share a file. */
  cacheDirectory: string;
  documentDirectory: string;
  temporaryDirectory: string;
  /** Creates `path` and its parents, excluded from device backups. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to entry names; empty if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Resolves to the size in bytes. Rejects if `path` does not exist. */
  getFileSize(path: string): Promise<number>;
  writeTextFile(path: string, text: string): Promise<void>;
  /** Returns the URI by which an image view or the text recognizer loads `path`. */
  getFileUri(path: string): string;
  /** On iOS, rejects if `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** On iOS, rejects if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
}
