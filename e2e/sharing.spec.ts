import { createPerson } from '../dev/node/client';
import { adminDb } from '../dev/node/admin';
import { createBoardFor, createGuest, inviteTo } from '../tests/support/boards';
import { bookLesson } from '../tests/support/lessons';
import {
  boardAction,
  boardReady,
  drawLine,
  expectInk,
  penOf,
  pointsBetween,
  waitForSaved,
} from './support/board';
import { PHONE } from './support/devices';
import { button, expect, shown, test } from './support/test';

async function join(page, code, name = 'Mia') {
  if (code) await page.getByLabel('Invite code').fill(code);
  await page.getByLabel('Your name').fill(name);
  await button(page, 'Join').click();
}

test('acceptance 3: a stroke drawn on one device appears on another', async ({ device }) => {
  const teacher = await createPerson('teacher', { name: 'Elena Ruiz' });
  const boardId = await createBoardFor(teacher);
  const path = `/board/${boardId}`;
  const one = await device({ as: teacher, path });
  const other = await device({ as: await createGuest(teacher, boardId, 'Mia'), path });
  await Promise.all([one, other].map(waitForSaved));

  const pen = await penOf(one);
  const points = pointsBetween({ x: 400, y: 300 }, { x: 700, y: 300 });
  await Promise.all([pen.down(points[0]), ...points.map(pen.move)]);
  await expectInk(other, { x: 500, y: 300 });
  await expect(shown(other, 'Elena Ruiz')).toBeVisible();
  await pen.up(points.at(-1));

  await drawLine(other, { x: 400, y: 450 }, { x: 700, y: 450 });
  await expectInk(one, { x: 500, y: 450 });
  await Promise.all([one, other].map(waitForSaved));

  // With its author gone, what is left can only be the saved stroke.
  await button(one, 'Back').click();
  await expect(shown(other, 'Elena Ruiz')).toBeHidden();
  await expectInk(other, { x: 500, y: 300 });
});

test('acceptance 4: a code and a name open the board, and nothing else', async ({ device }) => {
  const teacher = await createPerson('teacher');
  const lesson = await bookLesson(teacher, { title: 'Quadratics' });
  const desk = await device({ as: teacher, path: `/lessons/${lesson.id}` });
  await button(desk, 'Invite code').click();
  const code = await desk.getByTestId('invite-code').innerText();

  const phone = await device({ viewport: PHONE });
  await button(phone, 'Join with code').click();
  await join(phone, code.toLowerCase());
  await boardReady(phone);
  await expect(shown(phone, 'Quadratics')).toBeVisible();

  for (const path of ['/students', '/reports']) {
    await phone.goto(path);
    await expect(button(phone, 'Back to the board')).toBeVisible();
    await expect(phone.getByText(/Students|Reports/)).toHaveCount(0);
  }
  await button(phone, 'Back to the board').click();
  await boardReady(phone);

  await button(phone, 'Back').click();
  await button(phone, 'Leave').click();
  await button(phone, 'Leave the board').click();
  await expect(button(phone, 'Use offline')).toBeVisible();
});

test('acceptance 5: a revoked code says so, and removes those inside', async ({ device }) => {
  const teacher = await createPerson('teacher');
  const desk = await device({
    as: teacher,
    path: `/board/${await createBoardFor(teacher)}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await boardAction(desk, 'Invite');
  await button(desk, 'Copy link').click();
  await expect(shown(desk, 'Link copied')).toBeVisible();
  const link = await desk.evaluate(() => navigator.clipboard.readText());

  const guest = await device({ path: link });
  await join(guest, null);
  await boardReady(guest);

  await button(desk, 'Revoke').click();
  await button(desk, 'Revoke code').click();
  await expect(guest.getByText('Your access to this board has ended')).toBeVisible();

  await guest.goto(link);
  await join(guest, null);
  await expect(guest.getByRole('alert')).toContainText('This code has been revoked');

  const { code } = await inviteTo(teacher, await createBoardFor(teacher));
  await adminDb.doc(`inviteCodes/${code}`).update({ expiresAt: new Date() });
  await join(guest, code);
  await expect(guest.getByRole('alert')).toContainText('This code has expired');
  await join(guest, 'AAAA 2222');
  await expect(guest.getByRole('alert')).toContainText('This code is invalid');
});
