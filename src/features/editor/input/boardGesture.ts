import { Gesture, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { EVEN_PRESSURE } from '../tools/trace';
import { noPointers, releaseAll, route } from './pointers';
import type { Action, Circumstances, PointerInput, PointerKind } from './pointers';
import type { SharedCamera } from './sharedCamera';

const KINDS: Partial<Record<PointerType, PointerKind>> = {
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};
const HOVERING = -1;

/** Touch events say where each contact is; only the pan's own events carry the pen's pressure. */
export function boardGesture(
  { camera, withoutEcho }: SharedCamera,
  circumstances: SharedValue<Omit<Circumstances, 'camera'>>,
  perform: (action: Action) => void,
) {
  const pointers = makeMutable(noPointers());
  const penPressure = makeMutable(EVEN_PRESSURE);

  const deliver = (action: Action) =>
    action.type === 'camera' ? withoutEcho(() => perform(action)) : perform(action);

  const dispatch = (actions: Action[]) => {
    'worklet';
    for (const action of actions) {
      if (action.type === 'camera') camera.set(action.camera);
      scheduleOnRN(deliver, action);
    }
  };

  const hear = (input: Pick<PointerInput, 'phase' | 'id' | 'x' | 'y'>, type: PointerType) => {
    'worklet';
    const kind = KINDS[type] ?? 'touch';
    const pressure = kind === 'pen' ? penPressure.get() : EVEN_PRESSURE;
    const now = { ...circumstances.get(), camera: camera.get() };
    dispatch(route(pointers.get(), { ...input, kind, pressure, time: Date.now() }, now));
  };

  const touches = (phase: PointerInput['phase']) => (event: GestureTouchEvent) => {
    'worklet';
    for (const { id, x, y } of event.changedTouches) {
      // The pointer type is the whole gesture's, so what lands while a pen writes is a hand.
      const { drawing } = pointers.get();
      const besidePen = id === drawing?.id ? PointerType.STYLUS : PointerType.TOUCH;
      hear({ phase, id, x, y }, drawing?.kind === 'pen' ? besidePen : event.pointerType);
    }
  };

  const notePressure = ({ stylusData }: { stylusData?: { pressure: number } }) => {
    'worklet';
    if (stylusData?.pressure) penPressure.set(Math.min(1, stylusData.pressure));
  };

  const pan = Gesture.Pan()
    .withTestId('board')
    .minDistance(0)
    .onBegin(notePressure)
    .onUpdate(notePressure)
    .onTouchesDown(touches('down'))
    .onTouchesMove(touches('move'))
    .onTouchesUp(touches('up'))
    .onTouchesCancelled(touches('cancel'))
    .onFinalize((_event, finished) => {
      'worklet';
      if (!finished && pointers.get().drawing?.kind === 'touch') dispatch([{ type: 'abort' }]);
      dispatch(releaseAll(pointers.get(), camera.get()));
    });

  const hover = Gesture.Hover().onUpdate(({ x, y, pointerType }) => {
    'worklet';
    hear({ phase: 'move', id: HOVERING, x, y }, pointerType);
  });

  return Gesture.Simultaneous(pan, hover);
}
