import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface CaptionProps {
  icon: IconSource;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A centered line of secondary text with an icon. */
export function Caption({ icon, text, style }: CaptionProps): ReactNode {
  return (
    <View style={[styles.caption, style]}>
      <Icon source={icon} color="onSurfaceVariant" size={18} />
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
