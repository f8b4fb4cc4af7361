import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  createStyleHook,
  motion,
  radius,
  spacing,
  usePalette,
} from '../../theme';
import { TranslationMessage } from './TranslationMessage';

interface TranslationProgressProps {
  completedCount: number;
  chunkCount: number;
}

export function TranslationProgress({
  completedCount,
  chunkCount,
}: TranslationProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * completedCount) / chunkCount}%` as const, {
      duration: motion.mediumMs,
    }),
  }));
  const hasSeveralChunks = chunkCount > 1;
  const progressText = t('translation.progress', {
    partNumber: Math.min(completedCount + 1, chunkCount),
    partCount: chunkCount,
  });

  return (
    <TranslationMessage
      graphic={
        <ActivityIndicator aria-hidden size="large" color={palette.primary} />
      }
      title={t('translation.translating')}
      description={hasSeveralChunks ? progressText : t('translation.shortWait')}
    >
      {hasSeveralChunks && (
        <View
          accessible
          role="progressbar"
          accessibilityLabel={t('translation.translating')}
          aria-valuetext={progressText}
          style={styles.track}
        >
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
      )}
    </TranslationMessage>
  );
}

const useStyles = createStyleHook(palette => ({
  track: {
    width: '70%',
    height: 6,
    marginTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: palette.primaryContainer,
  },
  fill: {
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: palette.primary,
  },
}));
