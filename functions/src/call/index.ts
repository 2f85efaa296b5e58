export { carryOnWithoutCall } from './carryOnWithoutCall';
export { getRelay } from './getRelay';
