import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { typography, usePalette, type TextVariant } from '../theme';

interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** An input with the theme's type and colors and no frame. */
export function TextInput({
  variant = 'body',
  style,
  ...props
}: TextInputProps): ReactNode {
  const palette = usePalette();
  // iOS misaligns the text of a single-line input that has a lineHeight.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      placeholderTextColor={palette.onSurfaceVariant}
      cursorColor={palette.primary}
      selectionHandleColor={palette.primary}
      underlineColorAndroid="transparent"
      style={[
        styles.input,
        font,
        props.multiline && { lineHeight },
        { color: palette.onSurface },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, minWidth: 0 } });
