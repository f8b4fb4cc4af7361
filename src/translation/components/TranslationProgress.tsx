import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createStyleHook, motion, radius, spacing } from '../../theme';

interface TranslationProgressProps {
  completedCount: number;
  chunkCount: number;
  onCancel: () => void;
}

export function TranslationProgress({
  completedCount,
  chunkCount,
  onCancel,
}: TranslationProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const partNumber = Math.min(completedCount + 1, chunkCount);
  const label =
    chunkCount === 1
      ? t('translation.singlePartProgress')
      : t('translation.progress', { partNumber, partCount: chunkCount });
  // The part in progress counts as half done.
  const percentage = (100 * (partNumber - 0.5)) / chunkCount;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: motion.mediumMs }),
  }));

  useAnnouncement(label);
  return (
    <View style={styles.content}>
      <Text variant="title" align="center">
        {label}
      </Text>
      <View aria-hidden style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Button
        label={t('common.cancel')}
        tone="neutral"
        isCompact
        onPress={onCancel}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  track: {
    width: '80%',
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: palette.primaryContainer,
  },
  fill: {
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: palette.primary,
  },
  button: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
}));
