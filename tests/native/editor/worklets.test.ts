import { runInNewContext } from 'node:vm';
import { PointerType } from 'react-native-gesture-handler';
import { isSharedValue, makeMutable } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';
import { boardGesture } from '@/features/editor/input/boardGesture';

const copyEach = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, onUiThread(value)]));

/**
 * Jest runs a worklet as an ordinary function. A phone runs its text in another runtime, which has
 * only what the worklet captured when it was defined, and cannot call the app's other functions.
 */
function onUiThread(value) {
  if (value === scheduleOnRN) return ({ original }, ...values) => original(...values);
  if (isSharedValue(value)) return value;
  if (typeof value !== 'function') return structuredClone(value);
  if (!isWorkletFunction(value)) return { original: value };
  const worklet = runInNewContext(`(${value.__initData.code})`);
  return worklet.bind({ __closure: copyEach(value.__closure) });
}

test('drawing, hovering and pinching need nothing that the UI thread lacks', () => {
  const actions = [];
  const camera = makeMutable({ x: 0, y: 0, zoom: 1 });
  const [pan, hover] = boardGesture(
    { camera, withoutEcho: (change) => change() },
    makeMutable({ hasTool: true, stylusOnly: false }),
    ({ type }) => actions.push(type),
  )
    .toGestureArray()
    .map(({ handlers }) => copyEach(handlers));
  const finger = (id, x) => ({ pointerType: PointerType.TOUCH, changedTouches: [{ id, x, y: 0 }] });

  pan.onBegin({});
  pan.onTouchesDown(finger(0, 0));
  pan.onTouchesDown(finger(1, 100));
  pan.onTouchesMove(finger(1, 200));
  pan.onTouchesUp(finger(1, 200));
  pan.onFinalize({}, false);
  expect(actions.splice(0)).toEqual(['press', 'abort', 'camera']);
  expect(camera.get().zoom).toBe(2);

  const pen = (x) => ({ ...finger(0, x), pointerType: PointerType.STYLUS });
  hover.onUpdate({ x: 0, y: 0, pointerType: PointerType.STYLUS });
  pan.onBegin({ stylusData: { pressure: 0.7 } });
  pan.onTouchesDown(pen(0));
  pan.onTouchesMove(pen(50));
  pan.onTouchesCancelled(pen(50));
  expect(actions).toEqual(['hover', 'stylus', 'press', 'drag', 'lift']);
});
