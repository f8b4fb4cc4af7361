import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useIsDarkMode, usePalette } from '../theme';

/** Colors the surfaces that show between routes during a transition. */
export function useNavigationTheme(): Theme {
  const isDarkMode = useIsDarkMode();
  const { background, primary } = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkMode,
      colors: { ...DefaultTheme.colors, background, card: background, primary },
    }),
    [isDarkMode, background, primary],
  );
}
