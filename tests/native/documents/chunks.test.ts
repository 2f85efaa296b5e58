import { randomBytes } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { CHUNK_BYTES } from '@/domain/documents/asset';
import { openChunkChannel } from '@/services/media/chunkChannel';

// Node, like Hermes, runs out of stack at about 130,000 arguments.
test('Firestore’s React Native build writes a full chunk and reads it back', async () => {
  let stored;
  globalThis.fetch = async (_url, { body }) => {
    stored ??= JSON.parse(body).writes[0].update;
    const found = { ...stored, updateTime: new Date().toISOString() };
    return { ok: true, json: async () => [{ found }] };
  };
  const app = initializeApp({ projectId: 'demo-chalkhour' });
  const channel = openChunkChannel(app, { host: '127.0.0.1', ssl: false });
  const chunk = new Uint8Array(randomBytes(CHUNK_BYTES));

  await channel.writeChunk('media/file/chunks/0', chunk);

  expect(Buffer.compare(await channel.readChunk('media/file/chunks/0'), chunk)).toBe(0);
  await deleteApp(app);
});
