export { exportExtension } from './exportExtension';
