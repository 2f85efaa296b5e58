export interface Point {
  x: number;
  y: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Scales about the origin, then moves. Both scales are positive. */
export interface Transform {
  scaleX: number;
  scaleY: number;
  dx: number;
  dy: number;
}

export const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

export const widthOf = (box: Box) => box.maxX - box.minX;
export const heightOf = (box: Box) => box.maxY - box.minY;

export const centreOf = (box: Box): Point => ({
  x: (box.minX + box.maxX) / 2,
  y: (box.minY + box.maxY) / 2,
});

export const boxBetween = (one: Point, other: Point): Box => ({
  minX: Math.min(one.x, other.x),
  minY: Math.min(one.y, other.y),
  maxX: Math.max(one.x, other.x),
  maxY: Math.max(one.y, other.y),
});

export const grow = (box: Box, margin: number): Box => ({
  minX: box.minX - margin,
  minY: box.minY - margin,
  maxX: box.maxX + margin,
  maxY: box.maxY + margin,
});

export const overlaps = (one: Box, other: Box) =>
  one.minX < other.maxX && other.minX < one.maxX && one.minY < other.maxY && other.minY < one.maxY;

export const contains = (box: Box, { x, y }: Point) =>
  x >= box.minX && x <= box.maxX && y >= box.minY && y <= box.maxY;

export const encloses = (outer: Box, inner: Box) =>
  inner.minX >= outer.minX &&
  inner.maxX <= outer.maxX &&
  inner.minY >= outer.minY &&
  inner.maxY <= outer.maxY;

export function intersection(one: Box, other: Box): Box | null {
  if (!overlaps(one, other)) return null;
  return {
    minX: Math.max(one.minX, other.minX),
    minY: Math.max(one.minY, other.minY),
    maxX: Math.min(one.maxX, other.maxX),
    maxY: Math.min(one.maxY, other.maxY),
  };
}

export function union(boxes: Iterable<Box>): Box | null {
  const all = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const box of boxes) {
    if (box.minX < all.minX) all.minX = box.minX;
    if (box.minY < all.minY) all.minY = box.minY;
    if (box.maxX > all.maxX) all.maxX = box.maxX;
    if (box.maxY > all.maxY) all.maxY = box.maxY;
  }
  return all.minX === Infinity ? null : all;
}

export const boxAround = (points: readonly Point[]): Box | null =>
  union(points.map((point) => boxBetween(point, point)));

export const moveBy = (dx: number, dy: number): Transform => ({ scaleX: 1, scaleY: 1, dx, dy });

export const scaleAbout = (anchor: Point, scaleX: number, scaleY = scaleX): Transform => ({
  scaleX,
  scaleY,
  dx: anchor.x * (1 - scaleX),
  dy: anchor.y * (1 - scaleY),
});

export const transformPoint = ({ x, y }: Point, by: Transform): Point => ({
  x: x * by.scaleX + by.dx,
  y: y * by.scaleY + by.dy,
});

export const transformBox = (box: Box, by: Transform): Box =>
  boxBetween(
    transformPoint({ x: box.minX, y: box.minY }, by),
    transformPoint({ x: box.maxX, y: box.maxY }, by),
  );
