import fc from 'fast-check';
import { differences } from '@/domain/differences';
import { withChanges } from '@/domain/lessons/changes';
import { bookingSchema } from '@/domain/lessons/contracts';
import { startsOf } from '@/domain/lessons/series';
import { daysRange, instantAt, wallClockOf } from '@/domain/time';
import { sampleLesson } from '../../support/sampleLesson';

const MADRID = 'Europe/Madrid';
const shown = (moment, zone = 'UTC') => Object.values(wallClockOf(moment, zone)).join('T');
const monthAndOn = (moments, zone?) => moments.map((moment) => shown(moment, zone).slice(5));

describe('a series', () => {
  test.each([
    {
      booking: { timezone: MADRID, date: '2027-03-09', time: '18:00', until: '2027-03-30' },
      utc: ['03-09T17:00', '03-16T17:00', '03-23T17:00', '03-30T16:00'],
      viewer: 'America/New_York',
      seen: ['03-09T12:00', '03-16T13:00', '03-23T13:00', '03-30T12:00'],
    },
    {
      booking: {
        timezone: 'America/Los_Angeles',
        date: '2027-10-22',
        time: '16:30',
        until: '2027-11-12',
      },
      utc: ['10-22T23:30', '10-29T23:30', '11-05T23:30', '11-13T00:30'],
      viewer: 'Europe/London',
      seen: ['10-23T00:30', '10-30T00:30', '11-05T23:30', '11-13T00:30'],
    },
    {
      booking: {
        timezone: 'Australia/Sydney',
        date: '2027-03-22',
        time: '08:00',
        until: '2027-04-12',
      },
      utc: ['03-21T21:00', '03-28T21:00', '04-04T22:00', '04-11T22:00'],
      viewer: 'Asia/Kathmandu',
      seen: ['03-22T02:45', '03-29T02:45', '04-05T03:45', '04-12T03:45'],
    },
  ])('keeps its local time across a clock change in $booking.timezone', (each) => {
    const repeat = { every: 'week', until: each.booking.until, holidays: [] };
    const starts = startsOf({ ...each.booking, repeat });
    expect(starts.map((start) => start.toISOString().slice(5, 16))).toEqual(each.utc);
    expect(monthAndOn(starts, each.viewer)).toEqual(each.seen);
  });

  test('skips both ends of a holiday, and a fortnightly one keeps its rhythm after it', () => {
    const holidays = [{ from: '2027-01-19', to: '2027-02-02' }];
    const repeat = { every: 'fortnight', until: '2027-03-05', holidays };
    const starts = startsOf({ date: '2027-01-05', time: '10:00', timezone: 'UTC', repeat });
    expect(monthAndOn(starts)).toEqual(['01-05T10:00', '02-16T10:00', '03-02T10:00']);
  });

  test('moves as a whole to one weekday and local time, a lesson that had strayed included', () => {
    const series = [
      sampleLesson('2027-03-16T17:00Z', { seriesDate: '2027-03-16' }),
      sampleLesson('2027-03-24T09:00Z', { seriesDate: '2027-03-23' }),
      sampleLesson('2027-03-30T16:00Z', { seriesDate: '2027-03-30' }),
    ];
    const startAt = instantAt({ date: '2027-03-18', time: '19:00' }, MADRID);
    const moved = series.map((lesson) => withChanges(lesson, { startAt }, series[0]).startAt);
    expect(monthAndOn(moved, MADRID)).toEqual(['03-18T19:00', '03-25T19:00', '04-01T19:00']);
  });

  test('is sent only the fields that were edited', () => {
    const lesson = sampleLesson('2027-03-16T17:00Z');
    const edited = { title: 'Physics', startAt: new Date(lesson.startAt), studentIds: ['leo'] };
    expect(differences(lesson, edited)).toEqual({ title: 'Physics' });
  });
});

describe('wall clocks', () => {
  test('a skipped time runs on by an hour, and a repeated one means its first occurrence', () => {
    const at = (date, time, zone) => shown(instantAt({ date, time }, zone));
    expect(at('2027-03-28', '02:30', MADRID)).toBe('2027-03-28T01:30');
    expect(at('2027-10-31', '02:30', MADRID)).toBe('2027-10-31T00:30');
    expect(at('2027-03-14', '02:30', 'America/New_York')).toBe('2027-03-14T07:30');
    expect(at('2027-11-07', '01:30', 'America/New_York')).toBe('2027-11-07T05:30');
  });

  test('any time that a clock shows is found again', () => {
    const zones = [MADRID, 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
    const in2027 = fc.date({ min: new Date('2027'), max: new Date('2028'), noInvalidDate: true });
    const roundTrips = (moment, zone) =>
      shown(instantAt(wallClockOf(moment, zone), zone), zone) === shown(moment, zone);
    fc.assert(fc.property(in2027, fc.constantFrom(...zones), roundTrips), {
      seed: 1,
      numRuns: 1000,
    });
  });

  test('days and months are cut at local midnight', () => {
    const cut = (range) => monthAndOn([range.from, range.to]);
    expect(cut(daysRange('2027-03-28', '2027-03-28', MADRID))).toEqual([
      '03-27T23:00',
      '03-28T22:00',
    ]);
    expect(cut(daysRange('2027-12-01', '2027-12-31', 'Asia/Kathmandu'))).toEqual([
      '11-30T18:15',
      '12-31T18:15',
    ]);
  });
});

test.each([
  [{ studentIds: [] }, 'studentRequired'],
  [{ studentIds: Array.from({ length: 20 }, (_, n) => `s${n}`) }, 'tooManyStudents'],
  [{ plannedMinutes: 'an hour' }, 'invalidDuration'],
  [{ plannedMinutes: '' }, 'invalidDuration'],
  [{ plannedMinutes: 481 }, 'invalidDuration'],
  [{ date: '0202-03-09' }, 'invalidDate'],
  [{ date: '2027-02-30' }, 'invalidDate'],
  [{ repeat: { every: 'week', until: '2027-03-08' } }, 'endsBeforeStart'],
  [{ repeat: { every: 'week', until: '2029-03-09' } }, 'seriesTooLong'],
  [{ plannedMinutes: ' 45 ', kind: 'meeting', studentIds: [] }, undefined],
])('a booking with %j is answered with %s', (fields, fault) => {
  const sound = { ...sampleLesson(new Date()), date: '2027-03-09', time: '18:00' };
  expect(bookingSchema.safeParse({ ...sound, ...fields }).error?.issues[0].message).toBe(fault);
});
