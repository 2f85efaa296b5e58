import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as z from 'zod';
import { FormDialog, FormText, useSchemaForm } from '@/components';
import { DateTimeField } from '@/design-system';
import { AppError } from '@/domain/errors';
import { emailAddress } from '@/domain/fields';
import { renderInApp } from './render';

function renderEmailForm(save, onClose = () => {}) {
  renderInApp(function EmailForm() {
    const form = useSchemaForm(z.object({ email: emailAddress }), { email: '' }, save);
    return (
      <FormDialog title="Invite" form={form} onClose={onClose}>
        <FormText form={form} name="email" label="E-mail" />
      </FormDialog>
    );
  });
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('E-mail'), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a form words its schema’s complaint beside the field', async () => {
  const save = jest.fn();
  renderEmailForm(save);
  type('nobody');
  press('Save');
  expect(await screen.findByText(/such as name@example.com/)).toBeTruthy();
  expect(save).not.toHaveBeenCalled();
});

test('a double tap saves the tidied values once', async () => {
  const save = jest.fn();
  renderEmailForm(save);
  type('  Ana@Example.com ');
  press('Save');
  press('Save');
  await waitFor(() => expect(save.mock.calls).toEqual([[{ email: 'ana@example.com' }]]));
});

test('a failed save is shown, and closing asks before losing what was typed', async () => {
  const onClose = jest.fn();
  renderEmailForm(() => Promise.reject(new AppError('offline')), onClose);
  type('ana@example.com');
  press('Save');
  expect(await screen.findByText(/can’t be reached/)).toBeTruthy();
  press('Close');
  expect(await screen.findByText('Discard your changes?')).toBeTruthy();
  expect(onClose).not.toHaveBeenCalled();
  press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('the time picker deals in wall-clock time, whatever the phone’s zone', () => {
  const onChange = jest.fn();
  renderInApp(() => <DateTimeField mode="time" label="Start" value="18:00" onChange={onChange} />);
  if (Platform.OS === 'android') press(/^Start/);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T18:00Z') });
  picker.onValueChange({}, new Date('2000-01-01T02:30Z'));
  expect(onChange).toHaveBeenCalledWith('02:30');
});

test('a screen reader hears which date a picker is for', () => {
  renderInApp(() => <DateTimeField mode="date" label="Due date" value="2027-03-09" />);
  expect(
    Platform.OS === 'android'
      ? screen.getByRole('button', { name: /^Due date: .*2027/ })
      : screen.getByText('Due date', { includeHiddenElements: false }),
  ).toBeOnTheScreen();
});

test('an empty date starts from the phone’s today, when that is not UTC’s', () => {
  const clock = [
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-09T19:00-08:00')),
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(8 * 60),
  ];
  const onChange = jest.fn();
  renderInApp(() => <DateTimeField mode="date" label="Due date" value="" onChange={onChange} />);
  clock.forEach((spy) => spy.mockRestore());
  press(/^Due date/);
  if (Platform.OS === 'android') {
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, value);
  }
  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});
