import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook, motion, radius } from '../../theme';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 2 / 3;
const TIMING = { duration: motion.shortMs };

/**
 * Draws a Material 3 switch; React Native's Switch is Material 2 on Android.
 * The row that contains it has the switch role and handles the press.
 */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbTransform = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbTransform]}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  track: {
    width: 52,
    padding: 2,
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: radius.full,
    backgroundColor: palette.surfaceContainer,
  },
  trackOn: { borderColor: palette.primary, backgroundColor: palette.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: palette.outline,
  },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
