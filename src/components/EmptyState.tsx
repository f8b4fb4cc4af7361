import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook, radius, spacing, type Tone } from '../theme';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Below this height, the icon would push the buttons out of view. */
const MIN_HEIGHT_WITH_ICON = 360;

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  isCard?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent with an empty, locked or error state, and scrolls if it does not fit. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  isCard,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const [hasIcon, setHasIcon] = useState(true);
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={event =>
        setHasIcon(event.nativeEvent.layout.height >= MIN_HEIGHT_WITH_ICON)
      }
    >
      <View style={[styles.content, isCard && styles.card]}>
        {hasIcon && <IconTile icon={icon} tone={tone} variant="leaf" />}
        <Text
          role="heading"
          variant="largeTitle"
          align="center"
          style={hasIcon && styles.title}
        >
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
        {children ? <View style={styles.buttons}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  card: {
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
    borderRadius: radius.largeCard,
    backgroundColor: palette.surface,
  },
  title: { marginTop: spacing.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
  },
}));
