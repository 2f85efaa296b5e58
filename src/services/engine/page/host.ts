import { READY, type Message } from '../protocol';
import { createFrameReader, framesOf } from '../textFrames';

type Send = (message: Message) => void;

const { ReactNativeWebView } = window as {
  ReactNativeWebView?: { postMessage(text: string): void };
};

function connectToWebView(onMessage: Send): Send {
  const read = createFrameReader(onMessage);
  // iOS aims its events at the window and Android at the document; capturing hears both.
  window.addEventListener('message', ({ data }) => read(data), { capture: true });
  return (message) => {
    for (const frame of framesOf(message)) ReactNativeWebView?.postMessage(frame);
  };
}

function connectToParent(onMessage: Send): Send {
  window.addEventListener('message', ({ source, data }) => {
    if (source === window.parent) onMessage(data);
  });
  return (message) => window.parent.postMessage(message, '*');
}

/** Starts listening to the app, tells it so, and returns the way to reply. */
export function connectToApp(onRequest: Send): Send {
  const send = ReactNativeWebView ? connectToWebView(onRequest) : connectToParent(onRequest);
  send({ id: READY, payload: {} });
  return send;
}
