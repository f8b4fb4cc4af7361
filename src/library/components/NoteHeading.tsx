import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { LapsedNotice } from '../../subscription/components/LapsedNotice';
import { spacing } from '../../theme';
import { isRightToLeftParagraph } from '../../utils/textDirection';
import { formatNoteTimestamp } from '../noteLabels';
import type { Note } from '../types';
import { Highlights, type HighlightRange } from './Highlights';
import { NoteBadges } from './NoteBadges';
import { NOTE_HORIZONTAL_PADDING } from './NoteChunkRow';
import { useFolderName } from './useFolderName';

interface NoteHeadingProps {
  note: Note;
  titleRanges: HighlightRange[];
}

export function NoteHeading({
  note,
  titleRanges,
}: NoteHeadingProps): ReactNode {
  const folderName = useFolderName(note.folderId);
  return (
    <View style={styles.heading}>
      <LapsedNotice style={styles.notice} />
      <Text
        role="heading"
        variant="headline"
        align={isRightToLeftParagraph(note.title) ? 'right' : undefined}
        selectable
      >
        <Highlights text={note.title} ranges={titleRanges} />
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.date}>
        {formatNoteTimestamp(note.createdAt)}
      </Text>
      <NoteBadges {...note}>
        {folderName !== undefined && (
          <Badge icon={FolderIcon} label={folderName} />
        )}
      </NoteBadges>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: NOTE_HORIZONTAL_PADDING },
  notice: { marginHorizontal: -spacing.sm, marginBottom: spacing.lg },
  date: { marginTop: spacing.xs, marginBottom: spacing.md },
});
