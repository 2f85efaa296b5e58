import { strokeElement } from '../../support/board';
import { CLOUD_BOARD, SimulatedDevice } from '../../support/simulation/device';
import { SimulatedServer } from '../../support/simulation/server';
import { inWorld } from '../../support/simulation/world';

const MINUTE = 60_000;
const PROJECT = { kind: 'project', id: 'project' };

const story =
  (tell) =>
  (...row) =>
    inWorld(1, (world) => {
      const server = new SimulatedServer(world);
      const deviceOf = (uid) => {
        server.admit(uid, 'all');
        return new SimulatedDevice(server, uid);
      };
      return tell({ world, server, deviceOf }, ...row);
    });

function draw(board, count = 1) {
  const stroke = () => strokeElement({ id: board.newId(), authorId: board.authorId });
  const strokes = Array.from({ length: count }, stroke);
  board.commit(strokes);
  return strokes[0];
}

const statusOf = (board) => board.status.getState();

test.each([PROJECT, CLOUD_BOARD])(
  'a $kind on a full device never says saved, and saves once there is room',
  story(async ({ world, server, deviceOf }, place) => {
    const device = deviceOf('teacher');
    const { board, kill } = await device.open(place);
    device.full = true;
    draw(board);
    await world.pass(MINUTE);
    expect(statusOf(board)).toMatchObject({ sync: 'syncing', storageFull: true });
    await expect(board.whenSaved()).rejects.toThrow('storageFull');
    expect(board.scene.size).toBe(1);
    expect(server.edits()).toHaveLength(place === PROJECT ? 0 : 1);

    device.full = false;
    await world.pass(5000);
    expect(statusOf(board)).toMatchObject({ sync: 'saved', storageFull: false });
    kill();
    device.setOnline(false);
    expect((await device.open(place)).board.scene.size).toBe(1);
  }),
);

test(
  'a save or a tidying that stops at any step leaves the old or the new board whole',
  story(async ({ world, deviceOf }) => {
    const device = deviceOf('teacher');
    const first = await device.open(PROJECT);
    while (device.files.size < 100) {
      draw(first.board);
      await world.pass(50);
    }
    const before = new Map(device.files);
    const sizes = new Set();

    for (let last = 1; device.files.size > 1; last += last < 4 ? 1 : 7) {
      device.files.clear();
      before.forEach((bytes, key) => device.files.set(key, bytes));
      const page = await device.open(PROJECT);
      let steps = 0;
      device.beforeStorage = () => ++steps === last && page.kill();
      draw(page.board, 30);
      await world.pass(5000);
      sizes.add((await device.open(PROJECT)).board.scene.size);
    }
    expect([...sizes]).toEqual([100, 130]);
  }),
);

test.each([10, -10])(
  'a stale device whose clock is %i minutes out loses nothing newer',
  story(async ({ world, deviceOf }, minutes) => {
    const stale = Object.assign(deviceOf('guest'), { clockError: minutes * MINUTE });
    const { board } = await deviceOf('teacher').open();
    const stroke = draw(board);
    const visit = await stale.open();
    await world.pass(1000);
    visit.kill();
    stale.setOnline(false);

    const asleep = await stale.open();
    asleep.board.commit([{ ...stroke, color: '#000001' }]);
    await world.pass(MINUTE);
    board.commit([{ ...stroke, color: '#000002' }]);
    await world.pass(MINUTE);
    stale.setOnline(true);
    await world.pass(5000);
    for (const { scene } of [board, asleep.board])
      expect(scene.get(stroke.id).color).toBe('#000002');

    asleep.board.commit([{ ...stroke, color: '#000003' }]);
    await world.pass(1000);
    expect(board.scene.get(stroke.id).color).toBe('#000003');
  }),
);

test(
  'a queue waits for its own account, which sends it without reopening the board',
  story(async ({ world, server, deviceOf }) => {
    const device = deviceOf('teacher');
    const first = await device.open();
    device.setOnline(false);
    draw(first.board);
    await world.pass(1000);
    first.kill();

    device.uid = 'stranger';
    const { engine } = await device.open(null);
    expect(await world.until(engine.onDevice())).toEqual([]);
    await expect(world.until(engine.open(CLOUD_BOARD))).rejects.toThrow('boardNotOnDevice');
    device.setOnline(true);
    await expect(world.until(engine.open(CLOUD_BOARD))).rejects.toThrow('notAllowed');
    expect(server.edits()).toEqual([]);

    device.uid = 'teacher';
    void engine.followAccount();
    await world.pass(5000);
    expect(server.edits()).toHaveLength(1);
    expect([...device.entries.keys()].filter((key) => key.includes('queues'))).toEqual([]);
  }),
);

test(
  'a refused edit stays queued, holds up no other, and can be given up',
  story(async ({ world, server, deviceOf }) => {
    const teacher = (await deviceOf('teacher').open()).board;
    const guest = (await deviceOf('guest').open()).board;
    const stroke = draw(teacher);
    await world.pass(1000);

    server.admit('guest', 'own');
    guest.commit([{ ...stroke, deleted: true }]);
    draw(guest);
    await world.pass(5000);
    expect(statusOf(guest)).toMatchObject({ sync: 'syncing', refused: true, unsaved: 1 });
    expect([teacher.scene.size, guest.scene.size]).toEqual([2, 1]);
    expect(() => guest.commit([stroke])).toThrow('outsideScope');

    await world.until(guest.discardRefused());
    expect(statusOf(guest)).toMatchObject({ sync: 'saved', refused: false });
    expect(guest.scene.size).toBe(2);
  }),
);

test(
  'someone removed keeps only their own unsent work',
  story(async ({ world, server, deviceOf }) => {
    draw((await deviceOf('teacher').open()).board);
    const device = deviceOf('guest');
    const { board, kill } = await device.open();
    device.setOnline(false);
    await world.pass(1000);
    const { id } = draw(board);
    server.admit('guest', null);
    device.setOnline(true);
    await world.pass(5000);
    kill();

    for (const each of [board, (await device.open()).board]) {
      expect(statusOf(each)).toMatchObject({ barred: 'removedFromBoard', refused: true });
      expect(each.scene.all()).toMatchObject([{ id }]);
    }
  }),
);

test(
  'a commit with one bad element changes nothing',
  story(async ({ deviceOf }) => {
    const { board } = await deviceOf('teacher').open(PROJECT);
    expect(() => board.commit([strokeElement(), strokeElement({ width: 1e9 })])).toThrow(
      'elementTooLarge',
    );
    expect([board.scene.size, statusOf(board).unsaved]).toEqual([0, 0]);
  }),
);

test(
  'a damaged copy of a cloud board is read again from the server',
  story(async ({ world, deviceOf }) => {
    const device = deviceOf('teacher');
    const first = await device.open();
    for (const pause of [20 * MINUTE, 1000]) {
      draw(first.board);
      await world.pass(pause);
    }
    first.kill();
    [...device.files].find(([key]) => key.includes('/logs/'))[1][20] ^= 1;

    const mended = await device.open();
    await world.pass(5000);
    mended.kill();
    device.setOnline(false);
    expect((await device.open()).board.scene.size).toBe(2);
  }),
);

test(
  'a stroke in progress is sent only to company, and gives way to the finished stroke',
  story(async ({ world, server, deviceOf }) => {
    const teacher = (await deviceOf('teacher').open()).board;
    teacher.presence.update({ cursor: { x: 1, y: 2 }, draft: strokeElement() });
    await world.pass(1000);
    expect(server.get('boards/board/presence/teacher')).toBeNull();

    const guest = (await deviceOf('guest').open()).board;
    const { others } = guest.presence;
    await world.pass(1000);
    expect(others.getState()).toMatchObject([
      { name: 'teacher', cursor: { x: 1 }, draft: { kind: 'stroke' } },
    ]);

    const strokesShown = new Set();
    others.subscribe(
      ([other]) => other && strokesShown.add(guest.scene.size + (other.draft ? 1 : 0)),
    );
    draw(teacher);
    teacher.presence.update({ draft: null });
    await world.pass(1000);
    expect([...strokesShown]).toEqual([1]);

    teacher.close();
    await world.pass(1000);
    expect(others.getState()).toEqual([]);
  }),
);
