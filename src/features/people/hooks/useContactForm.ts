import * as z from 'zod';
import { useNewId, useSchemaForm } from '@/components';
import { differences } from '@/domain/differences';
import type { Contact, ContactKind } from '@/domain/people/contact';
import {
  changeContactLogin,
  contactDetails,
  newParentDetails,
  saveContact,
} from '@/domain/people/contracts';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';
import { showError } from '@/state/toast';

const common = contactDetails.extend({ invite: z.boolean() });

/** What was typed for a new parent counts only while one is being added. */
const schema = z.discriminatedUnion('addsParent', [
  common.extend({ addsParent: z.literal(true), newParent: newParentDetails }),
  common.extend({ addsParent: z.literal(false), newParent: z.unknown().transform(() => null) }),
]);

/** A stored contact, or what is known so far of a new one. */
export type ContactDraft = Partial<Contact> & { kind: ContactKind };
export type ContactForm = ReturnType<typeof useContactForm>;

export function useContactForm(draft: ContactDraft, onSaved: (name: string) => void) {
  const { server } = useServices();
  const { practice, member } = useStaff();
  const [newId, newParentId] = [useNewId(), useNewId()];
  const { id = newId, kind } = draft;

  const sendInvitation = (contactId: string) =>
    server.call(changeContactLogin, { contactId, action: 'invite' }).catch(showError);

  async function save({ invite, addsParent, ...details }: z.output<typeof schema>) {
    const wanted = addsParent ? { ...details, parentId: newParentId } : details;
    const changes = draft.id ? differences(draft, wanted) : wanted;
    await server.call(saveContact, { ...changes, id, kind, practiceId: practice.id });
    onSaved(details.name);
    if (invite && details.email) void sendInvitation(id);
    if (invite && details.newParent?.email) void sendInvitation(newParentId);
  }

  const initial = {
    name: draft.name ?? '',
    email: draft.email ?? '',
    timezone: draft.timezone ?? null,
    parentId: draft.parentId ?? null,
    packageId: draft.packageId ?? null,
    teacherIds: draft.teacherIds ?? [member.id],
    newParent: { name: '', email: '' },
    invite: false,
  };
  return useSchemaForm(schema, { ...initial, addsParent: false }, save);
}
