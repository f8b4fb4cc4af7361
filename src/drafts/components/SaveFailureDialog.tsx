import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { copyNote } from '../../export/copyNote';
import { shareNote } from '../../export/shareNote';
import { i18n } from '../../i18n';
import { MAX_BODY_LENGTH } from '../../library/types';
import { useAppDispatch } from '../../store/hooks';
import type { Draft } from '../draft';
import { getDraftContent } from '../draftTitle';
import type { SaveFailure } from '../saveDraft';

function getFailureMessage(failure: SaveFailure): string {
  switch (failure.code) {
    case 'titleTooLong':
      return i18n.t('editor.titleTooLong', { count: failure.excessCount });
    case 'bodyTooLong':
      return i18n.t('editor.saveFailure.bodyTooLongMessage', {
        count: failure.excessCount,
        limit: MAX_BODY_LENGTH,
      });
    default:
      return i18n.t(`editor.saveFailure.${failure.code}Message`);
  }
}

interface SaveFailureDialogProps {
  draft: Draft;
  failure: SaveFailure;
  onClose: () => void;
}

export function SaveFailureDialog({
  draft,
  failure,
  onClose,
}: SaveFailureDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStorageFailure =
    failure.code === 'diskFull' || failure.code === 'storageFailed';

  function sendContent(sendNote: typeof copyNote): void {
    onClose();
    void dispatch(sendNote(getDraftContent(draft)));
  }

  return (
    <Dialog
      title={t(`editor.saveFailure.${failure.code}`)}
      message={getFailureMessage(failure)}
      onClose={onClose}
    >
      {isStorageFailure && (
        <>
          <Button
            label={t('sharing.copy')}
            onPress={() => sendContent(copyNote)}
          />
          <Button
            label={t('sharing.share')}
            tone="primary"
            onPress={() => sendContent(shareNote)}
          />
        </>
      )}
      <Button
        label={t('editor.saveFailure.keepEditing')}
        tone={isStorageFailure ? 'text' : 'filled'}
        onPress={onClose}
      />
    </Dialog>
  );
}
