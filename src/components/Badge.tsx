import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, usePalette, type Tone } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconSource;
  tone?: Tone;
}

/** A non-interactive label. */
export function Badge({
  label,
  icon,
  tone = 'neutral',
}: BadgeProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      {icon && <Icon source={icon} color={foreground} size={14} />}
      <Text
        variant="labelStrong"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
