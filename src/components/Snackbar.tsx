import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSnackbar, snackbarDismissed } from '../store/snackbarSlice';
import { createStyleHook, motion, radius, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

const MESSAGE_TIMEOUT_MS = 4000;
const BUTTON_TIMEOUT_MS = 10_000;

interface SnackbarProps {
  position: { top: number } | { bottom: number };
}

export function Snackbar({ position }: SnackbarProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectSnackbar);

  useEffect(() => {
    if (content) {
      AccessibilityInfo.announceForAccessibility(content.message);
      const timer = setTimeout(
        () => dispatch(snackbarDismissed()),
        content.button ? BUTTON_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [content, dispatch]);

  if (!content) {
    return null;
  }
  const { message, button } = content;
  return (
    <Animated.View
      entering={FadeInDown.duration(motion.shortMs)}
      style={[styles.snackbar, position]}
    >
      <Text variant="secondary" color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
      {button && (
        <Button
          label={button.label}
          tone="text"
          textColor="inversePrimary"
          isCompact
          onPress={() => {
            dispatch(snackbarDismissed());
            dispatch(button.action);
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(palette => ({
  snackbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: palette.inverseSurface,
  },
  message: { flex: 1, padding: spacing.lg },
}));
