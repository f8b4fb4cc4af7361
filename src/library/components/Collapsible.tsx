import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../theme';

export const COLLAPSE_DURATION_MS = motion.mediumMs;

interface CollapsibleProps {
  isCollapsed: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Collapses with an animation. Expands without one, since a list recycles it for another row. */
export function Collapsible({
  isCollapsed,
  style,
  children,
}: CollapsibleProps): ReactNode {
  const height = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => {
    const config = { duration: COLLAPSE_DURATION_MS };
    return {
      opacity: isCollapsed ? withTiming(0, config) : 1,
      marginBottom: isCollapsed ? withTiming(-height.get(), config) : 0,
    };
  });
  return (
    <Animated.View
      onLayout={event => height.set(event.nativeEvent.layout.height)}
      style={[style, isCollapsed && styles.collapsed, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ collapsed: { pointerEvents: 'none' } });
