import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconSource } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { spacing, type Tone } from '../../theme';

interface TranslationMessageProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  description: string;
}

export function TranslationMessage({
  icon,
  tone,
  title,
  description,
}: TranslationMessageProps): ReactNode {
  const isPhoneLandscape = useIsPhoneLandscape();
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      {!isPhoneLandscape && (
        <IconTile icon={icon} tone={tone} variant="large" />
      )}
      <Text variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
});
