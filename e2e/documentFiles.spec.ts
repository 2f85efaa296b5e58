import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import {
  awkwardPages,
  encrypted,
  sidewaysPhoto,
  worksheet,
} from '../tests/support/sampleDocuments';
import { drawLine } from './support/board';
import {
  assetsInBoardFile,
  chooseFile,
  exported,
  givePassword,
  insertAllPages,
  openProject,
  picture,
  typeOf,
} from './support/documents';
import {
  differ,
  findPixels,
  pictureOfSvg,
  pixelOf,
  PIXELS_PER_POINT,
  poppler,
} from './support/renderings';
import { button, expect, test } from './support/test';

const GENERATED = [
  { name: 'turned-and-cropped.pdf', read: awkwardPages },
  {
    name: 'password.pdf',
    read: async () => encrypted(await worksheet(1), 'sesame'),
    password: 'sesame',
  },
  { name: 'owner-locked.pdf', read: async () => encrypted(await worksheet(1), '') },
  { name: 'sideways.jpg', read: sidewaysPhoto },
];

function filesIn(folder) {
  const list = join(folder, 'passwords.json');
  const passwords = existsSync(list) ? JSON.parse(readFileSync(list, 'utf8')) : {};
  return readdirSync(folder)
    .filter(typeOf)
    .map((name) => ({
      name,
      read: () => readFileSync(join(folder, name)),
      password: passwords[name],
    }));
}

const PAGES_MARKED = 4;
const MARK_LENGTH = 40;

/** Draws a short line on a picture, and returns its middle as fractions of that picture. */
async function markOn(page, name) {
  const box = await picture(page, name).boundingBox();
  const x = Math.round(box.x + 0.4 * box.width);
  const y = Math.round(box.y + Math.min(0.45 * box.height, 400));
  await drawLine(page, { x: x - MARK_LENGTH / 2, y }, { x: x + MARK_LENGTH / 2, y });
  return { across: (x - box.x) / box.width, down: (y - box.y) / box.height, box };
}

const darkness = ({ data }) => data.reduce((sum, value) => sum + 255 - value, 0) / data.length;

/** How much ink the app's own picture of a page has, in the same measure as `darkness`. */
const darknessOnScreen = (page, name) =>
  picture(page, name)
    .locator('img')
    .first()
    .evaluate(async (image) => {
      await image.decode();
      const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.naturalWidth, image.naturalHeight);
      return data.reduce((sum, value) => sum + 255 - value, 0) / data.length;
    });

async function checkPdf(page, bytes, password) {
  const original = poppler(bytes, password);
  const count = original.pageCount();
  if (password) await givePassword(page, password);
  if (count > 1) await insertAllPages(page);
  const inkShown = (await darknessOnScreen(page, 'Page 1')) + 0.01;
  const inkOnPage = darkness(original.picture(1)) + 0.01;
  expect(Math.abs(Math.log2(inkShown / inkOnPage)), 'the page shows on the board').toBeLessThan(1);
  const marks = [];
  for (let number = 1; number <= Math.min(count, PAGES_MARKED); number++) {
    if (number > 1) await button(page, 'Next page').click();
    await expect(button(page, `Page ${number} of ${count}`)).toBeVisible();
    marks.push(await markOn(page, `Page ${number}`));
  }

  const output = poppler(await exported(page, 'PDF with annotations'));
  expect(output.pageCount()).toBe(count);
  expect(output.words(count)).toBe(original.words(count));
  for (const [index, { across, down }] of marks.entries()) {
    const [before, after] = [original, output].map((pdf) => pdf.picture(index + 1));
    expect([after.width, after.height]).toEqual([before.width, before.height]);
    // The mark is all that differs, so the page's own content is whole.
    const mark = findPixels(after, (pixel, x, y) => differ(pixel, pixelOf(before, x, y)));
    expect(mark.height).toBeLessThan(mark.width / 3);
    expect(Math.abs(mark.x - across * after.width)).toBeLessThanOrEqual(PIXELS_PER_POINT);
    expect(Math.abs(mark.y - down * after.height)).toBeLessThanOrEqual(PIXELS_PER_POINT);
  }
}

/** The original file as a browser shows it, with none of the app's code. */
async function asBrowserShows(page, name, bytes, { width, height }) {
  const viewer = await page.context().newPage();
  const source = `data:${typeOf(name)};base64,${bytes.toString('base64')}`;
  await viewer.setContent(`<img src="${source}" width="${width}" height="${height}">`);
  return PNG.sync.read(await viewer.locator('img').screenshot());
}

async function checkImage(page, name, bytes) {
  const box = await picture(page, 'Image').boundingBox();
  const unmarked = pictureOfSvg(await exported(page, 'SVG'));
  await button(page, 'Pen').click();
  const { across, down } = await markOn(page, 'Image');
  const marked = pictureOfSvg(await exported(page, 'SVG'));
  const [stored] = await assetsInBoardFile(page);
  expect(stored.includes('Exif\0\0'), 'the stored copy has no EXIF data').toBe(false);

  const [left, top] = [(marked.width - box.width) / 2, (marked.height - box.height) / 2];
  const mark = findPixels(marked, (pixel, x, y) => differ(pixel, pixelOf(unmarked, x, y)));
  expect(Math.abs(mark.x - left - across * box.width)).toBeLessThanOrEqual(1.5);
  expect(Math.abs(mark.y - top - down * box.height)).toBeLessThanOrEqual(1.5);
  const upright = await asBrowserShows(page, name, bytes, box);
  const wrong = findPixels(upright, (pixel, x, y) =>
    differ(pixel, pixelOf(unmarked, left + x, top + y)),
  );
  expect(wrong.count / (box.width * box.height)).toBeLessThan(0.05);
}

const folder = process.env.DOCUMENTS_DIR;

for (const { name, read, password } of folder ? filesIn(folder) : GENERATED) {
  test(`documents: ${name}`, async ({ device }) => {
    const bytes = await read();
    const page = await openProject(device);
    await button(page, 'Pen').click();
    await page.getByRole('radio', { name: 'Purple' }).click();
    await chooseFile(page, name, bytes);
    if (typeOf(name) === 'application/pdf') await checkPdf(page, bytes, password);
    else await checkImage(page, name, bytes);
  });
}
