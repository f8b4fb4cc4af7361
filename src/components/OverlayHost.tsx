import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open overlay and returns the function that unregisters it. */
export const RegisterOverlayContext = createContext<(() => () => void) | null>(
  null,
);

export const IsOverlayOpenContext = createContext(false);

/**
 * Draws a route's sheets and dialogs above it, and hides the route from screen
 * readers while one is open. Each stack route has its own host, so a pushed
 * route such as the Paywall covers an open sheet.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const isOverlayOpen = overlayCount > 0;
  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <PortalProvider>
        <View
          aria-hidden={isOverlayOpen}
          collapsable={false}
          style={styles.route}
        >
          <IsOverlayOpenContext value={isOverlayOpen}>
            {children}
          </IsOverlayOpenContext>
        </View>
      </PortalProvider>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 } });
