import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { DeletedNoteList } from '../library/components/DeletedNoteList';
import { PurgeDialog } from '../library/components/PurgeDialog';
import { useCountNotesQuery } from '../library/libraryApi';
import { purgeDeletedNotes } from '../library/libraryThunks';
import { useAppDispatch } from '../store/hooks';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletedCount = useCountNotesQuery().data?.deletedCount ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={
        <ScreenHeader title={t('library.recentlyDeleted.title')}>
          {deletedCount > 0 && (
            <Button
              label={t('library.recentlyDeleted.purgeAll')}
              tone="text"
              textColor="error"
              isCompact
              onPress={() => setIsConfirming(true)}
            />
          )}
        </ScreenHeader>
      }
    >
      <DeletedNoteList />
      {isConfirming && (
        <PurgeDialog
          title={t('library.recentlyDeleted.purgeAllTitle', {
            count: deletedCount,
          })}
          onConfirm={() => void dispatch(purgeDeletedNotes())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
