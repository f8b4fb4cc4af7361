import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { createStyleHook, motion } from '../theme';
import { RegisterOverlayContext } from './OverlayHost';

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
        entering={FadeIn.duration(motion.shortMs)}
        style={StyleSheet.absoluteFill}
      >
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
          <Pressable
            role="button"
            accessibilityLabel={t('common.dismiss')}
            onPress={onDismiss}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyleHook(palette => ({
  scrim: { backgroundColor: palette.scrim },
  content: { flex: 1 },
}));
