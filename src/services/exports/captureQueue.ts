import { create } from 'zustand';
import type { Artwork } from '@/domain/library/artwork';

export interface Capture {
  id: number;
  artwork: Artwork;
  pixels: { width: number; height: number };
  resolve(png: Uint8Array): void;
  reject(error: unknown): void;
}

/** view-shot can only capture a mounted view, so `CaptureStage` draws these one at a time. */
export const useCaptureQueue = create<{ captures: Capture[] }>(() => ({ captures: [] }));

let lastId = 0;

export function capture(artwork: Artwork, pixels: Capture['pixels']): Promise<Uint8Array> {
  const id = ++lastId;
  const change = (edit: (captures: Capture[]) => Capture[]) =>
    useCaptureQueue.setState(({ captures }) => ({ captures: edit(captures) }));
  return new Promise<Uint8Array>((resolve, reject) =>
    change((captures) => [...captures, { id, artwork, pixels, resolve, reject }]),
  ).finally(() => change((captures) => captures.filter((other) => other.id !== id)));
}
