import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { LapsedNotice } from '../../subscription/components/LapsedNotice';
import { spacing } from '../../theme';
import { deleteNote } from '../libraryThunks';
import { createNoteListItems, type NoteListItem } from '../noteListItems';
import type { NoteQuery, NoteSummary } from '../types';
import { Collapsible } from './Collapsible';
import { MoveNoteSheet } from './MoveNoteSheet';
import { SwipeableNoteRow } from './SwipeableNoteRow';
import { useAccessGate } from './useAccessGate';
import type { RowRemoval } from './useRowRemoval';

// With the default, a note that is saved or restored at the top of the list
// would be inserted above the viewport.
const CONTENT_POSITION = { disabled: true };

interface NoteListProps {
  notes: NoteSummary[];
  query: NoteQuery;
  rowRemoval: RowRemoval;
  onEndReached: () => void;
}

export function NoteList({
  notes,
  query,
  rowRemoval: { isRowCollapsed, removeRow },
  onEndReached,
}: NoteListProps): ReactNode {
  const runGatedAction = useAccessGate();
  const listRef = useRef<FlashListRef<NoteListItem>>(null);
  const [swipedNoteId, setSwipedNoteId] = useState<string | null>(null);
  const [noteToMove, setNoteToMove] = useState<NoteSummary | null>(null);
  const items = useMemo(
    () => createNoteListItems(notes, query),
    [notes, query],
  );

  useScrollToTop(listRef);
  const queryKey = JSON.stringify(query);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [queryKey]);

  // The callbacks are stable so that a swipe renders only its own row.
  const closeRow = useCallback(
    (noteId: string) => setSwipedNoteId(id => (id === noteId ? null : id)),
    [],
  );
  const moveRow = useCallback(
    (note: NoteSummary) => {
      closeRow(note.id);
      runGatedAction('moveNote', () => setNoteToMove(note));
    },
    [closeRow, runGatedAction],
  );
  const deleteRow = useCallback(
    (noteId: string) =>
      void removeRow(noteId, deleteNote).then(() => closeRow(noteId)),
    [closeRow, removeRow],
  );

  function renderItem({
    note,
    heading,
    isSectionEnd,
    dateLabel,
  }: NoteListItem): ReactElement {
    const isCollapsed = isRowCollapsed(note.id);
    return (
      <>
        {heading !== undefined && (
          <Collapsible isCollapsed={isCollapsed && isSectionEnd}>
            <SectionHeading style={styles.heading}>{heading}</SectionHeading>
          </Collapsible>
        )}
        <Collapsible isCollapsed={isCollapsed} style={styles.row}>
          <SwipeableNoteRow
            note={note}
            dateLabel={dateLabel}
            searchText={query.searchText}
            isOpen={note.id === swipedNoteId}
            onOpen={setSwipedNoteId}
            onClose={closeRow}
            onMove={moveRow}
            onDelete={deleteRow}
          />
        </Collapsible>
      </>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="note-list"
        data={items}
        keyExtractor={item => item.note.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={<LapsedNotice style={styles.notice} />}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onScrollBeginDrag={() => setSwipedNoteId(null)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {noteToMove && (
        <MoveNoteSheet note={noteToMove} onClose={() => setNoteToMove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  row: { paddingTop: spacing.sm },
  heading: { marginHorizontal: spacing.gutter, paddingBottom: 0 },
});
