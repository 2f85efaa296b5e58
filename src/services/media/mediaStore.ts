import type { StoreApi } from 'zustand/vanilla';
import type { MediaType } from '@/domain/documents/asset';
import type { AppError } from '@/domain/errors';
import type { Unsubscribe } from '../firebase/database';
import type { BoardPlace } from '../sync';

/** What holds a file: a cloud board or a local project. */
export type MediaPlace = BoardPlace;

export interface MediaFile {
  bytes: Uint8Array;
  mimeType: MediaType;
  /** Null for an image. */
  pageCount: number | null;
}

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A file that is on a cloud board on this device, and not yet on the server. */
export interface Upload {
  id: string;
  boardId: string;
  assetId: string;
  name: string;
  /** The elements that were inserted with it, which go if it does. */
  elementIds: string[];
  state: 'sending' | 'offline' | 'failed';
  progress: number;
  error?: AppError;
}

/** Sends inserted files in the background, through lost connections and restarts. */
export interface Outbox {
  uploads: StoreApi<readonly Upload[]>;
  /** Resolves once the device has the file. */
  add(
    boardId: string,
    file: MediaFile,
    about: Pick<Upload, 'name' | 'elementIds'>,
  ): Promise<Upload>;
  retry(upload: Upload): Promise<Upload>;
  /** Stops sending, and leaves nothing of the file behind. */
  discard(upload: Upload): Promise<void>;
}

/** PDFs, images and thumbnails. An asset's id depends only on its bytes. */
export interface MediaStore {
  /** Resolves with the asset's id once the server, or for a project the device, has the file. */
  put(place: MediaPlace, file: MediaFile, transfer?: Transfer): Promise<string>;
  /** An address on this device for an `Image`. */
  getUrl(assetId: string, place: MediaPlace): Promise<string>;
  remove(assetId: string, place: MediaPlace): Promise<void>;
  /** From the device if it is there. Fails with `mediaMissing` while the file is still on its way. */
  read(assetId: string, place: MediaPlace): Promise<MediaFile>;
  /** Lets `to` hold the files too. Calling it again after a failure sends only what is missing. */
  copy(
    assetIds: readonly string[],
    from: MediaPlace,
    to: MediaPlace,
    transfer?: Transfer,
  ): Promise<void>;
  /** Makes an image's asset id the board's `thumbnailPath`, and drops the previous one. */
  putThumbnail(boardId: string, file: MediaFile): Promise<string>;
  /** Deletes every file of a local project. */
  removeProject(projectId: string): Promise<void>;
  /** Deletes what this device keeps for an account that no longer exists. */
  forgetAccount(uid: string): Promise<void>;
  /** Calls back when the server confirms that a board holds a file. */
  onArrival(assetId: string, boardId: string, listener: () => void): Unsubscribe;
  outbox: Outbox;
}
