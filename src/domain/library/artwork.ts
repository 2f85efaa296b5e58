import {
  grow,
  heightOf,
  widthOf,
  type Box,
  type DrawnPath,
  type DrawnPicture,
  type DrawnText,
  type Scene,
} from '../board';
import { AppError } from '../errors';

const PNG_SCALE = 2;
const MAX_PNG_SIDE = 8192;
const MARGIN = 24;

/** A part of the board, and the pixels that one board unit gets. */
export interface Framing {
  box: Box;
  scale: number;
}

/** A part of the board as plain shapes, in board units from its top left corner, bottom first. */
export interface Artwork {
  width: number;
  height: number;
  ground: string;
  rules: DrawnPath[];
  /** `href` is a data: address. */
  pictures: (DrawnPicture & { href: string })[];
  marks: (DrawnPath | DrawnText)[];
}

export function wholeBoard(scene: Scene): Box {
  const bounds = scene.bounds();
  if (!bounds) throw new AppError('nothingToExport');
  return grow(bounds, MARGIN);
}

/** Twice the size that `box` has at this zoom, or as large as a PNG may be. */
export function pngFraming(box: Box, zoom = 1): Framing {
  const longerSide = Math.max(widthOf(box), heightOf(box));
  return { box, scale: Math.min(PNG_SCALE * zoom, MAX_PNG_SIDE / longerSide) };
}

export const pixelSizeOf = ({ box, scale }: Framing) => ({
  width: Math.max(1, Math.round(widthOf(box) * scale)),
  height: Math.max(1, Math.round(heightOf(box) * scale)),
});
