import { createPerson } from '../dev/node/client';
import { addPackage, teachLesson } from '../tests/support/billing';
import { addStudent } from '../tests/support/people';
import { devTools } from './support/board';
import { button, choose, expect, field, shown, tab, test } from './support/test';

/** Runs in the page: the words and amounts that are split between two lines. */
function brokenWords() {
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/[\w€.,]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

test('text follows the browser’s font size, and at twice its size splits no word on a small phone', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const leo = await addStudent(teacher, { packageId: await addPackage(teacher) });
  await teachLesson(teacher, { studentIds: [leo.id] });
  const viewport = { width: 360, height: 720 };
  const page = await device({ as: teacher, path: '/reports', viewport });
  await (await devTools(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(shown(page, leo.name)).toHaveCSS('font-size', '32px');
  await expect(page.getByRole('group', { name: 'Charged' })).toBeVisible();
  expect(await page.evaluate(brokenWords)).toEqual([]);
});

test('Enter in a date submits its form', async ({ device }) => {
  const teacher = await createPerson('teacher');
  const page = await device({ as: teacher, path: `/balance/${(await addStudent(teacher)).id}` });
  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill('30');
  await field(page, 'Date').press('Enter');
  await expect(page.getByText(/30\.00 recorded/)).toBeVisible();

  await tab(page, 'Balances').click();
  await page.getByRole('button', { name: 'Export' }).click();
  await choose(page, 'Period', 'Choose dates');
  const download = page.waitForEvent('download');
  await field(page, 'Last day').press('Enter');
  expect((await download).suggestedFilename()).toMatch(/^Transactions.*\.csv$/);
});

test('the theme follows the device while the screen is being redrawn', async ({ device }) => {
  const page = await device({ path: '/sign-in' });
  await button(page, 'Show password').evaluate((toggle) => setInterval(() => toggle.click()));
  for (const colorScheme of ['dark', 'light', 'dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('heading', { level: 1 })).toHaveCSS(
      'color',
      colorScheme === 'dark' ? 'rgb(238, 243, 240)' : 'rgb(31, 43, 42)',
    );
  }
});

test('a form that a menu opens takes the keyboard, and Enter picks the only match', async ({
  device,
}) => {
  const page = await device({ as: await createPerson('teacher'), path: '/students' });
  await button(page, 'More actions for Students & Parents').click();
  await button(page, 'Add parent').click();
  await expect(field(page, 'Name')).toBeFocused();
  await button(page, 'Close').click();

  await button(page, 'Add student').click();
  await page.getByRole('button', { name: 'Time zone:' }).click();
  await field(page, 'Search').fill('Tokyo');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Time zone: Asia/Tokyo')).toBeFocused();
});

test('on a desktop a menu opens under its button, and a click elsewhere closes it', async ({
  device,
}) => {
  const page = await device({ as: await createPerson('teacher'), path: '/students' });
  const more = button(page, 'More actions for Students & Parents');
  const { x, y } = await more.boundingBox();
  await more.click();
  const item = await button(page, 'Add parent').boundingBox();
  expect(Math.abs(item.x + item.width / 2 - x)).toBeLessThan(50);
  expect(Math.abs(item.y - y)).toBeLessThan(150);

  await page.mouse.click(400, 700);
  await expect(page.getByRole('dialog')).toBeHidden();
});
