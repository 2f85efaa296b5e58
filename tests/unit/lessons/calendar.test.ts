import { clashesWith } from '@/domain/lessons/clashes';
import { draggedStart, sideBySide, stretchesByDay } from '@/domain/lessons/dayLayout';
import { newsFor } from '@/domain/lessons/news';
import { stepPeriod, weeksOf } from '@/domain/lessons/period';
import { remindersFor } from '@/domain/lessons/reminders';
import { DAY_MS } from '@/domain/time';
import { sampleLesson } from '../../support/sampleLesson';

const at = (time, fields?) => sampleLesson(`2027-03-09T${time}Z`, fields);

describe('the grid', () => {
  test('puts overlapping lessons side by side, and gives the next one the full width', () => {
    const lessons = [at('10:00', { plannedMinutes: 120 }), at('10:00'), at('11:00'), at('12:00')];
    const placed = sideBySide(stretchesByDay(lessons, 'UTC').get('2027-03-09'));
    expect(placed.map(({ lane, lanes }) => `${lane}/${lanes}`)).toEqual([
      '0/2',
      '1/2',
      '1/2',
      '0/1',
    ]);
  });

  test('shows a lesson that passes the viewer’s midnight on both days', () => {
    const days = stretchesByDay([at('22:30')], 'Europe/Madrid');
    expect(days.get('2027-03-09')).toMatchObject([{ from: 1410, to: 1440 }]);
    expect(days.get('2027-03-10')).toMatchObject([{ from: 0, to: 30 }]);
  });

  test('drops a dragged lesson at the hour shown, on the day of a clock change too', () => {
    const saturdayAtTen = sampleLesson('2027-03-27T09:00Z');
    expect(draggedStart(saturdayAtTen, 1, 30, 'Europe/Madrid')).toEqual(
      new Date('2027-03-28T08:30Z'),
    );
  });

  test('covers a month in whole weeks, and steps over short months', () => {
    expect(weeksOf({ view: 'month', date: '2027-02-10' }, 1)).toHaveLength(4);
    expect(weeksOf({ view: 'month', date: '2027-05-10' }, 1)).toHaveLength(6);
    expect(weeksOf({ view: 'week', date: '2027-01-02' }, 0)).toEqual(['2026-12-27']);
    expect(stepPeriod({ view: 'month', date: '2027-01-31' }, 1).date).toBe('2027-02-01');
  });
});

test('a clash is an overlap with a lesson that is going ahead', () => {
  const overlapping = at('10:59');
  const others = [at('09:00'), overlapping, at('11:00'), at('10:00', { state: 'cancelled' })];
  expect(clashesWith([at('10:00')], others)).toEqual([overlapping]);
});

describe('reminders', () => {
  const now = new Date('2027-03-09T10:00Z');

  test('come 15 minutes before the lessons that are still scheduled', () => {
    const lessons = [at('12:00'), at('10:10'), at('11:00', { state: 'cancelled' })];
    expect(remindersFor(lessons, now).map((one) => one.at)).toEqual([
      new Date('2027-03-09T11:45Z'),
    ]);
  });

  test('stay under the 64 that iOS keeps, and are the soonest', () => {
    const days = Array.from({ length: 200 }, (_, day) => 200 - day);
    const lessons = days.map((day) => sampleLesson(new Date(now.getTime() + day * DAY_MS)));
    const reminded = remindersFor(lessons, now).map(({ lesson }) => lesson);
    expect(reminded).toEqual(lessons.slice(-60).reverse());
  });
});

test.each([
  ['a new time', { startAt: new Date('2027-03-10T12:00Z') }, 'moved'],
  ['a new length', { plannedMinutes: 90 }, 'moved'],
  ['a cover teacher', { teacherId: 'priya' }, 'covered'],
  ['a cancellation', { state: 'cancelled' }, 'cancelled'],
  ['their child being taken out', { studentIds: ['mia'] }, 'cancelled'],
  ['a new classmate', { studentIds: ['leo', 'mia'] }, null],
  ['a new title', { title: 'Algebra' }, null],
])('what a family hears of %s, unless the lesson is past', (_, change, news) => {
  const before = at('12:00');
  const update = { before, after: { ...before, ...change } };
  expect(newsFor(['leo'], update, new Date('2027-03-01'))).toBe(news);
  expect(newsFor(['leo'], update, new Date('2027-04-01'))).toBeNull();
});
