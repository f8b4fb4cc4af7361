import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';

interface PurgeDialogProps {
  title: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a permanent deletion. */
export function PurgeDialog({
  title,
  onConfirm,
  onClose,
}: PurgeDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      message={t('library.recentlyDeleted.purgeMessage')}
      onClose={onClose}
    >
      <Button
        label={t('library.recentlyDeleted.purge')}
        tone="error"
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label={t('common.cancel')} tone="text" onPress={onClose} />
    </Dialog>
  );
}
