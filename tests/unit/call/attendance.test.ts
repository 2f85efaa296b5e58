import { timeTogether } from '@/domain/call/attendance';
import { emptyDeadline, endingWhenLeft } from '@/domain/call/liveLesson';
import { MINUTE_MS } from '@/domain/time';

const at = (minutes) => new Date(Date.UTC(2027, 2, 9, 17) + minutes * MINUTE_MS);
const between = (from, to) => ({ from: at(from), to: at(to) });
const run = (uid, from, to, more = {}) => ({
  uid,
  ...between(from, to),
  peerIds: [],
  left: false,
  ...more,
});
const together = (...runs) => timeTogether(runs, 'teacher', between(0, 120));

describe('attendance', () => {
  test('together runs from the first meeting to the last, across a drop-out', () => {
    expect(together(run('teacher', 0, 60), run('leo', 5, 20), run('leo', 30, 45))).toEqual(
      between(5, 45),
    );
  });

  test('students who stay on without the teacher are not together with them', () => {
    const runs = [run('teacher', 0, 30), run('leo', 0, 50), run('ana', 0, 50)];
    expect(together(...runs)).toEqual(between(0, 30));
  });

  test('people who miss each other never met', () => {
    expect(together(run('teacher', 0, 10), run('leo', 12, 20))).toBeNull();
  });

  test('a call before the lesson started does not count', () => {
    expect(together(run('teacher', -20, 40), run('ana', -20, -5), run('leo', -1, 40))).toEqual(
      between(0, 40),
    );
  });

  test('a connected peer vouches for someone whose timers were paused', () => {
    const runs = [run('leo', 0, 5), run('teacher', 1, 45, { peerIds: ['leo'] })];
    expect(together(...runs)).toEqual(between(1, 45));
  });

  test('nobody can be vouched for who never joined, or after they hung up', () => {
    const claim = run('leo', 1, 80, { peerIds: ['teacher', 'ana'] });
    expect(together(run('teacher', 0, 45, { left: true }), claim)).toEqual(between(1, 45));
  });
});

describe('a lesson that everyone left', () => {
  test('may be ended ten minutes after its start or its last heartbeat', () => {
    expect(emptyDeadline(at(0))).toEqual(at(10));
    expect(emptyDeadline(at(0), at(-500))).toEqual(at(10));
    expect(emptyDeadline(at(0), at(45))).toEqual(at(55));
  });

  test.each([
    [between(3, 45), 45, 'leftCall'],
    [between(3, 90), 90, 'leftCall'],
    [between(3, 91), 60, 'overran'],
    [null, 0, 'neverMet'],
  ])('together %j ends at minute %i as %s', (met, minute, outcome) => {
    expect(endingWhenLeft(at(0), 60, met)).toEqual({
      startedAt: at(0),
      endedAt: at(minute),
      outcome,
    });
  });
});
