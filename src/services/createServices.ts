import { createAuthService, type AuthService } from './auth';
import { createCallTransport, type CallTransport } from './call';
import type { Backend } from './firebase/backend';
import { createMediaStore, type MediaStore } from './media';
import { createPlanBilling, type PlanBilling } from './plan';
import { createBoardService, type BoardService } from './sync';

export interface Services extends Pick<Backend, 'database' | 'server' | 'settings'> {
  auth: AuthService;
  boards: BoardService;
  media: MediaStore;
  callTransport: CallTransport;
  planBilling: PlanBilling;
}

export function createServices(backend: Backend): Services {
  const { database, server, settings } = backend;
  return {
    database,
    server,
    settings,
    auth: createAuthService(backend),
    boards: createBoardService(backend),
    media: createMediaStore(backend),
    callTransport: createCallTransport(backend),
    planBilling: createPlanBilling(backend),
  };
}
