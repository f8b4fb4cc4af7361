import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeOut,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { createStyleHook, motion, size, spacing } from '../theme';
import { RegisterOverlayContext } from './OverlayHost';
import { Snackbar } from './Snackbar';

const SCRIM_PRESS_DELAY_MS = 300;

interface OverlayProps {
  /** Called for the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * The modal layer of sheets and dialogs. React Native's Modal is unsuitable:
 * on iOS, a share sheet or picker opened from it closes with it.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { device } = useServices();
  // The portal host renders its children without keys and would reuse a closed sheet.
  const overlayId = useId();
  const isFocused = useIsFocused();
  const registerOverlay = use(RegisterOverlayContext);
  // An entering animation would hide an autoFocus input at its first render.
  const opacity = useSharedValue(0);
  const [isScrimPressable, setIsScrimPressable] = useState(false);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.shortMs }));
    // The second tap of a double tap on the opening button hits the scrim.
    const timer = setTimeout(
      () => setIsScrimPressable(true),
      SCRIM_PRESS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [opacity]);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay?.();
  }, [registerOverlay]);

  const handleBackPress = useEffectEvent(() => {
    if (isFocused) {
      onDismiss();
    }
    return isFocused;
  });
  useEffect(
    () => device.addBackButtonListener(() => handleBackPress()),
    [device],
  );

  return (
    <Portal>
      <Animated.View
        key={overlayId}
        aria-modal
        onAccessibilityEscape={onDismiss}
        exiting={FadeOut.duration(motion.shortMs)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.scrim, { opacity }]}>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[
              styles.content,
              {
                paddingTop: insets.top,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            ]}
          >
            {isScrimPressable && (
              <Pressable
                role="button"
                accessibilityLabel={t('common.dismiss')}
                onPress={onDismiss}
                style={StyleSheet.absoluteFill}
              />
            )}
            <View style={styles.column}>
              {children}
              {isFocused && <Snackbar position={{ top: spacing.sm }} />}
            </View>
          </KeyboardAvoidingView>
        </Animated.View>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyleHook(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  content: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
}));
