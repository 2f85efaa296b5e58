import { createStore } from 'zustand/vanilla';
import { AppError } from '@/domain/errors';
import { MEGABYTE } from '@/domain/numbers';
import type { ByteStore } from '../storage/byteStore';
import type { MediaCloud } from './mediaCloud';
import type { MediaPlace, Upload } from './mediaStore';
import { openOutbox } from './outbox';
import { shelfAt } from './shelf';

/** How much of an account's cloud media the device keeps. */
const CACHE_BYTES = 600 * MEGABYTE;

export interface ShelfParts {
  cloud: MediaCloud;
  device: ByteStore;
  /** Reports who is signed in, now and whenever that changes. */
  watchAccount(listener: (uid: string | null) => void): void;
}

const accountFolder = (uid: string) => `media/accounts/${uid}`;
const projectFolder = (projectId: string) => `media/projects/${projectId}`;

/** A shelf for each project, and a shelf with an outbox for whoever is signed in. */
export function openShelves({ cloud, device, watchAccount }: ShelfParts) {
  const uploads = createStore<readonly Upload[]>(() => []);
  let account: ReturnType<typeof openAccount> | null = null;

  function openAccount(uid: string) {
    const shelf = shelfAt(device, accountFolder(uid));
    const outbox = openOutbox({ cloud, device, shelf, uploads });
    outbox
      .resume()
      .then(outbox.waitingAssets)
      .then((waiting) => shelf.trim(CACHE_BYTES, (assetId) => waiting.has(assetId)))
      .catch(console.error);
    return { shelf, outbox };
  }

  watchAccount((uid) => {
    account?.outbox.close();
    account = uid ? openAccount(uid) : null;
  });

  function signedIn() {
    if (!account) throw new AppError('signInRequired');
    return account;
  }

  const shelfOf = ({ kind, id }: MediaPlace) =>
    kind === 'project' ? shelfAt(device, projectFolder(id)) : signedIn().shelf;

  return {
    uploads,
    signedIn,
    shelfOf,
    removeProject: (projectId: string) => device.removeFolder(projectFolder(projectId)),
    forgetAccount: (uid: string) => device.removeFolder(accountFolder(uid)),
  };
}
