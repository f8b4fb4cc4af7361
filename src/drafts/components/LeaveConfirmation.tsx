import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { useAppDispatch } from '../../store/hooks';
import { draftRemoved, type DraftEntry } from '../draftsSlice';
import type { Autosave } from '../autosave';

interface LeaveConfirmationProps {
  entry: DraftEntry;
  autosave: Autosave;
}

export function LeaveConfirmation({
  entry,
  autosave,
}: LeaveConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draftId = entry.draft.id;

  const request = useLeaveConfirmation(true, () => {
    const status = autosave.flushChanges()?.status;
    if (status === 'unchanged') {
      dispatch(draftRemoved({ draftId }));
    }
    return status === 'stored' || status === 'writeFailed';
  });

  if (!request) {
    return null;
  }
  return (
    <Dialog
      title={t('editor.leave.title')}
      message={t(
        entry.status === 'writeFailed'
          ? 'editor.leave.autosaveFailedMessage'
          : 'editor.leave.message',
      )}
      onClose={request.cancel}
    >
      <Button label={t('editor.leave.keep')} onPress={request.confirm} />
      <Button
        label={t('common.discard')}
        tone="error"
        onPress={() => {
          request.confirm();
          dispatch(draftRemoved({ draftId }));
        }}
      />
      <Button label={t('common.cancel')} tone="text" onPress={request.cancel} />
    </Dialog>
  );
}
