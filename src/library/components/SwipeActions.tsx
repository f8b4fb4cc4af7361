import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, type IconSource } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  spacing,
  tones,
  usePalette,
  type Tone,
} from '../../theme';

const BUTTON_WIDTH = 72;

export interface SwipeAction {
  /** The name of the equivalent accessibility action. */
  name: string;
  label: string;
  icon: IconSource;
  tone: Tone;
  run: () => void;
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  /** The horizontal offset of the row; negative while it is open. */
  translation: SharedValue<number>;
  isOpen: boolean;
}

/** Buttons that follow the right edge of a swiped row. */
export function SwipeActions({
  actions,
  translation,
  isOpen,
}: SwipeActionsProps): ReactNode {
  const palette = usePalette();
  const width = actions.length * (BUTTON_WIDTH + spacing.sm);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.value + width - spacing.gutter }],
  }));
  // The container always has its width, which Swipeable measures before it opens.
  return (
    <Animated.View style={[styles.actions, { width }, slideStyle]}>
      {isOpen &&
        actions.map(({ name, label, icon, tone, run }) => (
          <Touchable
            key={name}
            accessibilityLabel={label}
            onPress={run}
            style={[
              styles.button,
              { backgroundColor: palette[tones[tone].background] },
            ]}
          >
            <Icon source={icon} color={tones[tone].foreground} />
            <Text
              variant="labelStrong"
              color={tones[tone].foreground}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radius.card,
  },
});
