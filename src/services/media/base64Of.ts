import { fromByteArray } from 'base64-js';

export const base64Of = async (bytes: Uint8Array) => fromByteArray(bytes);
