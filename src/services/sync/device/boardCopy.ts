import * as z from 'zod';
import { boardSchema, scopeSchema } from '@/domain/sharing/board';
import { boardRole } from '@/domain/sharing/member';
import type { Version } from '@/domain/sync/merge';
import { readVersions } from '@/domain/sync/packedVersions';
import type { Replica } from '@/domain/sync/replica';
import { MINUTE_MS } from '@/domain/time';
import { inTurn } from '../../inTurn';
import type { ByteStore } from '../../storage/byteStore';
import { inSlices } from '../inSlices';
import { boardLog, sealKey, summaryKey } from '../keys';
import type { BoardStatus } from '../openBoard';
import type { BoardContext } from '../surroundings';
import { DeviceLog } from './deviceLog';

const standingSchema = z.object({ details: boardSchema, role: boardRole, scope: scopeSchema });
const summarySchema = z.object({ standing: standingSchema, cursor: z.number(), seal: z.string() });

/** What a screen needs to know about a board with no server to ask. */
export type Standing = Pick<BoardStatus, 'details' | 'role' | 'scope'>;

export async function readSummary(bytes: ByteStore, key: string) {
  const stored = await bytes.read(key);
  try {
    return stored && summarySchema.parse(JSON.parse(new TextDecoder().decode(stored)));
  } catch {
    return null;
  }
}

/** What the device has of a cloud board: the confirmed versions, and how far they reach. */
export class BoardCopy {
  /** Every edit up to this server time is merged. */
  cursor = 0;
  /**
   * Names a file that goes when the log is erased. One tab can erase the log while another carries
   * on with it, so a cursor is trusted only while its seal is there.
   */
  private seal = '';
  private summary: { standing: Standing; cursor: number } | undefined;
  private readonly log: DeviceLog;
  private readonly inOrder = inTurn();

  constructor(
    private readonly context: BoardContext,
    private readonly replica: Replica,
    onDiskChange: () => void,
  ) {
    this.log = new DeviceLog(context, boardLog(context), onDiskChange);
  }

  get isFull(): boolean {
    return this.log.disk.isFull;
  }

  /** Null unless the board has been read whole on this device before. */
  async load(): Promise<Standing | null> {
    // The summary first: another tab may move its cursor past files that we have not listed.
    const summary = await readSummary(this.context.bytes, summaryKey(this.context));
    await this.takeSeal(summary?.seal);
    const damaged = await this.log.load(this.replica);
    if (!summary) return null;
    if (damaged.length === 0 && (await this.isSealedWith(summary.seal)))
      this.cursor = summary.cursor;
    else void this.summarise(summary.standing).then(() => this.log.remove(damaged));
    return summary.standing;
  }

  /** Resolves once these versions and all that came before are on the device. */
  keep(versions: readonly Version[]): Promise<void> {
    return this.log.append(versions);
  }

  async takeCheckpoint(parts: readonly Uint8Array[], through: number): Promise<void> {
    let sound = true;
    for (const part of parts) sound &&= await inSlices(readVersions(part, this.replica.merge));
    await inSlices(this.replica.showAll());
    void this.log.appendPacked(parts);
    if (sound) this.cursor = Math.max(this.cursor, through);
  }

  /** Written after the versions that its cursor vouches for, and only when it has changed. */
  async summarise(standing: Standing): Promise<void> {
    const cursor = this.cursor - (this.cursor % MINUTE_MS);
    if (standing === this.summary?.standing && cursor === this.summary.cursor) return;
    this.summary = { standing, cursor };
    const summary = JSON.stringify({ ...this.summary, seal: this.seal });
    const versionsKept = this.keep([]);
    await this.inOrder(async () => {
      await versionsKept;
      await this.log.disk.insist(() =>
        this.context.bytes.write(summaryKey(this.context), new TextEncoder().encode(summary)),
      );
    });
  }

  async erase(): Promise<void> {
    await this.log.disk.close();
    await this.context.bytes.remove(summaryKey(this.context));
    await this.log.erase();
  }

  private isSealedWith(seal: string): Promise<boolean> {
    return this.context.bytes.has(sealKey(this.context, seal));
  }

  private async takeSeal(known: string | undefined): Promise<void> {
    const { bytes, randomId } = this.context;
    this.seal = known && (await this.isSealedWith(known)) ? known : randomId();
    if (this.seal === known) return;
    await this.log.disk.attempt(() =>
      bytes.write(sealKey(this.context, this.seal), new Uint8Array(1)),
    );
  }
}
