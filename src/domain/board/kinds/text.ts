import * as z from 'zod';
import { clamp } from '../../numbers';
import { rounded, type Drawn, type DrawnText } from '../drawing';
import { transformPoint } from '../geometry';
import { coordinate, LIMITS } from '../limits';
import type { Kind } from './kind';

export const LINE_HEIGHT = 1.3;
const BASELINE = 1;

export const textData = z.object({
  x: coordinate,
  y: coordinate,
  text: z
    .string()
    .min(1)
    .max(LIMITS.textLength, { abort: true })
    .refine((text) => text.split('\n').length <= LIMITS.textLines),
  size: z.number().min(1).max(LIMITS.textSize),
});

/** In ems. The domain cannot measure a font, and a guess that is too narrow would clip the text. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ !'(),./:;I[\]fijlrt|-]/, 0.32],
  [/[%@MWmw]/, 0.95],
  [/[&A-Z]/, 0.74],
  [/[ -~]/, 0.57],
  [/[\u00a0-\u07ff]/, 0.76],
  [/[\u0800-\uffff]/u, 1.05],
];
const WIDEST_LETTER = 1.4;

export function lineWidth(line: string, size: number): number {
  let ems = 0.2;
  for (const letter of line) {
    ems += LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST_LETTER;
  }
  return ems * size;
}

/** Letters this small are a smudge, and a rule in their place is far cheaper to draw. */
const UNREADABLE_PIXELS = 3;

function asRule({ x, y, text, size, color }: DrawnText): Drawn {
  const d = `M${rounded(x + size / 8)} ${rounded(y - size / 3)}l${rounded(lineWidth(text, size) - size / 2)} 0`;
  return { type: 'path', d, color, opacity: 1, strokeWidth: size / 5 };
}

export const text: Kind<z.infer<typeof textData>> = {
  bounds({ data: { x, y, text, size } }) {
    const lines = text.split('\n');
    const width = Math.max(...lines.map((line) => lineWidth(line, size)));
    return { minX: x, minY: y, maxX: x + width, maxY: y + lines.length * size * LINE_HEIGHT };
  },
  transform: ({ data }, by) => ({
    data: {
      ...data,
      ...transformPoint(data, by),
      size: clamp(data.size * by.scaleY, 1, LIMITS.textSize),
    },
  }),
  draw: ({ data: { x, y, text, size }, color }, from) =>
    text.split('\n').flatMap((line, row): Drawn[] => {
      if (line.trim() === '') return [];
      const baseline = y - from.y + (row * LINE_HEIGHT + BASELINE) * size;
      const drawn = { type: 'text', x: x - from.x, y: baseline, text: line, size, color } as const;
      return [size * from.scale > UNREADABLE_PIXELS ? drawn : asRule(drawn)];
    }),
};
