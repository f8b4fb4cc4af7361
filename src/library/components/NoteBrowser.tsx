import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { SearchField } from '../../components/SearchField';
import { selectSettings } from '../../settings/settingsSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { useListFoldersQuery } from '../libraryApi';
import type { NoteQuery, NoteScope } from '../types';
import { EmptyListState } from './EmptyListState';
import { FolderChips } from './FolderChips';
import { LoadFailedState } from './LoadFailedState';
import { NoteList } from './NoteList';
import { useCurrentDay } from './useCurrentDay';
import { useDebouncedSearchText } from './useDebouncedSearchText';
import { useNotePages } from './useNotePages';

const ALL_NOTES: NoteScope = { kind: 'all' };
/** The search field and the chips share a row if each gets this width. */
const MIN_FILTER_WIDTH = 280;

interface QueryResultsProps {
  query: NoteQuery;
  onSelectAllNotes: () => void;
}

function QueryResults({
  query,
  onSelectAllNotes,
}: QueryResultsProps): ReactNode {
  const currentDay = useCurrentDay();
  const { notes, loadedQuery, isError, loadNextPage } = useNotePages(query);
  if (isError) {
    return <LoadFailedState />;
  }
  if (!notes) {
    return <LoadingState />;
  }
  if (notes.length === 0) {
    return (
      <EmptyListState query={loadedQuery} onSelectAllNotes={onSelectAllNotes} />
    );
  }
  return (
    <NoteList
      key={currentDay}
      notes={notes}
      query={loadedQuery}
      onEndReached={loadNextPage}
    />
  );
}

/** The search field, the folder chips and the notes that match them. */
export function NoteBrowser(): ReactNode {
  const { t } = useTranslation();
  const { sortOrder } = useAppSelector(selectSettings);
  const { data: folders = [] } = useListFoldersQuery();
  const [searchText, changeInputText] = useDebouncedSearchText();
  const [selectedScope, setSelectedScope] = useState(ALL_NOTES);
  const isFolderDeleted =
    selectedScope.kind === 'folder' &&
    !folders.some(folder => folder.id === selectedScope.folderId);
  const scope = isFolderDeleted ? ALL_NOTES : selectedScope;
  const query = useMemo(
    () => ({ scope, searchText, sortOrder }),
    [scope, searchText, sortOrder],
  );

  return (
    <>
      <View style={styles.filters}>
        <View style={styles.filter}>
          <SearchField
            label={t('library.search')}
            onChangeText={changeInputText}
            style={styles.searchField}
          />
        </View>
        <View style={styles.filter}>
          <FolderChips
            folders={folders}
            scope={scope}
            onSelect={setSelectedScope}
          />
        </View>
      </View>
      <QueryResults
        query={query}
        onSelectAllNotes={() => setSelectedScope(ALL_NOTES)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
  },
  filter: { width: MIN_FILTER_WIDTH, flexGrow: 1 },
  searchField: { marginHorizontal: spacing.gutter },
});
