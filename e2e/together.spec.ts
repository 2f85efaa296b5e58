import { liveElementsOn } from '../tests/support/boards';
import {
  boardAction,
  boardReady,
  drawLine,
  expectInk,
  expectNoInk,
  hasInk,
  penOf,
  pickTool,
} from './support/board';
import { boardWith } from './support/call';
import { button, expect, shown, test } from './support/test';

async function scrollBy(page, distance) {
  await page.mouse.move(900, 600);
  await page.mouse.wheel(0, distance);
}

test('together: follow, bring to my view, point, limit and remove', async ({ device }) => {
  const { teacher, guests, boardId, path } = await boardWith('Leo');
  const maya = await device({ as: teacher, path });
  const leo = await device({ as: guests[0], path });
  await Promise.all([maya, leo].map(boardReady));
  await drawLine(maya, { x: 300, y: 500 }, { x: 500, y: 500 });
  await expectInk(leo, { x: 400, y: 500 });

  await test.step('a follower’s view moves with the leader’s, until they move it', async () => {
    await boardAction(leo, 'Participants');
    await expect(shown(leo, '2 people are here')).toBeVisible();
    await expect(leo.getByRole('radio', { name: 'View only' })).toBeHidden();
    await button(leo, 'Follow Maya Torres').click();
    await expect(shown(leo, 'Following Maya Torres')).toBeVisible();
    await scrollBy(maya, 200);
    // Only nearly the same place, as the banner leaves the follower less room.
    await expect.poll(() => hasInk(leo, { x: 400, y: 300 }, 60)).toBe(true);
    await scrollBy(leo, 900);
    await expect(shown(leo, 'Following Maya Torres')).toBeHidden();
    await expectNoInk(leo, { x: 400, y: 300 });
  });

  await boardAction(maya, 'Bring everyone to my view');
  await expect(shown(leo, 'Maya Torres brought you to their view.')).toBeVisible();
  await expectInk(leo, { x: 400, y: 300 });

  await test.step('the laser is seen by all and leaves nothing', async () => {
    const spot = { x: 700, y: 400 };
    await pickTool(maya, 'Laser pointer');
    const pen = await penOf(maya);
    await pen.down({ x: 600, y: 400 });
    await pen.move(spot);
    await expect(leo.getByTestId('laser')).toBeVisible();
    await expectInk(leo, { x: 650, y: 400 });
    await pen.up(spot);
    await expect(leo.getByTestId('laser')).toBeHidden();
    expect(await liveElementsOn(boardId)).toHaveLength(1);
  });

  await test.step('the teacher limits everyone, frees one person, and removes them', async () => {
    await boardAction(maya, 'Participants');
    await maya.getByRole('radio', { name: 'View only' }).click();
    await expect(button(leo, 'Pen')).toBeHidden();
    await pickTool(leo, 'Laser pointer');
    const pen = await penOf(leo);
    await pen.down({ x: 600, y: 400 });
    await expect(maya.getByTestId('laser')).toBeVisible();
    await pen.up({ x: 600, y: 400 });

    await button(maya, 'More actions for Leo').click();
    await maya.getByRole('button', { name: /^Everything/ }).click();
    await expect(shown(maya, 'Guest · Everything')).toBeVisible();
    await expect(button(leo, 'Pen')).toBeVisible();

    await button(maya, 'More actions for Leo').click();
    await expect(button(maya, 'Follow Leo'), 'a covered dialog is not read out').toHaveCount(0);
    await button(maya, 'Remove from board').click();
    await button(maya, 'Remove').click();
    await expect(shown(maya, 'Only you are here')).toBeVisible();
    await expect(button(leo, 'Board menu')).toBeHidden();
  });
});
