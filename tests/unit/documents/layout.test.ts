import { boardElementSchema, boundsOf, Scene } from '@/domain/board';
import { describePages, pageNumbers } from '@/domain/documents/pageChoice';
import { pageColumn } from '@/domain/documents/placing';
import { picturesOfPage } from '@/domain/documents/sharpness';
import { layOutLoose, layOutPages } from '@/domain/documents/sheets';

const VIEW = { minX: 0, minY: 0, maxX: 800, maxY: 600 };
const PORTRAIT = { width: 600, height: 750 };

let count = 0;
const element = (draft) =>
  boardElementSchema.parse({
    ...{ id: `me:${++count}`, z: count, authorId: 'me', updatedAt: 1, deleted: false },
    ...{ locked: false, color: '#000000', width: 2, ...draft },
  });
const line = (x1, y1, x2, y2) =>
  element({ kind: 'shape', data: { shape: 'line', from: { x: x1, y: y1 }, to: { x: x2, y: y2 } } });
const insert = (sizes, scene = new Scene()) => pageColumn('paper', sizes, VIEW, scene).map(element);

describe('choosing pages', () => {
  test.each(['1-3, 7', ' 7;1 – 3 ', 'Pages 1 to 3 and 7', '3-1 7 2', 'p1, p2, p3, p7,'])(
    'reads "%s"',
    (text) => expect(pageNumbers(9).parse(text)).toEqual([1, 2, 3, 7]),
  );
  test.each([
    ['0', 'invalidPages'],
    ['1.5', 'invalidPages'],
    ['one', 'invalidPages'],
    ['1-99999999999', 'pagesBeyondEnd'],
  ])('refuses "%s"', (text, code) =>
    expect(pageNumbers(9).safeParse(text).error.issues[0].message).toBe(code),
  );
  test('writes ranges', () => expect(describePages(pageNumbers(9).parse('7-, 1'))).toBe('1, 7-9'));
});

test('pages keep their own sizes, locked, in a column below the work in view', () => {
  const [first, second] = insert(
    [PORTRAIT, { width: 300, height: 150 }],
    new Scene([line(0, 0, 90, 500)]),
  );
  expect(first).toMatchObject({ locked: true, data: { x: 0, w: 800, h: 1000, page: 1 } });
  expect(second.data).toMatchObject({ x: 200, w: 400, h: 200, page: 2 });
  expect(first.data.y).toBeGreaterThan(500);
  expect(second.data.y).toBeGreaterThan(boundsOf(first).maxY);
});

test('at 800% the part in view has a pixel for each of the screen’s, and the whole stays small', () => {
  const [page] = insert([PORTRAIT]);
  expect(picturesOfPage(page, 1, VIEW)).toMatchObject({ whole: { width: 1024 }, detail: null });
  const { whole, detail } = picturesOfPage(page, 24, {
    minX: 100,
    minY: 100,
    maxX: 150,
    maxY: 200,
  });
  expect(whole.width).toBeLessThan(2900);
  expect(detail.width / ((detail.part.maxX - detail.part.minX) * 800)).toBeCloseTo(24, 1);
});

describe('laying out a PDF', () => {
  const pages = insert([PORTRAIT, PORTRAIT]);
  const frame = { minX: 0, minY: 0, maxX: 800, maxY: 1000 };

  test('work in a margin widens only that side of that page', () => {
    const [{ sheets }] = layOutPages([...pages, line(900, 1200, 1100, 1200)]).sections;
    expect(sheets.map(({ area }) => area)).toEqual([frame, { ...frame, maxX: 1125 }]);
    expect(sheets.map(({ shapes }) => shapes.length)).toEqual([0, 1]);
  });

  test('the work that a PDF was inserted below is not in its margin', () => {
    const earlier = line(0, 0, 90, 500);
    const below = insert([PORTRAIT], new Scene([earlier]));
    expect(layOutPages([...below, earlier]).loose).toEqual([earlier]);
  });

  test('a mark across two pages is on both, and lengthens neither', () => {
    const [{ sheets }] = layOutPages([...pages, line(100, 900, 100, 1200)]).sections;
    expect(sheets.map(({ area, shapes }) => [area, shapes.length])).toEqual([
      [frame, 1],
      [frame, 1],
    ]);
  });

  test('pages keep their order however they are stacked, and a second copy follows the first', () => {
    const { sections } = layOutPages([pages[1], pages[0], ...insert([PORTRAIT], new Scene(pages))]);
    expect(sections.map(({ sheets }) => sheets.map(({ original }) => original.page))).toEqual([
      [1, 2],
      [1],
    ]);
  });

  test('other work goes on plain pages, each mark whole and once', () => {
    const lines = Array.from({ length: 30 }, (_, row) => line(9000, row * 60, 9500, row * 60 + 40));
    const { loose } = layOutPages([...pages, ...lines, line(50_000, 0, 50_001, 0)]);
    expect(layOutLoose(loose).sheets.map(({ shapes }) => shapes.length)).toEqual([17, 13, 1]);
  });
});
