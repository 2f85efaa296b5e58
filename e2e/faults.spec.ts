import { deleteBoard } from '@/domain/library/contracts';
import { setScope } from '@/domain/sharing/contracts';
import { roomPath } from '@/domain/sharing/seats';
import { MINUTE_MS } from '@/domain/time';
import { PORTS } from '../dev/addresses';
import { adminDb } from '../dev/node/admin';
import { createPerson } from '../dev/node/client';
import { strokeElement } from '../tests/support/board';
import { createBoardFor, createGuest, liveElementsOn, packNow } from '../tests/support/boards';
import { sidewaysPhoto } from '../tests/support/sampleDocuments';
import {
  boardReady,
  devTools,
  drawLine,
  expectInk,
  hasInk,
  penOf,
  pointsBetween,
  syncState,
  waitForSaved,
} from './support/board';
import { signInAs } from './support/devices';
import { chooseFile, picture } from './support/documents';
import { card, importBoard } from './support/library';
import { button, expect, test } from './support/test';

const SERVERS = new RegExp(`:(${PORTS.firestore}|${PORTS.functions}|${PORTS.auth})/`);

/** The app's own files stay within reach, as they do for an installed app. */
async function cutNetwork(page) {
  await page.context().route(SERVERS, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
  await expect(syncState(page)).toHaveText('Offline');
  await page.context().setOffline(false);
}

async function restoreNetwork(page) {
  await page.context().setOffline(true);
  await page.context().unroute(SERVERS);
  await page.context().setOffline(false);
}

const drawAt = (page, y) => drawLine(page, { x: 400, y }, { x: 700, y });
const inkAt = (page, y) => expectInk(page, { x: 500, y });
const serverHas = (boardId, count) =>
  expect.poll(async () => (await liveElementsOn(boardId)).length).toBe(count);

async function teacherAtBoard(device) {
  const teacher = await createPerson('teacher');
  const boardId = await createBoardFor(teacher);
  const path = `/board/${boardId}`;
  const page = await device({ as: teacher, path });
  await waitForSaved(page);
  return { teacher, boardId, path, page };
}

test('faults: offline work in two tabs survives a closed page, a restart and ten minutes', async ({
  device,
}) => {
  const { teacher, boardId, path, page } = await teacherAtBoard(device);
  await drawAt(page, 250);
  await serverHas(boardId, 1);
  await cutNetwork(page);

  const tab = await page.context().newPage();
  await tab.goto(path);
  await boardReady(tab);
  await drawAt(page, 300);
  await drawAt(tab, 350);
  const pen = await penOf(tab);
  const points = pointsBetween({ x: 400, y: 400 }, { x: 700, y: 400 });
  await Promise.all([pen.down(points[0]), ...points.map(pen.move)]);
  await inkAt(tab, 400);
  await tab.close();

  await page.clock.install();
  await page.reload();
  await expect(syncState(page)).toHaveText('Offline');
  for (const y of [250, 300, 350]) await inkAt(page, y);
  await serverHas(boardId, 1);

  // Long enough for the retries to back off, the seat to lapse and the sweep to pack the board.
  for (let minute = 0; minute < 10; minute++) await page.clock.fastForward(MINUTE_MS);
  const room = adminDb.doc(roomPath(boardId));
  await Promise.all([room.set({ seats: {} }), packNow(boardId)]);

  await restoreNetwork(page);
  await waitForSaved(page);
  await expect.poll(async () => (await room.get()).get('seats')).toHaveProperty([teacher.uid]);
  // The unfinished stroke is kept if the closing page had time to store it.
  await serverHas(boardId, (await hasInk(page, { x: 500, y: 400 })) ? 4 : 3);
});

test('faults: a queue waits through another person’s visit', async ({ device }) => {
  const { teacher, boardId, path, page } = await teacherAtBoard(device);
  await cutNetwork(page);
  await drawAt(page, 300);
  await inkAt(page, 300);

  const stranger = await createPerson('teacher');
  await page.goto('about:blank');
  await restoreNetwork(page);
  await signInAs(page, stranger, path);
  await expect(page.getByText('You don’t have access to this')).toBeVisible();
  await serverHas(boardId, 0);

  await signInAs(page, teacher);
  await serverHas(boardId, 1);
});

test('faults: refused work stays on the device, and can become a local project', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const boardId = await createBoardFor(teacher);
  const guest = await createGuest(teacher, boardId);
  const page = await device({ as: guest, path: `/board/${boardId}` });
  await waitForSaved(page);
  await cutNetwork(page);
  await drawAt(page, 300);
  await teacher.call(setScope, { boardId, uid: guest.uid, scope: 'view' });

  await restoreNetwork(page);
  await expect(page.getByRole('alert')).toContainText('didn’t accept some of your changes');
  await expect(syncState(page)).toHaveText('Not saved');
  await button(page, 'Save as a local project').click();
  await button(page, 'Open').click();
  await expect(page.getByText('Fractions (my copy)')).toBeVisible();
  await inkAt(page, 300);
  await serverHas(boardId, 0);
});

test('faults: Home leads to unsent work on a deleted board, and its copy has the photo', async ({
  device,
}) => {
  const { teacher, boardId, page } = await teacherAtBoard(device);
  await cutNetwork(page);
  await drawAt(page, 200);
  await chooseFile(page, 'homework.jpg', await sidewaysPhoto());
  await expect(picture(page, 'Image')).toBeVisible();
  await button(page, 'Back').click();
  await teacher.call(deleteBoard, { boardId });

  await restoreNetwork(page);
  const warning = page.getByRole('alert').filter({ hasText: 'didn’t accept some of your changes' });
  await button(warning, 'Review').click();
  await button(page, 'Save as a local project').click();
  await button(page, 'Open').click();
  await expect(picture(page, 'Image')).toBeVisible();
  await inkAt(page, 200);

  await button(page, 'Back').click();
  await button(page, 'Leave the board').click();
  await expect(page).toHaveTitle(/Home/);
  await expect(warning).toBeHidden();
});

test('faults: a full device shows a lasting warning, and saves once there is room', async ({
  device,
}) => {
  const { boardId, page } = await teacherAtBoard(device);
  const session = await devTools(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1; key++) {
      try {
        localStorage.setItem(`filler${key}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

  await drawAt(page, 300);
  await serverHas(boardId, 1);
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(syncState(page)).toHaveText('Not saved');

  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await waitForSaved(page);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('faults: a dot made the instant that a board shows is kept, and reaches its card', async ({
  device,
}) => {
  const page = await device({ path: '/projects' });
  await importBoard(page, 'Scratch', [strokeElement()]);
  const thumbnail = card(page, 'Scratch').locator('img');
  const thumbnailBytes = () =>
    thumbnail.evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
  const before = await thumbnailBytes();
  await page.evaluate(() => {
    const tap = { pointerId: 1, clientX: 500, clientY: 300 };
    new MutationObserver((_changes, observer) => {
      const surface = document.querySelector('[aria-label=Whiteboard]');
      if (!surface) return;
      observer.disconnect();
      surface.dispatchEvent(new PointerEvent('pointerdown', tap));
      surface.dispatchEvent(new PointerEvent('pointerup', tap));
    }).observe(document.body, { childList: true, subtree: true });
  });
  await card(page, 'Scratch').click();
  await inkAt(page, 300);
  await button(page, 'Back').click();
  await expect.poll(thumbnailBytes).not.toBe(before);
});
