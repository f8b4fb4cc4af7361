import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, size, spacing } from '../theme';
import { IsOverlayOpenContext } from './OverlayHost';
import { Snackbar } from './Snackbar';

interface ScreenProps {
  header: ReactNode;
  /** Has no padding, so that lists scroll to the screen's edges. */
  children: ReactNode;
  /** Primary actions. Stays below the snackbar and above the keyboard. */
  footer?: ReactNode;
  /** A full-width bar that covers the bottom inset itself. */
  bottomBar?: ReactNode;
}

/** The frame of every route: safe areas, keyboard avoidance and the snackbar. */
export function Screen({
  header,
  children,
  footer,
  bottomBar,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOverlayOpen = use(IsOverlayOpenContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar || bottomBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={hasTabBar ? 0 : -insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.column, safeAreaPadding]}>
        {header}
        <View style={styles.content}>
          {children}
          {isFocused && !isOverlayOpen && (
            <Snackbar position={{ bottom: spacing.md }} />
          )}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {bottomBar}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
  },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
