import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { splitBodyIntoChunks, type NoteChunk } from '../noteChunks';
import { isMatchInChunk } from '../noteMatches';
import type { Note } from '../types';
import { NoteChunkRow } from './NoteChunkRow';
import { NoteHeading } from './NoteHeading';
import { ScrollToMatch } from './ScrollToMatch';
import type { FindInNote } from './useFindInNote';

interface NoteReaderProps {
  note: Note;
  find: FindInNote;
}

/** Renders only the chunks near the viewport, and keeps the active match in view. */
export function NoteReader({
  note,
  find: { searchText, matches, activeMatch, stepCount },
}: NoteReaderProps): ReactNode {
  const listRef = useRef<FlashListRef<NoteChunk>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const chunks = useMemo(() => splitBodyIntoChunks(note.body), [note.body]);
  const titleRanges = matches
    .filter(match => match.field === 'title')
    .map(match => ({ ...match, isActive: match === activeMatch }));

  return (
    <View style={styles.reader}>
      <FlashList
        ref={listRef}
        testID="note-body"
        data={chunks}
        keyExtractor={chunk => String(chunk.start)}
        renderItem={({ item: chunk }) => (
          <NoteChunkRow
            chunk={chunk}
            matches={matches}
            activeMatch={
              activeMatch && isMatchInChunk(activeMatch, chunk)
                ? activeMatch
                : undefined
            }
          />
        )}
        ListHeaderComponent={
          <NoteHeading note={note} titleRanges={titleRanges} />
        }
        onLoad={() => setIsListLoaded(true)}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isListLoaded && activeMatch && (
        <ScrollToMatch
          key={`${searchText} ${stepCount}`}
          listRef={listRef}
          chunks={chunks}
          match={activeMatch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: spacing.xxxl },
});
