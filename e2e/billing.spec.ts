import { readFile } from 'node:fs/promises';
import { monthOfDate, shiftMonth } from '@/domain/time';
import { adminDb } from '../dev/node/admin';
import { createPerson } from '../dev/node/client';
import { teachLesson, today } from '../tests/support/billing';
import { bookLesson } from '../tests/support/lessons';
import { waitForMail } from '../tests/support/mail';
import { linkLogin } from '../tests/support/people';
import { chooseCsv, confirmEnd } from './support/billing';
import { PHONE } from './support/devices';
import { button, choose, expect, gotoAfterDialog, shown, test } from './support/test';

const lastMonth = shiftMonth(monthOfDate(today()), -1);
const on = (day) => new Date(`${lastMonth}-${day}T16:00Z`);

async function addPerLessonPackage(page) {
  await button(page, 'New package').click();
  await page.getByLabel('Package name').fill('Reading');
  await page.getByRole('radio', { name: 'Per lesson' }).click();
  await page.getByRole('button', { name: 'Currency:' }).click();
  await page.getByLabel('Search').fill('euro');
  await page.getByRole('radio', { name: /^EUR/ }).click();
  await page.getByLabel('Rate', { exact: true }).fill('€35');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /€35\.00 a lesson.*Default/ })).toBeVisible();
}

async function importFamily(page, { practiceId }) {
  await gotoAfterDialog(page, '/import');
  await chooseCsv(page, [
    'Student;Parent;Rate;Basis',
    'Leo Okafor;Grace Okafor;40,00;hourly',
    'Mia Okafor;Grace Okafor;35;per lesson',
    'Sam Typo;;4O;',
  ]);
  await expect(shown(page, 'Row 4')).toBeVisible();
  await button(page, 'Import 2 students').click();
  await expect(shown(page, '2 are already here')).toBeVisible();
  const contacts = adminDb.collection('contacts').where('practiceId', '==', practiceId);
  return (await contacts.orderBy('name').get()).docs.map((one) => ({ id: one.id, ...one.data() }));
}

async function logWithMiaExcused(page, lesson) {
  await page.goto(`/lessons/${lesson.id}`);
  await page.getByRole('button', { name: /^Log / }).click();
  const dialog = page.getByRole('dialog', { name: 'Log as taught' });
  await dialog.getByLabel('From', { exact: true }).fill('10:00');
  await dialog.getByLabel('To', { exact: true }).fill('10:50');
  const mia = dialog.getByRole('radiogroup', { name: 'Attendance of Mia Okafor' });
  await mia.getByRole('radio', { name: 'Absent, waived' }).click();
  await expect(button(dialog, 'Log and charge €33.33')).toBeVisible();
  await confirmEnd(dialog);
}

async function recordPayment(page) {
  await button(page, 'Record payment').click();
  await page.getByLabel('Date', { exact: true }).fill(`${lastMonth}-20`);
  const amount = page.getByLabel('Amount', { exact: true });
  await amount.fill('100,500');
  await amount.press('Enter');
  await expect(page.getByText('This could mean thousands or decimals.')).toBeVisible();
  await amount.fill('100,50');
  await button(page, 'Save payment').dblclick();
  await expect(shown(page, '€100.50 recorded')).toBeVisible();
}

async function openLastMonthsStatement(page) {
  await button(page, 'Statement').click();
  await choose(page, 'Period', 'Last month');
  const statement = page.getByRole('group', { name: 'Statement in EUR' });
  await expect(statement).toContainText(/^Opening balance.*€0\.00.*Closing balance.*€37\.83 owed$/);
  return statement.textContent();
}

test('billing: a month for two children on different rates, as tutor and parent see it', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const page = await device({ as: teacher, path: '/packages' });
  await addPerLessonPackage(page);
  const [grace, leo, mia] = await importFamily(page, teacher);

  await teachLesson(teacher, { studentIds: [leo.id], startAt: on('03'), minutes: 45 });
  await teachLesson(teacher, { studentIds: [mia.id], startAt: on('05'), minutes: 70 });
  await teachLesson(teacher, { studentIds: [leo.id], startAt: on('24'), minutes: 60 });
  const together = await bookLesson(teacher, { studentIds: [leo.id, mia.id], startAt: on('12') });
  await logWithMiaExcused(page, together);

  await gotoAfterDialog(page, '/balances');
  await page.getByRole('button', { name: /Grace Okafor.*€138\.33 owed/ }).click();
  await recordPayment(page);
  await page.getByRole('button', { name: /^Reverse charge of €40\.00/ }).click();
  await button(page, 'Reverse charge').click();
  await expect(shown(page, '€2.17 in credit').first()).toBeVisible();
  await expect(shown(page, 'The prepaid balance is running low.')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `${lastMonth}-12,Grace Okafor,charge,Lesson,Leo Okafor,Test teacher,50,,-33.33,EUR`,
  );

  const parent = await linkLogin(teacher, grace);
  const statement = await openLastMonthsStatement(page);
  await button(page, 'Send by e-mail').click();
  await button(page, 'Send').click();
  const mail = await waitForMail(parent.email, /statement/);
  expect(mail.text).toContain('Closing balance: €37.83 owed');

  const phone = await device({ as: parent, path: '/balances', viewport: PHONE });
  await phone.getByRole('button', { name: /€2\.17 in credit/ }).click();
  await expect(shown(phone, '+€100.50')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^(Record payment|Reverse )/ })).toHaveCount(0);
  expect(await openLastMonthsStatement(phone)).toBe(statement);

  await phone.goto('/reports');
  const charged = phone.getByRole('group', { name: 'Charged' });
  await expect(charged).toContainText('€138.33');
  await choose(phone, 'Student', 'Mia Okafor');
  await expect(charged).toContainText('€35.00');
});
