import Sheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, motion, radius, spacing } from '../theme';
import { Overlay } from './Overlay';
import { Text } from './Text';

const HANDLE_HEIGHT = 28;
const ANIMATION_CONFIG = { duration: motion.mediumMs };

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling content, for example a search field. */
  header?: ReactNode;
  /** Scrolls. Rows have their own padding; other content needs `spacing.lg`. */
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** A fixed height, for content whose length changes. It shrinks to fit the screen. */
  height?: number;
}

/** Mount it only while it is open. */
export function BottomSheet({
  title,
  onClose,
  header,
  children,
  footer,
  height,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [availableHeight, setAvailableHeight] = useState(windowHeight);

  // Sheet's close() never calls onClose if the keyboard resizes the sheet meanwhile.
  return (
    <Overlay onDismiss={onClose}>
      <Animated.View
        pointerEvents="box-none"
        exiting={SlideOutDown.duration(motion.mediumMs)}
        style={styles.container}
        onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <Sheet
          accessible={false}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              role="dialog"
              accessibilityLabel={title}
              style={{
                height,
                maxHeight: availableHeight - HANDLE_HEIGHT,
                paddingBottom: insets.bottom + spacing.md,
              }}
            >
              <View style={styles.header}>
                <Text role="heading" variant="largeTitle">
                  {title}
                </Text>
                {header}
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetView>
        </Sheet>
      </Animated.View>
    </Overlay>
  );
}

// The library's default background and handle are announced as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: { flex: 1, marginTop: spacing.sm },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.largeCard,
    borderTopRightRadius: radius.largeCard,
    backgroundColor: palette.surface,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleIndicator: {
    width: 32,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: palette.outline,
  },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
}));
