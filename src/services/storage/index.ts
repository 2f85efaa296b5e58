export type { ByteStore } from './byteStore';
export { deviceStore } from './deviceStore';
