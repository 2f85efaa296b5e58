import * as z from 'zod';
import { suggestedProfile } from '@/domain/accounts/contracts';
import { ownLinkPurpose } from '@/domain/accounts/links';
import { documentId, instant } from '@/domain/fields';

const grantSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: ownLinkPurpose }),
  z.object({ purpose: z.literal('contact'), practiceId: documentId, contactId: documentId }),
  z.object({ purpose: z.literal('team'), practiceId: documentId }),
]);

/** `emailLinks/{hash of the code}`. A TTL policy on `forgetAt` clears old ones. */
export const linkSchema = z.object({
  email: z.string(),
  grant: grantSchema,
  invitedBy: z.string().nullable(),
  suggested: suggestedProfile,
  sentAt: instant,
  expiresAt: instant,
  forgetAt: instant,
  used: z.boolean(),
});

export type Link = z.infer<typeof linkSchema>;
export type LinkRequest = Pick<Link, 'email' | 'grant' | 'invitedBy' | 'suggested'>;
