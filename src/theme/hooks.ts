import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export const IsDarkModeContext = createContext(false);

export function useIsDarkMode(): boolean {
  return use(IsDarkModeContext);
}

export function usePalette(): Palette {
  return useIsDarkMode() ? darkPalette : lightPalette;
}

/** Call at module level. The returned hook selects the light or the dark style sheet. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightPalette));
  const darkStyles = StyleSheet.create(defineStyles(darkPalette));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
