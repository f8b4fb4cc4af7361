import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RestoreSummary } from './restoreBackup';

export type BackupTask = 'backup' | 'inspection' | 'restore';

export interface RunningTask {
  task: BackupTask;
  /** Null until the task reports progress. */
  percent: number | null;
  isCancelRequested: boolean;
}

export interface FailedTask {
  task: BackupTask;
  errorCode: string;
}

export type BackupState =
  | { status: 'idle' }
  | ({ status: 'running' } & RunningTask)
  | { status: 'reviewing'; summary: RestoreSummary }
  | ({ status: 'failed' } & FailedTask);

export const backupSlice = createSlice({
  name: 'backup',
  initialState: (): BackupState => ({ status: 'idle' }),
  reducers: {
    backupTaskStarted: (
      _state,
      { payload }: PayloadAction<BackupTask>,
    ): BackupState => ({
      status: 'running',
      task: payload,
      percent: null,
      isCancelRequested: false,
    }),
    backupTaskProgressed(state, { payload }: PayloadAction<number>) {
      if (state.status === 'running') {
        state.percent = Math.floor(payload * 100);
      }
    },
    backupTaskCancelRequested(state) {
      if (state.status === 'running') {
        state.isCancelRequested = true;
      }
    },
    backupTaskSettled: (_state, { payload }: PayloadAction<BackupState>) =>
      payload,
    backupDialogClosed: (state): BackupState =>
      state.status === 'running' ? state : { status: 'idle' },
  },
  selectors: { selectBackup: state => state },
});

export const {
  backupTaskStarted,
  backupTaskProgressed,
  backupTaskCancelRequested,
  backupTaskSettled,
  backupDialogClosed,
} = backupSlice.actions;
export const { selectBackup } = backupSlice.selectors;
