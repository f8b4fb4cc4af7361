export { createBrowserServices } from './browserServices';
export { PreviewFrame } from './PreviewFrame';
