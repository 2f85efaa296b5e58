import { setImmediate as settle } from 'node:timers/promises';

const START = Date.UTC(2030, 0, 1);

function seededRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Time and chance, both decided by a seed, so that a run can be repeated exactly. */
class World {
  now = START;
  /** Latest first. */
  timers = [];

  constructor(seed) {
    this.random = seededRandom(seed);
  }

  between = (least, most) => least + Math.floor(this.random() * (most - least + 1));
  chance = (odds) => this.random() < odds;
  pick = (items) => items[this.between(0, items.length - 1)];
  id = () => [0, 1].map(() => this.between(2 ** 24, 2 ** 28 - 1).toString(16)).join('');
  sleep = (ms) => new Promise((resolve) => this.after(ms, resolve));

  after(ms, run, timer = {}) {
    const at = this.now + Math.round(ms);
    const index = this.timers.findLastIndex((other) => other.at > at) + 1;
    this.timers.splice(index, 0, Object.assign(timer, { at, run }));
    return timer;
  }

  every(ms, run) {
    const tick = () => {
      this.after(ms, tick, timer);
      run();
    };
    const timer = this.after(ms, tick);
    return timer;
  }

  async pass(ms) {
    const end = this.now + ms;
    await settle();
    while (this.timers.at(-1)?.at <= end) {
      const timer = this.timers.pop();
      if (timer.cancelled) continue;
      this.now = timer.at;
      timer.run();
      await settle();
    }
    this.now = end;
  }

  /** Passes time until the promise has settled. */
  async until(promise) {
    let settled = false;
    promise.then(
      () => (settled = true),
      () => (settled = true),
    );
    for (let waited = 0; !settled && waited < 120_000; waited += 100) await this.pass(100);
    if (!settled) throw new Error('Still waiting after two minutes.');
    return promise;
  }
}

/** Runs a story with the world's timers in place of the real ones. */
export async function inWorld(seed, story) {
  const world = new World(seed);
  const cancel = (timer) => timer && (timer.cancelled = true);
  let worked = 0;
  const fakes = {
    setTimeout: (run, ms = 0) => world.after(Math.max(ms, 1), run),
    setInterval: (run, ms) => world.every(ms, run),
    clearTimeout: cancel,
    clearInterval: cancel,
    // Work seems slow, so that even small jobs are cut into slices with other events between them.
    performance: { now: () => (worked += 0.2) },
  };
  const real = Object.keys(fakes).map((name) => [name, globalThis[name]]);
  const install = ([name, value]) =>
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  Object.entries(fakes).forEach(install);
  try {
    return await story(world);
  } finally {
    real.forEach(install);
  }
}
