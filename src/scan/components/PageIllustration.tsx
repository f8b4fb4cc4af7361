import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { fixedColors, usePalette } from '../../theme';

/** A sheet of paper inside the outline of its detected edges. Scales with the free height. */
export function PageIllustration(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 180 216"
        style={StyleSheet.absoluteFill}
      >
        <G transform="rotate(-4 90 108)" strokeLinecap="round">
          <Rect
            x={14}
            y={10}
            width={152}
            height={196}
            rx={20}
            fill="none"
            stroke={palette.onSecondaryContainer}
            strokeWidth={2}
            strokeDasharray={[5, 6]}
          />
          <Rect
            x={27}
            y={25}
            width={126}
            height={171}
            rx={11}
            fill={fixedColors.shadow}
          />
          <Rect
            x={27}
            y={23}
            width={126}
            height={170}
            rx={10}
            fill={fixedColors.paper}
          />
          <Rect
            x={35}
            y={103}
            width={110}
            height={42}
            rx={6}
            fill={fixedColors.logoLeaf}
          />
          <Path d="M45 46h58" stroke={fixedColors.paperInk} strokeWidth={7} />
          <Path
            d="M43 66h94M43 77h86M43 88h52M43 160h90M43 171h40"
            stroke={fixedColors.paperInk}
            strokeWidth={4}
            opacity={0.3}
          />
          <Path
            d="M43 113h88M43 124h94M43 135h64"
            stroke={fixedColors.logoBackground}
            strokeWidth={4}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignSelf: 'stretch', minHeight: 96, maxHeight: 240 },
});
