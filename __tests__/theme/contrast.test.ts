import {
  darkPalette,
  lightPalette,
  tones,
  type ColorRole,
} from '../../src/theme/palette';

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorRole[] = ['background', 'surface', 'surfaceContainer'];
const TEXT_COLORS: ColorRole[] = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'error',
];
const PAIRS: { foreground: ColorRole; background: ColorRole }[] = [
  ...Object.values(tones),
  ...SURFACES.flatMap(background =>
    TEXT_COLORS.map(foreground => ({ foreground, background })),
  ),
  { foreground: 'onError', background: 'error' },
  { foreground: 'inverseOnSurface', background: 'inverseSurface' },
  { foreground: 'inversePrimary', background: 'inverseSurface' },
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  test.each(PAIRS)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
