import { AppError } from '@/domain/errors';
import { matches } from './server';

/** How long after its request a write may be committed. */
export const LATEST_COMMIT_MS = 90_000;

const NEVER = () => new Promise(() => {});

/**
 * One page's connection, behaving as the Firebase SDK does: writes wait while it is down and are
 * repeated if their answer is lost, listeners catch up afterwards, and all dies with the page.
 */
export class SimulatedLink {
  alive = true;
  watches = new Set();
  writes = [];
  /** What Firestore would bill, the rules' look-ups included. */
  bill = { reads: 0, writes: 0 };

  constructor(readonly device) {
    this.world = device.world;
    this.server = device.server;
    this.server.listeners.add(this.onServerChange);
  }

  kill() {
    this.alive = false;
    this.server.listeners.delete(this.onServerChange);
  }

  async travel() {
    await this.world.sleep(this.world.between(2, 80));
    if (!this.alive) await NEVER();
  }

  chargeForRules() {
    this.bill.reads += this.server.member(this.device.uid)?.practiceId ? 2 : 1;
  }

  async request(answer) {
    await this.travel();
    if (!this.device.online || this.device.misfortune()) throw new AppError('offline');
    const reply = answer();
    await this.travel();
    return reply;
  }

  read(path, rowsOf, schema) {
    if (!this.server.mayRead(this.device.uid, path)) throw new AppError('notAllowed');
    const rows = rowsOf();
    this.chargeForRules();
    this.bill.reads += Math.max(1, rows.length);
    return rows.map((row) => row && schema.parse(row));
  }

  call = (_contract, { seat }) =>
    this.request(() => {
      // The board, the membership and the seats; for an account also its profile, team and plan.
      this.bill.reads += 6;
      this.bill.writes += 1;
      return this.server.enter(this.device.uid, seat);
    });

  get = ({ document, schema }) =>
    this.request(() => this.read(document, () => [this.server.get(document)], schema)[0]);

  list = (source) =>
    this.request(() => this.read(source.collection, () => this.server.list(source), source.schema));

  reconnect = async () => {};
  set = (path, fields) => this.setAll([[path, fields]]);

  setAll = (writes) =>
    new Promise((resolve, reject) => {
      this.writes.push({ writes, resolve, reject });
      void this.drain();
    });

  async drain() {
    if (this.draining) return;
    this.draining = true;
    const { world, device } = this;
    while (this.writes.length > 0 && device.online) {
      const { writes, resolve, reject } = this.writes[0];
      await this.travel();
      const requestedAt = world.now;
      if (device.misfortune()) await world.sleep(world.between(100, LATEST_COMMIT_MS));
      let refusal = device.misfortune() ? new AppError('timedOut') : null;
      try {
        if (!refusal) this.server.commit(device.uid, writes, requestedAt);
      } catch (error) {
        refusal = error;
      }
      this.chargeForRules();
      this.bill.writes += writes.length;
      await this.travel();
      const answerLost = !device.online || device.misfortune();
      if (answerLost) continue;
      this.writes.shift();
      if (refusal) reject(refusal);
      else resolve();
    }
    this.draining = false;
  }

  watch = (source, observer) => {
    const watch = { source, observer, rows: new Map(), unseen: null, due: false };
    this.watches.add(watch);
    this.schedule(watch);
    return () => this.watches.delete(watch);
  };

  watchList = this.watch;

  onServerChange = (path, collection, row) => {
    for (const watch of this.watches) {
      const listed = row && watch.source.collection === collection && matches(row, watch.source);
      if (listed) watch.unseen?.set(row.id, row);
      if (this.device.online && (listed || watch.source.document === path)) this.schedule(watch);
    }
  };

  onNetworkChange() {
    this.watches.forEach((watch) => this.schedule(watch));
    void this.drain();
  }

  schedule(watch) {
    if (watch.due) return;
    watch.due = true;
    this.world.after(this.world.between(2, 80), () => {
      watch.due = false;
      if (!this.alive || !this.watches.has(watch)) return;
      let snapshot;
      try {
        snapshot = this.snapshotOf(watch);
      } catch (error) {
        this.watches.delete(watch);
        return watch.observer.error(error);
      }
      watch.observer.next(snapshot);
    });
  }

  snapshotOf(watch) {
    const { document, collection, schema } = watch.source;
    const fromCache = !this.device.online;
    if (document) {
      if (!fromCache) [watch.row] = this.read(document, () => [this.server.get(document)], schema);
      return { data: watch.row ?? null, fromCache };
    }
    const unseen = () =>
      watch.unseen ? [...watch.unseen.values()] : this.server.list(watch.source);
    const changed = fromCache ? [] : this.read(collection, unseen, schema);
    if (!fromCache) watch.unseen = new Map();
    for (const row of changed) watch.rows.set(row.id ?? row.uid, row);
    const byTime = (one, other) => one.at?.getTime() - other.at?.getTime();
    return {
      data: [...watch.rows.values()].sort(byTime),
      changed: changed.sort(byTime),
      fromCache,
    };
  }
}
