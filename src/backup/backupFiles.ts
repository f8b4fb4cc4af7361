import type { FileSystem } from '../services/fileSystem/types';

/** Separate, so that a restore never removes a backup that another app is still reading. */
type WorkingDirectory = 'backup' | 'restore';

export function getWorkingPath(
  fileSystem: FileSystem,
  directory: WorkingDirectory,
): string {
  return `${fileSystem.cacheDirectory}/${directory}`;
}

/** The cached copy of the file that the user selected. */
export function getRestorePath(fileSystem: FileSystem): string {
  return `${getWorkingPath(fileSystem, 'restore')}/selected.sqlite`;
}

export async function resetWorkingDirectory(
  fileSystem: FileSystem,
  directory: WorkingDirectory,
): Promise<void> {
  await fileSystem.removePath(getWorkingPath(fileSystem, directory));
  await fileSystem.createDirectory(getWorkingPath(fileSystem, directory));
}

export async function removeWorkingDirectory(
  fileSystem: FileSystem,
  directory: WorkingDirectory,
): Promise<void> {
  try {
    await fileSystem.removePath(getWorkingPath(fileSystem, directory));
  } catch {
    // The next launch tries again.
  }
}
