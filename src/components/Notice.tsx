import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  size,
  spacing,
  tones,
  usePalette,
  type Tone,
} from '../theme';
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
  const isTextLarge = useWindowDimensions().fontScale > BAR_MAX_FONT_SCALE;
  useAnnouncement(message);
  return (
    <View
      style={[styles.notice, { backgroundColor: palette[background] }, style]}
    >
      <Icon source={icon} color={foreground} size={20} />
      <View style={isTextLarge ? styles.column : styles.row}>
        <Text variant="secondary" color={foreground} style={styles.message}>
          {message}
        </Text>
        {button && (
          <Button tone="text" textColor={foreground} isCompact {...button} />
        )}
      </View>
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
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignItems: 'flex-start' },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
});
