import { wait } from '../../wait';

const RETRY_MS = 3000;

/** One board's writing to the device, which carries on when there is room again. */
export class Disk {
  private failing = 0;
  private closed = false;
  private readonly attempts = new Set<Promise<unknown>>();

  constructor(private readonly onChange: () => void) {}

  get isFull(): boolean {
    return this.failing > 0;
  }

  /** Says whether the write need not be tried again. */
  async attempt(write: () => Promise<unknown>): Promise<boolean> {
    if (this.closed) return true;
    const attempt = write().then(
      () => true,
      () => false,
    );
    this.attempts.add(attempt);
    return attempt.finally(() => this.attempts.delete(attempt));
  }

  async insist(write: () => Promise<unknown>): Promise<void> {
    if (await this.attempt(write)) return;
    this.failing++;
    this.onChange();
    do await wait(RETRY_MS);
    while (!(await this.attempt(write)));
    this.failing--;
    this.onChange();
  }

  /** After this nothing more is written, so what is deleted stays deleted. */
  async close(): Promise<void> {
    this.closed = true;
    await Promise.all(this.attempts);
  }
}
