import { onRequest } from 'firebase-functions/https';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as z from 'zod';
import { instant } from '@/domain/fields';
import { planEventSchema, type PlanEvent } from '@/domain/organisation/planEvent';
import { practicePath, practiceSchema } from '@/domain/organisation/practice';
import { reviewTeamAccess } from '../boards/staffAccess';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';
import { PLAN_WEBHOOK_SECRET } from '../lib/settings';

/** The time of the newest event applied, and the ids of all that carried that time. */
const billedPractice = practiceSchema.extend({
  lastPlanEvents: z.object({ at: instant, ids: z.array(z.string()) }).optional(),
});

const applyEvent = (id: string, { timestamp, data }: PlanEvent) =>
  db.runTransaction(async (transaction) => {
    const path = practicePath(data.orgId);
    const practice = await findRow(billedPractice, path, transaction);
    if (!practice?.isCentre) return { status: 404, text: 'No organisation has this id.' };

    const { at, ids } = practice.lastPlanEvents ?? { at: new Date(0), ids: [] as string[] };
    if (timestamp < at || ids.includes(id)) return { status: 200, text: 'Ignored.' };
    transaction.update(db.doc(path), {
      plan: 'organisation',
      planStatus: data.status,
      lastPlanEvents: { at: timestamp, ids: timestamp > at ? [id] : [...ids, id] },
    });
    return { status: 200, text: 'Applied.' };
  });

async function answer(body: Buffer, headers: Record<string, string>) {
  const webhook = new Webhook(PLAN_WEBHOOK_SECRET.value());
  let payload: unknown;
  try {
    payload = webhook.verify(body, headers);
  } catch (error) {
    return error instanceof WebhookVerificationError
      ? { status: 401, text: error.message }
      : { status: 400, text: 'The body is not JSON.' };
  }
  const event = planEventSchema.safeParse(payload);
  if (!event.success) return { status: 400, text: z.prettifyError(event.error) };
  const outcome = await applyEvent(String(headers['webhook-id']), event.data);
  await reviewTeamAccess(event.data.data.orgId);
  return outcome;
}

/** The only writer of `plan` and `planStatus`. */
export const planWebhook = onRequest(
  { secrets: [PLAN_WEBHOOK_SECRET] },
  async ({ rawBody, headers }, response) => {
    const { status, text } = await answer(rawBody, headers as Record<string, string>);
    response.status(status).type('text').send(text);
  },
);
