import Slider from '@react-native-community/slider';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { Scene } from '@/domain/board';
import { ExportSheet } from '@/features/export/components/ExportSheet';
import { ReplayPanel } from '@/features/replay/components/ReplayPanel';
import { shareFile } from '@/services/files';
import { strokeElement } from '../../support/board';
import { press } from '../press';
import { renderInApp } from '../render';

jest.mock('@/services/files', () => ({ shareFile: jest.fn() }));
jest.mock('@/services/documents', () => ({}));
// Its scroll handlers are worklets, which Jest does not compile.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('react-native').ScrollView,
}));

function openBoard(...elements) {
  const scene = new Scene(elements);
  let shown = null;
  const board = {
    scene,
    place: { kind: 'board', id: 'b' },
    status: createStore(() => ({ details: { title: 'Fractions' } })),
    members: createStore(() => [
      { uid: 'max', boardId: 'b', name: 'Max', role: 'guest', scope: 'all' },
    ]),
    whenSaved: async () => {},
    whenCurrent: async () => {},
    history: async () =>
      elements.map((element) => ({
        id: element.id,
        writerId: element.authorId,
        at: element.updatedAt,
        elements: [element],
      })),
  };
  const editor = {
    view: { clearBox: () => ({ minX: 0, minY: 0, maxX: 400, maxY: 800 }) },
    commit: (changes) => scene.apply(changes),
    showScene: (other) => void (shown = other),
    shownScene: () => shown ?? scene,
  };
  return { board, editor, onClose: jest.fn() };
}

test('the Export sheet hands a file to the share sheet, then closes', async () => {
  const props = openBoard(strokeElement());
  renderInApp(() => <ExportSheet {...props} />);
  expect(screen.queryByText('PDF with annotations')).toBeNull();

  await press(/^SVG/);
  await waitFor(() => expect(props.onClose).toHaveBeenCalled());
  expect(shareFile).toHaveBeenCalledWith({
    title: 'Fractions',
    extension: 'svg',
    content: expect.stringContaining('<path'),
  });
});

test('Undo after a rewind brings back the marks and the right to draw', async () => {
  const props = openBoard(
    strokeElement({ authorId: 'max', updatedAt: 1000 }),
    strokeElement({ authorId: 'teacher', updatedAt: 2000 }),
  );
  const authorsIn = (scene) => scene.all().map(({ authorId }) => authorId);
  const scopes = [];
  const server = { call: async (_contract, { scope }) => scopes.push(scope) };
  renderInApp(() => <ReplayPanel {...props} mayReplay mayRewind />, { services: { server } });

  await press(/^Whose work/);
  fireEvent.press(screen.getByRole('radio', { name: 'Max' }));
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 0);
  expect(authorsIn(props.editor.shownScene())).toEqual(['teacher']);
  expect(authorsIn(props.board.scene)).toEqual(['max', 'teacher']);

  await press('Rewind to here');
  await press('Rewind');
  await screen.findByText('Max’s changes are taken back.');
  expect([authorsIn(props.board.scene), scopes]).toEqual([['teacher'], ['view']]);

  await press('Undo');
  expect(authorsIn(props.board.scene)).toEqual(['max', 'teacher']);
  expect(scopes).toEqual(['view', 'all']);
});

test('a screen reader moves the scrubber, and a new length gets a new slider', async () => {
  const props = openBoard(
    strokeElement({ authorId: 'max', updatedAt: 1000 }),
    strokeElement({ authorId: 'teacher', updatedAt: 2000 }),
  );
  renderInApp(() => <ReplayPanel {...props} mayReplay />);
  const scrubber = await screen.findByRole('adjustable', { name: 'Position in the replay' });
  fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(scrubber).toHaveAccessibilityValue({ text: /^Step 1 of 2/ });

  const ofEveryone = screen.UNSAFE_getByType(Slider);
  await press(/^Whose work/);
  await press('Max', 'radio');
  expect(screen.UNSAFE_getByType(Slider) === ofEveryone).toBe(false);
});
