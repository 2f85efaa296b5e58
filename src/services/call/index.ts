import type { Backend } from '../firebase/backend';
import { loadOnce } from '../loadOnce';
import type { CallTransport } from './transport';

export type { CallTransport } from './transport';

const loadMesh = loadOnce(() => import('./mesh/session'));

export const createCallTransport = (backend: Backend): CallTransport => ({
  open: async (place, notify) => (await loadMesh()).openMeshSession(backend, place, notify),
});
