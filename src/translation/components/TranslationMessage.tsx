import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';

interface TranslationMessageProps {
  graphic: ReactNode;
  title: string;
  description: string;
  children?: ReactNode;
}

export function TranslationMessage({
  graphic,
  title,
  description,
  children,
}: TranslationMessageProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      {graphic}
      <Text variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        {description}
      </Text>
      {children}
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
