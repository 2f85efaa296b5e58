import { act, fireEvent, screen } from '@testing-library/react-native';
import { MenuButton } from '@/components';
import { showToast } from '@/state/toast';
import { renderInApp } from './render';

test('a toast ends on time, though a dialog opens under it', () => {
  jest.useFakeTimers();
  renderInApp(() => <MenuButton title="Leo" items={[]} />);
  act(() => showToast('Saved'));
  act(() => jest.advanceTimersByTime(3000));
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Saved')).toBeNull();
});
