import type { Surroundings } from './surroundings';

const KEY = 'serverClockOffset';
/** A reply any slower may have waited in a sleeping tab, and says little about the time now. */
const SLOWEST_REPLY_MS = 30_000;

/** The device's clock, corrected by how far it was last seen to be from the server's. */
export class ServerClock {
  private offset = 0;

  constructor(private readonly around: Pick<Surroundings, 'entries' | 'deviceTime'>) {}

  readonly now = (): number => this.around.deviceTime() + this.offset;

  async recall(): Promise<void> {
    this.offset = Number(await this.around.entries.getItem(KEY).catch(() => null)) || 0;
  }

  async learnFrom(ask: () => Promise<{ now: Date }>): Promise<void> {
    const { deviceTime, entries } = this.around;
    const askedAt = deviceTime();
    const { now } = await ask();
    if (deviceTime() - askedAt > SLOWEST_REPLY_MS) return;
    this.offset = now.getTime() - deviceTime();
    // Without room for it, the offset is only learnt again after a restart.
    await entries.setItem(KEY, String(this.offset)).catch(() => undefined);
  }
}
