import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { LapsedNotice } from '../../subscription/components/LapsedNotice';
import { spacing } from '../../theme';
import { createNoteListItems, type NoteListItem } from '../noteListItems';
import type { NoteQuery, NoteSummary } from '../types';
import { MoveNoteSheet } from './MoveNoteSheet';
import { SwipeableNoteRow } from './SwipeableNoteRow';
import { useAccessGate } from './useAccessGate';

// With the default, a note that is saved or restored at the top of the list
// would be inserted above the viewport.
const CONTENT_POSITION = { disabled: true };

interface NoteListProps {
  notes: NoteSummary[];
  query: NoteQuery;
  onEndReached: () => void;
}

export function NoteList({
  notes,
  query,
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

  const queryKey = JSON.stringify(query);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [queryKey]);

  return (
    <>
      <FlashList
        ref={listRef}
        testID="note-list"
        data={items}
        keyExtractor={item => item.note.id}
        renderItem={({ item: { note, heading, dateLabel } }) => (
          <View style={styles.item}>
            {heading !== undefined && (
              <SectionHeading style={styles.heading}>{heading}</SectionHeading>
            )}
            <SwipeableNoteRow
              note={note}
              dateLabel={dateLabel}
              searchText={query.searchText}
              isOpen={note.id === swipedNoteId}
              onOpen={() => setSwipedNoteId(note.id)}
              onClose={() =>
                setSwipedNoteId(id => (id === note.id ? null : id))
              }
              onMove={() =>
                runGatedAction('moveNote', () => setNoteToMove(note))
              }
            />
          </View>
        )}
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
  item: { paddingTop: spacing.sm },
  heading: { marginHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
