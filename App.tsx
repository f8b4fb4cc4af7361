import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DatabaseGate } from './src/backup/components/DatabaseGate';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { i18n } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/types';
import { StoreProvider } from './src/store/StoreProvider';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  // The store is outside the error boundary, so a render error loses no text.
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <StoreProvider services={services}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <DatabaseGate>
                    <AppNavigator />
                  </DatabaseGate>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
