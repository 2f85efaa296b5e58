import { AppError, hasCode } from '@/domain/errors';
import { inTurn } from '../inTurn';
import { wait } from '../wait';
import type { MediaCloud } from './mediaCloud';
import type { Upload } from './mediaStore';
import type { Shelf } from './shelf';

const RETRY_MS = 4000;

/** Takes files from a shelf to the cloud, and waits out lost connections. */
export function createCourier(cloud: MediaCloud, shelf: Shelf) {
  const queues = new Map<string, ReturnType<typeof inTurn>>();

  /** Work on one file runs in order, so that withdrawing it cannot undo sending it again. */
  function inOrder(assetId: string, work: () => Promise<void>) {
    const enqueue = queues.get(assetId) ?? inTurn();
    queues.set(assetId, enqueue);
    return enqueue(work);
  }

  async function deliver(
    { boardId, assetId }: Pick<Upload, 'boardId' | 'assetId'>,
    signal: AbortSignal,
    report: (news: Partial<Upload>) => void,
  ) {
    const file = await shelf.inParts(assetId);
    if (!file) throw new AppError('mediaIncomplete');
    const onProgress = (progress: number) => report({ state: 'sending', progress });
    const upload = () => cloud.upload({ boardId, assetId, file }, { signal, onProgress });
    while (!signal.aborted) {
      try {
        return await inOrder(assetId, upload);
      } catch (error) {
        if (!hasCode(error, 'offline', 'timedOut')) throw error;
        report({ state: 'offline' });
        await wait(RETRY_MS);
      }
    }
  }

  /** Offline, the server's sweep clears the chunks instead. */
  const withdraw = (assetId: string) =>
    void inOrder(assetId, () => cloud.remove(assetId, null)).catch(() => undefined);

  return { deliver, withdraw };
}
