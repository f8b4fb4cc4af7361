import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../theme';
import { Text } from './Text';

const DIAMETER = 140;
const STROKE_WIDTH = 10;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Shown inside the ring. */
  valueText: string;
  accessibilityLabel: string;
}

export function ProgressRing({
  progress,
  valueText,
  accessibilityLabel,
}: ProgressRingProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={valueText}
      style={styles.ring}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={palette.primaryContainer} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={palette.primary}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - progress)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="headline" maxFontSizeMultiplier={1}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
