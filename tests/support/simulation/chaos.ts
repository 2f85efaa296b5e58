import { deepStrictEqual, ok } from 'node:assert';
import { readFrames } from '@/domain/sync/frames';
import { readEdit, readElements } from '@/domain/sync/packedEdit';
import { finish } from '@/domain/sync/steps';
import { MINUTE_MS } from '@/domain/time';
import { strokeElement } from '../board';
import { CLOUD_BOARD, SimulatedDevice } from './device';
import { LATEST_COMMIT_MS } from './link';
import { SimulatedServer } from './server';

const EVENTS = 40;
const SHORT_PAUSES = [0, 3, 10, 60, 400, 2500];
const LONG_PAUSES = [MINUTE_MS, MINUTE_MS, MINUTE_MS, 6 * MINUTE_MS];

const nameOf = ({ id, updatedAt, z, deleted }) => `${id}@${updatedAt}/${z}${deleted ? 'x' : ''}`;
const byId = (one, other) => (one.id < other.id ? -1 : 1);
const namesOf = (elements) => elements.map(nameOf).sort();

function queuedElements(key, bytes) {
  const elements = [];
  const take = (block) => elements.push(...finish(readElements(block)));
  if (key.includes('/queues/')) finish(readFrames(bytes, take));
  return elements;
}

/** The merge rule as the design words it, written apart from the app's. */
function expectedBoard(edits) {
  const ranked = edits
    .flatMap(({ id, at, elements }) =>
      elements.map((element) => ({ element, id, capped: Math.min(element.updatedAt, at) })),
    )
    .sort((a, b) => a.capped - b.capped || a.element.updatedAt - b.element.updatedAt || byId(a, b));
  return [...new Map(ranked.map(({ element }) => [element.id, element])).values()];
}

function eventsIn(world, server) {
  const fresh = () => ({ z: world.between(1, 1e9) });
  const draw = (_device, { board }) => {
    const stroke = () => strokeElement({ ...fresh(), id: board.newId(), authorId: board.authorId });
    if (board?.mayChange(stroke()))
      board.commit(Array.from({ length: world.between(1, 3) }, stroke));
  };
  const change = (_device, { board }) => {
    // The same few elements again and again, so that changes really do clash.
    const favourites = board?.allVersions().filter(board.mayChange).sort(byId).slice(0, 3);
    const target = favourites && world.pick(favourites);
    if (target) board.commit([{ ...target, ...fresh(), deleted: world.chance(0.3) }]);
  };
  const restart = (device, page) => {
    page.kill();
    const owed = device.stored.map(({ id }) => id);
    const check = ({ board }) => {
      const shown = new Set(board.allVersions().map(({ id }) => id));
      if (!device.wasRemoved) device.missed.push(...owed.filter((id) => !shown.has(id)));
    };
    device.launch().opening.then(check, () => {});
  };
  const crashWhileSaving = (device, page) => {
    let steps = world.between(1, 6);
    device.beforeStorage = () => --steps === 0 && restart(device, page);
    draw(device, page);
  };
  const reopen = (_device, page) => {
    if (!page.board) return;
    page.board.close();
    page.board = null;
    page.engine.open(CLOUD_BOARD).then(
      (board) => (page.board = board),
      (error) => (page.failure = error),
    );
  };
  const setScope = (device) => {
    const scope = world.pick([null, 'view', 'own', 'all', 'all']);
    device.wasRemoved ||= !scope;
    server.admit(device.uid, scope);
  };
  const changeWithWrongClock = (device, page) => {
    device.clockError += world.pick([-10, 10]) * MINUTE_MS;
    change(device, page);
  };
  return [
    ...Array(6).fill(draw),
    ...Array(6).fill(change),
    restart,
    crashWhileSaving,
    crashWhileSaving,
    reopen,
    setScope,
    (device) => device.pages.size < 2 && device.launch(),
    (device) => device.setOnline(!device.online),
    (device) => device.setOnline(true),
    (device) => (device.full = world.chance(0.4)),
    changeWithWrongClock,
    () => server.pack(),
  ];
}

function createDevice(world, server, uid) {
  const device = new SimulatedDevice(server, uid);
  device.badLuck = world.pick([0, 0.05, 0.2]);
  device.clockError = world.pick([-10, 0, 10]) * MINUTE_MS;
  device.stored = [];
  device.missed = [];
  device.onStored = (key, bytes) => device.stored.push(...queuedElements(key, bytes));
  server.admit(uid, 'all');
  return device;
}

async function mendEverything(world, server, devices) {
  for (const device of devices) {
    Object.assign(device, { badLuck: 0, full: false });
    device.setOnline(true);
  }
  await world.pass(LATEST_COMMIT_MS + 10_000);
  for (const { uid } of devices)
    if (server.member(uid) || world.chance(0.5)) server.admit(uid, 'all');
  await world.pass(1000);
  for (const device of devices) device.latest = device.launch();
  await world.pass(15_000);
}

function checkNothingIsLost(device, edits) {
  deepStrictEqual(device.missed, []);
  const waiting = [...device.files].flatMap(([key, bytes]) => queuedElements(key, bytes));
  const kept = new Set(namesOf([...edits.flatMap(({ elements }) => elements), ...waiting]));
  deepStrictEqual(
    namesOf(device.stored).filter((name) => !kept.has(name)),
    [],
  );
}

function checkEqual(board, expected) {
  deepStrictEqual(namesOf(board.allVersions()), namesOf(expected));
  deepStrictEqual(namesOf(board.scene.all()), namesOf(expected.filter(({ deleted }) => !deleted)));
}

/** Random work and random faults; then all must agree, with nothing lost. Returns the edits made. */
export async function runChaos(world, deviceCount) {
  const server = new SimulatedServer(world);
  const uids = Array.from({ length: deviceCount }, (_, i) => (i ? `guest${i}` : 'teacher'));
  const devices = uids.map((uid) => createDevice(world, server, uid));
  const events = eventsIn(world, server);
  for (const device of devices) if (world.chance(0.8)) device.launch();
  await world.pass(1000);

  for (let count = 0; count < EVENTS; count++) {
    const device = world.pick(devices);
    world.pick(events)(device, world.pick([...device.pages]) ?? device.launch());
    await world.pass(world.pick(world.chance(0.06) ? LONG_PAUSES : SHORT_PAUSES));
  }
  await mendEverything(world, server, devices);

  const edits = server.edits().map((edit) => finish(readEdit(edit)));
  const expected = expectedBoard(edits);
  for (const device of devices) {
    checkNothingIsLost(device, edits);
    if (!server.member(device.uid)) {
      deepStrictEqual(
        [...device.files.keys()].filter((key) => !key.includes('/queues/')),
        [],
      );
      continue;
    }
    ok(device.latest.board, `${device.uid} cannot open the board: ${device.latest.failure}`);
    for (const page of device.pages) {
      const status = page.board?.status.getState();
      if (status && !status.barred) {
        checkEqual(page.board, expected);
        deepStrictEqual([device.uid, status.sync, status.refused], [device.uid, 'saved', false]);
      }
      page.kill();
    }
    device.setOnline(false);
    checkEqual((await device.open()).board, expected);
  }
  return edits.length;
}
