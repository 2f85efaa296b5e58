import { boundsOf } from '@/domain/board';
import { sectionsAmong } from '@/domain/lessons/sections';
import { shiftDate } from '@/domain/time';
import { createPerson } from '../dev/node/client';
import { addPackage, storedBalance, today } from '../tests/support/billing';
import { liveElementsOn } from '../tests/support/boards';
import { bookLesson } from '../tests/support/lessons';
import { setMailOutage, waitForMail } from '../tests/support/mail';
import { addParent, addStudent, linkLogin } from '../tests/support/people';
import { openEnd } from './support/billing';
import * as board from './support/board';
import { button, expect, gotoAfterDialog, shown, test } from './support/test';

const CLASSWORK = { x: 500, y: 300 };
const HOMEWORK = { x: 500, y: 480 };

const writeAt = (page, { x, y }) => board.drawLine(page, { x: x - 80, y }, { x: x + 80, y });

test('notebook: a lesson, its wrap-up, homework done offline, and the next lesson below it', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const [payer, packageId] = await Promise.all([addParent(teacher), addPackage(teacher)]);
  const leo = await addStudent(teacher, { parentId: payer.id, packageId });
  const [parent, login] = [await linkLogin(teacher, payer), await linkLogin(teacher, leo)];
  const { boardId } = await bookLesson(teacher, {
    title: 'Decimals',
    studentIds: [leo.id],
    date: shiftDate(today(), 7),
    inNotebook: true,
    withCall: false,
  });
  const [tutor, student] = await Promise.all([
    device({ as: teacher, path: `/schedule?studentId=${leo.id}` }),
    device({ as: login }),
  ]);

  await test.step('the first week’s lesson', async () => {
    await tutor.getByRole('textbox', { name: 'Title' }).fill('Fractions');
    await tutor.getByRole('switch', { name: 'Continue Leo Okafor’s notebook' }).click();
    await tutor.getByRole('radio', { name: 'In person' }).click();
    await button(tutor, 'Schedule').click();
    await button(tutor, 'Start').click();
    await board.boardReady(tutor);
    await expect(shown(student, 'Live now')).toBeVisible();
    await button(student, 'Join').click();
    await writeAt(tutor, CLASSWORK);
    await board.boardReady(student);
    await board.expectInk(student, CLASSWORK);
  });

  await test.step('the wrap-up reaches the family once the mail server is back', async () => {
    const end = await openEnd(tutor);
    await end.getByRole('textbox', { name: 'Summary' }).fill('Halves and quarters.');
    await end.getByRole('textbox', { name: 'Homework' }).fill('Add three eighths to a half.');
    await setMailOutage(parent.email, true);
    await end.getByRole('button', { name: 'End and charge' }).click();
    await expect(end).toContainText('The wrap-up is saved, but its e-mail couldn’t be sent');
    const charged = await storedBalance(payer.id);
    expect(charged).toBeLessThan(0);

    await setMailOutage(parent.email, false);
    await button(end, 'Save wrap-up').click();
    await expect(end).toBeHidden();
    expect(await storedBalance(payer.id)).toBe(charged);
    const mail = await waitForMail(parent.email, /^Lesson summary: Fractions/);
    expect(mail.text).toContain('Add three eighths to a half.');
    expect(mail.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
    await gotoAfterDialog(tutor, '/home');
  });

  await test.step('homework is done offline, and arrives later', async () => {
    await button(student, 'Back').click();
    await expect(shown(student, 'Add three eighths to a half.')).toBeVisible();
    await student.context().setOffline(true);
    await button(student, 'Open board').click();
    await board.boardReady(student);
    await board.expectInk(student, CLASSWORK);
    await writeAt(student, HOMEWORK);
    await expect(board.syncState(student)).toHaveText(/Offline/);
    await button(student, 'Back').click();
    await button(student, 'Mark done').click();
    await student.context().setOffline(false);
    await expect(tutor.getByText(/^Done /)).toBeVisible();
    await expect
      .poll(() => liveElementsOn(boardId))
      .toContainEqual(expect.objectContaining({ authorId: login.uid }));
  });

  await test.step('the next lesson opens a fresh section, and the contents lead back', async () => {
    await button(tutor, 'Start').click();
    await button(tutor, 'Start now').click();
    await board.boardAction(tutor, 'Contents');
    await expect(tutor.getByRole('radio', { name: /· Decimals$/ })).toBeChecked();
    await button(tutor, 'Close').click();
    await board.expectNoInk(tutor, CLASSWORK);

    await board.boardAction(tutor, 'Contents');
    await tutor.getByRole('radio', { name: /· Fractions$/ }).click();
    await expect(tutor.getByRole('dialog')).toBeHidden();
    await board.expectInk(tutor, CLASSWORK);
    await board.expectInk(tutor, HOMEWORK);

    const elements = await liveElementsOn(boardId);
    const homework = elements.find(({ authorId }) => authorId === login.uid);
    expect(sectionsAmong(elements)[1].y).toBeGreaterThan(boundsOf(homework).maxY);
  });
});
