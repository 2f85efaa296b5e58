import { createStore } from 'zustand/vanilla';
import { LOCAL_AUTHOR } from '@/domain/sync/edit';
import { versionsOf } from '@/domain/sync/merge';
import { Replica } from '@/domain/sync/replica';
import { DeviceLog } from './device/deviceLog';
import { ALL_SAVED, type KeptBoard } from './keptBoard';
import { projectLog } from './keys';
import type { Surroundings } from './surroundings';

const needsNoServer = () => undefined;

/** The same log as a cloud board's, with no server: a commit is confirmed as it is made. */
export function localProject(around: Surroundings, projectId: string): KeptBoard {
  const replica = new Replica();
  const status = createStore(() => ALL_SAVED);
  const log = new DeviceLog(around, projectLog(projectId), () =>
    status.setState({ storageFull: log.disk.isFull }),
  );

  function countUnsaved(change: number) {
    const unsaved = status.getState().unsaved + change;
    status.setState({ unsaved, sync: unsaved > 0 ? 'syncing' : 'saved' });
  }

  return {
    replica,
    status,
    authorId: LOCAL_AUTHOR,
    presence: { others: createStore(() => []), update: needsNoServer },
    members: createStore(() => null),
    isOnDevice: true,
    get isBusy() {
      return status.getState().unsaved > 0;
    },
    start: async () => void (await log.load(replica)),
    save(elements) {
      const versions = versionsOf({ id: around.randomId().slice(-8), at: Infinity, elements });
      replica.accept(versions);
      countUnsaved(versions.length);
      void log.append(versions).then(() => countUnsaved(-versions.length));
    },
    erase: () => log.erase(),
    history: async () => [],
    discardRefused: async () => undefined,
    retryRefused: needsNoServer,
    setSeated: needsNoServer,
    stop: needsNoServer,
  };
}
