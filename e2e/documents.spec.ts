import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { createFrameReader, framesOf } from '@/services/engine/textFrames';
import { adminDb } from '../dev/node/admin';
import { createPerson } from '../dev/node/client';
import { createBoardFor, createGuest } from '../tests/support/boards';
import {
  encrypted,
  paperWithMarkScheme,
  scannedBook,
  sidewaysPhoto,
  worksheet,
} from '../tests/support/sampleDocuments';
import { boardReady, draw, drawLine, isInk, pickTool, pixelsAround } from './support/board';
import {
  assetsInBoardFile,
  chooseFile,
  deliverFile,
  exported,
  givePassword,
  insertAllPages,
  openProject,
  picture,
} from './support/documents';
import { inDialog } from './support/library';
import { differ, findPixels, pictureOfSvg, pixelOf, poppler } from './support/renderings';
import { button, expect, test } from './support/test';

const isDark = (pixel) => Math.max(...pixel) < 110;
const isYellow = ([red, , blue]) => red > 230 && blue < 220;

/** The place in the window of a point of a page, measured in points from its top left. */
async function placeOn(page, name) {
  const { x, y, width } = await picture(page, name).boundingBox();
  return (across, down) => ({ x: x + (across * width) / 595, y: y + (down * width) / 595 });
}

test('acceptance 8: an annotated 3-page PDF exports as 3 pages with the marks on them', async ({
  device,
}) => {
  const [page, file] = await Promise.all([openProject(device), worksheet()]);
  await chooseFile(page, 'worksheet.pdf', file);
  await insertAllPages(page);

  let at = await placeOn(page, 'Page 1');
  await draw(page, [at(400, 250)]);
  await pickTool(page, 'Highlighter');
  await drawLine(page, at(50, 72), at(220, 72));
  await pickTool(page, 'Eraser');
  await drawLine(page, at(100, 180), at(300, 180));

  await button(page, 'Next page').click();
  await pickTool(page, 'Text');
  at = await placeOn(page, 'Page 2');
  await draw(page, [at(100, 200)]);
  await page.getByLabel('Text on the board').fill('Answer: 4\nπ √ ≤ θ ł ő Т\n日本語');
  await pickTool(page, 'Pen');

  await button(page, 'Page 2 of 3').click();
  await page.getByRole('radio', { name: 'Page 3' }).click();
  await expect(button(page, 'Page 3 of 3')).toBeVisible();
  at = await placeOn(page, 'Page 3');
  await drawLine(page, at(620, 200), at(700, 200));

  const [original, output] = [file, await exported(page, 'PDF with annotations')].map((pdf) =>
    poppler(pdf),
  );
  const [first, second, third] = [1, 2, 3].map(output.picture);
  expect(output.pageCount()).toBe(3);
  expect([1, 2, 3].map(output.words)).toEqual([
    original.words(1),
    `${original.words(2)} Answer: 4`,
    original.words(3),
  ]);
  expect(output.imageCount(), 'only the two lines that no PDF font has are images').toBe(2);

  await test.step('a tap is a dot, and the words under a highlight stay dark', () => {
    expect(isDark(pixelOf(first, 800, 500))).toBe(true);
    expect(Math.abs(findPixels(first, isYellow).y - 144)).toBeLessThan(2);
    const paled = findPixels(
      original.picture(1),
      (pixel, x, y) => isDark(pixel) && !isDark(pixelOf(first, x, y)),
    );
    expect(paled.count).toBe(0);
  });

  await test.step('text keeps its three lines', () => {
    const inked = Array.from({ length: 300 }, (_, row) =>
      Array.from({ length: 500 }, (_, x) => pixelOf(second, 180 + x, 340 + row)).some(isInk),
    );
    expect(inked.filter((isInked, row) => isInked && !inked[row - 1])).toHaveLength(3);
  });

  await test.step('work in the margin widens its page', () => {
    expect([first.width, second.width]).toEqual([1190, 1190]);
    expect(third.width).toBeGreaterThan(1400);
    expect(isDark(pixelOf(third, 1390, 400))).toBe(true);
  });

  await test.step('PNG and SVG hold the pages, and the board file holds the PDF once', async () => {
    const svg = await exported(page, 'SVG');
    expect(svg.toString().match(/href="[a-z]*/g)).toEqual(Array(3).fill('href="data'));
    for (const shown of [
      pictureOfSvg(svg),
      PNG.sync.read(await exported(page, 'PNG of the whole')),
    ]) {
      const band = findPixels(shown, isYellow);
      const title = findPixels(
        shown,
        (pixel, _x, y) => Math.abs(y - band.y) < band.height / 2 && isDark(pixel),
      );
      expect(title.count).toBeGreaterThan(band.count / 20);
    }
    expect(await assetsInBoardFile(page)).toEqual([file]);
  });

  await test.step('letters have sharp edges at 800%', async () => {
    const letter = at(70, 72);
    await page.mouse.move(letter.x, letter.y);
    await page.keyboard.down('Control');
    // The percentage changes only once the wheel has come to rest.
    for (let notch = 0; notch < 40; notch++) await page.mouse.wheel(0, -500);
    await expect(button(page, '800%, reset the zoom')).toBeVisible();
    await expect(async () => {
      const pixels = await pixelsAround(page, letter, 100);
      const blurred = pixels.filter(
        (pixel) => differ(pixel, [0, 0, 0]) && differ(pixel, [255, 255, 255]),
      );
      expect(blurred.length).toBeLessThan(pixels.filter(isDark).length / 16);
    }).toPass({ timeout: 20_000 });
  });

  await test.step('in a narrow window the navigator gives way to the tool’s options', async () => {
    await page.setViewportSize({ width: 360, height: 740 });
    await expect(button(page, 'Zoom in')).toBeHidden();
    await button(page, 'Zoom to fit').click();
    await expect(button(page, 'Next page')).toBeVisible();
    await button(page, 'Pen').click();
    await expect(button(page, 'Next page')).toBeHidden();
    await button(page, 'Pen').click();
    await expect(button(page, 'Next page')).toBeVisible();
  });
});

test('files that cannot be inserted are explained, and leave the board as it was', async ({
  device,
}) => {
  const page = await openProject(device);
  const plain = await worksheet(1);
  for (const [name, bytes, reason] of [
    ['book.pdf', await worksheet(301), 'has 301 pages, and the limit is 300'],
    ['poster.png', Buffer.alloc(20 * 1024 * 1024 + 1), 'over the limit of 20 MB'],
    ['cut-short.pdf', plain.subarray(0, 60), 'This PDF is damaged'],
    ['essay.pdf', Buffer.from('Plain words'), 'not a PDF or an image'],
    ['photo.jpg', Buffer.alloc(0), 'This image is damaged'],
  ]) {
    await chooseFile(page, name, bytes);
    await expect(page.getByRole('alert').filter({ hasText: name })).toContainText(reason);
  }
  await chooseFile(page, 'exam.pdf', await encrypted(plain, 'sesame'));
  await givePassword(page, 'guess');
  await expect(page.getByRole('alert')).toHaveText('That password doesn’t open this PDF.');
  await inDialog(page, 'Close').click();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('files reach the other side of a lesson through lost connections and refusals', async ({
  device,
}) => {
  const teacher = await createPerson('teacher');
  const boardId = await createBoardFor(teacher);
  const visitor = await createGuest(teacher, boardId);
  const path = `/board/${boardId}`;
  const [tutor, guest] = await Promise.all([teacher, visitor].map((as) => device({ as, path })));
  await Promise.all([tutor, guest].map(boardReady));
  const chunksBy = async ({ uid }) => {
    const { docs } = await adminDb
      .collection('mediaReservations')
      .where('ownerId', '==', uid)
      .get();
    const files = await Promise.all(
      docs.map(({ id }) => adminDb.collection(`media/${id}/chunks`).get()),
    );
    return files.flatMap((chunks) =>
      chunks.docs.map((chunk) => Buffer.concat([chunk.get('data')].flat()).toString('latin1')),
    );
  };

  await test.step('one page, inserted offline, is sent on reconnect without the rest', async () => {
    await deliverFile(tutor, 'drop', 'paper.pdf', await paperWithMarkScheme('The answer is 42'));
    await tutor.getByRole('checkbox', { name: 'Page 1' }).click();
    await tutor.context().setOffline(true);
    await inDialog(tutor, 'Insert 1 page').click();
    await expect(picture(tutor, 'Page 1')).toBeVisible();
    await expect(tutor.getByText('paper.pdf will be sent when you’re back online.')).toBeVisible();

    await tutor.route('**/attachAssets', (route) => route.abort());
    await tutor.context().setOffline(false);
    await expect(picture(guest, 'Page 1: On its way…')).toBeVisible({ timeout: 60_000 });
    await tutor.unrouteAll();
    await expect(picture(guest, 'Page 1')).toBeVisible({ timeout: 60_000 });
    const stored = (await chunksBy(teacher)).join('');
    expect(stored).toContain('%PDF-');
    expect(stored).not.toContain('The answer is 42');
  });

  const photo = await sidewaysPhoto();
  await test.step('a cancelled upload leaves nothing behind', async () => {
    await guest.route('**/attachAssets', (route) => route.abort());
    await chooseFile(guest, 'working.jpg', photo, 'Photo library');
    await expect.poll(() => chunksBy(visitor)).toHaveLength(1);
    await button(guest, 'Cancel').click();
    await expect.poll(() => chunksBy(visitor)).toHaveLength(0);
    await expect(tutor.getByRole('img', { name: /^Image/ })).toHaveCount(0);
  });

  await test.step('a refused photo leaves the board, and Retry brings it back upright', async () => {
    const refusal = { error: { status: 'PERMISSION_DENIED' } };
    await guest.route('**/attachAssets', (route) => route.fulfill({ status: 403, json: refusal }));
    await deliverFile(guest, 'paste', 'working.jpg', photo);
    await expect(guest.getByRole('alert')).toContainText('working.jpg wasn’t inserted.');
    await expect(guest.getByRole('img', { name: /^Image/ })).toHaveCount(0);
    await guest.unrouteAll();
    await button(guest, 'Retry').click();
    const { x, y, width, height } = await picture(tutor, 'Image').boundingBox();
    expect(width / height).toBeCloseTo(1.5);
    const corner = { x: x + width - 40, y: y + 70 };
    await expect
      .poll(async () => differ((await pixelsAround(tutor, corner))[0], [255, 0, 0]))
      .toBe(false);
  });
});

test('the engine page works over the text bridge that a phone’s WebView gives it', async ({
  page,
}) => {
  const replies = [];
  await page.exposeFunction(
    'toApp',
    createFrameReader((reply) => (replies[reply.id] = reply)),
  );
  await page.addInitScript(
    () => (window.ReactNativeWebView = { postMessage: (text) => window.toApp(text) }),
  );
  const body = readFileSync('assets/generated/documents.html');
  await page.route('**/engine', (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto('/engine');

  async function ask(target, method, payload) {
    const id = replies.length;
    for (const frame of framesOf({ id, method, payload })) {
      await page.evaluate(
        ([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
        [target, frame],
      );
    }
    await expect.poll(() => replies.length).toBe(id + 1);
    return replies[id].payload;
  }

  await expect.poll(() => replies.length).toBe(1);
  // iOS sends its messages to the window, and Android to the document.
  await ask('window', 'open', { assetId: 'scan', bytes: await scannedBook(3, 600_000) });
  const { bytes } = await ask('document', 'extractPages', { assetId: 'scan', pages: [1, 3] });
  expect([poppler(bytes).pageCount(), poppler(bytes).imageCount()]).toEqual([2, 2]);
});
