import * as z from 'zod';
import { sum } from '../../numbers';
import { rounded } from '../drawing';
import { extent, hexColor, inkWidth, LIMITS } from '../limits';
import { framed, frameFields } from './frame';
import type { Kind } from './kind';

const NUMBER = String.raw`-?\d{1,7}(?:\.\d{1,6})?`;
const PAIR = `${NUMBER} ${NUMBER}`;
const COMMAND = new RegExp(`[ML]${PAIR}|Q${PAIR} ${PAIR}|C${PAIR} ${PAIR} ${PAIR}|Z`, 'g');
const EACH_PAIR = new RegExp(`(${NUMBER}) (${NUMBER})`, 'g');

/** Absolute M, L, Q, C and Z, as in `M1 2L3.5 -4Z`. Phones throw on path data they cannot parse. */
const pathData = z
  .string()
  .max(LIMITS.figureData, { abort: true })
  .refine((d) => d.startsWith('M') && d.replace(COMMAND, '') === '');

const figurePath = z.object({
  d: pathData,
  /** 0 fills the path. */
  strokeWidth: inkWidth,
  /** Null follows the element's colour. */
  color: hexColor.nullable(),
});

/** Something that a library drew from `source`. Readers need only its paths. */
export const figureData = z.object({
  ...frameFields,
  source: z.string().max(LIMITS.figureSource),
  /** The paths' own coordinates run from 0 to this across the frame. */
  viewWidth: extent,
  paths: z
    .array(figurePath)
    .max(LIMITS.figurePaths)
    .refine((paths) => sum(paths.map(({ d }) => d.length)) <= LIMITS.figureData),
});

export type FigurePath = z.infer<typeof figurePath>;

export const figure: Kind<z.infer<typeof figureData>> = {
  ...framed,
  draw({ data, color }, from) {
    const scale = data.w / data.viewWidth;
    const place = (_pair: string, x: string, y: string) =>
      `${rounded(data.x - from.x + Number(x) * scale)} ${rounded(data.y - from.y + Number(y) * scale)}`;
    return data.paths.map((path) => ({
      type: 'path',
      d: path.d.replace(EACH_PAIR, place),
      color: path.color ?? color,
      opacity: 1,
      strokeWidth: path.strokeWidth * scale,
    }));
  },
};
