import fc from 'fast-check';
import { healthOf, joinsMuted, peersInView, videoAudience } from '@/domain/call/peers';
import { signalRowSchema } from '@/domain/call/signalling';
import { isWeakLink, videoQualityFor } from '@/domain/call/videoQuality';

const peer = (uid, more = {}) => ({
  uid,
  isTeacher: false,
  link: 'connected',
  speaking: false,
  spokeAt: 0,
  wantsVideo: true,
  ...more,
});
const students = (count) => Array.from({ length: count }, (_, index) => peer(`s${index}`));
const teacher = peer('teacher', { isTeacher: true });

test('in a class of twenty, the teacher and whoever speaks keep a tile', () => {
  const others = [
    ...students(16),
    peer('spoke', { spokeAt: 5 }),
    peer('speaks', { speaking: true }),
    teacher,
  ];
  const inView = peersInView(others).map(({ uid }) => uid);
  expect(inView).toEqual(['teacher', 's0', 's1', 's2', 's3', 'spoke', 'speaks']);
});

test('video goes to at most seven people, each of whom shows our tile', () => {
  const others = [
    peer('away', { wantsVideo: false }),
    peer('cut off', { link: 'noRoute' }),
    ...students(16),
    teacher,
  ];
  expect(videoAudience(others)).toEqual(['teacher', 's0', 's1', 's2', 's3', 's4', 's5']);
});

test('each stream gets less as the call grows, and the ninth person joins muted', () => {
  expect([2, 4, 8].map((people) => videoQualityFor(people).maxBitrate)).toEqual([
    600_000, 250_000, 150_000,
  ]);
  expect([joinsMuted(false, 7), joinsMuted(false, 8), joinsMuted(true, 19)]).toEqual([
    false,
    true,
    false,
  ]);
});

test.each([
  [true, [], 'alone'],
  [true, ['connecting'], 'connecting'],
  [true, ['reconnecting'], 'reconnecting'],
  [true, ['noRoute'], 'noRoute'],
  [true, ['connecting', 'connected'], 'connected'],
  [true, ['connected', 'noRoute'], 'partly'],
  [false, ['connected'], 'reconnecting'],
  [false, [], 'reconnecting'],
])('online %s with links %j is %s', (online, links, health) => {
  expect(
    healthOf(
      online,
      links.map((link) => peer(link, { link })),
    ),
  ).toBe(health);
});

test('a link is weak only when it stays lossy or narrow', () => {
  const good = { loss: 0, capacity: 900_000 };
  const lossy = { ...good, loss: 0.3 };
  const narrow = { ...good, capacity: 40_000 };
  expect(isWeakLink([lossy, lossy, lossy])).toBe(true);
  expect(isWeakLink([narrow, narrow, narrow])).toBe(true);
  expect(isWeakLink([narrow, narrow, { ...good, capacity: 55_000 }])).toBe(false);
  expect(isWeakLink([lossy, good, lossy])).toBe(false);
  expect(isWeakLink([lossy])).toBe(false);
});

test('a malformed signal is skipped, and does not end the listener', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (body) => {
      expect(signalRowSchema.parse({ from: 'leo', body }).body).toBeNull();
    }),
    { seed: 5 },
  );
});
