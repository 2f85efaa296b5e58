import type { StoreApi } from 'zustand/vanilla';
import type { BoardElement, Scene } from '@/domain/board';
import type { Board, Scope } from '@/domain/sharing/board';
import type { BoardRole, Member } from '@/domain/sharing/member';
import type { Edit } from '@/domain/sync/edit';
import type { Activity } from '@/domain/sync/presence';

/** Read it with `getState`, `subscribe` or zustand's `useStore`. */
export type Watched<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A cloud board or a local project. */
export interface BoardPlace {
  kind: 'board' | 'project';
  id: string;
}

export interface BoardStatus {
  /** `saved` means that the server has every change, or for a local project the disk. */
  sync: 'saved' | 'syncing' | 'offline';
  /** The scene holds all that the server has. */
  current: boolean;
  /** How many changed elements are not saved yet. */
  unsaved: number;
  /** The device would not take a change. It is tried again until it does. */
  storageFull: boolean;
  /** The server turned changes down. They stay in the queue, and on this person's screen. */
  refused: boolean;
  /** Why this person cannot be on the board now, as an error code. */
  barred: 'boardFull' | 'removedFromBoard' | null;
  /** Null for a local project, whose name is in the project list. */
  details: Board | null;
  role: BoardRole;
  scope: Scope;
}

/** Someone else who has the board open. The object changes only when they do something. */
export interface Participant extends Activity {
  uid: string;
  name: string;
  role: BoardRole;
}

export interface Presence {
  others: Watched<readonly Participant[]>;
  /** Cheap enough for every pointer move: it is sent a few times a second, and only to company. */
  update(change: Partial<Activity>): void;
}

interface CommitOptions {
  /** Leaves each `updatedAt` as it is, so that an element loses to any later change. */
  keepStamps?: boolean;
}

export interface OpenBoard {
  place: BoardPlace;
  /** The live elements, with this device's unsent changes over them. Change it only by `commit`. */
  scene: Scene;
  /** This person's uid, or `local` in a project. */
  authorId: string;
  status: Watched<BoardStatus>;
  presence: Presence;
  /** Everyone with access, here now or not. Null until known, and without a seat. */
  members: Watched<readonly Member[] | null>;
  /** An id for a new element by this author. */
  newId(): string;
  /** The server's time in milliseconds, as well as this device knows it. */
  now(): number;
  mayChange(element: Pick<BoardElement, 'authorId' | 'kind'>): boolean;
  /**
   * Stamps new, changed or deleted elements and shows them at once, then stores and sends them.
   * Throws `outsideScope` or `elementTooLarge`, having changed nothing.
   */
  commit(elements: readonly BoardElement[], options?: CommitOptions): void;
  /** The latest state of every element, tombstones included. A tombstone keeps no ink. */
  allVersions(): BoardElement[];
  /** Resolves once the scene holds all that the server has. Rejects when offline. */
  whenCurrent(): Promise<void>;
  /** Resolves once every commit is saved. Rejects with `offline`, `editRefused` or `storageFull`. */
  whenSaved(onProgress?: (fraction: number) => void): Promise<void>;
  /** Every edit on the server, oldest first. Needs the network; a local project has none. */
  history(): Promise<Edit[]>;
  retryRefused(): void;
  discardRefused(): Promise<void>;
  /** Unsent changes carry on being sent. */
  close(): void;
}

export interface BoardService {
  /**
   * Opens a board for a screen, with a seat. Resolves with the device's copy if there is one, and
   * otherwise once the board has been read; rejects with an `AppError` if it cannot be.
   */
  open(place: BoardPlace): Promise<OpenBoard>;
  /** Opens a board with no seat and no presence for as long as `work` takes. */
  borrow<Result>(
    place: BoardPlace,
    work: (board: OpenBoard) => Result | Promise<Result>,
  ): Promise<Result>;
  /** The cloud boards that the signed-in person can open with no network. */
  onDevice(): Promise<Board[]>;
  /** Deletes a local project's log, or the device's copy of a cloud board with its queue. */
  forget(place: BoardPlace): Promise<void>;
  /** Deletes every copy and queue of an account that no longer exists. */
  forgetAccount(uid: string): Promise<void>;
}
