import { appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { removeWorkingDirectory } from './backupFiles';
import { backupDialogClosed, selectBackup } from './backupSlice';

export function addBackupListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { extra }) {
      await removeWorkingDirectory(extra.fileSystem, 'backup');
      await removeWorkingDirectory(extra.fileSystem, 'restore');
    },
  });

  startListening({
    actionCreator: backupDialogClosed,
    async effect(_action, { getState, extra }) {
      if (selectBackup(getState()).status === 'idle') {
        await removeWorkingDirectory(extra.fileSystem, 'restore');
      }
    },
  });
}
