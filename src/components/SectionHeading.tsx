import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Text, type TextProps } from './Text';

export function SectionHeading({ style, ...props }: TextProps): ReactNode {
  return (
    <Text
      role="heading"
      variant="secondaryStrong"
      color="onSurfaceVariant"
      style={[styles.heading, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
