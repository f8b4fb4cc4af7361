import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { toStateLayerColor, usePalette } from '../theme';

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
        color: toStateLayerColor(palette.onSurface),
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
