import { randomUUID } from 'node:crypto';
import { redeemLink } from '@/domain/accounts/contracts';
import { contactPath, contactSchema } from '@/domain/people/contact';
import { changeContactLogin, saveContact } from '@/domain/people/contracts';
import { adminDb } from '../../dev/node/admin';
import { createPerson } from '../../dev/node/client';
import { waitForMail } from './mail';

export const newAddress = (who = 'someone') => `${who}-${randomUUID()}@chalkhour.test`;

export async function storedContact(id) {
  return contactSchema.parse({ ...(await adminDb.doc(contactPath(id)).get()).data(), id });
}

/** Changes some of a contact's fields, and returns it as it is then stored. */
export async function editContact(teacher, { id, kind }, fields) {
  await teacher.call(saveContact, { id, kind, practiceId: teacher.practiceId, ...fields });
  return storedContact(id);
}

/** `fields` may hold a name, email, timezone, parentId, packageId and teacherIds. */
export const addStudent = (teacher, fields = {}) =>
  editContact(teacher, { id: randomUUID(), kind: 'student' }, { name: 'Leo Okafor', ...fields });

export const addParent = (teacher, fields = {}) =>
  editContact(teacher, { id: randomUUID(), kind: 'parent' }, { name: 'Grace Okafor', ...fields });

/** The path and the code of the link in the newest such mail. */
export async function mailedLink(address, subject = /./) {
  const [path, code] = /\/link\/(\w+)/.exec((await waitForMail(address, subject)).text);
  return { path, code };
}

export async function inviteContact(teacher, contact, email) {
  await editContact(teacher, contact, { email });
  await teacher.call(changeContactLogin, { contactId: contact.id, action: 'invite' });
  return mailedLink(email, /invited you/);
}

/** Invites a contact and accepts as `person`, or as a new one. Returns that person. */
export async function linkLogin(teacher, contact, person?) {
  const login = person ?? (await createPerson(contact.kind, { name: contact.name }));
  const { code } = await inviteContact(teacher, contact, login.email);
  await login.call(redeemLink, { code });
  return login;
}
