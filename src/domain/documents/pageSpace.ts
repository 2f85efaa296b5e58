import { boxBetween, heightOf, widthOf, type Box } from '../board/geometry';
import type { Size } from './pages';

/** A PDF transformation matrix. */
type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/**
 * From a page as it lies on the board (down from its top left, upright) to the PDF's own
 * coordinates (up from an origin anywhere, before the page is turned clockwise by `rotation`).
 */
export function boardToPage(onBoard: Size, crop: Box, rotation: number): Matrix {
  const turn = ((rotation % 360) + 360) % 360;
  const sideways = turn === 90 || turn === 270;
  const across = (sideways ? heightOf(crop) : widthOf(crop)) / onBoard.width;
  const down = (sideways ? widthOf(crop) : heightOf(crop)) / onBoard.height;
  if (turn === 90) return [0, across, down, 0, crop.minX, crop.minY];
  if (turn === 180) return [-across, 0, 0, down, crop.maxX, crop.minY];
  if (turn === 270) return [0, -across, -down, 0, crop.maxX, crop.maxY];
  return [across, 0, 0, -down, crop.minX, crop.maxY];
}

export function boxOnPage(box: Box, [a, b, c, d, e, f]: Matrix): Box {
  const place = (x: number, y: number) => ({ x: a * x + c * y + e, y: b * x + d * y + f });
  return boxBetween(place(box.minX, box.minY), place(box.maxX, box.maxY));
}
