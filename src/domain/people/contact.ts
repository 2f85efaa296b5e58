import * as z from 'zod';
import { documentId, instant } from '../fields';

/** `contacts/{id}`: a student or a parent in one practice, with or without a login. */
export const contactSchema = z.object({
  id: documentId,
  practiceId: documentId,
  kind: z.enum(['student', 'parent']),
  name: z.string(),
  email: z.string().nullable(),
  timezone: z.string().nullable(),
  parentId: documentId.nullable(),
  packageId: documentId.nullable(),
  /** Who teaches this student. A parent has the teachers of all their children. */
  teacherIds: z.array(documentId),
  /** The login that accepted this contact's invitation. */
  userId: documentId.nullable(),
  /** The logins that may see this contact: its own and its parent's. */
  viewerIds: z.array(documentId),
  archived: z.boolean(),
  createdAt: instant,
});

export type Contact = z.infer<typeof contactSchema>;

export const payerOf = (student: Pick<Contact, 'id' | 'parentId'>) =>
  student.parentId ?? student.id;
