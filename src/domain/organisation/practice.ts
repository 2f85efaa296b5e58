import * as z from 'zod';
import { documentId, instant } from '../fields';

/**
 * `organisations/{id}`. Every tutor has one, as the only admin of its team, so founding a centre
 * changes this document and moves nothing.
 */
export const practiceSchema = z.object({
  id: documentId,
  name: z.string(),
  isCentre: z.boolean(),
  plan: z.enum(['free', 'organisation']),
  planStatus: z.enum(['active', 'past_due', 'cancelled']),
  /** Months are cut in this zone. */
  timezone: z.string(),
  createdAt: instant,
});

/** `organisations/{practiceId}/team/{uid}` */
export const teamMemberSchema = z.object({
  id: documentId,
  role: z.enum(['admin', 'teacher']),
  displayName: z.string(),
  email: z.string().nullable(),
  defaultPackageId: documentId.nullable(),
});

export type Practice = z.infer<typeof practiceSchema>;
export type PlanStatus = Practice['planStatus'];
export type TeamMember = z.infer<typeof teamMemberSchema>;
export type PlanState = PlanStatus | 'free';

export const practicePath = (practiceId: string) => `organisations/${practiceId}`;
export const teamPath = (practiceId: string) => `${practicePath(practiceId)}/team`;
export const teamMemberPath = (practiceId: string, uid: string) => `${teamPath(practiceId)}/${uid}`;

export const planStateOf = ({ plan, planStatus }: Practice): PlanState =>
  plan === 'free' ? 'free' : planStatus;

export const hasActivePlan = (practice: Practice) => planStateOf(practice) === 'active';
