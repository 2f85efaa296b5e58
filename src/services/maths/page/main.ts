import { startEmbeddedWorker } from '../../engine/page/embedded';
import { connectToApp } from '../../engine/page/host';

// A frame may share its thread with the board, so the work is done where it can freeze nothing.
const worker = startEmbeddedWorker();

worker.onmessage = () => {
  const reply = connectToApp((request) => worker.postMessage(request));
  worker.onmessage = ({ data }) => reply(data);
};
