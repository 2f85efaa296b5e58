import { setScope } from '@/domain/sharing/contracts';
import { adminDb } from '../dev/node/admin';
import { createPerson } from '../dev/node/client';
import { strokeElement } from '../tests/support/board';
import {
  createBoardFor,
  createGuest,
  liveElementsOn,
  writeElements,
} from '../tests/support/boards';
import { boardAction, boardReady, drawLine, hasInk, pickTool, waitForSaved } from './support/board';
import { button, choose, expect, shown, test } from './support/test';

const ROWS = { first: 200, second: 250, third: 300, scribble: 350, lastScribble: 400 };

const write = (page, row) => drawLine(page, { x: 400, y: ROWS[row] }, { x: 600, y: ROWS[row] });

function expectRows(page, expected) {
  async function inked() {
    const rows = [];
    for (const [row, y] of Object.entries(ROWS)) {
      if (await hasInk(page, { x: 500, y })) rows.push(row);
    }
    return rows;
  }
  return expect.poll(inked).toEqual(expected);
}

test('rewind: one rewind leaves exactly the teacher’s work, on every device', async ({
  device,
}) => {
  const tutor = await createPerson('teacher');
  const boardId = await createBoardFor(tutor);
  const [max, zoe] = [
    await createGuest(tutor, boardId, 'Max'),
    await createGuest(tutor, boardId, 'Zoë'),
  ];
  await tutor.call(setScope, { boardId, uid: max.uid, scope: 'all' });
  const beforeTheMess = new Date(Date.now() - 60_000);
  const points = [400, 600].map((x) => [x, ROWS.first, 0.5]);
  const first = strokeElement({ points, authorId: tutor.uid, updatedAt: beforeTheMess.getTime() });
  await writeElements(tutor, boardId, [first]);
  const path = `/board/${boardId}`;
  const pages = await Promise.all([tutor, max, zoe].map((as) => device({ as, path })));
  const [teacher, vandal, bystander] = pages;
  await Promise.all(pages.map(boardReady));
  const maxsScope = async () =>
    (await adminDb.doc(`boards/${boardId}/members/${max.uid}`).get()).get('scope');

  await expectRows(vandal, ['first']);
  await write(vandal, 'scribble');
  await write(teacher, 'second');
  await pickTool(vandal, 'Eraser');
  await drawLine(vandal, { x: 500, y: 185 }, { x: 500, y: 215 });
  await expectRows(bystander, ['second', 'scribble']);
  await bystander.context().setOffline(true);
  await write(teacher, 'third');

  await boardAction(teacher, 'Replay and rewind');
  await teacher.getByRole('slider').fill('1');
  await expectRows(teacher, ['first']);
  await choose(teacher, 'Whose work', 'Max');
  await teacher.getByRole('slider').fill('0');
  await pickTool(vandal, 'Pen');
  await write(vandal, 'lastScribble');
  await expect
    .poll(async () =>
      (await liveElementsOn(boardId)).filter(({ authorId }) => authorId === max.uid),
    )
    .toHaveLength(2);

  await button(teacher, 'Rewind to here').click();
  await button(teacher, 'Rewind').click();
  await expect(shown(teacher, 'Max’s changes are taken back.')).toBeVisible();
  await waitForSaved(teacher);
  await bystander.context().setOffline(false);
  for (const page of pages) await expectRows(page, ['first', 'second', 'third']);
  const wholeStroke = { authorId: tutor.uid, data: { hidden: [] } };
  expect(await liveElementsOn(boardId)).toMatchObject([wholeStroke, wholeStroke, wholeStroke]);
  expect(await maxsScope()).toBe('view');

  await teacher.keyboard.press('Control+z');
  await expectRows(bystander, ['second', 'third', 'scribble', 'lastScribble']);

  await boardAction(teacher, 'Replay and rewind');
  await teacher.getByRole('slider').fill('1');
  await button(teacher, 'Restore to here').click();
  await button(teacher, 'Restore').click();
  await expectRows(bystander, ['first']);
  await write(teacher, 'third');
  await expectRows(bystander, ['first', 'third']);
  await waitForSaved(teacher);

  await teacher.goto(`${path}?asOf=${beforeTheMess.toISOString()}`);
  await expectRows(teacher, ['first']);
  await button(teacher, 'Show the board as it is now').click();
  await expectRows(teacher, ['first', 'third']);
});
