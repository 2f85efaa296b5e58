import { teamInvitationSchema, teamInvitationsPath } from '@/domain/accounts/links';
import type { Staff } from '@/domain/organisation/staff';
import { contactPath, contactSchema, type Contact } from '@/domain/people/contact';
import type { Filter, ListSource } from '../firebase/database';
import { staffScope } from './scope';

const contacts = (where: Filter[]): ListSource<Contact> => ({
  collection: 'contacts',
  schema: contactSchema,
  where,
  orderBy: [['name', 'asc']],
});

/** The students and parents whom a member of staff may see, archived ones included. */
export const practiceContacts = (staff: Staff) => contacts(staffScope(staff, 'teacherIds'));

/** A login's own contacts and its children's, with every tutor. Needs a confirmed address. */
export const familyContacts = (uid: string) => contacts([['viewerIds', 'array-contains', uid]]);

export const contactById = (contactId: string) => ({
  document: contactPath(contactId),
  schema: contactSchema,
});

export const teamInvitationsOf = (practiceId: string) =>
  ({
    collection: teamInvitationsPath(practiceId),
    schema: teamInvitationSchema,
    orderBy: [['sentAt', 'desc']],
  }) as const;
