import type { Backend } from '../firebase/backend';

export type MediaStore = object;

export const createMediaStore = (_backend: Backend): MediaStore => ({});
