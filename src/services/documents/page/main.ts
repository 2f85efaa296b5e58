import { answer } from '../../engine/page/answer';
import { connectToApp } from '../../engine/page/host';
import { compose } from './compose';
import { extractPages } from './copyPages';
import { close, measure, open } from './files';
import { cleanImage } from './images';
import { render } from './render';

// pdf.js draws between animation frames, and a page that nobody sees is given none, and slow timers.
window.requestAnimationFrame = (draw) => {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    draw(performance.now());
  };
  port2.postMessage(null);
  return 0;
};

const methods = { open, close, measure, render, extractPages, cleanImage, compose };
export type DocumentMethods = typeof methods;

const reply = connectToApp((request) => void answer(methods, request).then(reply));
