import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { spacing } from '../../theme';
import { findMatchRanges } from '../../utils/searchText';
import type { NoteSummary } from '../types';
import { Highlights } from './Highlights';
import { SOURCE_APPEARANCE } from './sourceAppearance';

export interface NotePreviewProps {
  note: NoteSummary;
  metadata: string;
  searchText?: string;
  /** Omits the snippet. */
  isCompact?: boolean;
}

/** The content of a note's card in every list. */
export function NotePreview({
  note: { title, snippet, source },
  metadata,
  searchText = '',
  isCompact,
}: NotePreviewProps): ReactNode {
  const maxLineCount = useIsPhoneLandscape() || isCompact ? 1 : 2;
  return (
    <View style={[styles.preview, isCompact && styles.compactPreview]}>
      <IconTile {...SOURCE_APPEARANCE[source]} />
      <View style={styles.labels}>
        <Text variant="title" numberOfLines={maxLineCount}>
          <Highlights
            text={title}
            ranges={findMatchRanges(title, searchText)}
          />
        </Text>
        {!isCompact && snippet !== '' && (
          <Text
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={maxLineCount}
          >
            <Highlights
              text={snippet}
              ranges={findMatchRanges(snippet, searchText)}
            />
          </Text>
        )}
        <Text
          variant="label"
          color="onSurfaceVariant"
          numberOfLines={2}
          style={!isCompact && styles.metadata}
        >
          {metadata}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  compactPreview: { alignItems: 'center' },
  labels: { flex: 1, gap: spacing.xs / 2 },
  metadata: { marginTop: spacing.xs },
});
