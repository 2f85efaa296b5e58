import fc from 'fast-check';
import { lessonCodeExpiry, typedCode } from '@/domain/sharing/inviteCode';
import { hasRoomFor } from '@/domain/sharing/seats';

test.each([
  'ABCD2345',
  ' abcd-2345 ',
  'ab cd 23 45',
  'ABCD–2345\n',
  'ＡＢＣＤ２３４５',
  'https://app.example/join/abcd2345?from=mail',
  'Join “Fractions” on Chalkhour with the code ABCD 2345, or open https://app.example/join/ABCD2345',
])('%j is read as its code', (typed) => {
  expect(typedCode.parse(typed)).toBe('ABCD2345');
});

test.each(['ABCD234', 'ABCD23456', 'ABCD234O', 'ABCD2341', '../boards'])(
  '%j is no code',
  (typed) => {
    expect(typedCode.safeParse(typed).error.issues[0].message).toBe('codeMalformed');
  },
);

test('whatever is typed, only a well-formed code gets through', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.webUrl(),
    fc.stringMatching(/^[\w /-]{8,10}$/),
  );
  const isSafe = (text) => /^[A-HJ-NP-Z2-9]{8}$|^undefined$/.test(typedCode.safeParse(text).data);
  fc.assert(fc.property(typed, isSafe), { seed: 8, numRuns: 300 });
});

test('a lesson’s code lasts until an hour after its end, and for as long as it is live', () => {
  const at = (time) => new Date(`2030-01-01T${time}Z`);
  const lesson = { state: 'scheduled', startAt: at('10:00'), plannedMinutes: 45, endedAt: null };
  const expiry = (fields) => lessonCodeExpiry({ ...lesson, ...fields }, at('15:00'));
  expect(expiry({})).toEqual(at('11:45'));
  expect(expiry({ state: 'live' })).toEqual(at('16:00'));
  expect(expiry({ state: 'completed', endedAt: at('10:20') })).toEqual(at('11:20'));
});

test('a board seats 20, and keeps one seat for its teacher', () => {
  const guests = (count) =>
    Object.fromEntries(Array.from({ length: count }, (_, i) => [i, { role: 'guest' }]));
  const teacher = { tutor: { role: 'teacher' } };
  expect(hasRoomFor({ ...teacher, ...guests(18) }, 'new', 'guest')).toBe(true);
  expect(hasRoomFor({ ...teacher, ...guests(19) }, 'new', 'guest')).toBe(false);
  expect(hasRoomFor({ ...teacher, ...guests(19) }, '3', 'guest')).toBe(true);
  expect(hasRoomFor(guests(19), 'new', 'guest')).toBe(false);
  expect(hasRoomFor(guests(19), 'tutor', 'teacher')).toBe(true);
});
