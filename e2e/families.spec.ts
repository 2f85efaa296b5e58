import { DAY_MS } from '@/domain/time';
import { saveWrapUp } from '@/domain/wrapUp/contracts';
import { createPerson } from '../dev/node/client';
import { addPackage, teachLesson } from '../tests/support/billing';
import { bookLesson } from '../tests/support/lessons';
import { addStudent, mailedLink, newAddress } from '../tests/support/people';
import { boardReady } from './support/board';
import { PHONE } from './support/devices';
import { button, choose, expect, shown, test } from './support/test';

const tomorrow = () => new Date(Date.now() + DAY_MS);

async function acceptInvitation(device, email) {
  const { path } = await mailedLink(email, /Maya Lindqvist invited you/);
  const page = await device({ path, viewport: PHONE });
  await button(page, 'Accept invitation').click();
  await button(page, 'Not now').click();
  return page;
}

test('accounts: a parent accepts an invitation and sees their family, and no tutor’s screen', async ({
  device,
}) => {
  const teacher = await createPerson('teacher', { name: 'Maya Lindqvist' });
  await addPackage(teacher, { name: 'GCSE', amountMinor: 6000 });
  const email = newAddress('grace');

  const desk = await device({ as: teacher, path: '/students' });
  await button(desk, 'Add student').click();
  await desk.getByLabel('Name', { exact: true }).fill('Léo Okafor');
  await button(desk, 'New parent').click();
  await desk.getByLabel('Parent’s name').fill('Grace Okafor');
  await desk.getByLabel('Parent’s e-mail').fill(email);
  await desk.getByRole('switch', { name: 'Invite to a login now' }).click();
  await choose(desk, 'Package', 'GCSE');
  await button(desk, 'Save').click();
  await desk.getByRole('button', { name: /^Léo Okafor/ }).click();
  await expect(desk).toHaveURL(/contacts\//);
  const contactPath = new URL(desk.url()).pathname;
  const studentIds = [contactPath.split('/').at(-1)];
  await teachLesson(teacher, { studentIds });
  await bookLesson(teacher, { studentIds, title: 'Vectors', startAt: tomorrow() });

  const phone = await acceptInvitation(device, email);
  await expect(shown(phone, 'With Maya Lindqvist')).toBeVisible();
  await expect(shown(phone, '€45.00 owed')).toBeVisible();
  await expect(phone.getByRole('button', { name: /Vectors/ })).toBeVisible();

  await phone.goto(contactPath);
  await expect(phone.getByRole('heading', { level: 1 })).toHaveText('Family');

  await button(desk, 'Archive').click();
  await button(desk.getByRole('dialog'), 'Archive').click();
  await expect(button(desk, 'Restore')).toBeVisible();
  await button(desk, 'Back').click();
  await expect(shown(desk, 'Léo Okafor')).toBeHidden();
  await desk.getByLabel('Search by name or e-mail').fill('leo');
  await expect(shown(desk, 'Léo Okafor')).toBeVisible();
});

test('accounts: a student accepts an invitation, and gets their homework and board without a code', async ({
  device,
}) => {
  const teacher = await createPerson('teacher', { name: 'Maya Lindqvist' });
  const leo = await addStudent(teacher, { email: newAddress('leo') });
  const { id: lessonId } = await teachLesson(teacher, { studentIds: [leo.id] });
  const homework = 'Questions 4 to 9';
  await teacher.call(saveWrapUp, { lessonId, summary: '', homework, dueDate: '', notes: 'Shaky' });

  const desk = await device({ as: teacher, path: `/contacts/${leo.id}` });
  await button(desk, 'Invite to a login').click();
  const phone = await acceptInvitation(device, leo.email);
  await expect(shown(desk, 'Has a login')).toBeVisible();
  await expect(shown(phone, homework)).toBeVisible();

  await phone.route('**/markHomework', (route) => route.abort());
  await button(phone, 'Mark done').click();
  await expect(shown(phone, 'Done, not sent yet')).toBeVisible();
  await phone.unroute('**/markHomework');

  await phone.goto('/students');
  await expect(phone.getByRole('tab')).toHaveText(['Home', 'Calendar', 'Boards', 'Settings']);
  await expect(desk.getByText(/^Done .*\d/).filter({ visible: true })).toBeVisible();
  await button(phone, 'Open board').click();
  await boardReady(phone);
});
