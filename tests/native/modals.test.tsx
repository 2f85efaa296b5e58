import { act, fireEvent, screen } from '@testing-library/react-native';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Dialog, MenuButton } from '@/components';
import { confirm } from '@/state/confirm';
import { renderInApp } from './render';

jest.unmock('@/services/device/afterModalCloses');

const waits = Platform.OS === 'ios';
const titles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const press = (name) =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
const finishClosing = async () => act(async () => jest.advanceTimersByTime(1000));

beforeAll(() => void jest.useFakeTimers());
beforeEach(finishClosing);

test('on iOS a menu has gone before its item opens a picker', async () => {
  const onPress = jest.fn();
  renderInApp(() => (
    <MenuButton title="Insert" items={[{ label: 'Photos', icon: Images, onPress }]} />
  ));
  await press(/Insert/);
  await press('Photos');
  expect(titles()).toEqual([]);
  expect(onPress).toHaveBeenCalledTimes(waits ? 0 : 1);
  await finishClosing();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('on Android a dialog starts with the keyboard down, so that it hears it come up', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderInApp(() => <Dialog title="New student" />);
  await finishClosing();
  expect(dismiss).toHaveBeenCalledTimes(waits ? 0 : 1);
});

test('on iOS a dialog waits until the one beside it has gone', async () => {
  renderInApp(function TwoDialogs() {
    const [open, setOpen] = useState(['Chat', 'Password']);
    return open.map((title) => (
      <Dialog key={title} title={title} onClose={() => setOpen(open.slice(1))}>
        {null}
      </Dialog>
    ));
  });
  expect(titles()).toEqual(waits ? ['Chat'] : ['Chat', 'Password']);
  await press('Close');
  expect(titles()).toEqual(waits ? [] : ['Password']);
  await finishClosing();
  expect(titles()).toEqual(['Password']);
});

test('a question shows over a dialog, and on iOS has gone before it is answered', async () => {
  renderInApp(() => (
    <Dialog title="Payment" onClose={() => {}}>
      {null}
    </Dialog>
  ));
  const answered = jest.fn();
  const question = { title: 'Discard it?', message: '', confirmLabel: 'Discard' };
  await act(async () => void confirm(question).then(answered));
  expect(titles()).toEqual(['Payment', 'Discard it?']);
  await press('Discard');
  expect(answered).toHaveBeenCalledTimes(waits ? 0 : 1);
  await finishClosing();
  expect(answered.mock.calls).toEqual([[true]]);
});
