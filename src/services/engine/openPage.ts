import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { createRef, type RefObject } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';
import { wait } from '../wait';
import type { Message, OpenPage, PageEvents } from './protocol';
import { createFrameReader, framesOf } from './textFrames';

const SENDING_SLICE_MS = 8;

interface MountedPage {
  key: string;
  html: string;
  view: RefObject<WebView | null>;
  onFrame(frame: string): void;
  onCrash(): void;
}

/** The pages that `EngineViews` keeps mounted. */
export const useMountedPages = create<readonly MountedPage[]>(() => []);

/** Pauses between frames, so that drawing stays live while a large file crosses. */
async function post({ view }: MountedPage, message: Message) {
  let pauseAt = Date.now() + SENDING_SLICE_MS;
  for (const frame of framesOf(message)) {
    if (!view.current) return;
    view.current.postMessage(frame);
    if (Date.now() < pauseAt) continue;
    await wait(0);
    pauseAt = Date.now() + SENDING_SLICE_MS;
  }
}

export async function openPage(asset: number, events: PageEvents): Promise<OpenPage> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  const page: MountedPage = {
    key: randomUUID(),
    html: await new File(localUri ?? uri).text(),
    view: createRef(),
    onFrame: createFrameReader(events.onMessage),
    onCrash: events.onCrash,
  };
  useMountedPages.setState((pages) => [...pages, page], true);
  let sending = Promise.resolve();
  return {
    send(message) {
      sending = sending.then(() => post(page, message));
    },
    close: () => useMountedPages.setState((pages) => pages.filter((one) => one !== page), true),
  };
}
