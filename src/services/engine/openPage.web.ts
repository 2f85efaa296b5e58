import { Asset } from 'expo-asset';
import { AppError } from '@/domain/errors';
import type { Message, OpenPage, PageEvents } from './protocol';

async function download(asset: number): Promise<string> {
  const response = await fetch(Asset.fromModule(asset).uri).catch(() => null);
  if (!response?.ok) throw new AppError('offline');
  return response.text();
}

/** With no origin of its own, the frame can reach neither the app's storage nor its sign-in. */
export async function openPage(asset: number, { onMessage }: PageEvents): Promise<OpenPage> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-scripts');
  frame.hidden = true;
  frame.srcdoc = await download(asset);
  const listen = ({ source, data }: MessageEvent<Message>) => {
    if (source === frame.contentWindow) onMessage(data);
  };
  window.addEventListener('message', listen);
  document.body.append(frame);
  return {
    send: (message) => frame.contentWindow?.postMessage(message, '*'),
    close() {
      window.removeEventListener('message', listen);
      frame.remove();
    },
  };
}
