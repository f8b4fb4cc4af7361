import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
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
  const navigation = useNavigation();
  const draftId = entry.draft.id;
  const isUnchanged = entry.status === 'unchanged';

  // iOS reverses an intercepted back swipe, so an unchanged draft intercepts none.
  const request = useLeaveConfirmation(
    !isUnchanged,
    () => autosave.flushChanges() !== undefined,
  );

  useEffect(() => {
    if (isUnchanged) {
      return navigation.addListener('beforeRemove', () =>
        dispatch(draftRemoved({ draftId })),
      );
    }
  }, [dispatch, draftId, isUnchanged, navigation]);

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
