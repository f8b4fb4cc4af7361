import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import type { TextRange } from '../../utils/searchText';
import { splitBodyIntoChunks, type NoteChunk } from '../noteChunks';
import type { NoteMatch } from '../noteMatches';
import type { Note } from '../types';
import { Highlights, type HighlightRange } from './Highlights';
import { NoteHeading } from './NoteHeading';
import { SelectableText } from './SelectableText';
import type { FindInNote } from './useFindInNote';

/** Returns the matches inside `bounds` of `field`, with offsets relative to `bounds`. */
function getHighlightRanges(
  { matches, activeMatch }: FindInNote,
  field: NoteMatch['field'],
  bounds: TextRange,
): HighlightRange[] {
  return matches
    .filter(
      match =>
        match.field === field &&
        match.start < bounds.end &&
        match.end > bounds.start,
    )
    .map(match => ({
      start: Math.max(0, match.start - bounds.start),
      end: match.end - bounds.start,
      isActive: match === activeMatch,
    }));
}

interface NoteReaderProps {
  note: Note;
  find: FindInNote;
}

/** Renders only the chunks near the viewport, and keeps the active match in view. */
export function NoteReader({ note, find }: NoteReaderProps): ReactNode {
  const listRef = useRef<FlashListRef<NoteChunk>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const chunks = useMemo(() => splitBodyIntoChunks(note.body), [note.body]);

  const { activeMatch } = find;
  const activeChunkIndex =
    activeMatch?.field === 'body'
      ? chunks.findIndex(chunk => chunk.end > activeMatch.start)
      : -1;
  const activeChunk = chunks[activeChunkIndex];

  /** `offsetInChunk` is the distance from the chunk's top to the match's bottom. */
  function scrollToActiveMatch(offsetInChunk: number): void {
    const list = listRef.current;
    if (activeChunk) {
      void list?.scrollToIndex({
        index: activeChunkIndex,
        viewOffset: offsetInChunk - list.getWindowSize().height / 2,
        animated: false,
      });
    } else {
      list?.scrollToTop({ animated: false });
    }
  }

  return (
    <View style={styles.reader}>
      <FlashList
        ref={listRef}
        testID="note-body"
        data={chunks}
        keyExtractor={chunk => String(chunk.start)}
        renderItem={({ item: chunk }) => (
          <View
            style={[styles.chunk, chunk.isParagraphStart && styles.paragraph]}
          >
            <SelectableText
              key={chunk.text}
              style={chunk.isRightToLeft && styles.rightToLeft}
            >
              <Highlights
                text={chunk.text}
                ranges={getHighlightRanges(find, 'body', chunk)}
              />
            </SelectableText>
          </View>
        )}
        ListHeaderComponent={
          <NoteHeading
            note={note}
            titleRanges={getHighlightRanges(find, 'title', {
              start: 0,
              end: note.title.length,
            })}
          />
        }
        onLoad={() => setIsListLoaded(true)}
        contentContainerStyle={styles.content}
      />
      {/* A nested Text has no layout, so an invisible copy of the chunk, cut
          after the match, measures the match's position. */}
      {isListLoaded && activeMatch && (
        <View
          key={`${find.searchText} ${find.stepCount}`}
          aria-hidden
          onLayout={event =>
            scrollToActiveMatch(event.nativeEvent.layout.height)
          }
          style={[styles.chunk, styles.measurement]}
        >
          <Text variant="reading">
            {activeChunk?.text.slice(0, activeMatch.end - activeChunk.start)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: spacing.xxxl },
  chunk: { paddingHorizontal: spacing.xxl },
  paragraph: { paddingTop: spacing.lg },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  measurement: {
    position: 'absolute',
    top: 0,
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
});
