import { adminDb } from '../dev/node/admin';
import { createPerson } from '../dev/node/client';
import { handwriting, strokeElement } from '../tests/support/board';
import { createGuest, drawnBy, liveElementsOn, writeElements } from '../tests/support/boards';
import { BLUE, bluePdf, isNear, pictureElement, RED, redImage } from '../tests/support/library';
import {
  boardReady,
  drawLine,
  expectInk,
  hasInk,
  insert,
  pixelsAround,
  waitForSaved,
} from './support/board';
import { signInAs } from './support/devices';
import { card, cardAction, giveName, importBoard, inDialog, newProject } from './support/library';
import { button, expect, gotoAfterDialog, shown, test } from './support/test';

async function boardsOf({ uid }) {
  const { docs } = await adminDb.collection('boards').where('ownerId', '==', uid).get();
  return docs.map((board) => ({ id: board.id, ...board.data() }));
}

async function drawAcross(page, y) {
  await boardReady(page);
  await drawLine(page, { x: 400, y }, { x: 600, y });
  await expectInk(page, { x: 500, y });
  await waitForSaved(page);
  await button(page, 'Back').click();
}

const uploadEnds = async (page) => {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Uploaded')).toBeVisible();
};

test('acceptance 2: an uploaded project is under Boards, and uploading again updates or copies', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const page = await device({ path: '/projects' });
  await newProject(page, 'Fractions');
  await drawAcross(page, 300);
  await expect(card(page, 'Fractions').locator('img')).toBeAttached();
  await button(page, 'More actions for Fractions').click();
  await expect(inDialog(page, 'Rename')).toBeVisible();
  await expect(inDialog(page, 'Upload')).toBeHidden();

  await signInAs(page, teacher, '/projects');
  await cardAction(page, 'Fractions', 'Upload');
  await uploadEnds(page);
  const [{ id: boardId }] = await boardsOf(teacher);
  const [stroke] = await liveElementsOn(boardId);
  expect([...stroke.data.points.slice(0, 2)]).toEqual([400, 300]);

  const guest = await createGuest(teacher, boardId);
  await writeElements(guest, boardId, drawnBy(guest, [strokeElement()]));
  await card(page, 'Fractions').click();
  await drawAcross(page, 400);
  await expect(shown(page, 'Uploaded, then edited')).toBeVisible();
  await cardAction(page, 'Fractions', 'Upload');
  await inDialog(page, 'Update that board').click();
  await uploadEnds(page);
  const authors = (await liveElementsOn(boardId)).map(({ authorId }) => authorId);
  expect(authors.sort()).toEqual([teacher.uid, teacher.uid, guest.uid].sort());

  await cardAction(page, 'Fractions', 'Rename');
  await giveName(page, 'Decimals');
  await cardAction(page, 'Decimals', 'Upload');
  await inDialog(page, 'Create a copy').click();
  await uploadEnds(page);
  const copy = (await boardsOf(teacher)).find(({ title }) => title === 'Decimals');
  expect(await liveElementsOn(copy.id)).toHaveLength(2);

  await cardAction(page, 'Decimals', 'Delete');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
  await gotoAfterDialog(page, '/boards');
  await expect(card(page, 'Decimals')).toBeVisible();
  await expect(card(page, 'Fractions').locator('img')).toBeAttached();
});

test('upload: closing the page mid-upload shows nothing, and resuming brings a guest the files', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const [image, pdf] = [redImage(), await bluePdf(1)];
  const pictures = [pictureElement(image, 900, 200), pictureElement(pdf, 900, 400)];
  const first = await device({ as: teacher, path: '/projects' });
  await importBoard(first, 'Worksheet', [...handwriting(20), ...pictures], [image, pdf]);

  let attached = 0;
  const halfWay = new Promise((resolve) =>
    first.route('**/attachAssets', (route) => (++attached === 1 ? route.continue() : resolve())),
  );
  await cardAction(first, 'Worksheet', 'Upload');
  await halfWay;
  await first.close();

  const page = await first.context().newPage();
  await page.goto('/boards');
  await expect(shown(page, 'No boards yet')).toBeVisible();
  await button(page, 'Local Projects').click();
  await cardAction(page, 'Worksheet', 'Resume upload');
  await uploadEnds(page);
  await page.close();

  const boards = await boardsOf(teacher);
  expect(boards).toMatchObject([{ listing: 'listed' }]);
  expect(await liveElementsOn(boards[0].id)).toHaveLength(22);
  const guest = await device({
    as: await createGuest(teacher, boards[0].id),
    path: `/board/${boards[0].id}`,
  });
  for (const [y, colour] of [
    [250, RED],
    [450, BLUE],
  ]) {
    await expect
      .poll(async () => isNear((await pixelsAround(guest, { x: 950, y }))[0], colour))
      .toBe(true);
  }
});

test('boards: from a new board to a template, and back with no connection', async ({ device }) => {
  const teacher = await createPerson('teacher');
  const page = await device({ as: teacher, path: '/boards' });
  await button(page, 'New board').click();
  await giveName(page, 'Álgebra');
  await drawAcross(page, 300);
  await cardAction(page, 'Álgebra', 'Duplicate');
  await giveName(page, 'Geometry');
  await expect(card(page, 'Geometry')).toBeVisible();
  await page.getByLabel('Search boards').fill('alg');
  await expect(card(page, 'Geometry')).toBeHidden();
  await expect(card(page, 'Álgebra')).toBeVisible();

  await page.goto('/templates');
  await button(page, 'Create template').click();
  await inDialog(page, 'From a board').click();
  await card(page, 'Geometry').click();
  await giveName(page, 'Starter');
  await cardAction(page, 'Starter', 'Rename');
  await giveName(page, 'Warm-up');
  await cardAction(page, 'Warm-up', 'Schedule a lesson');
  await expect(page.getByRole('button', { name: /^Template.*Warm-up/ })).toBeVisible();

  await page.goto('/boards');
  await cardAction(page, 'Geometry', 'Delete');
  await button(page, 'Delete').click();
  await expect(shown(page, 'Deleted “Geometry”.')).toBeVisible();
  await card(page, 'Álgebra').click();
  await insert(page, 'Template');
  await card(page, 'Warm-up').click();
  const { id } = (await boardsOf(teacher)).find(({ title }) => title === 'Álgebra');
  await expect.poll(() => liveElementsOn(id)).toHaveLength(2);
  await waitForSaved(page);

  const { port } = new URL(page.url());
  await page.route(
    (url) => url.port !== port,
    (route) => route.abort(),
  );
  await page.goto('/boards');
  await card(page, 'Álgebra').click();
  await boardReady(page);
  await expect.poll(() => hasInk(page, { x: 640, y: 400 }, 200)).toBe(true);
});
