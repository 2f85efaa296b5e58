import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dateOf } from '@/domain/time';
import CalendarScreen from '@/features/calendar/screens/CalendarScreen';
import HomeScreen from '@/features/home/screens/HomeScreen';
import EditLessonScreen from '@/features/lessons/screens/EditLessonScreen';
import LessonScreen from '@/features/lessons/screens/LessonScreen';
import ScheduleLessonScreen from '@/features/lessons/screens/ScheduleLessonScreen';
import { sampleLesson } from '../../support/sampleLesson';
import { renderInApp } from '../render';
import { liveTables, MARIA } from './support';

const todayAt = (time) => new Date(`${dateOf(new Date(), 'UTC')}T${time}Z`);
const leo = {
  id: 'leo',
  name: 'Leo',
  kind: 'student',
  practiceId: 'practice',
  teacherIds: ['maria'],
  viewerIds: [],
};
const find = (name) => screen.findByRole('button', { name });

function show(Screen, fields = {}) {
  const lesson = sampleLesson(todayAt('10:00'), { id: 'maths', ...fields });
  const call = jest.fn(() => new Promise(() => {}));
  const services = {
    database: liveTables({ lessons: [lesson], contacts: [leo] }),
    server: { call },
    boards: { onDevice: async () => [] },
  };
  renderInApp(Screen, { services, session: MARIA, params: { lessonId: lesson.id } });
  return (input) => waitFor(() => expect(call).toHaveBeenCalledWith(expect.anything(), input));
}

test('a finger that holds a lesson can drag it to another hour', async () => {
  const expectSent = show(CalendarScreen);
  fireEvent(await find(/^Schedule on/), 'layout', { nativeEvent: { layout: { width: 300 } } });
  const block = await find(/^Leo · Maths/);
  let holder = block;
  while (!holder.props.onMoveShouldSetResponderCapture) holder = holder.parent;
  const touch = (handler, pageY) => holder.props[handler]({ nativeEvent: { pageX: 0, pageY } });

  touch('onStartShouldSetResponderCapture', 100);
  expect(touch('onMoveShouldSetResponderCapture', 130)).toBe(false);
  fireEvent(block, 'longPress');
  expect(touch('onMoveShouldSetResponderCapture', 130)).toBe(true);
  act(() => touch('onResponderRelease', 230));

  fireEvent.press(await find('Move'));
  await expectSent({ lessonId: 'maths', following: false, changes: { startAt: todayAt('11:30') } });
});

test('Schedule Lesson wants a student before it books', async () => {
  const expectSent = show(ScheduleLessonScreen);
  fireEvent.press(await find('Schedule'));
  await screen.findByText('Choose a student, or add a new one.');

  fireEvent.press(await find(/^Students:/));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Leo' }));
  fireEvent.press(await find('Done'));
  fireEvent.press(await find('Schedule'));
  await expectSent(
    expect.objectContaining({ studentIds: ['leo'], plannedMinutes: 60, packageId: null }),
  );
});

test('an edit sends only what was changed', async () => {
  const expectSent = show(EditLessonScreen);
  fireEvent.changeText(await screen.findByDisplayValue('60'), '45');
  fireEvent.press(await find('Save'));
  await expectSent({ lessonId: 'maths', following: false, changes: { plannedMinutes: 45 } });
});

test('Lesson Detail asks before it cancels', async () => {
  const expectSent = show(LessonScreen);
  fireEvent.press(await find('Cancel lesson'));
  await screen.findByText('Cancel “Maths”?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel lesson' }).at(-1));
  await expectSent({ practiceId: 'practice', lessonIds: ['maths'] });
});

test('Start asks first when the lesson is days away', async () => {
  const expectSent = show(LessonScreen, { startAt: new Date('2100-01-01') });
  fireEvent.press(await find('Start'));
  await screen.findByText('Start “Maths” now?');
  fireEvent.press(await find('Start now'));
  await expectSent({ lessonId: 'maths' });
});

test('a lesson of another practice offers the switch, and no blank wrap-up to save', async () => {
  const expectSent = show(LessonScreen, { practiceId: 'centre', state: 'completed' });
  await screen.findByText('Leo');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toEqual([]));
  expect(screen.queryByText('Wrap-up')).toBeNull();

  fireEvent.press(await find('Switch practice'));
  await expectSent({ practiceId: 'centre' });
});

test('Home lists a past lesson that was never started', async () => {
  show(HomeScreen, { startAt: new Date('2020-01-01') });
  expect(await screen.findByText('Never started')).toBeTruthy();
  expect(await find('Log as taught')).toBeTruthy();
});

test('Home keeps a lesson that was missed earlier today under Today', async () => {
  show(HomeScreen, { startAt: todayAt('00:00'), plannedMinutes: 0 });
  expect(await screen.findByText('Maths · Not started')).toBeTruthy();
  expect(await find('Log as taught')).toBeTruthy();
  expect(screen.queryByText('Never started')).toBeNull();
});

test('Home shows a lesson that the sweep flagged, until it is checked', async () => {
  const expectSent = show(HomeScreen, { state: 'completed', flag: 'neverMet' });
  await screen.findByText(/^Nobody met in the call/);
  fireEvent.press(await find('Mark as checked'));
  await expectSent({ lessonId: 'maths' });
});
