import * as z from 'zod';
import { documentId } from '../../fields';
import { framed, frameFields } from './frame';
import type { Kind } from './kind';

export const imageData = z.object({ ...frameFields, assetId: documentId });

/** Pages are counted from 1. */
export const pdfPageData = imageData.extend({ page: z.int().min(1).max(10_000) });

export const picture = <
  Data extends z.infer<typeof imageData> & { page?: number },
>(): Kind<Data> => ({
  ...framed,
  draw: ({ data: { x, y, w, h, assetId, page } }, from) => [
    { type: 'picture', x: x - from.x, y: y - from.y, w, h, assetId, page: page ?? null },
  ],
});
