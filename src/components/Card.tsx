import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, radius, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** A large card has padding; a regular one holds rows that bring their own. */
  isLarge?: boolean;
}

export function Card({ isLarge, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isLarge && styles.large, style]} {...props} />
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  large: { padding: spacing.xl, borderRadius: radius.largeCard },
}));
