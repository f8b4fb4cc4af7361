import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type ColorRole } from '../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  source: Source,
  color = 'onSurface',
  size = 24,
  isFilled,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Source
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
        size={size}
      />
    </View>
  );
}
