export { previewsExtension } from './previewsExtension';
