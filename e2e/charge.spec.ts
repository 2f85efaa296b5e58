import { quoteLesson } from '@/domain/billing/contracts';
import { recordIdOf } from '@/domain/billing/ids';
import { createPerson } from '../dev/node/client';
import {
  addPackage,
  liveLesson,
  moveStartBack,
  storedBalance,
  storedRecord,
  teachLesson,
} from '../tests/support/billing';
import { createGuest } from '../tests/support/boards';
import { bookLesson } from '../tests/support/lessons';
import { addParent, addStudent } from '../tests/support/people';
import { confirmEnd, openEnd } from './support/billing';
import { boardReady } from './support/board';
import { button, expect, shown, test } from './support/test';

async function familyAtFortyAnHour() {
  const teacher = await createPerson('teacher');
  const [packageId, parent] = await Promise.all([addPackage(teacher), addParent(teacher)]);
  const student = await addStudent(teacher, { packageId, parentId: parent.id });
  return { teacher, parent, student, studentIds: [student.id] };
}

test('acceptance 6: 45 minutes at 40.00 EUR an hour lowers the parent’s balance by 30.00', async ({
  device,
}) => {
  const { teacher, parent, studentIds } = await familyAtFortyAnHour();
  const lesson = await bookLesson(teacher, { studentIds, withCall: false });
  const page = await device({ as: teacher, path: `/lessons/${lesson.id}` });
  await button(page, 'Start').click();
  await boardReady(page);
  const guest = await device({
    as: await createGuest(teacher, lesson.boardId, 'Leo'),
    path: `/board/${lesson.boardId}`,
  });
  await boardReady(guest);

  // Wakes the function, whose cold start could otherwise use up the half minute.
  await teacher.call(quoteLesson, { lessonId: lesson.id });
  await moveStartBack(lesson.id, (44 * 60 + 30) * 1000);
  const dialog = await openEnd(page);
  await expect(shown(dialog, '45 minutes')).toBeVisible();
  await expect(button(dialog, 'End and charge €30.00')).toBeVisible();
  expect(await storedBalance(parent.id)).toBe(0);
  await confirmEnd(dialog);
  await expect(shown(guest, 'This lesson has ended.')).toBeVisible();

  await button(page, 'See the record').click();
  await page.getByRole('button', { name: /Leo Okafor.*€30\.00/ }).click();
  await expect(shown(page, '45 minutes')).toBeVisible();
  await expect(shown(page, '€40.00 × 45 min ÷ 60 = €30.00')).toBeVisible();
  await button(page, 'Open the balance').click();
  await expect(page.getByRole('heading', { name: 'Grace Okafor' })).toBeVisible();
  await expect(shown(page, '€30.00 owed').first()).toHaveCSS('color', 'rgb(179, 38, 30)');
});

test('acceptance 7: a record has no edit control, and the API refuses to change it', async ({
  device,
}) => {
  const { teacher, student, studentIds } = await familyAtFortyAnHour();
  const lesson = await teachLesson(teacher, { studentIds });
  const before = await storedRecord(lesson.id, student.id);
  const page = await device({ as: teacher, path: '/reports' });

  await page.getByRole('button', { name: /Leo Okafor.*€30\.00/ }).click();
  await expect(page.getByText('This record can’t be changed.')).toBeVisible();
  await expect(page.getByRole('button', { name: /edit|delete|save/i })).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  const path = `lessonRecords/${recordIdOf(lesson.id, student.id)}`;
  await expect(teacher.database.update(path, { amountMinor: 1 })).rejects.toThrow('notAllowed');
  await expect(teacher.database.remove(path)).rejects.toThrow('notAllowed');
  expect(await storedRecord(lesson.id, student.id)).toEqual(before);
});

test('closing the page during End charges nothing or once, never half', async ({ device }) => {
  const { teacher, parent, studentIds } = await familyAtFortyAnHour();
  const lesson = await liveLesson(teacher, { studentIds, minutesAgo: 120 });
  const open = () => device({ as: teacher, path: `/lessons/${lesson.id}` });

  async function closeDuringEnd({ reachesServer }) {
    const page = await open();
    const request = new Promise((resolve) => page.route('**/endLesson', resolve));
    await button(await openEnd(page), 'End and charge €40.00').click();
    const route = await request;
    if (reachesServer) await route.fetch();
    await route.abort();
    await page.close();
  }

  await closeDuringEnd({ reachesServer: false });
  expect(await storedBalance(parent.id)).toBe(0);
  await closeDuringEnd({ reachesServer: true });

  const page = await open();
  await expect(page.getByRole('button', { name: /Leo Okafor.*€40\.00/ })).toHaveCount(1);
  await expect(button(page, 'End lesson')).toHaveCount(0);
  expect(await storedBalance(parent.id)).toBe(-4000);
});
