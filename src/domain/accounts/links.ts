import * as z from 'zod';
import { documentId, failsWith, instant } from '../fields';
import { practicePath } from '../organisation/practice';

/** The secret in an e-mailed link: 128 random bits, in hexadecimal. */
export const linkCode = z
  .string(failsWith('linkInvalid'))
  .regex(/^[0-9a-f]{32}$/, failsWith('linkInvalid'));

export const LINK_PATH = 'link';

/** The links that people ask for themselves. */
export const ownLinkPurpose = z.enum(['signIn', 'confirm', 'reset']);
export const linkPurpose = z.enum([...ownLinkPurpose.options, 'contact', 'team']);
export type LinkPurpose = z.infer<typeof linkPurpose>;

/** `organisations/{practiceId}/invitations/{id}`: one that is not accepted yet. */
export const teamInvitationSchema = z.object({
  id: documentId,
  email: z.string(),
  sentAt: instant,
  expiresAt: instant,
});

export const teamInvitationsPath = (practiceId: string) =>
  `${practicePath(practiceId)}/invitations`;
