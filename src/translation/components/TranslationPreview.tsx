import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { splitBodyIntoChunks } from '../../library/noteChunks';
import { spacing } from '../../theme';

// The preview is bounded, because a virtualized list cannot be nested in the
// sheet's own ScrollView.
const MAX_PREVIEW_LENGTH = 16_000;
const MAX_CHUNK_COUNT = 200;

export function TranslationPreview({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const chunks = useMemo(() => splitBodyIntoChunks(text), [text]);
  const visibleChunks = chunks
    .slice(0, MAX_CHUNK_COUNT)
    .filter(chunk => chunk.end <= MAX_PREVIEW_LENGTH);

  useAnnouncement(t('translation.ready'));
  return (
    <ScrollView
      nestedScrollEnabled
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      {visibleChunks.map(chunk => (
        <Text
          key={chunk.start}
          variant="reading"
          selectable
          style={[
            chunk.isParagraphStart && styles.paragraph,
            chunk.isRightToLeft && styles.rightToLeft,
          ]}
        >
          {chunk.text}
        </Text>
      ))}
      {visibleChunks.length < chunks.length && (
        <Text
          variant="secondary"
          color="onSurfaceVariant"
          style={styles.paragraph}
        >
          {t('translation.previewTruncated')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  paragraph: { paddingTop: spacing.lg },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
