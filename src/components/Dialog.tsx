import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radius, spacing } from '../theme';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const MAX_DIALOG_WIDTH = 400;

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Fields and buttons, stacked with the main action first. */
  children: ReactNode;
}

/** Mount it only while it is open. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Overlay onDismiss={onClose}>
      <View style={[styles.container, { marginBottom: insets.bottom }]}>
        <View role="dialog" accessibilityLabel={title} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="largeTitle">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="onSurfaceVariant">{message}</Text>
            )}
            <View style={styles.controls}>{children}</View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(palette => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.largeCard,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.lg },
  controls: { gap: spacing.sm, marginTop: spacing.md },
}));
