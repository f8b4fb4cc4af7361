import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { IsDarkModeContext } from './hooks';

/** Subscribes to the device's color scheme once, instead of in every text and icon. */
export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isDarkMode = useColorScheme() === 'dark';
  return (
    <IsDarkModeContext value={isDarkMode}>
      <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
      {children}
    </IsDarkModeContext>
  );
}
