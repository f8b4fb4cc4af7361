import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  recordingStopped,
  selectHasWords,
  selectRecordingStatus,
} from '../recordingSlice';

export function LeaveRecordingDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWords = useAppSelector(selectHasWords);
  const isStopping = useAppSelector(selectRecordingStatus) === 'stopping';
  return (
    <Dialog
      title={t('recording.leave.title')}
      message={t(
        hasWords ? 'recording.leave.message' : 'recording.leave.emptyMessage',
      )}
      onClose={onCancel}
    >
      <Button
        label={t('recording.leave.confirm')}
        isBusy={isStopping}
        onPress={() => dispatch(recordingStopped('user'))}
      />
      <Button
        label={t('recording.leave.cancel')}
        tone="text"
        disabled={isStopping}
        onPress={onCancel}
      />
    </Dialog>
  );
}
