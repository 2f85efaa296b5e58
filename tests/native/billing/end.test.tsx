import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { EndLessonDialog } from '@/features/billing';
import { press } from '../press';
import { renderInApp } from '../render';

const at = (time) => new Date(`2027-03-09T${time}Z`);
const lesson = {
  id: 'maths',
  practiceId: 'practice',
  kind: 'lesson',
  state: 'live',
  studentIds: ['leo', 'mia'],
  viewerIds: [],
  plannedMinutes: 60,
  startAt: at('18:00'),
  startedAt: at('18:00'),
};
const quote = {
  startedAt: at('18:00'),
  now: at('21:00'),
  together: { startedAt: at('18:05'), endedAt: at('18:50') },
  students: [
    { id: 'leo', name: 'Leo', rate: { basis: 'hourly', rateMinor: 4000, currency: 'EUR' } },
    { id: 'mia', name: 'Mia', rate: { basis: 'per_lesson', rateMinor: 2500, currency: 'GBP' } },
  ],
};
const session = {
  status: 'account',
  uid: 'ana',
  profile: { role: 'teacher', timezone: 'UTC' },
  staff: { practice: { id: 'practice', plan: 'free' }, member: { id: 'ana', role: 'admin' } },
};

function openEnd(replies, ended = lesson) {
  const onClose = jest.fn();
  const answers = { quoteLesson: async () => quote, ...replies };
  const services = {
    server: { call: ({ name }, input) => answers[name](input) },
    database: {
      watchList(_, observer) {
        observer.next({ data: [], fromCache: false });
        return () => {};
      },
    },
  };
  renderInApp(() => <EndLessonDialog lesson={ended} onClose={onClose} />, { services, session });
  return onClose;
}

test('after an overrun End offers the time together, and commits what it showed', async () => {
  const endLesson = jest.fn(async () => ({ alreadyEnded: false }));
  const onClose = openEnd({ endLesson });

  expect(await screen.findByText('End and charge €30.00 + £25.00')).toBeTruthy();
  fireEvent.press(screen.getAllByRole('radio', { name: 'Absent, waived' })[1]);
  await press('End and charge €30.00');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(endLesson.mock.calls).toEqual([
    [
      {
        lessonId: 'maths',
        ...quote.together,
        outcome: 'ended',
        attendance: { mia: 'absentWaived' },
      },
    ],
  ]);
});

test('a meeting with no students takes only notes, since a summary is kept for a student', async () => {
  const meeting = { ...lesson, kind: 'meeting', studentIds: [] };
  openEnd({ quoteLesson: async () => ({ ...quote, students: [] }) }, meeting);

  expect(await screen.findByLabelText(/notes/i)).toBeTruthy();
  expect(screen.queryAllByLabelText(/summary|homework/i)).toHaveLength(0);
});

test('homework can be set with no due date, although the pickers cannot be emptied', async () => {
  const saveWrapUp = jest.fn();
  openEnd({ endLesson: async () => ({ alreadyEnded: false }), saveWrapUp });

  fireEvent.changeText(await screen.findByLabelText('Homework'), 'Page 12');
  await press('Remove the date');
  await press(/^End and charge/);

  await waitFor(() => expect(saveWrapUp).toHaveBeenCalled());
  expect(saveWrapUp.mock.calls[0][0]).toMatchObject({ homework: 'Page 12', dueDate: '' });
});

test('a wrap-up that fails is kept and retried without ending the lesson again', async () => {
  const endLesson = jest.fn(async () => ({ alreadyEnded: false }));
  const saveWrapUp = jest.fn().mockRejectedValueOnce(new AppError('offline'));
  const onClose = openEnd({ endLesson, saveWrapUp });

  fireEvent.changeText(await screen.findByLabelText(/summary/i), 'Fractions');
  await press(/^End and charge/);
  expect(await screen.findByText(/can’t be reached/)).toBeTruthy();
  await press('Save wrap-up');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(endLesson).toHaveBeenCalledTimes(1);
  expect(saveWrapUp).toHaveBeenLastCalledWith(expect.objectContaining({ summary: 'Fractions' }));
});
