import * as z from 'zod';
import { documentId } from '../fields';
import { MINUTE_MS } from '../time';
import { practiceSchema } from './practice';

const CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The body that an operator's billing system posts to `planWebhook`. */
export const planEventSchema = z.object({
  type: z.literal('plan.updated'),
  /** When the plan changed, which orders events however late they are delivered. */
  timestamp: z.iso
    .datetime({ offset: true })
    .transform((text) => new Date(text))
    // One dated ahead would make every real event until then look out of order.
    .refine((time) => time.getTime() <= Date.now() + CLOCK_SKEW_MS, 'This is in the future.'),
  data: z.object({ orgId: documentId, status: practiceSchema.shape.planStatus }),
});

export type PlanEvent = z.infer<typeof planEventSchema>;
