import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  size,
  spacing,
  tones,
  usePalette,
  type ColorRole,
  type Tone,
} from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Extends a compact button to a full touch target. */
const HIT_SLOP = spacing.xs;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconSource;
  /** `text` has no background. */
  tone?: Tone | 'text';
  /** The label color of a `text` button. */
  textColor?: ColorRole;
  /** For headers, notices and rows. */
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'filled',
  textColor = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const color = tone === 'text' ? textColor : tones[tone].foreground;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      hitSlop={HIT_SLOP}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        tone === 'text'
          ? styles.textButton
          : { backgroundColor: palette[tones[tone].background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && (
        <Icon source={icon} color={color} size={isCompact ? 16 : 20} />
      )}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'title'}
        color={color}
        align="center"
        maxFontSizeMultiplier={isCompact ? BAR_MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  compact: {
    minHeight: size.touchTarget - 2 * HIT_SLOP,
    paddingHorizontal: spacing.lg,
  },
  textButton: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
