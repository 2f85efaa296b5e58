import type { Staff } from '@/domain/organisation/staff';
import type { Contact } from '@/domain/people/contact';

export const namesOf = (contacts: readonly Contact[]) =>
  contacts.map(({ name }) => name).join(', ');

/** A student with no package of their own is charged at their teacher's default, if there is one. */
export const withoutPackage = ({ member, practice }: Staff) =>
  practice.isCentre || member.defaultPackageId ? 'defaultPackage' : 'noPackage';
