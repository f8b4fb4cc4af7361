import type { FileSystem } from '../services/fileSystem/types';

function getBackupDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/backup`;
}

/** The cached copy of the file that the user selected. */
export function getRestorePath(fileSystem: FileSystem): string {
  return getBackupPath(fileSystem, 'restore.sqlite');
}

export function getBackupPath(
  fileSystem: FileSystem,
  fileName: string,
): string {
  return `${getBackupDirectory(fileSystem)}/${fileName}`;
}

export async function resetBackupDirectory(
  fileSystem: FileSystem,
): Promise<void> {
  await fileSystem.removePath(getBackupDirectory(fileSystem));
  await fileSystem.createDirectory(getBackupDirectory(fileSystem));
}

export async function removeBackupFiles(fileSystem: FileSystem): Promise<void> {
  try {
    await fileSystem.removePath(getBackupDirectory(fileSystem));
  } catch {
    // The next launch tries again.
  }
}
