import type { Backend } from '../firebase/backend';

export type CallTransport = object;

export const createCallTransport = (_backend: Backend): CallTransport => ({});
