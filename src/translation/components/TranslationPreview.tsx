import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';
import { truncateText } from '../../utils/graphemes';

// iOS draws nothing for a Text of several hundred lines.
const MAX_PREVIEW_LENGTH = 3000;
const MAX_PREVIEW_LINE_COUNT = 100;

export function TranslationPreview({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const fullText = text.trim();
  const previewText = truncateText(fullText, MAX_PREVIEW_LENGTH)
    .split('\n', MAX_PREVIEW_LINE_COUNT)
    .join('\n');
  const isTruncated = previewText.length < fullText.length;

  useAnnouncement(t('translation.ready'));
  return (
    <ScrollView
      nestedScrollEnabled
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      <Text variant="reading" selectable>
        {isTruncated ? `${previewText.trimEnd()}…` : previewText}
      </Text>
      {isTruncated && (
        <Text variant="secondary" color="onSurfaceVariant">
          {t('translation.previewTruncated')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
