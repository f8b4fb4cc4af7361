import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createBrowserServices } from './browser/browserServices';
import { PreviewFrame } from './browser/PreviewFrame';

const services = createBrowserServices();

registerRootComponent(() => (
  <PreviewFrame>
    <App services={services} />
  </PreviewFrame>
));
