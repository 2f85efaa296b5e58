import { Scene } from '@/domain/board';
import { strokeElement } from '../../support/board';
import { bluePdf, pictureElement, redImage, textElement } from '../../support/library';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
const { usePreferences } = jest.requireActual('@/features/editor/model/preferences');
const { Stage } = jest.requireActual('@/features/editor/model/stage');
const { Viewport } = jest.requireActual('@/features/editor/model/viewport');
const { startErasing } = jest.requireActual('@/features/editor/tools/eraser');

/** Rubs along the whole of `strokeElement`'s line, and returns the kinds that are left. */
function rubAcross(scene) {
  const view = new Viewport({ width: 800, height: 600 });
  const editor = {
    view,
    stage: new Stage(view),
    board: { scene },
    isFree: ({ locked }) => !locked,
    commit: (elements) => scene.apply(elements),
  };
  const drag = startErasing(editor, { x: 80, y: 200 });
  drag.move([{ x: 220, y: 200 }]);
  drag.end();
  return scene.all().map(({ kind }) => kind);
}

describe.each(['strokes', 'parts'])('erasing %s', (erasing) => {
  beforeEach(() => void usePreferences.setState({ erasing }));

  test('takes the ink off an image and a page but never them, even when they are unlocked', async () => {
    const pictures = [redImage(), await bluePdf(1)].map((file) => pictureElement(file, 100, 150));
    const scene = new Scene([...pictures, strokeElement()]);
    expect(rubAcross(scene)).toEqual(['image', 'pdfPage']);
    expect(rubAcross(scene)).toEqual(['image', 'pdfPage']);
  });

  test('takes text only once the ink over it has gone, and leaves what is locked', () => {
    const text = textElement('2x = 6', 100, 180);
    const scene = new Scene([text, strokeElement({ locked: true }), strokeElement()]);
    expect(rubAcross(scene)).toEqual(['text', 'stroke']);
    expect(rubAcross(scene)).toEqual(['stroke']);
  });
});
