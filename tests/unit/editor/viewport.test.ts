import { centreOf, widthOf } from '@/domain/board';

jest.mock('react-native', () => ({}));
const { Viewport } = jest.requireActual('@/features/editor/model/viewport');

function resized(from, to) {
  const view = new Viewport(from);
  view.resize(to);
  view.rest();
  return view;
}

test('a turned tablet shows the same width of board, and a resized window keeps its zoom', () => {
  const onItsSide = { width: 1180, height: 746 };
  const upright = resized(onItsSide, { width: 820, height: 1106 }).visibleBox();
  expect(widthOf(upright)).toBeCloseTo(1180);
  expect(centreOf(upright)).toEqual({ x: expect.closeTo(590), y: expect.closeTo(373) });
  expect(resized(onItsSide, { width: 590, height: 746 }).zoom).toBe(1);
  expect(resized(onItsSide, { width: 1180, height: 380 }).zoom).toBe(1);
});
