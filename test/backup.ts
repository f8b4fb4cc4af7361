import { inspectBackup, restoreBackup } from '../src/backup/restoreBackup';
import { writeBackup } from '../src/backup/writeBackup';
import { seedLibrary, type LibraryContent } from './library';
import { createNodeFileSystem } from './nodeFileSystem';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createTestServices } from './testServices';

export type Installation = Awaited<ReturnType<typeof createInstallation>>;

export function ignoreProgress() {}

/** The services and repositories of one phone, with a real cache directory. */
export async function createInstallation(content?: LibraryContent) {
  const services = createTestServices(
    createNodeFileSystem(createTemporaryDirectory()),
  );
  return { ...services, ...(await seedLibrary(services, content)) };
}

/** Resolves to the path of the backup, which has no extension. */
export async function backUpInstallation({ database }: Installation) {
  const path = `${createTemporaryDirectory()}/renamed backup`;
  await writeBackup(database, path, ignoreProgress);
  return path;
}

export async function createBackupFile(content: LibraryContent) {
  return backUpInstallation(await createInstallation(content));
}

/** Resolves to the summary that the user would have confirmed. */
export async function restoreFile(installation: Installation, path: string) {
  const summary = await inspectBackup(installation, path, ignoreProgress);
  await restoreBackup(installation, path, ignoreProgress);
  return summary;
}
