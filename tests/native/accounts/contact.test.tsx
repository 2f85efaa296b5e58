import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newContact } from '@/domain/people/family';
import { ContactDialog } from '@/features/people/components/ContactDialog';
import { liveTables, MARIA } from '../lessons/support';
import { press } from '../press';
import { renderInApp } from '../render';

test('renaming a student does not put back the package that the form opened with', async () => {
  const call = jest.fn(async () => null);
  const leo = { id: 'leo', kind: 'student', practiceId: 'practice' };
  const draft = newContact(MARIA.staff.practice, {
    ...leo,
    name: 'Leo',
    packageId: 'lastYear',
    teacherIds: ['maria'],
  });
  renderInApp(() => <ContactDialog draft={draft} onDraft={() => {}} />, {
    services: { database: liveTables({}), server: { call } },
    session: MARIA,
  });

  fireEvent.changeText(await screen.findByDisplayValue('Leo'), 'Leon');
  await press('Save');

  await waitFor(() => expect(call).toHaveBeenCalled());
  expect(call.mock.calls[0][1]).toEqual({ ...leo, name: 'Leon', newParent: null });
});
