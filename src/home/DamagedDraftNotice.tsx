import FileWarning from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Notice } from '../components/Notice';
import {
  archiveUnreadableDrafts,
  hasUnreadableDrafts,
  recoverUnreadableDrafts,
} from '../drafts/unreadableDrafts';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';

export function DamagedDraftNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isVisible, setIsVisible] = useState(() =>
    dispatch(hasUnreadableDrafts()),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function resolveWith(thunk: AppThunk): void {
    dispatch(thunk);
    setIsVisible(false);
  }

  if (!isVisible) {
    return null;
  }
  return (
    <>
      <Notice
        icon={FileWarning}
        tone="error"
        message={t('home.damagedDraft.notice')}
        button={{
          label: t('home.damagedDraft.details'),
          onPress: () => setIsDialogOpen(true),
        }}
      />
      {isDialogOpen && (
        <Dialog
          title={t('home.damagedDraft.title')}
          message={t('home.damagedDraft.message')}
          onClose={() => setIsDialogOpen(false)}
        >
          <Button
            label={t('home.damagedDraft.recover')}
            onPress={() => resolveWith(recoverUnreadableDrafts())}
          />
          <Button
            label={t('home.damagedDraft.hide')}
            tone="neutral"
            onPress={() => resolveWith(archiveUnreadableDrafts())}
          />
          <Button
            label={t('common.cancel')}
            tone="text"
            onPress={() => setIsDialogOpen(false)}
          />
        </Dialog>
      )}
    </>
  );
}
