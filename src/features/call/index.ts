export { callExtension } from './callExtension';
