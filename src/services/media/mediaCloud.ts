import type { MediaFile, MediaStore, Transfer } from './mediaStore';

/** A file that is read a part at a time, so that sending it needs no copy in memory. */
export interface FileInParts extends Omit<MediaFile, 'bytes'> {
  size: number;
  readPart(start: number, end: number): Promise<Uint8Array>;
}

export const inParts = ({ bytes, ...facts }: MediaFile): FileInParts => ({
  ...facts,
  size: bytes.length,
  readPart: async (start, end) => bytes.subarray(start, end),
});

export interface OutgoingMedia {
  boardId: string;
  assetId: string;
  file: FileInParts;
  asThumbnail?: boolean;
}

/** The half of the store that every device shares. */
export interface MediaCloud extends Pick<MediaStore, 'onArrival'> {
  upload(outgoing: OutgoingMedia, transfer?: Transfer): Promise<void>;
  download(assetId: string, boardId: string): Promise<MediaFile>;
  /** Resolves with the ids that the first board does not hold. */
  share(assetIds: readonly string[], fromBoardId: string, toBoardId: string): Promise<string[]>;
  /** With no board, discards only an upload that no board holds. */
  remove(assetId: string, boardId: string | null): Promise<void>;
}
