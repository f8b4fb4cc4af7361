import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../theme';

const RIPPLE_ALPHA_HEX = '1F';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a ripple, and pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{
        color: palette.onSurface + RIPPLE_ALPHA_HEX,
        foreground: true,
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
});
