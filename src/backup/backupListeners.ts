import { isAnyOf } from '@reduxjs/toolkit';
import { appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { removeBackupFiles } from './backupFiles';
import { backupDialogClosed, selectBackup } from './backupSlice';

export function addBackupListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appLaunched, backupDialogClosed),
    async effect(_action, { getState, extra }) {
      if (selectBackup(getState()).status === 'idle') {
        await removeBackupFiles(extra.fileSystem);
      }
    },
  });
}
