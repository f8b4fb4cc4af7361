import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, usePalette, type Tone } from '../theme';
import { Icon, type IconSource } from './Icon';

const ICON_SIZES = { small: 18, medium: 20, large: 28, leaf: 40 };

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  variant?: keyof typeof ICON_SIZES;
}

export function IconTile({
  icon,
  tone = 'primary',
  variant = 'medium',
}: IconTileProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[variant],
        { backgroundColor: palette[background] },
      ]}
    >
      <Icon source={icon} color={foreground} size={ICON_SIZES[variant]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  small: { width: 32, height: 32 },
  medium: { width: 40, height: 40 },
  large: { width: 56, height: 56, borderRadius: radius.tile },
  leaf: {
    width: 96,
    height: 96,
    borderTopLeftRadius: radius.leaf,
    borderBottomRightRadius: radius.leaf,
  },
});
