import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Database, Unsubscribe } from '../firebase/database';
import type { Server } from '../firebase/server';
import type { ByteStore } from '../storage/byteStore';

/** All that the boards need from outside themselves. */
export interface Surroundings {
  database: Database;
  server: Server;
  bytes: ByteStore;
  entries: Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'>;
  currentUid(): string | null;
  deviceTime(): number;
  randomId(): string;
  onNetworkRegained(listener: () => void): Unsubscribe;
}

/** Those, for one account on one cloud board. */
export interface BoardContext extends Surroundings {
  uid: string;
  boardId: string;
}
