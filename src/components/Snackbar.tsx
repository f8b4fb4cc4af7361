import { useEffect, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useAppDispatch } from '../store/hooks';
import {
  snackbarDismissed,
  type SnackbarContent,
} from '../store/snackbarSlice';
import { createStyleHook, motion, radius, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_TIMEOUT_MS = 4000;
const BUTTON_TIMEOUT_MS = 10_000;

export function Snackbar({ content }: { content: SnackbarContent }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { message, button } = content;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(snackbarDismissed()),
      content.button ? BUTTON_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [content, dispatch]);

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.shortMs)}
      style={styles.snackbar}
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
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: palette.inverseSurface,
  },
  message: { flex: 1, padding: spacing.lg },
}));
