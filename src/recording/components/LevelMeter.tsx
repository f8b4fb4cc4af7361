import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsInForeground } from '../../store/lifecycleSlice';
import { createStyleHook, motion, radius, spacing } from '../../theme';

const BAR_COUNT = 36;
const BAR_WIDTH = 4;
const METER_HEIGHT = 36;
const BAR_POSITIONS = Array.from({ length: BAR_COUNT }, (_, index) => index);
const SILENT_LEVELS = BAR_POSITIONS.map(() => 0);

interface LevelBarProps {
  levels: SharedValue<number[]>;
  index: number;
}

function LevelBar({ levels, index }: LevelBarProps): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    height: withTiming(
      BAR_WIDTH + (levels.get()[index] ?? 0) * (METER_HEIGHT - BAR_WIDTH),
      {
        duration: motion.shortMs,
      },
    ),
  }));
  const opacity = 0.25 + (0.75 * index) / (BAR_COUNT - 1);
  return <Animated.View style={[styles.bar, { opacity }, animatedStyle]} />;
}

/** Shows the recent input levels, newest last. Levels bypass Redux and cause no React render. */
export function LevelMeter(): ReactNode {
  const styles = useStyles();
  const { speech } = useServices();
  const isInForeground = useAppSelector(selectIsInForeground);
  const levels = useSharedValue(SILENT_LEVELS);

  useEffect(() => {
    if (!isInForeground) {
      return undefined;
    }
    // Reading the shared value here would block on the UI thread.
    let history = SILENT_LEVELS;
    return speech.addLevelListener(level => {
      history = [...history.slice(1), level];
      levels.set(history);
    });
  }, [isInForeground, levels, speech]);

  return (
    <View aria-hidden style={styles.meter}>
      {BAR_POSITIONS.map(position => (
        <LevelBar key={position} levels={levels} index={position} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  meter: {
    maxWidth: '100%',
    height: METER_HEIGHT,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  bar: {
    width: BAR_WIDTH,
    // The meter shrinks in a short window.
    maxHeight: '100%',
    borderRadius: radius.full,
    backgroundColor: palette.primary,
  },
}));
