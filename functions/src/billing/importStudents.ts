import type { Transaction } from 'firebase-admin/firestore';
import { ratePackageSchema } from '@/domain/billing/ratePackage';
import * as contracts from '@/domain/importing/contracts';
import { Register } from '@/domain/importing/Register';
import { mayChange, type Staff } from '@/domain/organisation/staff';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { implement } from '../lib/implement';
import { sha256 } from '../lib/sha256';
import { assertAdmin, requireStaff } from '../lib/staff';
import { contactsWith } from '../people/contacts';
import { Intake } from './Intake';

/** A commit may take 10 MiB, and a row with its parent, balance and index entries takes 20 KB. */
const ROWS_AT_ONCE = 200;

/** The same row always gets the same id, so it is known again after its student was renamed. */
const idOf = (practiceId: string, { student, parent }: contracts.ImportRow) =>
  sha256(JSON.stringify([practiceId, student, parent])).slice(0, 32);

/** Adds the first rows that are still new, each of them whole, and says how many. */
async function addSome(transaction: Transaction, staff: Staff, rows: contracts.ImportRow[]) {
  assertAdmin(staff);
  const practiceId = staff.practice.id;
  const offers = db.collection('ratePackages').where('practiceId', '==', practiceId);
  const [everyone, packages] = await Promise.all([
    contactsWith('practiceId', practiceId, transaction),
    listRows(ratePackageSchema, offers, transaction),
  ]);
  const takenIds = new Set(everyone.map(({ id }) => id));
  const own = everyone.filter(({ teacherIds }) => mayChange(staff, teacherIds));
  const register = new Register(own, rows);
  const admitted = rows.flatMap((row) => {
    const [id, admission] = [idOf(practiceId, row), register.admit(row)];
    return admission.status === 'new' && !takenIds.has(id) ? { id, row, ...admission } : [];
  });

  const next = admitted.slice(0, ROWS_AT_ONCE);
  const intake = new Intake(staff, everyone, packages);
  next.forEach(({ id, row, family }) => intake.add(id, row, family));
  intake.writeIn(transaction);
  return next.length;
}

export const importStudents = implement(
  contracts.importStudents,
  async ({ practiceId, rows }, { uid }) => {
    let added = 0;
    for (;;) {
      const count = await db.runTransaction(async (transaction) =>
        addSome(transaction, await requireStaff(uid, practiceId, transaction), rows),
      );
      added += count;
      if (count < ROWS_AT_ONCE) return { added };
    }
  },
  { memory: '512MiB', timeoutSeconds: 300 },
);
