import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  radius,
  spacing,
  usePalette,
  type ColorRole,
  type Tone,
} from '../theme';
import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_REGULAR_WINDOW_HEIGHT = 700;
/** At font scale 1. In a narrower window, the labels need the icon's space. */
const MIN_WINDOW_WIDTH_FOR_ICON = 260;

interface OptionCardProps extends TouchableProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  description: string;
  background?: ColorRole;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** One of a few large choices on a screen or in a sheet. */
export function OptionCard({
  icon,
  tone,
  title,
  description,
  background = 'background',
  trailing,
  ...props
}: OptionCardProps): ReactNode {
  const palette = usePalette();
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_WINDOW_HEIGHT;
  const hasIcon = width >= MIN_WINDOW_WIDTH_FOR_ICON * fontScale;
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={description}
      style={[
        styles.card,
        isCompact && styles.compactCard,
        { backgroundColor: palette[background] },
      ]}
      {...props}
    >
      {hasIcon && (
        <IconTile
          icon={icon}
          tone={tone}
          variant={isCompact ? 'medium' : 'large'}
        />
      )}
      <View style={styles.labels}>
        <Text variant="title">{title}</Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      {trailing || (
        <Icon source={ChevronRight} color="onSurfaceVariant" size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  compactCard: { gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
