import { boundsOf, centreOf, Scene } from '@/domain/board';
import { landingPlace } from '@/features/editor/model/landing';
import { strokeElement } from '../../support/board';
import { pictureElement, redImage } from '../../support/library';

const VIEW = { minX: 0, minY: 0, maxX: 800, maxY: 600 };
const landAmong = (...elements) =>
  landingPlace({ minX: 0, minY: 0, maxX: 200, maxY: 60 }, VIEW, new Scene(elements));
const line = (...ends) => strokeElement({ points: ends.map((end) => [...end, 0.5]) });

test('something new lands below the marks in its way, or beside them if only that is in view', () => {
  const [short, long] = [line([400, 280], [400, 320]), line([400, 280], [400, 590])];
  expect(landAmong(short).minY).toBeGreaterThan(boundsOf(short).maxY);
  expect(landAmong(long).minX).toBeGreaterThan(boundsOf(long).maxX);
});

test('it lands in the middle on a picture, and when nowhere in view is free', () => {
  for (const there of [pictureElement(redImage(), 350, 250), line([0, 0], [800, 600])]) {
    expect(centreOf(landAmong(there))).toEqual({ x: 400, y: 300 });
  }
});
