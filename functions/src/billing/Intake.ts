import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { joinIds } from '@/domain/billing/ids';
import { formatMoney } from '@/domain/billing/money';
import { packagePath, rateOf, type Rate, type RatePackage } from '@/domain/billing/ratePackage';
import type { ImportRow } from '@/domain/importing/contracts';
import type { Family } from '@/domain/importing/Register';
import type { Staff } from '@/domain/organisation/staff';
import { contactPath, payerOf, type Contact } from '@/domain/people/contact';
import { newContact, withFamilyTies } from '@/domain/people/family';
import { dateOf } from '@/domain/time';
import { db } from '../lib/admin';
import { noteLessonPrice, postEntries, type NewEntry } from './ledger';

const rateKey = ({ basis, rateMinor, currency }: Rate) => `${basis} ${rateMinor} ${currency}`;

/** Gathers all that an import adds to a practice, to be written in one transaction. */
export class Intake {
  private readonly contacts: Contact[] = [];
  private readonly packages: RatePackage[] = [];
  private readonly openings: { entry: NewEntry; studentId: string; rateMinor?: number }[] = [];
  private readonly packageIds: Map<string, string>;

  constructor(
    private readonly staff: Staff,
    private readonly storedContacts: readonly Contact[],
    storedPackages: readonly RatePackage[],
  ) {
    const offered = storedPackages.filter(({ active }) => active);
    this.packageIds = new Map(offered.map((offer) => [rateKey(rateOf(offer)), offer.id]));
  }

  add(studentId: string, row: ImportRow, family: Family | null): void {
    const { rate, currency, openingMinor } = row;
    const { practice, member } = this.staff;
    const student = this.addContact({
      ...row.student,
      id: studentId,
      kind: 'student',
      parentId: family && this.parentOf(family).id,
      packageId: rate && this.packageAt({ ...rate, currency }),
    });
    if (openingMinor === 0) return;
    const entry: NewEntry = {
      id: joinIds('opening', studentId),
      practiceId: practice.id,
      accountId: payerOf(student),
      kind: 'adjustment',
      reason: 'openingBalance',
      amountMinor: openingMinor,
      currency,
      studentId,
      date: dateOf(new Date(), practice.timezone),
      createdBy: member.id,
    };
    this.openings.push({ entry, studentId, rateMinor: rate?.rateMinor });
  }

  writeIn(transaction: Transaction): void {
    withFamilyTies([...this.storedContacts, ...this.contacts]).forEach((contact, index) => {
      const { id, ...fields } = contact;
      if (isDeepStrictEqual(contact, this.storedContacts[index])) return;
      transaction.set(db.doc(contactPath(id)), fields);
    });
    for (const { id, ...fields } of this.packages) {
      transaction.create(db.doc(packagePath(id)), fields);
    }
    postEntries(
      transaction,
      this.openings.map(({ entry }) => entry),
    );
    for (const { entry, studentId, rateMinor } of this.openings) {
      if (rateMinor && entry.amountMinor > 0) {
        noteLessonPrice(transaction, entry, studentId, rateMinor);
      }
    }
  }

  private addContact(fields: Pick<Contact, 'id' | 'kind' | 'name'> & Partial<Contact>): Contact {
    const { practice, member } = this.staff;
    const contact = newContact(practice, { ...fields, teacherIds: [member.id] });
    this.contacts.push(contact);
    return contact;
  }

  private parentOf(family: Family): Contact {
    const { name, email } = family;
    return (family.contact ??= this.addContact({ id: randomUUID(), kind: 'parent', name, email }));
  }

  private packageAt(rate: Rate): string {
    const known = this.packageIds.get(rateKey(rate));
    if (known) return known;
    const { basis, rateMinor, currency } = rate;
    const id = randomUUID();
    this.packageIds.set(rateKey(rate), id);
    this.packages.push({
      id,
      practiceId: this.staff.practice.id,
      teacherId: this.staff.member.id,
      name: `${basis === 'hourly' ? 'Hourly' : 'Per lesson'} ${formatMoney(rateMinor, currency)}`,
      basis,
      amountMinor: rateMinor,
      currency,
      active: true,
    });
    return id;
  }
}
