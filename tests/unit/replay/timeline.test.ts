import fc from 'fast-check';
import { moveBy, Scene, tombstoneOf, transformElement } from '@/domain/board';
import { Playback } from '@/domain/replay/playback';
import { Timeline } from '@/domain/replay/timeline';
import { liveElementsOf, mergeEdits } from '@/domain/sync/merge';
import { strokeElement } from '../../support/board';

const looks = (scene) => scene.all().map(({ updatedAt: _, ...element }) => element);
const looksOf = (...elements) => looks(new Scene(elements));
const moved = (element) => transformElement(element, moveBy(40, 0));
const rubbed = (stroke) => ({ ...stroke, data: { ...stroke.data, hidden: [0.5, 1] } });
const strokeBy = (authorId) => strokeElement({ authorId });

function createLog() {
  const edits = [];
  const live = () => new Scene(liveElementsOf(mergeEdits(edits)));
  function write(writerId, ...elements) {
    const at = (edits.length + 1) * 1000;
    edits.push({
      id: `edit-${at}`,
      writerId,
      at,
      elements: elements.map((element) => ({ ...element, updatedAt: at })),
    });
  }
  /** Takes back the steps from `position` on, and returns the way to undo that. */
  function rewind(position, writerId) {
    const timeline = new Timeline(edits);
    const scene = live();
    const changes = timeline.changesFor({ from: timeline.steps[position], writerId }, scene);
    write('teacher', ...changes);
    return () =>
      write('teacher', ...changes.map((element) => scene.get(element.id) ?? tombstoneOf(element)));
  }
  return { edits, live, write, rewind };
}

test('rewinding one person leaves everyone else’s work, and their own from before', () => {
  const { write, rewind, live } = createLog();
  const [erased, shifted, later] = ['teacher', 'teacher', 'teacher'].map(strokeBy);
  const [answer, scribble] = ['guest', 'guest'].map(strokeBy);
  write('teacher', erased, shifted);
  write('guest', answer);
  write('guest', scribble, tombstoneOf(erased), moved(shifted), tombstoneOf(answer));
  write('teacher', later, rubbed(scribble));

  rewind(2, 'guest');
  expect(looks(live())).toEqual(looksOf(erased, shifted, later, answer));
});

test('a teacher’s change to a stroke that the guest had spoilt is kept, without the damage', () => {
  const { write, rewind, live } = createLog();
  const stroke = strokeBy('teacher');
  write('teacher', stroke);
  write('guest', rubbed(stroke));
  write('teacher', { ...moved(rubbed(stroke)), color: '#ff0000' });

  rewind(1, 'guest');
  expect(looks(live())).toEqual(looksOf({ ...moved(stroke), color: '#ff0000' }));
});

test('a rewind that was undone can be made again', () => {
  const { write, rewind, live } = createLog();
  const [one, other] = ['teacher', 'teacher'].map(strokeBy);
  write('teacher', one, other);
  write('guest', tombstoneOf(one), moved(other), strokeBy('guest'));
  const spoilt = looks(live());

  rewind(1, 'guest')();
  expect(looks(live())).toEqual(spoilt);
  rewind(1, 'guest');
  expect(looks(live())).toEqual(looksOf(one, other));
});

test('the board as it stood includes what was drawn offline by then, and nothing later', () => {
  const { edits, write } = createLog();
  const [inLesson, offline] = ['teacher', 'student'].map(strokeBy);
  write('teacher', inLesson);
  write('teacher', tombstoneOf(inLesson), strokeBy('teacher'));
  edits.push({
    id: 'late',
    writerId: 'student',
    at: 9000,
    elements: [{ ...offline, updatedAt: 1200 }],
  });

  expect(looks(new Playback(new Timeline(edits, 1500), null, 0).scene)).toEqual(
    looksOf(inLesson, offline),
  );
});

const action = fc.record({
  writerId: fc.constantFrom('teacher', 'ana', 'ben'),
  change: fc.constantFrom(null, null, moved, rubbed, tombstoneOf),
  target: fc.nat(),
});

function lessonOf(actions) {
  const log = createLog();
  const moments = [[]];
  for (const { writerId, change, target } of actions) {
    const all = log.live().all();
    log.write(
      writerId,
      change && all.length > 0 ? change(all[target % all.length]) : strokeBy(writerId),
    );
    moments.push(looks(log.live()));
  }
  return { ...log, moments };
}

const lessons = fc.array(action, { minLength: 1, maxLength: 30, size: 'max' });
const seeks = fc.array(fc.nat(), { minLength: 1 });

test('any run of seeks shows the board as it was, and restoring makes it so', () =>
  fc.assert(
    fc.property(lessons, seeks, (actions, positions) => {
      const { edits, moments, rewind, live } = lessonOf(actions);
      const playback = new Playback(new Timeline([...edits].reverse()), null, 0);
      for (const position of positions) {
        playback.seek(position % actions.length);
        expect(looks(playback.scene)).toEqual(moments[playback.position]);
      }
      rewind(playback.position, null);
      expect(looks(live())).toEqual(moments[playback.position]);
    }),
    { seed: 10, numRuns: 60 },
  ));

test('following one person shows exactly what rewinding them would leave', () =>
  fc.assert(
    fc.property(lessons, seeks, (actions, positions) => {
      const { edits, rewind, live } = lessonOf([...actions, { writerId: 'ana' }]);
      const timeline = new Timeline(edits);
      const playback = new Playback(timeline, 'ana', 0);
      positions.forEach((position) => playback.seek(position % playback.steps.length));
      rewind(timeline.steps.indexOf(playback.rewind.from), 'ana');
      expect(looks(live())).toEqual(looks(playback.scene));
    }),
    { seed: 11, numRuns: 60 },
  ));
