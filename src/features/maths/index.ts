export { mathsExtension } from './mathsExtension';
