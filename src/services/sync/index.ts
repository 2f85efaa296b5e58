import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Backend } from '../firebase/backend';
import { loadOnce } from '../loadOnce';
import { namesUnder, queuesFolder } from './keys';
import type { BoardService } from './openBoard';

export type * from './openBoard';

export const boardsWithQueuedEdits = async (uid: string): Promise<string[]> =>
  namesUnder(queuesFolder(uid), await AsyncStorage.getAllKeys());

/** The engine loads with the first board, or at once for an account that has edits to send. */
export function createBoardService(backend: Backend): BoardService {
  const engine = loadOnce(() =>
    import('./deviceEngine').then(({ startDeviceEngine }) => startDeviceEngine(backend)),
  );

  async function sendWaitingEdits(uid: string) {
    if ((await boardsWithQueuedEdits(uid)).length > 0) await engine();
  }

  backend.auth.onAuthStateChanged((user) => {
    // Should this fail, the edits wait on the device until any board is opened.
    if (user) sendWaitingEdits(user.uid).catch(() => undefined);
  });

  return {
    open: async (place) => (await engine()).open(place),
    borrow: async (place, work) => (await engine()).borrow(place, work),
    onDevice: async () => (await engine()).onDevice(),
    forget: async (place) => (await engine()).forget(place),
    forgetAccount: async (uid) => (await engine()).forgetAccount(uid),
  };
}
