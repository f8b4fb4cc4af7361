import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useAppDispatch } from '../../store/hooks';
import { BACKUP_FILE_ERROR_CODES, MAX_BACKUP_SIZE_GB } from '../backupFormat';
import type { FailedTask } from '../backupSlice';
import { backUpLibrary, pickBackup } from '../backupThunks';

const EXPLAINED_ERROR_CODES = [...BACKUP_FILE_ERROR_CODES, 'diskFull'] as const;

interface BackupFailureDialogProps extends FailedTask {
  onClose: () => void;
}

export function BackupFailureDialog({
  task,
  errorCode,
  onClose,
}: BackupFailureDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBackup = task === 'backup';
  const causeKey =
    EXPLAINED_ERROR_CODES.find(code => code === errorCode) ?? 'failed';
  const cause = t(`backup.failure.causes.${causeKey}`, {
    sizeLimitGb: MAX_BACKUP_SIZE_GB,
  });
  return (
    <Dialog
      title={t(
        isBackup ? 'backup.failure.backupTitle' : 'backup.failure.restoreTitle',
      )}
      message={t('backup.failure.message', { cause })}
      onClose={onClose}
    >
      <Button
        label={t(
          task === 'inspection'
            ? 'backup.failure.pickAnother'
            : 'common.tryAgain',
        )}
        onPress={() => void dispatch(isBackup ? backUpLibrary() : pickBackup())}
      />
      <Button tone="text" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
