import * as z from 'zod';
import { documentId } from '../fields';

export const profileSchema = z.object({
  id: documentId,
  role: z.enum(['teacher', 'student', 'parent', 'admin']),
  displayName: z.string(),
  email: z.string().nullable(),
  timezone: z.string(),
  /** The centre that a teacher belongs to. */
  orgId: documentId.nullable(),
  parentId: documentId.nullable(),
  /** The practice that a teacher is working in now, and all that they can switch to. */
  practiceId: documentId.nullable(),
  practiceIds: z.array(documentId),
  reminders: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
