import { ratePackageSchema } from '@/domain/billing/ratePackage';
import * as contracts from '@/domain/importing/contracts';
import { Register } from '@/domain/importing/Register';
import { mayChange } from '@/domain/organisation/staff';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { implement } from '../lib/implement';
import { sha256 } from '../lib/sha256';
import { assertAdmin, requireStaff } from '../lib/staff';
import { contactsWith } from '../people/contacts';
import { Intake } from './Intake';

/** The same row always gets the same id, so it is known again after its student was renamed. */
const idOf = (practiceId: string, { student, parent }: contracts.ImportRow) =>
  sha256(JSON.stringify([practiceId, student, parent])).slice(0, 32);

export const importStudents = implement(
  contracts.importStudents,
  ({ practiceId, rows }, { uid }) =>
    db.runTransaction(async (transaction) => {
      const staff = await requireStaff(uid, practiceId, transaction);
      assertAdmin(staff);
      const offers = db.collection('ratePackages').where('practiceId', '==', practiceId);
      const [everyone, packages] = await Promise.all([
        contactsWith('practiceId', practiceId, transaction),
        listRows(ratePackageSchema, offers, transaction),
      ]);
      const takenIds = new Set(everyone.map(({ id }) => id));
      const contacts = everyone.filter(({ teacherIds }) => mayChange(staff, teacherIds));
      const register = new Register(contacts);
      const admitted = rows.flatMap((row) => {
        const [id, admission] = [idOf(practiceId, row), register.admit(row)];
        return admission.status === 'new' && !takenIds.has(id) ? { id, row, ...admission } : [];
      });

      const intake = new Intake(staff, everyone, packages);
      admitted.forEach(({ id, row, family }) => intake.add(id, row, family));
      intake.writeIn(transaction);
      return { added: admitted.length };
    }),
  { memory: '512MiB' },
);
