import fc from 'fast-check';
import { moveBy, rubOut, Scene, tombstoneOf, transformElement } from '@/domain/board';
import { History, UNDO_STEPS } from '@/domain/board/history';
import { strokeElement } from '../../support/board';

/** Saves copies with new stamps, as a real board does. */
function setUp(mayChange = () => true) {
  const scene = new Scene();
  let clock = 0;
  const copyOf = ({ data, ...element }) => ({
    ...element,
    data: { ...data, points: data.points.slice() },
    updatedAt: ++clock,
  });
  const save = (elements) => scene.apply(elements.map(copyOf));
  return { scene, save, history: new History({ scene, save, mayChange }) };
}

const looksOf = (elements) => JSON.stringify(elements.map(({ updatedAt, ...element }) => element));

const CHANGES = [
  tombstoneOf,
  (element) => transformElement(element, moveBy(7, 3)),
  (element) => ({ ...element, color: element.color === '#ff0000' ? '#0000ff' : '#ff0000' }),
  (element) => ({ ...element, locked: !element.locked }),
  (element) => ({ ...rubOut(element, { x: 150, y: 200 }, 30), z: element.z + 1 }),
];

const step = fc.record({
  change: fc.nat(CHANGES.length + 1),
  picks: fc.array(fc.nat(), { minLength: 1 }),
});

function edit({ change, picks }, among, authorId) {
  if (among.length === 0 || !CHANGES[change]) return [strokeElement({ authorId })];
  return [...new Set(picks.map((pick) => among[pick % among.length]))].map(CHANGES[change]);
}

test('any run of edits, undos and redos walks through one’s own states and no one else’s', () => {
  const move = fc.tuple(fc.constantFrom('edit', 'edit', 'undo', 'redo', 'theirs'), step);
  fc.assert(
    fc.property(fc.array(move, { maxLength: UNDO_STEPS, size: 'max' }), (moves) => {
      const { scene, save, history } = setUp();
      const by = (author) => scene.all().filter(({ authorId }) => authorId === author);
      const states = [looksOf([])];
      let [at, theirs] = [0, looksOf([])];
      for (const [kind, details] of moves) {
        if (kind === 'edit') {
          history.commit(edit(details, by('me'), 'me'));
          states.splice(++at, Infinity, looksOf(by('me')));
        } else if (kind === 'theirs') {
          save(edit(details, by('them'), 'them'));
          theirs = looksOf(by('them'));
        } else {
          history[kind]();
          at = kind === 'undo' ? Math.max(at - 1, 0) : Math.min(at + 1, states.length - 1);
        }
        expect([looksOf(by('me')), looksOf(by('them'))]).toEqual([states[at], theirs]);
        expect([history.canUndo, history.canRedo]).toEqual([at > 0, at < states.length - 1]);
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});

test('keeps the last 50 steps', () => {
  const { scene, history } = setUp();
  for (let count = 0; count < 60; count++) history.commit([strokeElement()]);
  while (history.canUndo) history.undo();
  expect(scene.size).toBe(10);
});

describe('when someone else has changed the same element since', () => {
  const stroke = strokeElement({ authorId: 'them' });

  function afterMyRecolouring(theirChange) {
    const { scene, save, history } = setUp();
    save([stroke]);
    history.commit([{ ...stroke, color: '#ff0000' }]);
    save([theirChange(scene.get(stroke.id))]);
    history.undo();
    return scene.get(stroke.id);
  }

  test('undo takes back the colour and keeps their move', () => {
    const { color, data } = afterMyRecolouring((mine) => transformElement(mine, moveBy(50, 0)));
    expect([color, data.points[0]]).toEqual([stroke.color, 150]);
  });

  test('undo keeps their later colour', () => {
    expect(afterMyRecolouring((mine) => ({ ...mine, color: '#00ff00' })).color).toBe('#00ff00');
  });

  test('undo does not bring back what they deleted', () => {
    expect(afterMyRecolouring(tombstoneOf)).toBeUndefined();
  });
});

test('undo cannot reach what one may no longer change', () => {
  let allowed = true;
  const { scene, history } = setUp(() => allowed);
  history.commit([strokeElement()]);
  allowed = false;
  history.undo();
  expect(scene.size).toBe(1);
});
