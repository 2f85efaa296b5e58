import type { BoardElement } from '@/domain/board';
import type { Replica } from '@/domain/sync/replica';
import type { BoardStatus, OpenBoard } from './openBoard';

type Shared = 'authorId' | 'status' | 'presence' | 'members';
type Actions = 'history' | 'retryRefused' | 'discardRefused';

/** A board in memory, shared by all who have it open and kept for as long as it has work to save. */
export interface KeptBoard extends Pick<OpenBoard, Shared | Actions> {
  replica: Replica;
  /** Work in memory is still on its way to the device or the server. */
  readonly isBusy: boolean;
  /** Once started: the device had all of it, as of the last visit. */
  readonly isOnDevice: boolean;
  /** Reads the device, and starts following the server. */
  start(): Promise<void>;
  save(elements: readonly BoardElement[]): void;
  setSeated(seated: boolean): void;
  stop(): void;
  /** Stops, and deletes all that the device has of it. */
  erase(): Promise<void>;
}

export const ALL_SAVED: BoardStatus = {
  sync: 'saved',
  current: true,
  unsaved: 0,
  storageFull: false,
  refused: false,
  barred: null,
  details: null,
  role: 'teacher',
  scope: 'all',
};
