import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { createFakeBilling } from './billing.fake';

// The dev server bundles a dynamic import only when it runs, so a phone never
// loads dev/browser/ and a browser never loads a native library.

async function loadBrowserApp(): Promise<ReactElement> {
  const { createBrowserServices, PreviewFrame } = await import('./browser');
  return (
    <ThemeProvider>
      <PreviewFrame>
        <App services={createBrowserServices()} />
      </PreviewFrame>
    </ThemeProvider>
  );
}

async function loadPhoneApp(): Promise<ReactElement> {
  const { createProductionServices } =
    await import('../src/services/productionServices');
  const services = {
    ...createProductionServices(),
    billing: createFakeBilling(),
  };
  return <App services={services} />;
}

const appPromise = Platform.OS === 'web' ? loadBrowserApp() : loadPhoneApp();

function DevelopmentApp(): ReactElement {
  return use(appPromise);
}

registerRootComponent(DevelopmentApp);
