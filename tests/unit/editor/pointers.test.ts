import { toBoard } from '@/domain/board';
import { noPointers, releaseAll, route } from '@/features/editor/input/pointers';

const HOME = { x: 0, y: 0, zoom: 1 };

function glass(circumstances = {}) {
  const pointers = noPointers();
  const seen = { camera: HOME, tool: [], flings: 0, time: 0 };
  const note = (actions) => {
    for (const action of actions) {
      if (action.type === 'camera') seen.camera = action.camera;
      if (action.type === 'fling') seen.flings++;
      if (['press', 'drag', 'lift', 'abort'].includes(action.type)) seen.tool.push(action.type);
    }
  };
  const contact = (id, kind) => {
    const send = (phase) => (x, y) => {
      const now = { camera: seen.camera, hasTool: true, stylusOnly: false, ...circumstances };
      note(route(pointers, { phase, id, kind, x, y, pressure: 0.5, time: (seen.time += 10) }, now));
    };
    return { down: send('down'), move: send('move'), up: send('up'), cancel: send('cancel') };
  };
  return {
    seen,
    pen: contact(1, 'pen'),
    finger: contact(2, 'touch'),
    thumb: contact(3, 'touch'),
    leave: () => note(releaseAll(pointers, seen.camera)),
  };
}

test('a hand that rests before the pen lands adds no ink', () => {
  const { seen, pen, finger } = glass();
  finger.down(300, 300);
  pen.down(100, 100);
  finger.move(380, 320);
  pen.up(100, 100);
  finger.up(380, 320);
  expect(seen).toMatchObject({ tool: ['press', 'abort', 'press', 'lift'], camera: HOME });
});

test('a hand that nudged the board as it came to rest has that undone', () => {
  const { seen, pen, finger } = glass({ stylusOnly: true });
  finger.down(300, 300);
  finger.move(305, 304);
  expect(seen.camera).toBe(HOME);
  finger.move(320, 310);
  pen.down(100, 100);
  finger.move(400, 400);
  expect(seen).toMatchObject({ tool: ['press'], camera: HOME });
});

test.each([true, false])(
  'a hand that lands during a stroke or between two does nothing',
  (stylusOnly) => {
    const { seen, pen, finger, thumb } = glass({ stylusOnly });
    pen.down(100, 100);
    finger.down(300, 300);
    pen.up(100, 100);
    thumb.down(350, 300);
    seen.time += 5000;
    finger.move(200, 200);
    thumb.move(500, 500);
    expect(seen).toMatchObject({ tool: ['press', 'lift'], camera: HOME });
  },
);

test.each([{ stylusOnly: true }, { hasTool: false }])(
  'with %j one finger pans',
  (circumstances) => {
    const { seen, finger } = glass(circumstances);
    finger.down(300, 300);
    finger.move(200, 250);
    finger.up(200, 250);
    expect(seen).toMatchObject({ tool: [], camera: { x: 100, y: 50, zoom: 1 }, flings: 1 });
  },
);

test('a second finger turns a stroke into a pinch about the point between them', () => {
  const { seen, finger, thumb } = glass();
  finger.down(200, 300);
  thumb.down(400, 300);
  finger.move(100, 300);
  thumb.move(500, 300);
  expect(seen.camera.zoom).toBe(2);
  expect(toBoard(seen.camera, { x: 300, y: 300 })).toEqual({ x: 300, y: 300 });

  thumb.move(9000, 300);
  expect(seen.camera.zoom).toBe(8);
  thumb.move(101, 300);
  expect(seen.camera.zoom).toBe(0.1);

  thumb.up(101, 300);
  finger.move(150, 300);
  expect(seen.tool).toEqual(['press', 'abort']);
});

test('every stroke that starts is ended, however its pointer goes', () => {
  const { seen, pen, finger, leave } = glass();
  finger.down(10, 10);
  finger.cancel(10, 10);
  pen.down(10, 10);
  pen.cancel(10, 10);
  pen.down(10, 10);
  pen.down(20, 20);
  leave();
  pen.move(30, 30);
  expect(seen.tool.join(' ')).toBe('press abort press lift press lift press lift');
});
