import { createPerson } from '../dev/node/client';
import { createBoardFor, createGuest, liveElementsOn } from '../tests/support/boards';
import {
  boardAction,
  boardReady,
  devTools,
  draw,
  drawLine,
  expectInk,
  expectNoInk,
  hasInk,
  insert,
  isInk,
  penOf,
  pickTool,
  pixelsAround,
  pointsBetween,
  waitForSaved,
} from './support/board';
import { TABLET } from './support/devices';
import { newProject } from './support/library';
import { button, expect, gotoAfterDialog, shown, test } from './support/test';

const at = (x, y, force?) => (force ? { x, y, force } : { x, y });
const option = (page, name) => page.getByRole('radio', { name, exact: true }).last();
const zoomLevel = (page) => page.getByRole('button', { name: 'reset the zoom' });
const isRed = ([red, green]) => red > 180 && green < 90;

async function blankProject(device, options = {}) {
  const page = await device({ path: '/projects', ...options });
  await newProject(page, 'Scratch');
  return page;
}

async function fingersOf(page) {
  const session = await devTools(page);
  const send =
    (type) =>
    (...points) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
  return {
    down: send('touchStart'),
    move: send('touchMove'),
    up: send('touchEnd'),
    cancel: send('touchCancel'),
  };
}

test('two people see each other write, and each undoes only their own work', async ({ device }) => {
  const owner = await createPerson('teacher');
  const boardId = await createBoardFor(owner);
  const path = `/board/${boardId}`;
  const teacher = await device({ as: owner, path });
  const student = await device({ as: await createGuest(owner, boardId, 'Maya'), path });
  await Promise.all([boardReady(teacher), boardReady(student)]);

  await test.step('a stroke shows, under its writer’s name, before the pen lifts', async () => {
    const pen = await penOf(student);
    await Promise.all([
      pen.down(at(200, 200)),
      ...[at(300, 200), at(400, 200), at(400, 400)].map(pen.move),
    ]);
    await expectInk(teacher, at(230, 200));
    await expect(shown(teacher, 'Maya')).toBeVisible();
    await pen.up(at(400, 400));
  });

  await test.step('the student cannot erase or undo the teacher’s dot', async () => {
    await draw(teacher, [at(600, 300, 0.05)]);
    await expectInk(student, at(600, 300));
    await pickTool(student, 'Eraser');
    await drawLine(student, at(560, 300), at(700, 300));
    await button(student, 'Undo').click();
    await expectNoInk(teacher, at(230, 200));
    await expect(button(student, 'Undo')).toBeDisabled();
    await expectInk(teacher, at(600, 300));
    await button(student, 'Redo').click();
    await expectInk(teacher, at(230, 200));
  });

  await test.step('an undone erase comes back for everyone, and stays after a reload', async () => {
    await pickTool(teacher, 'Eraser');
    await drawLine(teacher, at(260, 150), at(260, 500));
    await expectNoInk(student, at(230, 200));
    await teacher.keyboard.press('Control+z');
    await expectInk(student, at(230, 200));
    await student.reload();
    await boardReady(student);
    await expectInk(student, at(230, 200));
  });

  await test.step('twenty strokes in quick succession are twenty strokes', async () => {
    await pickTool(teacher, 'Pen');
    const pen = await penOf(teacher);
    const stroke = (x) => [pen.down(at(x, 550)), pen.move(at(x, 580)), pen.up(at(x, 580))];
    await Promise.all(Array.from({ length: 20 }, (_, index) => stroke(200 + index * 6)).flat());
    await expect.poll(async () => (await liveElementsOn(boardId)).length).toBe(22);
  });
});

test('ink, shapes and text can be drawn, edited and carried to another board', async ({
  device,
}) => {
  const page = await blankProject(device);
  const inkAround = async (point) => (await pixelsAround(page, point, 10)).filter(isInk).length;

  await test.step('pressure widens the pen, and the eraser takes part of a stroke', async () => {
    await button(page, 'Pen').click();
    await option(page, 'Extra large').click();
    await drawLine(page, at(100, 150, 0.1), at(300, 150));
    await drawLine(page, at(100, 200, 1), at(300, 200));
    await expectInk(page, at(200, 200));
    expect(await inkAround(at(200, 200))).toBeGreaterThan(2 * (await inkAround(at(200, 150))));

    await page.keyboard.press('e');
    await button(page, 'Tool options').click();
    await option(page, 'Parts').click();
    await drawLine(page, at(200, 180), at(200, 230));
    await expectNoInk(page, at(200, 200));
    await expectInk(page, at(120, 200));
    await expectInk(page, at(280, 200));
  });

  await test.step('a rectangle is moved, stretched, recoloured and locked', async () => {
    await pickTool(page, 'Shapes');
    await drawLine(page, at(700, 200), at(800, 260));
    await pickTool(page, 'Select');
    await drawLine(page, at(750, 200), at(850, 300));
    await expectNoInk(page, at(700, 210));
    await drawLine(page, at(907, 367), at(1007, 467));
    await expectInk(page, at(1000, 400));
    await option(page, 'Red').click();
    await expect.poll(async () => (await pixelsAround(page, at(1000, 400))).some(isRed)).toBe(true);
    await button(page, 'Lock').click();
    await page.keyboard.press('Delete');
    await pickTool(page, 'Eraser');
    await drawLine(page, at(950, 400), at(1050, 400));
    await expectNoInk(page, at(1060, 400));
    await expectInk(page, at(1000, 400));
  });

  await test.step('text is typed over two lines, and opens again on a double click', async () => {
    const field = page.getByLabel('Text on the board');
    await pickTool(page, 'Text');
    await page.mouse.click(100, 400);
    await field.pressSequentially('HHH π\n二次 pet');
    await field.press('Escape');
    await expect(page.locator('svg text')).toHaveText(['HHH π', '二次 pet']);
    await pickTool(page, 'Select');
    await page.mouse.dblclick(120, 400);
    await expect(field).toHaveValue('HHH π\n二次 pet');
    await field.fill('');
    await field.press('Escape');
    await expect(page.locator('svg text')).toHaveCount(0);
  });

  await test.step('a lassoed stroke is copied, deleted, and pasted elsewhere', async () => {
    await button(page, 'Select').click();
    await option(page, 'Lasso').click();
    await draw(page, [at(70, 120), at(80, 120), at(330, 120), at(330, 175), at(70, 175)]);
    await button(page, 'Copy').click();
    await button(page, 'Delete').click();
    await expectNoInk(page, at(200, 150));
    await expectInk(page, at(120, 200));

    await button(page, 'Back').click();
    await newProject(page, 'Second');
    await insert(page, 'Paste');
    await page.keyboard.press('Escape');
    await expect.poll(() => inkAround(at(640, 402))).toBeGreaterThan(0);
  });

  await test.step('ink is enlarged, duplicated, pasted, nudged and brought to the front', async () => {
    const redShows = async () => (await pixelsAround(page, at(250, 182), 2)).some(isRed);
    await pickTool(page, 'Pen');
    await drawLine(page, at(100, 150), at(200, 150));
    await pickTool(page, 'Select');
    await draw(page, [at(150, 150)]);
    await drawLine(page, at(213, 163), at(327, 177));
    await expectInk(page, at(290, 157));
    for (const keys of ['Control+d', 'Control+c', 'Control+v']) await page.keyboard.press(keys);
    await expectInk(page, at(345, 205));
    await option(page, 'Red').click();
    for (const keys of ['Shift+ArrowUp', 'Shift+ArrowUp', 'Escape'])
      await page.keyboard.press(keys);
    await expect.poll(redShows).toBe(true);
    await draw(page, [at(132, 181)]);
    await button(page, 'Bring to front').click();
    await expect.poll(redShows).toBe(false);
    await page.keyboard.press('Escape');
    await expectInk(page, at(250, 182));
  });

  await test.step('the paper and the pen’s width outlast a reload', async () => {
    await boardAction(page, 'Paper');
    await option(page, 'Lined').click();
    await waitForSaved(page);
    await gotoAfterDialog(page, page.url());
    await button(page, 'Tool options').click();
    await expect(option(page, 'Extra large')).toBeChecked();
    const isRuled = async (y) => (await pixelsAround(page, at(200, y))).some(([red]) => red < 250);
    await expect.poll(() => isRuled(320)).toBe(true);
    expect(await isRuled(336)).toBe(false);
  });
});

test('fingers, a palm, the wheel and the space bar each do their own job', async ({ device }) => {
  const page = await blankProject(device, { viewport: TABLET, hasTouch: true });
  const [fingers, pen] = [await fingersOf(page), await penOf(page)];

  await test.step('a finger draws, but a cancelled touch leaves nothing', async () => {
    await fingers.down(at(100, 300));
    await fingers.move(at(300, 300));
    await fingers.up();
    await fingers.down(at(100, 400));
    await fingers.move(at(300, 400));
    await expectInk(page, at(200, 400));
    await fingers.cancel();
    await expectNoInk(page, at(200, 400));
    await expectInk(page, at(200, 300));
  });

  await test.step('two fingers pinch without drawing', async () => {
    await fingers.down(at(150, 400), at(250, 400));
    await fingers.move(at(100, 400), at(300, 400));
    await fingers.cancel();
    await expect(zoomLevel(page)).toHaveText('200%');
    await expectInk(page, at(200, 200));
    await expectNoInk(page, at(100, 400));
  });

  await test.step('a palm under the pen adds no ink and moves nothing', async () => {
    await fingers.down(at(600, 700));
    await drawLine(page, at(400, 600), at(500, 600));
    await fingers.move(at(700, 800));
    await fingers.up();
    await expectInk(page, at(450, 600));
    await expectNoInk(page, at(600, 700));
    await expectInk(page, at(200, 200));
  });

  await test.step('the pen has turned stylus-only on, and the menu turns it off', async () => {
    await boardAction(page, 'Stylus');
    const stylusOnly = page.getByRole('switch', { name: 'Stylus only' });
    await expect(stylusOnly).toBeChecked();
    await stylusOnly.click();
    await button(page, 'Close').click();
    // A touch just after the pen is still taken for the writing hand.
    await expect(async () => {
      await fingers.down(at(700, 900));
      await fingers.up();
      expect(await hasInk(page, at(700, 900))).toBe(true);
    }).toPass({ timeout: 20_000 });
  });

  await test.step('holding the pen still straightens a line', async () => {
    const bowed = [...pointsBetween(at(100, 800), at(250, 760)), at(400, 800)];
    await Promise.all([pen.down(bowed[0]), ...bowed.map(pen.move)]);
    await expectInk(page, at(250, 800));
    await pen.up(at(400, 800));
    await expectNoInk(page, at(245, 764));
  });

  await test.step('a stroke ends when it lifts over a toolbar or the window is left', async () => {
    await drawLine(page, at(100, 150), at(100, 40));
    await pen.hover(at(500, 40));
    await pen.down(at(600, 300));
    await page.evaluate(() => window.dispatchEvent(new Event('blur')));
    await pen.move(at(600, 500));
    await pen.up(at(600, 500));
    await expectInk(page, at(600, 300));
    await expectNoInk(page, at(600, 400));
    await button(page, 'Undo').click();
    await button(page, 'Undo').click();
    await expectNoInk(page, at(100, 120));
  });

  await test.step('space and the wheel pan, zoom has limits, and there is a way back', async () => {
    await page.mouse.move(600, 400);
    await page.keyboard.down('Space');
    await page.mouse.down();
    await page.mouse.move(600, 450);
    await page.mouse.up();
    await page.keyboard.up('Space');
    await expectInk(page, at(200, 250));
    await expectNoInk(page, at(600, 450));

    await page.mouse.wheel(0, 9000);
    await button(page, 'Back to content').click();
    await expect(button(page, 'Back to content')).toBeHidden();
    for (const [key, limit] of [
      ['+', '800%'],
      ['-', '10%'],
    ]) {
      for (let presses = 0; presses < 11; presses++) await page.keyboard.press(key);
      await expect(zoomLevel(page)).toHaveText(limit);
    }
  });
});
