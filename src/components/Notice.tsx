import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, spacing, tones, usePalette, type Tone } from '../theme';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconSource;
  message: string;
  tone?: Tone;
  button?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A banner for a condition that lasts. Events use the snackbar. */
export function Notice({
  icon,
  message,
  tone = 'tertiary',
  button,
  style,
}: NoticeProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = tones[tone];
  useAnnouncement(message);
  return (
    <View
      style={[styles.notice, { backgroundColor: palette[background] }, style]}
    >
      <Icon source={icon} color={foreground} size={20} />
      <Text variant="secondary" color={foreground} style={styles.message}>
        {message}
      </Text>
      {button && (
        <Button tone="text" textColor={foreground} isCompact {...button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radius.card,
  },
  message: { flex: 1, padding: spacing.md },
});
