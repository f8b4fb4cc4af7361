import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { NoteChunk } from '../noteChunks';
import { isMatchInChunk, type NoteMatch } from '../noteMatches';
import { SelectableText } from './SelectableText';

export const NOTE_HORIZONTAL_PADDING = spacing.xxl;

interface NoteChunkRowProps {
  chunk: NoteChunk;
  /** The matches of the whole note. */
  matches: NoteMatch[];
  /** Undefined unless it is in this chunk, so that a step renders at most the affected rows. */
  activeMatch: NoteMatch | undefined;
}

export const NoteChunkRow = memo(function NoteChunkRow({
  chunk,
  matches,
  activeMatch,
}: NoteChunkRowProps): ReactNode {
  const ranges = matches
    .filter(match => isMatchInChunk(match, chunk))
    .map(match => ({
      start: Math.max(0, match.start - chunk.start),
      end: match.end - chunk.start,
      isActive: match === activeMatch,
    }));
  return (
    <View style={[styles.row, chunk.isParagraphStart && styles.paragraphStart]}>
      <SelectableText
        text={chunk.text}
        ranges={ranges}
        style={chunk.isRightToLeft && styles.rightToLeft}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: NOTE_HORIZONTAL_PADDING },
  paragraphStart: { paddingTop: spacing.lg },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
