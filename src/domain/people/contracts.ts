import * as z from 'zod';
import { contract } from '../contract';
import { documentId, emailAddress, personName, timeZoneName } from '../fields';
import { contactKind } from './contact';

const MOST_TEACHERS = 20;

/** An empty field means no address. */
export const optionalEmail = z
  .string()
  .nullable()
  .transform((typed) => typed?.trim() || null)
  .pipe(emailAddress.nullable());

export const contactDetails = z.object({
  name: personName,
  email: optionalEmail,
  timezone: timeZoneName.nullable(),
  parentId: documentId.nullable(),
  packageId: documentId.nullable(),
  teacherIds: z.array(documentId).max(MOST_TEACHERS),
});

export const newParentDetails = contactDetails.pick({ name: true, email: true });

/** Adds a contact or changes one. A field that is left out stays as it is. */
export const saveContact = contract({
  name: 'saveContact',
  audience: 'account',
  input: contactDetails.partial().extend({
    id: documentId,
    practiceId: documentId,
    kind: contactKind,
    archived: z.boolean().optional(),
    /** Adds the parent that `parentId` names, in the same step. */
    newParent: newParentDetails.nullish(),
  }),
  output: z.null(),
});

export type ContactChange = z.output<typeof saveContact.input>;

/** `remove` withdraws an open invitation, or parts the contact from the login that accepted one. */
export const changeContactLogin = contract({
  name: 'changeContactLogin',
  audience: 'account',
  input: z.object({ contactId: documentId, action: z.enum(['invite', 'remove']) }),
  output: z.null(),
});
