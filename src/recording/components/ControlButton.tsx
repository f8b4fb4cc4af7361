import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  BAR_MAX_FONT_SCALE,
  motion,
  size,
  spacing,
  usePalette,
  type ColorRole,
} from '../../theme';

interface ControlButtonProps {
  label: string;
  diameter: number;
  /** The default is a circle. A change is animated. */
  cornerRadius?: number;
  background: ColorRole;
  disabled: boolean;
  onPress: () => void;
  /** The icon. */
  children: ReactNode;
}

/** A button with its label below it. Buttons of any `diameter` share one center line. */
export function ControlButton({
  label,
  diameter,
  cornerRadius = diameter / 2,
  background,
  children,
  ...props
}: ControlButtonProps): ReactNode {
  const palette = usePalette();
  const animatedStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(cornerRadius, { duration: motion.mediumMs }),
  }));
  const shapeStyle = {
    width: diameter,
    height: diameter,
    margin: (size.recordButton - diameter) / 2,
    backgroundColor: palette[background],
  };
  return (
    // A ripple would outline the rectangular touch target instead of the shape.
    <Touchable
      accessibilityLabel={label}
      android_ripple={null}
      style={styles.button}
      {...props}
    >
      <Animated.View style={[styles.shape, shapeStyle, animatedStyle]}>
        {children}
      </Animated.View>
      <Text
        variant="label"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  shape: { alignItems: 'center', justifyContent: 'center' },
});
