import { readFileSync } from 'node:fs';
import { boundsOfAll, byStacking } from '@/domain/board';
import { readBoardFile } from '@/domain/library/boardFile';
import { strokeElement } from '../tests/support/board';
import * as library from '../tests/support/library';
import { DESKTOP } from './support/devices';
import { card, exportBoard, importBoard, importFile } from './support/library';
import { button, expect, shown, test } from './support/test';

const { BLUE, isDark, isNear, MANIFEST, pictureElement, RED, textElement, WHITE, zipWith } =
  library;

const MARGIN = 24;
const SCRIPTS = ['π √ ≤ θ ł ő Т', 'ひらがなと漢字', '</text><script>&'];

test('export: PNG, SVG and the board file all hold the whole board', async ({ device }) => {
  const assets = [library.redImage(), await library.bluePdf(2)];
  const elements = [
    pictureElement(assets[0], 700, 200),
    pictureElement(assets[1], 700, 400, 2),
    textElement(SCRIPTS.join('\n'), 200, 200),
    textElement('HHHH', 200, 400),
    strokeElement({
      tool: 'highlighter',
      color: '#ffe000',
      width: 50,
      points: [
        [200, 420, 0.5],
        [400, 420, 0.5],
      ],
    }),
    strokeElement({ width: 4, points: [[600, 300, 0.5]] }),
  ];
  const page = await device({ path: '/projects' });
  await importBoard(page, 'Marks & <pages>', elements, assets);
  await card(page, 'Marks & <pages>').click();
  const exported = async (format) => readFileSync(await exportBoard(page, format));

  function expectBoard(picture, left, top) {
    const place = (x, y) => [Math.round((x - left) * 2), Math.round((y - top) * 2)];
    const at = (x, y) => picture.at(...place(x, y));
    const hasText = (y) => picture.within(...place(200, y), 160, 40).some(isDark);
    expect([210, 252, 294, 350, 410].map(hasText)).toEqual([true, true, true, false, true]);
    expect({
      image: isNear(at(750, 250), RED),
      page: isNear(at(750, 450), BLUE),
      highlight: isNear(at(380, 420), [255, 244, 166]),
      dot: isDark(at(600, 300)),
      paper: isNear(at(620, 300), WHITE),
    }).toEqual({ image: true, page: true, highlight: true, dot: true, paper: true });
  }

  const visible = library.pixelsOf(await exported(/^PNG of the visible area/));
  expect(visible).toMatchObject({ width: DESKTOP.width * 2, height: DESKTOP.height * 2 });
  expectBoard(visible, 0, 0);

  const { minX, minY } = boundsOfAll(elements);
  expectBoard(
    library.pixelsOf(await exported(/^PNG of the whole board/)),
    minX - MARGIN,
    minY - MARGIN,
  );

  const svg = String(await exported(/^SVG/));
  expectBoard(library.renderedSvg(svg), minX - MARGIN, minY - MARGIN);
  expect(svg.match(/href="[^:]*|url\(|@import|<script/g)).toEqual(['href="data', 'href="data']);
  const lines = await page.evaluate((markup) => {
    const drawing = new DOMParser().parseFromString(markup, 'image/svg+xml');
    return [...drawing.querySelectorAll('text')].map(({ textContent }) => textContent);
  }, svg);
  expect(lines).toEqual([...SCRIPTS, 'HHHH']);

  const file = await readBoardFile(library.asPicked(await exported(/^Board file/)));
  const looks = (all) => all.map(({ kind, data, color, width }) => ({ kind, data, color, width }));
  expect(file).toMatchObject({ title: 'Marks & <pages>', assets });
  expect(looks(file.elements)).toEqual(looks([...elements].sort(byStacking)));
});

test('import: a file that cannot be opened says why and changes nothing', async ({ device }) => {
  const page = await device({ path: '/projects' });
  const { bytes: _, ...image } = library.redImage();
  const swappedImage = {
    'manifest.json': { ...MANIFEST, assets: [image] },
    'elements.json': [pictureElement(image, 0, 0)],
    [`assets/${image.id}.png`]: 'something else',
  };
  const refusals = [
    [Buffer.from('Dear diary'), "This file can't be opened"],
    [
      await zipWith({ 'manifest.json': { ...MANIFEST, version: 2 } }),
      'a newer version of Chalkhour',
    ],
    [await zipWith(swappedImage), "This file can't be opened"],
  ];
  for (const [bytes, message] of refusals) {
    await importFile(page, bytes);
    await expect(page.getByRole('alert')).toContainText(message);
    await button(page, 'Close').click();
  }
  await expect(shown(page, 'No projects yet')).toBeVisible();
});
