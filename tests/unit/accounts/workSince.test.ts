import { Scene } from '@/domain/board';
import { workSince } from '@/domain/wrapUp/workSince';
import { strokeElement } from '../../support/board';

const [LAST_WEEK, START, TODAY] = [1000, 2000, 3000];

const mark = (id, y, updatedAt) =>
  strokeElement({ id, updatedAt, kind: 'text', data: { x: 50, y, text: id, size: 20 } });

const page = (id, y, updatedAt) =>
  strokeElement({
    id,
    updatedAt,
    kind: 'pdfPage',
    data: { x: 0, y, w: 600, h: 800, assetId: 'a', page: 1 },
  });

test('today’s pages are today’s marks, and any older page that they carry on, whole', () => {
  const scene = new Scene();
  scene.replaceAll([
    page('finishedPage', 0, LAST_WEEK),
    mark('oldAnswer', 100, LAST_WEEK),
    page('continuedPage', 1000, LAST_WEEK),
    mark('firstHalf', 1100, LAST_WEEK),
    mark('secondHalf', 1500, TODAY),
    page('newBlankPage', 2000, TODAY),
    mark('oldWorking', 5000, LAST_WEEK),
    mark('newWorking', 6000, TODAY),
  ]);
  const ids = workSince(scene, new Date(START)).map(({ id }) => id);
  expect(ids.sort()).toEqual([
    'continuedPage',
    'firstHalf',
    'newBlankPage',
    'newWorking',
    'secondHalf',
  ]);
});
