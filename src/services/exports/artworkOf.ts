import { fixedColors } from '@/design-system';
import {
  drawingOf,
  heightOf,
  rulingOf,
  widthOf,
  type DrawnPicture,
  type Scene,
} from '@/domain/board';
import type { Artwork, Framing } from '@/domain/library/artwork';
import { sum } from '@/domain/numbers';
import { embeddedPicture, type DocumentSource } from '../documents';
import type { Transfer } from '../media';
import { stopIfCancelled } from '../media/stopIfCancelled';

/** All the pictures of one export share this many pixels, so that 300 pages still fit in memory. */
const PICTURE_PIXELS = 100_000_000;
/** Pixels to a board unit, for the pictures in a drawing that has no pixels of its own. */
const VECTOR_PICTURE_SCALE = 2;
const CROWDED = 10_000;

/** A board's elements, and where its files are. */
export interface Subject extends DocumentSource {
  scene: Scene;
}

/** On a crowded board shown below life size, plain lines draw several times faster than outlines. */
const inkDetail = (scene: Scene, scale: number) =>
  scene.size > CROWDED && scale < 1 ? scale / 2 : scale;

async function embed(subject: Subject, pictures: DrawnPicture[], scale: number, job: Transfer) {
  const area = sum(pictures.map(({ w, h }) => w * h));
  const wanted = Number.isFinite(scale) ? scale : VECTOR_PICTURE_SCALE;
  const affordable = Math.min(wanted, Math.sqrt(PICTURE_PIXELS / area));
  const embedded: Artwork['pictures'] = [];
  for (const picture of pictures) {
    const href = await embeddedPicture(subject, picture, Math.ceil(picture.w * affordable));
    stopIfCancelled(job.signal);
    embedded.push({ ...picture, href });
    job.onProgress?.(embedded.length / pictures.length);
  }
  return embedded;
}

/** `part` narrows it to one strip of the framing. */
export async function artworkOf(
  subject: Subject,
  { box, scale }: Framing,
  job: Transfer,
  part = box,
): Promise<Artwork> {
  const from = { x: part.minX, y: part.minY, scale };
  const inkFrom = { ...from, scale: inkDetail(subject.scene, scale) };
  const shapes = subject.scene.search(part).flatMap((element) => drawingOf(element, inkFrom));
  const pictures = shapes.filter((shape) => shape.type === 'picture');
  return {
    width: widthOf(part),
    height: heightOf(part),
    ground: fixedColors.paper,
    rules: rulingOf(subject.scene.paper(), box, fixedColors.paperRule, from),
    marks: shapes.filter((shape) => shape.type !== 'picture'),
    pictures: await embed(subject, pictures, scale, job),
  };
}
