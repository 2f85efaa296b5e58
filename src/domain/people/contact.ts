import * as z from 'zod';
import { documentId, instant } from '../fields';

export const contactKind = z.enum(['student', 'parent']);

/** `contacts/{id}`: a student or a parent in one practice, with or without a login. */
export const contactSchema = z.object({
  id: documentId,
  practiceId: documentId,
  /** A copy for the family, who may not read the practice itself. */
  practiceName: z.string(),
  kind: contactKind,
  name: z.string(),
  email: z.string().nullable(),
  timezone: z.string().nullable(),
  parentId: documentId.nullable(),
  packageId: documentId.nullable(),
  /** Who teaches this student. A parent has the teachers of all their children. */
  teacherIds: z.array(documentId),
  /** When the invitation that is still open was sent. */
  invitedAt: instant.nullable(),
  /** The login that accepted an invitation sent to `email`. */
  userId: documentId.nullable(),
  /** The logins that may see this contact: its own and its parent's. */
  viewerIds: z.array(documentId),
  archived: z.boolean(),
  createdAt: instant,
});

export type Contact = z.infer<typeof contactSchema>;
export type ContactKind = Contact['kind'];

export const contactPath = (contactId: string) => `contacts/${contactId}`;

export const payerOf = (student: Pick<Contact, 'id' | 'parentId'>) =>
  student.parentId ?? student.id;

export const childrenOf = (parent: Pick<Contact, 'id'>, contacts: readonly Contact[]) =>
  contacts.filter((contact) => contact.parentId === parent.id);
