import { MINUTE_MS } from '@/domain/time';
import { strokeElement } from '../../support/board';
import { CLOUD_BOARD } from '../../support/simulation/device';
import { draw, story } from '../../support/simulation/story';

const PROJECT = { kind: 'project', id: 'project' };

const statusOf = (board) => board.status.getState();

test.each([PROJECT, CLOUD_BOARD])(
  'a $kind on a full device never says saved, and saves once there is room',
  story(async ({ world, server, deviceOf }, place) => {
    const device = deviceOf('teacher');
    const { board, kill } = await device.open(place);
    device.full = true;
    draw(board);
    await world.pass(MINUTE_MS);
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
    const stale = Object.assign(deviceOf('guest'), { clockError: minutes * MINUTE_MS });
    const { board } = await deviceOf('teacher').open();
    const stroke = draw(board);
    const visit = await stale.open();
    await world.pass(1000);
    visit.kill();
    stale.setOnline(false);

    const asleep = await stale.open();
    asleep.board.commit([{ ...stroke, color: '#000001' }]);
    await world.pass(MINUTE_MS);
    board.commit([{ ...stroke, color: '#000002' }]);
    await world.pass(MINUTE_MS);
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
