import * as z from 'zod';
import { joinFrames, readFrames } from '@/domain/sync/frames';
import { readElements, type EditBody } from '@/domain/sync/packedEdit';
import type { Steps } from '@/domain/sync/steps';
import { DAY_MS } from '@/domain/time';
import { inSlices } from '../inSlices';
import { boardQueue, namesUnder } from '../keys';
import type { BoardContext } from '../surroundings';

/** One call of `commit`, as the edits that carry it. */
export interface StoredCommit {
  /** Sorts after those of earlier commits. */
  id: string;
  touchesOthers: boolean;
  edits: (EditBody & { id: string })[];
}

const entrySchema = z.object({
  touchesOthers: z.boolean(),
  editIds: z.array(z.string()),
  queuedAt: z.number(),
});

function parseEntry(text: string | null) {
  try {
    return entrySchema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

function* readEdits(body: Uint8Array, ids: readonly string[]): Steps<StoredCommit['edits']> {
  const blocks: Uint8Array[] = [];
  if (!(yield* readFrames(body, (block) => blocks.push(block)))) return [];
  const edits = [];
  for (const [index, id] of ids.entries()) {
    const packed = blocks[index];
    if (packed) edits.push({ id, packed, elements: yield* readElements(packed) });
  }
  return edits;
}

/** A board's unsent commits: an entry each in AsyncStorage, and their bulk in the byte store. */
export class QueueStore {
  constructor(private readonly context: BoardContext) {}

  async ids(): Promise<string[]> {
    return namesUnder(boardQueue(this.context), await this.context.entries.getAllKeys());
  }

  /** The entry goes first, so that there are never bytes that nothing points to. */
  async write({ id, touchesOthers, edits }: StoredCommit): Promise<void> {
    const { entries, bytes, deviceTime } = this.context;
    const entry = { touchesOthers, editIds: edits.map((edit) => edit.id), queuedAt: deviceTime() };
    const body = await inSlices(joinFrames(edits.map(({ packed }) => packed)));
    await entries.setItem(this.keyOf(id), JSON.stringify(entry));
    await bytes.write(this.keyOf(id), body);
  }

  async read(id: string): Promise<StoredCommit | null> {
    const { entries, bytes, deviceTime } = this.context;
    const entry = parseEntry(await entries.getItem(this.keyOf(id)));
    const body = await bytes.read(this.keyOf(id));
    const edits = entry && body ? await inSlices(readEdits(body, entry.editIds)) : [];
    if (entry && edits.length > 0) return { id, touchesOthers: entry.touchesOthers, edits };
    // A young entry without its bytes may be one that another tab is still writing.
    if (deviceTime() - (entry?.queuedAt ?? 0) > DAY_MS) await this.remove(id);
    return null;
  }

  async remove(id: string): Promise<void> {
    await this.context.bytes.remove(this.keyOf(id));
    await this.context.entries.removeItem(this.keyOf(id));
  }

  private keyOf(id: string): string {
    return `${boardQueue(this.context)}/${id}`;
  }
}
