export const lightPalette = {
  background: '#EEF2F5',
  surface: '#FFFFFF',
  surfaceContainer: '#E2E8ED',
  outline: '#6F7E8A',
  outlineVariant: '#D5DDE4',
  onSurface: '#1E2A32',
  onSurfaceVariant: '#4D5C68',
  primary: '#1A6764',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CBEAE6',
  onPrimaryContainer: '#0E4543',
  secondaryContainer: '#D6E2F6',
  onSecondaryContainer: '#233E66',
  tertiaryContainer: '#F7E6BD',
  onTertiaryContainer: '#59410C',
  error: '#A93241',
  onError: '#FFFFFF',
  errorContainer: '#FADDE0',
  onErrorContainer: '#6E1B26',
  inverseSurface: '#26333C',
  inverseOnSurface: '#EEF2F5',
  inversePrimary: '#8AD1C9',
  scrim: '#0C121580',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  background: '#0C1215',
  surface: '#161F24',
  surfaceContainer: '#222E35',
  outline: '#748692',
  outlineVariant: '#2E3C45',
  onSurface: '#E9EFF2',
  onSurfaceVariant: '#A9B8C2',
  primary: '#8AD1C9',
  onPrimary: '#07302E',
  primaryContainer: '#1C4442',
  onPrimaryContainer: '#BDEEE8',
  secondaryContainer: '#253852',
  onSecondaryContainer: '#CFDFFA',
  tertiaryContainer: '#4A3C1A',
  onTertiaryContainer: '#F3DDA6',
  error: '#F2A3AB',
  onError: '#44141B',
  errorContainer: '#4E2027',
  onErrorContainer: '#FBD5D9',
  inverseSurface: '#E2E8ED',
  inverseOnSurface: '#1E2A32',
  inversePrimary: '#1A6764',
  scrim: '#000000B3',
};

/** Colors that are the same in light and dark. */
export const fixedColors = {
  logoBackground: '#1A6764',
  logoLeaf: '#CBEAE6',
  paper: '#FDFCF8',
  paperInk: '#4D5C68',
  shadow: '#0C121529',
};

/** Background and foreground pairs whose contrast is at least 4.5:1. */
export const tones = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  secondary: {
    background: 'secondaryContainer',
    foreground: 'onSecondaryContainer',
  },
  tertiary: {
    background: 'tertiaryContainer',
    foreground: 'onTertiaryContainer',
  },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  neutral: { background: 'surfaceContainer', foreground: 'onSurface' },
  surface: { background: 'surface', foreground: 'onSurface' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof tones;

/** Returns the opaque `hexColor` at 12% opacity. */
export function toStateLayerColor(hexColor: string): string {
  return `${hexColor}1F`;
}
