import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { teamPath } from '@/domain/organisation/practice';
import { isAdmin, type Staff } from '@/domain/organisation/staff';
import type { Contact } from '@/domain/people/contact';
import * as contracts from '@/domain/people/contracts';
import { mayReaddress, newContact } from '@/domain/people/family';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { findContact, requirePackage } from '../lib/rows';
import { assertManagesTeam, assertMayChange, requireStaff } from '../lib/staff';
import { changeContacts } from './contacts';

/** The stored contact, if it is the caller's to change, or else a new one that they teach. */
async function openContact(
  transaction: Transaction,
  staff: Staff,
  { id, kind, name, email = null }: Pick<contracts.ContactChange, 'id' | 'kind' | 'name' | 'email'>,
) {
  const stored = await findContact(id, transaction);
  if (stored) {
    const belongs = stored.practiceId === staff.practice.id && stored.kind === kind;
    if (!belongs) throw new AppError('notAllowed');
    assertMayChange(staff, stored.teacherIds);
    return { contact: stored, isNew: false };
  }
  if (!name) throw new AppError('notFound');
  const teacherIds = [staff.member.id];
  return {
    contact: newContact(staff.practice, { id, kind, name, email, teacherIds }),
    isNew: true,
  };
}

function edited(before: Contact, change: contracts.ContactChange): Contact {
  const { newParent, ...fields } = change;
  const { parentId, packageId, teacherIds, ...ofAnyone } = fields;
  const after = { ...before, ...(before.kind === 'student' ? fields : ofAnyone) };
  // An invitation, accepted or not, holds only for the address that it was sent to.
  return after.email === before.email ? after : { ...after, userId: null, invitedAt: null };
}

function checkPayer(staff: Staff, before: Contact, after: Contact) {
  const relinked = after.parentId !== before.parentId && !isAdmin(staff);
  const readdressed = after.email !== before.email && !mayReaddress(staff, before);
  if (relinked || readdressed) throw new AppError('adminsManageFamilies');
}

async function checkPackage(transaction: Transaction, staff: Staff, packageId: string | null) {
  if (!isAdmin(staff)) throw new AppError('adminsManageFamilies');
  if (!packageId) return;
  const { practiceId } = await requirePackage(packageId, transaction);
  if (practiceId !== staff.practice.id) throw new AppError('notFound');
}

async function checkTeachers(transaction: Transaction, staff: Staff, added: string[]) {
  assertManagesTeam(staff);
  const team = db.collection(teamPath(staff.practice.id));
  const places = await Promise.all(added.map((uid) => transaction.get(team.doc(uid))));
  if (places.some((place) => !place.exists)) throw new AppError('notFound');
}

export const saveContact = implement(contracts.saveContact, (change, { uid }) =>
  changeContacts(async (transaction) => {
    const staff = await requireStaff(uid, change.practiceId, transaction);
    const { contact: before, isNew } = await openContact(transaction, staff, change);
    const after = edited(before, change);

    if (!isNew) checkPayer(staff, before, after);
    if (after.packageId !== before.packageId)
      await checkPackage(transaction, staff, after.packageId);
    if (!isDeepStrictEqual(after.teacherIds, before.teacherIds)) {
      const added = after.teacherIds.filter((id) => !before.teacherIds.includes(id));
      await checkTeachers(transaction, staff, added);
    }
    const { practiceId, newParent } = change;
    if (!after.parentId || (after.parentId === before.parentId && !newParent)) return [after];

    if (after.parentId === after.id) throw new AppError('notAllowed');
    // A try whose reply was lost may have added the parent, with details that were mended since.
    const named = { id: after.parentId, practiceId, kind: 'parent', ...newParent } as const;
    const { contact: stored } = await openContact(transaction, staff, named);
    const parent = edited(stored, named);
    checkPayer(staff, stored, parent);
    return [after, parent];
  }),
);
