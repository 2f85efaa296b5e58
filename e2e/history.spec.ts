import { createPerson } from '../dev/node/client';
import { addStudent } from '../tests/support/people';
import { boardReady } from './support/board';
import { PHONE } from './support/devices';
import { newProject } from './support/library';
import { button, expect, field, tab, test } from './support/test';

const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });

async function expectPlace(page, title, address) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(page).toHaveURL(address);
}

/** A depth is how many entries the browser's history is past the one that it had at first. */
async function historyOf(page) {
  const position = () => page.evaluate(() => navigation.currentEntry.index);
  const start = await position();
  const reach = (depth) => expect.poll(position).toBe(start + depth);
  async function backFrom(depth) {
    await reach(depth);
    await page.evaluate(() => history.back());
  }
  return { reach, backFrom };
}

test('the browser’s Back closes the top dialog, and asks before typed text is lost', async ({
  device,
}) => {
  const page = await device({ as: await createPerson('teacher'), viewport: PHONE });
  const { backFrom } = await historyOf(page);
  await tab(page, 'Students').click();
  await button(page, 'Add student').click();
  await field(page, 'Name').fill('Leo');
  await page.getByRole('button', { name: 'Time zone:' }).click();
  await backFrom(3);
  await expect(dialog(page, 'Time zone')).toBeHidden();
  await backFrom(2);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Leo');

  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await backFrom(2);
  await button(page, 'Discard').click();
  await expectPlace(page, 'Students & Parents', '/students');

  await tab(page, 'Calendar').click();
  await button(page, 'Schedule').click();
  await field(page, 'Title').fill('Algebra');
  await backFrom(3);
  await button(page, 'Keep editing').click();
  await backFrom(3);
  await button(page, 'Discard').click();
  await expectPlace(page, 'Calendar', '/calendar');

  await tab(page, 'More').click();
  await button(page, 'Packages').click();
  await expectPlace(page, 'Packages', '/packages');
  await backFrom(3);
  await backFrom(2);
  await backFrom(1);
  await expectPlace(page, 'Home', '/home');

  await page.goto('/projects');
  await newProject(page, 'Sketch');
  await button(page, 'Board menu').click();
  await backFrom(3);
  await expect(page.getByRole('dialog')).toBeHidden();
  await boardReady(page);
});

test('Back and Forward retrace a tab that was chosen from a detail screen', async ({ device }) => {
  const teacher = await createPerson('teacher');
  const leo = await addStudent(teacher);
  const page = await device({ as: teacher, path: '/students' });
  await page.getByRole('button', { name: leo.name }).click();
  await expectPlace(page, leo.name, `/contacts/${leo.id}`);
  await tab(page, 'Boards').click();
  await expectPlace(page, 'Boards', '/boards');
  await page.goBack();
  await expectPlace(page, leo.name, `/contacts/${leo.id}`);
  await page.goForward();
  await expectPlace(page, 'Boards', '/boards');
  await page.goBack();
  await button(page, 'Back').click();
  await expectPlace(page, 'Students & Parents', '/students');
});

test('a reload leaves no step for its dialog, and the address follows whoever is signed in', async ({
  device,
}) => {
  const [teacher, parent] = await Promise.all([createPerson('teacher'), createPerson('parent')]);
  const page = await device({ as: teacher, path: '/students' });
  const { reach, backFrom } = await historyOf(page);
  await tab(page, 'Templates').click();
  await tab(page, 'Packages').click();
  await tab(page, 'Boards').click();
  await tab(page, 'Calendar').click();
  await button(page, 'More actions for Calendar').click();
  await reach(5);
  await page.reload();
  await expectPlace(page, 'Calendar', '/calendar');
  await backFrom(4);
  await expectPlace(page, 'Boards', '/boards');

  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expectPlace(page, /Teach the lesson/, '/welcome');
  await page.goForward();
  await expectPlace(page, /Teach the lesson/, '/welcome');
  await backFrom(4);
  await backFrom(3);
  await reach(2);
  await expectPlace(page, /Teach the lesson/, '/welcome');

  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill(parent.email);
  await field(page, 'Password').fill(parent.password);
  await page.keyboard.press('Enter');
  await expectPlace(page, 'Family', '/family');
  await backFrom(2);
  await reach(1);
  await expectPlace(page, 'Family', '/family');
});
