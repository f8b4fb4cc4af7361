import { FlashList } from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/Caption';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { spacing } from '../../theme';
import { purgeNote, restoreNote } from '../libraryThunks';
import {
  DELETED_NOTE_RETENTION_DAYS,
  type NoteQuery,
  type NoteSummary,
} from '../types';
import { Collapsible } from './Collapsible';
import { DeletedNoteRow } from './DeletedNoteRow';
import { LoadFailedState } from './LoadFailedState';
import { PurgeDialog } from './PurgeDialog';
import { useNotePages } from './useNotePages';
import { useRowRemoval } from './useRowRemoval';

const DELETED_NOTES_QUERY: NoteQuery = {
  scope: { kind: 'deleted' },
  searchText: '',
  sortOrder: 'newest',
};

export function DeletedNoteList(): ReactNode {
  const { t } = useTranslation();
  const { notes, isError, loadNextPage } = useNotePages(DELETED_NOTES_QUERY);
  const { isRowCollapsed, removeRow } = useRowRemoval();
  const [noteToPurge, setNoteToPurge] = useState<NoteSummary | null>(null);
  const retentionMessage = t('library.recentlyDeleted.retention', {
    days: DELETED_NOTE_RETENTION_DAYS,
  });

  if (isError) {
    return <LoadFailedState />;
  }
  if (!notes) {
    return <LoadingState />;
  }
  if (notes.length === 0) {
    return (
      <EmptyState
        icon={Trash}
        tone="neutral"
        title={t('library.recentlyDeleted.emptyTitle')}
        message={retentionMessage}
      />
    );
  }
  return (
    <>
      <FlashList
        data={notes}
        keyExtractor={note => note.id}
        renderItem={({ item: note }) => (
          <Collapsible isCollapsed={isRowCollapsed(note.id)}>
            <DeletedNoteRow
              note={note}
              onRestore={() => void removeRow(note.id, restoreNote)}
              onPurge={() => setNoteToPurge(note)}
            />
          </Collapsible>
        )}
        ListHeaderComponent={
          <Caption
            icon={Clock}
            text={retentionMessage}
            style={styles.caption}
          />
        }
        onEndReached={loadNextPage}
      />
      {noteToPurge && (
        <PurgeDialog
          title={t('library.recentlyDeleted.purgeTitle', {
            title: noteToPurge.title,
          })}
          onConfirm={() => void removeRow(noteToPurge.id, purgeNote)}
          onClose={() => setNoteToPurge(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
});
