import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import type { CaptureKind } from '../drafts/openCapture';

const WIDTH = 136;
const HEIGHT = 56;
const STROKE_WIDTH = 4;
const WAVE_AMPLITUDES = [
  0, 20, 2, 4, 0, 9, 12, 13, 18, 5, 7, 0, 8, 0, 21, 6, 15,
];
const TEXT_LINE_WIDTHS = [92, 116, 104, 60];

interface CaptureArtworkProps {
  kind: CaptureKind;
  color: string;
}

/** A waveform for Record, lines of text for Scan. */
export function CaptureArtwork({
  kind,
  color,
}: CaptureArtworkProps): ReactNode {
  const right = WIDTH - STROKE_WIDTH;
  const lines =
    kind === 'record'
      ? WAVE_AMPLITUDES.map((amplitude, index) => {
          const x = STROKE_WIDTH * (1 + index * 2);
          const opacity = 0.2 + (0.6 * index) / WAVE_AMPLITUDES.length;
          return {
            x1: x,
            x2: x,
            y1: HEIGHT / 2 - amplitude,
            y2: HEIGHT / 2 + amplitude,
            opacity,
          };
        })
      : TEXT_LINE_WIDTHS.map((width, index) => {
          const y = (HEIGHT / 5) * (index + 1);
          return { x1: right - width, x2: right, y1: y, y2: y, opacity: 0.45 };
        });
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {lines.map(line => (
        <Line
          key={`${line.x1},${line.y1}`}
          {...line}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
