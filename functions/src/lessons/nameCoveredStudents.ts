import * as contracts from '@/domain/lessons/contracts';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { requireStaff } from '../lib/staff';
import { studentsIn } from './students';

export const nameCoveredStudents = implement(
  contracts.nameCoveredStudents,
  async ({ practiceId, studentIds }, { uid }) => {
    await requireStaff(uid, practiceId);
    const taught = db
      .collection('lessons')
      .where('practiceId', '==', practiceId)
      .where('teacherId', '==', uid);
    const covered = await Promise.all(
      studentIds.map(async (id) => {
        const shared = await taught.where('studentIds', 'array-contains', id).limit(1).get();
        return shared.empty ? [] : id;
      }),
    );
    const students = await studentsIn([{ studentIds: covered.flat() }]);
    return students.map(({ id, name, timezone }) => ({ id, name, timezone }));
  },
);
