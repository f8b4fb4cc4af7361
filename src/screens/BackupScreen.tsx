import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { backupDialogClosed, selectBackup } from '../backup/backupSlice';
import { BackupButtons } from '../backup/components/BackupButtons';
import { BackupFailureDialog } from '../backup/components/BackupFailureDialog';
import { BackupOverview } from '../backup/components/BackupOverview';
import { BackupProgress } from '../backup/components/BackupProgress';
import { RestoreReviewDialog } from '../backup/components/RestoreReviewDialog';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const backup = useAppSelector(selectBackup);
  const header = <ScreenHeader title={t('backup.title')} />;

  function closeDialog(): void {
    dispatch(backupDialogClosed());
  }

  if (backup.status === 'running' && backup.percent !== null) {
    return (
      <Screen header={header}>
        <BackupProgress {...backup} percent={backup.percent} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<BackupButtons />}>
      <BackupOverview />
      {backup.status === 'reviewing' && (
        <RestoreReviewDialog summary={backup.summary} onClose={closeDialog} />
      )}
      {backup.status === 'failed' && (
        <BackupFailureDialog {...backup} onClose={closeDialog} />
      )}
    </Screen>
  );
}
