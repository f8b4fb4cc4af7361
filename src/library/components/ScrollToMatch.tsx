import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { typography } from '../../theme';
import type { NoteChunk } from '../noteChunks';
import { isMatchInChunk, type NoteMatch } from '../noteMatches';
import { NOTE_HORIZONTAL_PADDING } from './NoteChunkRow';

/** A match closer than this to an edge of the viewport is scrolled to its center. */
const EDGE_MARGIN = 3 * typography.reading.lineHeight;

function scrollIntoView(
  list: FlashListRef<NoteChunk>,
  chunkIndex: number,
  offsetInChunk: number,
): void {
  const viewportHeight = list.getWindowSize().height;
  const offsetInViewport =
    list.getFirstItemOffset() +
    (list.getLayout(chunkIndex)?.y ?? Infinity) +
    offsetInChunk -
    list.getAbsoluteLastScrollOffset();
  if (
    offsetInViewport < EDGE_MARGIN ||
    offsetInViewport > viewportHeight - EDGE_MARGIN
  ) {
    void list.scrollToIndex({
      index: chunkIndex,
      viewOffset: offsetInChunk - viewportHeight / 2,
      animated: false,
    });
  }
}

interface ScrollToMatchProps {
  listRef: RefObject<FlashListRef<NoteChunk> | null>;
  chunks: NoteChunk[];
  match: NoteMatch;
}

/**
 * Scrolls `match` into view on mount and when the width changes. A nested
 * `Text` reports no layout, so this measures an invisible copy of the match's
 * chunk that is cut after the match.
 */
export function ScrollToMatch({
  listRef,
  chunks,
  match,
}: ScrollToMatchProps): ReactNode {
  const chunkIndex = chunks.findIndex(chunk => isMatchInChunk(match, chunk));
  const chunk = chunks[chunkIndex];
  return (
    <View
      aria-hidden
      style={styles.measurement}
      onLayout={({ nativeEvent }) => {
        const list = listRef.current;
        if (list && chunk) {
          scrollIntoView(list, chunkIndex, nativeEvent.layout.height);
        } else {
          // The match is in the title.
          list?.scrollToTop({ animated: false });
        }
      }}
    >
      <Text variant="reading">
        {chunk?.text.slice(0, match.end - chunk.start)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  measurement: {
    position: 'absolute',
    top: 0,
    width: '100%',
    paddingHorizontal: NOTE_HORIZONTAL_PADDING,
    opacity: 0,
    pointerEvents: 'none',
  },
});
