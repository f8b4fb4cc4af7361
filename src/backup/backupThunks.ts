import { createFileName } from '../export/fileName';
import { i18n } from '../i18n';
import { LIBRARY_TAGS, libraryApi } from '../library/libraryApi';
import { getStorageErrorCode, StorageError } from '../library/storageError';
import { settingsChanged } from '../settings/settingsSlice';
import { trackEvent } from '../settings/trackEvent';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';
import {
  getRestorePath,
  getWorkingPath,
  removeWorkingDirectory,
  resetWorkingDirectory,
} from './backupFiles';
import type { BackupFileErrorCode, ProgressListener } from './backupFormat';
import {
  backupTaskProgressed,
  backupTaskSettled,
  backupTaskStarted,
  selectBackup,
  type BackupState,
  type BackupTask,
} from './backupSlice';
import {
  inspectBackup,
  restoreBackup,
  type RestoreSummary,
} from './restoreBackup';
import { assertBackupSize, getInspectionErrorCode } from './validateBackup';
import { writeBackup } from './writeBackup';

const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Runs one task at a time. The thunk from `createThunk` resolves to the next state. */
function runTask(
  task: BackupTask,
  createThunk: (onProgress: ProgressListener) => AppThunk<Promise<BackupState>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, fileSystem }) => {
    function reportProgress(progress: number): void {
      const state = selectBackup(getState());
      if (state.status === 'running' && state.isCancelRequested) {
        throw new StorageError<'cancelled'>('cancelled');
      }
      dispatch(backupTaskProgressed(progress));
    }

    if (selectBackup(getState()).status === 'running') {
      return;
    }
    dispatch(backupTaskStarted(task));
    // Auto-lock would suspend the app during a large restore.
    const releaseWakeLock = device.keepScreenAwake();
    try {
      dispatch(backupTaskSettled(await dispatch(createThunk(reportProgress))));
    } catch (error) {
      await removeWorkingDirectory(
        fileSystem,
        task === 'backup' ? 'backup' : 'restore',
      );
      const errorCode =
        task === 'inspection'
          ? getInspectionErrorCode(error)
          : getStorageErrorCode(error);
      dispatch(
        backupTaskSettled(
          errorCode === 'cancelled'
            ? { status: 'idle' }
            : { status: 'failed', task, errorCode },
        ),
      );
    } finally {
      releaseWakeLock();
    }
  };
}

export function backUpLibrary(): AppThunk<Promise<void>> {
  return runTask('backup', onProgress => async (dispatch, _getState, extra) => {
    const { database, device, fileSystem, shareSheet } = extra;
    const createdAt = new Date().toISOString();
    const title = i18n.t('backup.fileTitle');
    const fileName = createFileName({ title, createdAt }, 'sqlite');
    const path = `${getWorkingPath(fileSystem, 'backup')}/${fileName}`;
    await resetWorkingDirectory(fileSystem, 'backup');
    const noteCount = await writeBackup(database, path, onProgress);
    assertBackupSize(await fileSystem.getFileSize(path));

    const { isShared } = await shareSheet.shareFile(path, BACKUP_MIME_TYPE);
    // Android's share sheet resolves before the other app has read the file,
    // and can report a share as dismissed, so there the next launch removes it.
    if (device.platform === 'ios') {
      await removeWorkingDirectory(fileSystem, 'backup');
    }
    if (isShared) {
      device.playHaptic('success');
      dispatch(settingsChanged({ lastBackupAt: createdAt }));
      dispatch(snackbarShown({ message: i18n.t('backup.backedUp') }));
      dispatch(trackEvent('backup_created', { noteCount }));
    }
    return { status: 'idle' };
  });
}

/** Lets the user select a file, validates it and opens the review. */
export function pickBackup(): AppThunk<Promise<void>> {
  return runTask(
    'inspection',
    onProgress => async (_dispatch, _getState, extra) => {
      const file = await extra.documentPicker.pickFile();
      if (!file) {
        return { status: 'idle' };
      }
      onProgress(0);
      assertBackupSize(file.byteCount ?? 0);
      const path = getRestorePath(extra.fileSystem);
      await resetWorkingDirectory(extra.fileSystem, 'restore');
      await file.saveCopy(path).catch(() => {
        throw new StorageError<BackupFileErrorCode>('unreadable');
      });
      const summary = await inspectBackup(extra, path, onProgress);
      return { status: 'reviewing', summary };
    },
  );
}

export function confirmRestore(
  summary: RestoreSummary,
): AppThunk<Promise<void>> {
  return runTask(
    'restore',
    onProgress => async (dispatch, _getState, extra) => {
      await restoreBackup(extra, getRestorePath(extra.fileSystem), onProgress);
      await removeWorkingDirectory(extra.fileSystem, 'restore');
      const noteCount = summary.noteCount + summary.conflictCount;
      extra.device.playHaptic('success');
      dispatch(libraryApi.util.invalidateTags([...LIBRARY_TAGS]));
      dispatch(
        snackbarShown({
          message: i18n.t('backup.restored', { count: noteCount }),
        }),
      );
      dispatch(trackEvent('backup_restored', { noteCount }));
      return { status: 'idle' };
    },
  );
}
