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
import { useRowRemoval } from './useRowRemoval';

const ALL_NOTES: NoteScope = { kind: 'all' };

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
  const rowRemoval = useRowRemoval();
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
      rowRemoval={rowRemoval}
      onEndReached={loadNextPage}
    />
  );
}

interface NoteBrowserProps {
  /** If set, they share one row with the search field and the chips. */
  buttons?: ReactNode;
}

/** The search field, the folder chips and the notes that match them. */
export function NoteBrowser({ buttons }: NoteBrowserProps): ReactNode {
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
      <View style={buttons ? styles.filterRow : styles.filterColumn}>
        <SearchField
          label={t('library.search')}
          onChangeText={changeInputText}
          style={buttons ? styles.rowSearchField : styles.columnSearchField}
        />
        <FolderChips
          folders={folders}
          scope={scope}
          onSelect={setSelectedScope}
        />
        {buttons}
      </View>
      <QueryResults
        query={query}
        onSelectAllNotes={() => setSelectedScope(ALL_NOTES)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filterColumn: { gap: spacing.sm },
  columnSearchField: { marginHorizontal: spacing.gutter },
  filterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingEnd: spacing.xs,
  },
  rowSearchField: { width: '35%', marginStart: spacing.gutter },
});
