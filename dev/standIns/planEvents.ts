import { Webhook } from 'standardwebhooks';
import type { PlanStatus } from '@/domain/organisation/practice';
import { functionsUrlAt, SECRETS } from '../addresses';

/** What an operator's billing system sends, as the arguments of `fetch`. */
export function planEventRequest(
  host: string,
  orgId: string,
  status: PlanStatus,
  { happenedAt = new Date(), sentAt = new Date(), secret = SECRETS.PLAN_WEBHOOK_SECRET } = {},
) {
  const id = `event-${orgId}-${status}-${happenedAt.getTime()}`;
  const event = { type: 'plan.updated', timestamp: happenedAt, data: { orgId, status } };
  const body = JSON.stringify(event);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
  return [`${functionsUrlAt(host)}/planWebhook`, { method: 'POST', headers, body }] as const;
}

export async function sendPlanEvent(host: string, orgId: string, status: PlanStatus) {
  const response = await fetch(...planEventRequest(host, orgId, status));
  if (!response.ok) throw new Error(`The plan webhook answered ${response.status}.`);
}
