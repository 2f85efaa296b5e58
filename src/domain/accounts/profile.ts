import * as z from 'zod';
import { documentId, personName, timeZoneName } from '../fields';

export const chosenRole = z.enum(['teacher', 'parent', 'student']);
export type ChosenRole = z.infer<typeof chosenRole>;

/** What a person says of themselves when they sign up. */
export const profileChoices = z.object({
  role: chosenRole,
  displayName: personName,
  timezone: timeZoneName,
});
export type ProfileChoices = z.infer<typeof profileChoices>;

export const profileSchema = z.object({
  id: documentId,
  role: z.enum([...chosenRole.options, 'admin']),
  displayName: z.string(),
  email: z.string().nullable(),
  timezone: z.string(),
  /** The centre that a teacher belongs to. */
  orgId: documentId.nullable(),
  /** The login of a student's parent, once both have accepted their invitations. */
  parentId: documentId.nullable(),
  /** The practice that a teacher is working in now, and all that they can switch to. */
  practiceId: documentId.nullable(),
  practiceIds: z.array(documentId),
  reminders: z.boolean(),
  /** Tells a device whose token says otherwise to fetch a new one. */
  emailConfirmed: z.boolean().default(false),
});

export type Profile = z.infer<typeof profileSchema>;

export const profilePath = (uid: string) => `profiles/${uid}`;

export const chosenRoleOf = ({ role }: Pick<Profile, 'role'>): ChosenRole =>
  role === 'admin' ? 'teacher' : role;
