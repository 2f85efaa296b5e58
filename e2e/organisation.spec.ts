import { createPerson } from '../dev/node/client';
import { addPackage, teachLesson } from '../tests/support/billing';
import { createCentre, setPlan } from '../tests/support/organisation';
import { addStudent, mailedLink } from '../tests/support/people';
import { button, choose, expect, shown, tab, test } from './support/test';

const tool = (page, name) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });

test('acceptance 11: a cancelled plan shows the manage-plan prompt and hides the team tools', async ({
  device,
}) => {
  const admin = await createCentre();
  await setPlan(admin, 'cancelled');
  const page = await device({ as: admin });
  await tab(page, 'Admin').click();
  await expect(page.getByText('The plan is cancelled')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Team tools' })).toBeHidden();
  await expect(tool(page, 'Team')).toBeHidden();

  await button(page, 'Manage plan').click();
  await button(page, 'Pay the invoice').click();
  await tool(page, 'Team').click();
  await expect(button(page, 'Invite teacher')).toBeVisible();

  await setPlan(admin, 'past_due');
  await expect(page.getByRole('status').filter({ hasText: 'read-only' })).toBeVisible();
  await expect(shown(page, 'Daniel Reyes (you)')).toBeVisible();
  await expect(button(page, 'Invite teacher')).toBeHidden();
});

test('organisation: a tutor founds a centre, hires a teacher and reads the month', async ({
  device,
}) => {
  const founder = await createPerson('teacher', { name: 'Daniel Reyes' });
  const teacher = await createPerson('teacher', { name: 'Priya Nair' });
  await addStudent(founder, { name: 'Hana Sato' });
  await addStudent(teacher, { name: 'Private Pupil' });
  await addPackage(founder);

  const office = await device({ as: founder, path: '/admin' });
  await button(office, 'Create organisation').click();
  await office.getByLabel('Organisation name').fill('Northside Tutors');
  await office.keyboard.press('Enter');
  await button(office, 'Start the plan').click();
  await tool(office, 'Team').click();
  await button(office, 'Invite teacher').click();
  await office.getByLabel('E-mail').fill(teacher.email);
  await button(office, 'Send invitation').click();

  const desk = await device({ as: teacher, path: (await mailedLink(teacher.email)).path });
  await button(desk, 'Accept invitation').click();
  await button(office, 'More actions for Priya Nair').click();
  await button(office, 'Assign rate package').click();
  await choose(office, 'Default package', 'Standard');
  await button(office, 'Done').click();
  await expect(office.getByText(`${teacher.email} · Standard`)).toBeVisible();

  const omar = await addStudent(founder, { name: 'Omar Haddad', teacherIds: [teacher.uid] });
  await tab(desk, 'Students').click();
  await expect(shown(desk, 'Omar Haddad')).toBeVisible();
  await expect(shown(desk, 'Hana Sato').or(shown(desk, 'Private Pupil'))).toBeHidden();
  await teachLesson({ ...teacher, practiceId: founder.practiceId }, { studentIds: [omar.id] });

  await button(office, 'Back').click();
  await tool(office, 'History').click();
  await expect(
    office.getByRole('button', { name: /Omar Haddad.*45.min.*Priya Nair.*€30\.00/ }),
  ).toBeVisible();
  await button(office, 'Back').click();
  await tool(office, 'Transactions').click();
  await office.getByRole('button', { name: /Charged.*Priya Nair.*€30\.00/ }).click();
  await expect(office.getByRole('dialog').getByText('Omar Haddad').first()).toBeVisible();
  await button(office, 'Close').click();

  await tab(office, 'Admin').click();
  await tool(office, 'Team').click();
  await button(office, 'More actions for Priya Nair').click();
  await button(office, 'Remove from team').click();
  await button(
    office.getByRole('dialog', { name: 'Remove Priya Nair?' }),
    'Remove from team',
  ).click();
  await expect(shown(desk, 'Private Pupil')).toBeVisible();
  await expect(shown(desk, 'Omar Haddad')).toBeHidden();
});
