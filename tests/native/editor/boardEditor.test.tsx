import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { Button } from '@/design-system';
import { BoardEditor } from '@/features/editor';
import { boardsFor } from '../../support/nodeBoards';
import { renderInApp } from '../render';

async function openEditor(...others) {
  const board = await (await boardsFor({ uid: null })).open({ kind: 'project', id: randomUUID() });
  const opened = { board };
  const extensions = [
    { useParts: ({ editor }) => (Object.assign(opened, { editor }), {}) },
    ...others,
  ];
  renderInApp(() => <BoardEditor board={board} title="Notes" extensions={extensions} />);
  await screen.findByText('Saved');
  return opened;
}

/** Plays touches to the board's pan gesture, in the order that the native handlers send them. */
async function gesture(pointerType, frames, { pressure = undefined, cancelled = false } = {}) {
  const { handlers } = getByGestureTestId('board');
  const stylusData = pressure && { pressure };
  const event = (points) => ({
    pointerType,
    changedTouches: points.map(([x, y], id) => ({ id, x, y })),
  });
  await act(async () => {
    handlers.onBegin({ stylusData });
    handlers.onTouchesDown(event(frames[0]));
    frames.slice(1).forEach((points) => handlers.onTouchesMove(event(points)));
    handlers[cancelled ? 'onTouchesCancelled' : 'onTouchesUp'](event(frames.at(-1)));
    handlers.onFinalize({}, !cancelled);
  });
}

const LINE = [[[100, 200]], [[150, 200]], [[200, 200]]];
const tiles = () =>
  screen.UNSAFE_getAllByType(Svg).filter(({ props }) => props.preserveAspectRatio === 'none');

test('a stylus draws with its pressure into a tile, and undo takes it away', async () => {
  const { board } = await openEditor();
  await gesture(PointerType.STYLUS, LINE, { pressure: 0.75 });
  await waitFor(() => expect(tiles()).toHaveLength(1));
  expect([...board.scene.all()[0].data.points.slice(-3)]).toEqual([200, 200, 0.75]);

  fireEvent.press(screen.getByLabelText('Undo'));
  await waitFor(() => expect(tiles()).toHaveLength(0));
  await screen.findByText('Saved');
});

test('a finger draws until a stylus has been used, and then it pans', async () => {
  const { board, editor } = await openEditor();
  await gesture(PointerType.TOUCH, LINE, { cancelled: true });
  await gesture(PointerType.TOUCH, LINE);
  await gesture(PointerType.STYLUS, LINE);
  await waitFor(() => expect(board.scene.size).toBe(2));

  await waitFor(async () => {
    await gesture(PointerType.TOUCH, LINE, { cancelled: true });
    expect(editor.view.camera.getState().x).toBeLessThan(0);
  });
  expect(board.scene.size).toBe(2);
});

test('after a pinch, tiles are laid again in whole points, which is all that an Svg keeps', async () => {
  const { board, editor } = await openEditor();
  await gesture(PointerType.TOUCH, LINE);
  await gesture(PointerType.TOUCH, [
    [
      [100, 300],
      [200, 300],
    ],
    [
      [100, 300],
      [223, 300],
    ],
  ]);
  await waitFor(() => expect(tiles().map(({ props }) => props.width)).toEqual([315]));
  expect(editor.view.camera.getState().zoom).toBeCloseTo(1.23);
  expect(board.scene.size).toBe(1);
});

test('text still being typed is saved when the board is left', async () => {
  const { board } = await openEditor();
  fireEvent.press(screen.getByLabelText('Text'));
  await gesture(PointerType.TOUCH, [[[80, 200]]]);
  fireEvent.changeText(await screen.findByLabelText('Text on the board'), 'θ ≤ π\nłő\u0007');
  screen.unmount();
  expect(board.scene.all()).toMatchObject([{ kind: 'text', data: { text: 'θ ≤ π\nłő' } }]);
});

test('an extension’s effect events see its latest state', async () => {
  const seen = [];
  function useParts() {
    const [presses, setPresses] = useState(0);
    const report = useEffectEvent(() => void seen.push(presses));
    useEffect(() => report(), [presses]);
    return { topBar: <Button label="More" onPress={() => setPresses(presses + 1)} /> };
  }
  await openEditor({ useParts });
  fireEvent.press(screen.getByText('More'));
  expect(seen).toEqual([0, 1]);
});
