import { dateOf, weekStart } from '@/domain/time';
import { createPerson } from '../dev/node/client';
import { strokeElement } from '../tests/support/board';
import { createBoardFor, drawnBy, liveElementsOn, writeElements } from '../tests/support/boards';
import { addStudent, linkLogin } from '../tests/support/people';
import { boardReady, drawLine, expectInk, waitForSaved } from './support/board';
import { PHONE } from './support/devices';
import { button, choose, expect, shown, test } from './support/test';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

async function pickStudent(page, name) {
  await page.getByRole('button', { name: 'Students:' }).click();
  await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
}

test('acceptance 10: a lesson’s board is a copy, and editing it leaves the template unchanged', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const templateId = await createBoardFor(teacher, { isTemplate: true, title: 'Fractions' });
  await writeElements(teacher, templateId, drawnBy(teacher, [strokeElement()]));
  const template = await liveElementsOn(templateId);

  const page = await device({ as: teacher, viewport: PHONE });
  await button(page, 'Add your first student').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Leo Okafor');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Students: Leo Okafor')).toBeVisible();
  await expect(button(page, 'Rate package: Each student’s own')).toBeVisible();
  await choose(page, 'Template', 'Fractions');
  await radio(page, 'In person').click();
  await button(page, 'Schedule').click();
  await button(page, 'Start').click();

  await boardReady(page);
  await expectInk(page, { x: 150, y: 200 });
  await drawLine(page, { x: 100, y: 400 }, { x: 250, y: 400 });
  await waitForSaved(page);

  const boardId = new URL(page.url()).pathname.split('/').pop();
  await expect.poll(() => liveElementsOn(boardId)).toHaveLength(2);
  expect(await liveElementsOn(templateId)).toEqual(template);
});

test('calendar: a term is booked, moved and broken by a holiday, as its student watches', async ({
  device,
}) => {
  const [teacher, login] = await Promise.all([
    createPerson('teacher', { timezone: 'Asia/Dubai' }),
    createPerson('student', { timezone: 'Asia/Tokyo' }),
  ]);
  await linkLogin(
    teacher,
    await addStudent(teacher, { name: 'Yuki', timezone: 'Asia/Tokyo' }),
    login,
  );
  const [page, student] = await Promise.all([
    device({ as: teacher, path: '/calendar' }),
    device({ as: login, path: '/calendar' }),
  ]);
  const block = (on, text) => on.getByRole('button', { name: new RegExp(text) });
  const nextWeek = () => Promise.all([page, student].map((on) => button(on, 'Next week').click()));
  await radio(student, 'Week').click();
  // Late on a Sunday in Dubai, next week has already begun in Tokyo.
  const mondayIn = (zone) => weekStart(dateOf(new Date(), zone));
  const inStep = mondayIn('Asia/Dubai') === mondayIn('Asia/Tokyo');
  await (inStep ? nextWeek() : button(page, 'Next week').click());

  await test.step('an empty slot opens the form, which shows the student’s time', async () => {
    await block(page, '^Schedule on Tuesday').click({ position: { x: 40, y: 10 * 60 + 10 } });
    await expect(page.getByLabel('Start time')).toHaveValue('10:00');
    await pickStudent(page, 'Yuki');
    await expect(page.getByText(/15:00 for Yuki in Tokyo/)).toBeVisible();
    await radio(page, 'Weekly').click();
    await expect(page.getByText(/^12 lessons, the last on/)).toBeVisible();
    await button(page, 'Save and add another').click();
    await expect(block(student, 'Tue.*15:00 – 16:00')).toBeVisible();
  });

  await test.step('the next student keeps the term, and a clash is warned of', async () => {
    await expect(page.getByLabel('Start time')).toHaveValue('11:00');
    await button(page, 'Add a student').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Tom');
    await page.keyboard.press('Enter');
    await expect(button(page, 'Students: Tom')).toBeVisible();
    await page.getByLabel('Start time').fill('10:30');
    await expect(page.getByText(/^Clashes with 12 lessons, starting with Yuki/)).toBeVisible();
    await button(page, 'Schedule').click();
    await expect(shown(page, 'Part of a series')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('overlapping lessons lie side by side, and one is dragged clear', async () => {
    const yuki = await block(page, '^Yuki.*Tue').boundingBox();
    const tom = await block(page, '^Tom.*Tue').boundingBox();
    expect(tom.x).toBeGreaterThanOrEqual(yuki.x + yuki.width);
    const day = (await block(page, '^Schedule on Tuesday').boundingBox()).width;
    await page.mouse.move(yuki.x + 10, yuki.y + 10);
    await page.mouse.down();
    await page.mouse.move(yuki.x + 10 + 2 * day, yuki.y + 10 + 120, { steps: 4 });
    await page.mouse.up();
    await radio(page, 'All following').click();
    await button(page, 'Move').click();
    await expect(block(student, 'Thu.*17:00 – 18:00')).toBeVisible();
    await nextWeek();
    await expect(block(page, '^Yuki.*Thu.*12:00 – 13:00')).toBeVisible();
  });

  await test.step('a holiday clears one week, and the series carry on after it', async () => {
    await block(page, '^Monday').click();
    await radio(page, 'Week').click();
    await button(page, 'More actions for Calendar').click();
    await block(page, '^Take a holiday').click();
    await expect(page.getByText(/^This cancels 2 lessons/)).toBeVisible();
    await button(page, 'Cancel these lessons').click();
    await expect(block(student, 'Thu.*17:00')).toBeHidden();
    await nextWeek();
    await expect(block(student, 'Thu.*17:00')).toBeVisible();
  });

  await test.step('one lesson is lengthened, then it and all following are cancelled', async () => {
    await block(page, '^Yuki.*Thu').click();
    await button(page, 'Edit or move').click();
    await page.getByRole('textbox', { name: 'Minutes' }).fill('90');
    await page.keyboard.press('Enter');
    await expect(block(student, 'Thu.*17:00 – 18:30')).toBeVisible();
    await button(page, 'Cancel lesson').click();
    await radio(page, 'All following').click();
    await button(page, 'Cancel 10 lessons').click();
    await expect(block(student, 'Thu.*17:00')).toBeHidden();
  });

  await test.step('the student joins what is left with no code', async () => {
    await student.goto('/home');
    await button(student, 'Join').click();
    await boardReady(student);
  });
});
