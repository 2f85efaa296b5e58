import { answer } from '../../engine/page/answer';
import { draw } from './draw';

self.onmessage = async ({ data }) => self.postMessage(await answer({ draw }, data));
self.postMessage('started');
