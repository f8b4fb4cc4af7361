import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import { formatDay } from '../../i18n/format';
import { spacing } from '../../theme';
import { useListNotesInfiniteQuery } from '../libraryApi';
import { formatNoteLength, joinLabels } from '../noteLabels';
import type { NoteQuery, NoteSummary } from '../types';
import { NoteRow } from './NoteRow';
import { useCurrentDay } from './useCurrentDay';
import { useFolderName } from './useFolderName';

const RECENT_NOTE_COUNT = 3;
const NEWEST_NOTES_QUERY: NoteQuery = {
  scope: { kind: 'all' },
  searchText: '',
  sortOrder: 'newest',
};

function RecentNoteRow({ note }: { note: NoteSummary }): ReactNode {
  const navigation = useNavigation();
  const folderName = useFolderName(note.folderId);
  return (
    <NoteRow
      isCompact
      note={note}
      metadata={joinLabels([
        folderName,
        formatDay(note.createdAt),
        formatNoteLength(note),
      ])}
      onPress={() => navigation.navigate('Note', { noteId: note.id })}
    />
  );
}

/** Home's section of the newest notes. Renders nothing if there are none. */
export function RecentNotes(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDay = useCurrentDay();
  const { data } = useListNotesInfiniteQuery(NEWEST_NOTES_QUERY);
  const notes = data?.pages[0]?.slice(0, RECENT_NOTE_COUNT) ?? [];
  if (notes.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <SectionHeading style={styles.heading}>
          {t('library.recent')}
        </SectionHeading>
        <Button
          label={t('library.seeAll')}
          tone="text"
          isCompact
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      </View>
      <View key={currentDay} style={styles.rows}>
        {notes.map(note => (
          <RecentNoteRow key={note.id} note={note} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, paddingTop: spacing.sm },
  rows: { gap: spacing.sm },
});
