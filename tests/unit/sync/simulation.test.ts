import { runChaos } from '../../support/simulation/chaos';
import { inWorld } from '../../support/simulation/world';

const FIRST = Number(process.env.SYNC_FIRST_SEED ?? 1);
const COUNT = Number(process.env.SYNC_SEEDS ?? 200);

test(
  `clients that edit, drop out and relaunch all end equal and lose nothing (${COUNT} seeds)`,
  async () => {
    let edits = 0;
    for (let seed = FIRST; seed < FIRST + COUNT; seed++) {
      const devices = seed % 25 === 0 ? 20 : 2 + (seed % 3);
      edits += await inWorld(seed, (world) => runChaos(world, devices)).catch((cause) => {
        throw new Error(`SYNC_FIRST_SEED=${seed} SYNC_SEEDS=1 fails: ${cause.stack}`);
      });
    }
    expect(edits / COUNT).toBeGreaterThan(10);
  },
  60_000 + COUNT * 1000,
);
