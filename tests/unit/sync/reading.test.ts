import { MINUTE_MS } from '@/domain/time';
import { strokeElement } from '../../support/board';
import { draw, story } from '../../support/simulation/story';

test(
  'an edit that is committed behind newer ones reaches a device that had read those',
  story(async ({ world, server, deviceOf }) => {
    const slow = await deviceOf('guest').open();
    const device = deviceOf('teacher');
    const visit = await device.open();
    const requestedAt = world.now;
    slow.link.setAll = (writes) =>
      world.sleep(4 * MINUTE_MS).then(() => server.commit('guest', writes, requestedAt));
    draw(slow.board);
    await world.pass(3 * MINUTE_MS);
    draw(visit.board);
    await world.pass(1000);
    visit.kill();

    await world.pass(60 * MINUTE_MS);
    const { board } = await device.open();
    await world.until(board.whenCurrent());
    expect(board.scene.size).toBe(2);
  }),
);

test(
  'a device that stops at any step of catching up catches up the next time',
  story(async ({ world, deviceOf }) => {
    const teacher = (await deviceOf('teacher').open()).board;
    const device = deviceOf('guest');
    for (let writes of [1, 1, 1, 1, 2, 2, 2, 3, 3]) {
      draw(teacher, 100);
      await world.pass(7 * MINUTE_MS);
      draw(teacher);
      await world.pass(1000);
      const page = device.launch();
      device.onStored = () => --writes === 0 && page.kill();
      await world.pass(5000);
      page.kill();
    }
    device.onStored = () => {};
    const { board } = await device.open();
    await world.until(board.whenCurrent());
    expect(board.scene.size).toBe(teacher.scene.size);
  }),
);

test(
  'a new device gets the whole board when the checkpoint is replaced under it',
  story(async ({ world, server, deviceOf }) => {
    draw((await deviceOf('teacher').open()).board);
    await world.pass(10 * MINUTE_MS);
    await world.until(server.pack());

    const { link, opening } = deviceOf('guest').launch();
    const { list } = link;
    link.list = (source) => {
      link.list = list;
      return server.pack().then(() => list(source));
    };
    expect((await world.until(opening)).board.scene.size).toBe(1);
  }),
);

test(
  'a copy that one tab erases under another is read again',
  story(async ({ world, deviceOf }) => {
    const device = deviceOf('teacher');
    const { board } = await device.open();
    draw(board);
    await world.pass(20 * MINUTE_MS);
    await world.until((await device.open(null)).engine.forget(board.place));
    draw(board);
    await world.pass(1000);

    const reopened = (await device.open()).board;
    await world.until(reopened.whenCurrent());
    expect(reopened.scene.size).toBe(2);
  }),
);

test(
  'a board opens for the first time however slow the listeners are',
  story(async ({ world, deviceOf }) => {
    const { link, opening } = deviceOf('teacher').launch();
    const schedule = link.schedule.bind(link);
    link.schedule = (watch) => world.after(15_000, () => schedule(watch));
    expect((await world.until(opening)).board.status.getState().sync).toBe('saved');
  }),
);

test(
  'a listener that misses the new membership is replaced',
  story(async ({ world, deviceOf }) => {
    const { link, opening } = deviceOf('teacher').launch();
    const { watch } = link;
    link.watch = (_source, { next }) => {
      link.watch = watch;
      world.after(1, () => next({ data: null, fromCache: false }));
      return () => {};
    };
    expect((await world.until(opening)).board.status.getState().sync).toBe('saved');
  }),
);

test(
  'a damaged copy of a cloud board is read again from the server',
  story(async ({ world, deviceOf }) => {
    const device = deviceOf('teacher');
    const first = await device.open();
    for (const pause of [20 * MINUTE_MS, 1000]) {
      draw(first.board);
      await world.pass(pause);
    }
    first.kill();
    [...device.files].find(([key]) => /logs\/board\/\w+$/.test(key))[1][20] ^= 1;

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
