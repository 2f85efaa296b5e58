export { replayExtension } from './replayExtension';
