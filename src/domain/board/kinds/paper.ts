import * as z from 'zod';
import type { Kind } from './kind';

export const PAPERS = ['plain', 'lined', 'squared', 'dotted'] as const;
export type Paper = (typeof PAPERS)[number];

export const paperData = z.object({ pattern: z.enum(PAPERS) });

/** The board's paper is an element, so it is saved, shared, copied and undone like any other. */
export const paper: Kind<z.infer<typeof paperData>> = {
  bounds: () => ({ minX: 0, minY: 0, maxX: 0, maxY: 0 }),
  transform: ({ data }) => ({ data }),
  draw: () => [],
};
