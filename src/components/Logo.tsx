import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors } from '../theme';

/** The artwork of `assets/logo.svg`. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <Rect
        width={108}
        height={108}
        rx={26}
        fill={fixedColors.logoBackground}
      />
      <Path
        d="M24 84V54c0-16.6 13.4-30 30-30h30v30c0 16.6-13.4 30-30 30z"
        fill={fixedColors.logoLeaf}
      />
      <Path
        d="M39 55v8M49 44v24M59 39v26M69 45v9"
        stroke={fixedColors.logoBackground}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
