export { documentsExtension } from './documentsExtension';
