import { i18n } from '../i18n';
import { runInTransaction, type Database } from '../library/database';
import { appendFolder } from '../library/folderRepository';
import { MAX_TITLE_LENGTH } from '../library/types';
import { writeNote } from '../library/writeNote';
import type { Services } from '../services/types';
import { truncateText } from '../utils/graphemes';
import { runWithBackupAttached, type ProgressListener } from './backupFormat';
import { forEachBackupNote, planFolderMerge } from './readBackup';
import { assertBackupSize, validateBackupFile } from './validateBackup';

interface RestoreServices extends Pick<Services, 'device' | 'fileSystem'> {
  database: Database;
}

/** What a restore will add. Each note is in at most one count. */
export interface RestoreSummary {
  noteCount: number;
  folderCount: number;
  /** Notes added beside a different version in the library. */
  conflictCount: number;
  deletedNoteCount: number;
}

/** Validates the whole file at `path` and changes nothing. */
export async function inspectBackup(
  { database, fileSystem }: RestoreServices,
  path: string,
  onProgress: ProgressListener,
): Promise<RestoreSummary> {
  const byteCount = await fileSystem.getFileSize(path);
  assertBackupSize(byteCount);
  return runWithBackupAttached(database, path, async connection => {
    await validateBackupFile(connection, byteCount);
    const { newFolders } = await planFolderMerge(connection);
    const summary: RestoreSummary = {
      noteCount: 0,
      folderCount: newFolders.length,
      conflictCount: 0,
      deletedNoteCount: 0,
    };
    await forEachBackupNote(connection, onProgress, (note, action) => {
      if (action === 'skip') {
        return;
      }
      if (note.deletedAt !== null) {
        summary.deletedNoteCount += 1;
      } else if (action === 'copy') {
        summary.conflictCount += 1;
      } else {
        summary.noteCount += 1;
      }
    });
    return summary;
  });
}

function createCopyTitle(title: string): string {
  const suffix = ` ${i18n.t('backup.copyTitleSuffix')}`;
  return truncateText(title, MAX_TITLE_LENGTH - suffix.length) + suffix;
}

/** Merges a file that `inspectBackup` accepted into the library, in one transaction. */
export function restoreBackup(
  { database, device }: RestoreServices,
  path: string,
  onProgress: ProgressListener,
): Promise<void> {
  return runWithBackupAttached(database, path, connection =>
    runInTransaction(connection, async () => {
      const { newFolders, libraryIdsByBackupId } =
        await planFolderMerge(connection);
      for (const folder of newFolders) {
        await appendFolder(connection, folder);
      }
      await forEachBackupNote(connection, onProgress, async (note, action) => {
        if (action === 'skip') {
          return;
        }
        const isCopy = action === 'copy';
        const libraryNote = {
          ...note,
          id: isCopy ? device.createUuid() : note.id,
          title: isCopy ? createCopyTitle(note.title) : note.title,
          folderId: libraryIdsByBackupId.get(note.folderId) ?? null,
        };
        await writeNote(connection, libraryNote, note.deletedAt);
      });
    }),
  );
}
