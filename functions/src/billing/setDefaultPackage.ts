import * as contracts from '@/domain/billing/contracts';
import { AppError } from '@/domain/errors';
import { teamMemberPath, teamMemberSchema } from '@/domain/organisation/practice';
import { db } from '../lib/admin';
import { requireRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { requirePackage } from '../lib/rows';
import { assertAdmin, assertMayChange, requireStaff } from '../lib/staff';

export const setDefaultPackage = implement(
  contracts.setDefaultPackage,
  ({ practiceId, teacherId, packageId }, { uid }) =>
    db.runTransaction(async (transaction) => {
      const staff = await requireStaff(uid, practiceId, transaction);
      assertAdmin(staff);
      assertMayChange(staff, [teacherId]);
      const memberPath = teamMemberPath(practiceId, teacherId);
      await requireRow(teamMemberSchema, memberPath, transaction);

      if (packageId) {
        const chosen = await requirePackage(packageId, transaction);
        if (chosen.practiceId !== practiceId) throw new AppError('notFound');
        if (!chosen.active) throw new AppError('packageDeactivated');
      }
      transaction.update(db.doc(memberPath), { defaultPackageId: packageId });
    }),
);
