export { togetherExtension } from './togetherExtension';
