import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { wasMoved, withChanges } from '@/domain/lessons/changes';
import * as contracts from '@/domain/lessons/contracts';
import { lessonPath, lessonSchema, type Lesson } from '@/domain/lessons/lesson';
import { mayChange, type Staff } from '@/domain/organisation/staff';
import { moveLessonCodes } from '../boards/codes';
import { renameBoard } from '../boards/people';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { finishAll } from '../lib/finishAll';
import { runWithFollowUps } from '../lib/followUps';
import { implement } from '../lib/implement';
import { requireLesson } from '../lib/rows';
import { assertAdmin, assertMayChange, requireStaff } from '../lib/staff';
import { SENDS_MAIL } from '../mail/send';
import { checkChosenRate, chosenStudents, chosenTeacher } from './choices';
import { shareFreshBoards } from './freshBoards';
import { shareNotebooksOf } from './notebookAccess';
import { studentsIn, studentsOf, viewersOf } from './students';
import { tellFamilies } from './tellFamilies';

type Changes = contracts.LessonChanges;

/** A lesson that has been handed to someone else is no longer its old teacher's to change. */
async function restOfSeries(staff: Staff, first: Lesson, transaction: Transaction) {
  const later = db
    .collection('lessons')
    .where('practiceId', '==', first.practiceId)
    .where('seriesId', '==', first.seriesId)
    .where('state', '==', 'scheduled')
    .where('startAt', '>=', first.startAt);
  const lessons = await listRows(lessonSchema, later, transaction);
  return lessons.filter(({ teacherId }) => mayChange(staff, [teacherId]));
}

/** Whatever the lessons already have may stay, even an archived student or an old package. */
async function checkAdditions(
  staff: Staff,
  lessons: Lesson[],
  changes: Changes,
  within: Transaction,
) {
  const { studentIds = [], packageId } = changes;
  const added = studentIds.filter((id) => lessons.some((one) => !one.studentIds.includes(id)));
  await chosenStudents(staff, added, within);
  if (packageId === undefined) return;
  assertAdmin(staff);
  if (packageId) await checkChosenRate(staff, packageId, within);
}

function assertSound(before: Lesson, after: Lesson): void {
  if (after.kind === 'lesson' && after.studentIds.length === 0)
    throw new AppError('studentRequired');
  const sameStudents = after.studentIds.join() === before.studentIds.join();
  if (after.inNotebook && !sameStudents) throw new AppError('notebookForOne');
}

function shareBoardsOf(transaction: Transaction, lessons: Lesson[]): void {
  const freshIds = lessons.flatMap(({ inNotebook, boardId }) => (inNotebook ? [] : boardId));
  shareFreshBoards.after(transaction, freshIds);
  shareNotebooksOf(transaction, lessons);
}

async function updateFreshBoard({ before, after }: { before: Lesson; after: Lesson }) {
  if (after.title !== before.title) await renameBoard(after.boardId, after.title);
  if (wasMoved(before, after)) await moveLessonCodes(after.id);
}

export const changeLesson = implement(
  contracts.changeLesson,
  async ({ lessonId, following, changes }, { uid }) => {
    const updates = await runWithFollowUps(async (transaction) => {
      const lesson = await requireLesson(lessonId, transaction);
      const staff = await requireStaff(uid, lesson.practiceId, transaction);
      assertMayChange(staff, [lesson.teacherId]);
      if (lesson.state !== 'scheduled') throw new AppError('lessonNotScheduled');

      const first = following && lesson.seriesId ? lesson : undefined;
      const lessons = first ? await restOfSeries(staff, first, transaction) : [lesson];
      const teacher =
        changes.teacherId && (await chosenTeacher(staff, changes.teacherId, transaction));
      await checkAdditions(staff, lessons, changes, transaction);
      const everyone = await studentsIn([...lessons, withChanges(lesson, changes)], transaction);

      if (changes.teacherId || changes.studentIds) shareBoardsOf(transaction, lessons);
      return lessons.map((before) => {
        const after = { ...withChanges(before, changes, first), ...teacher };
        assertSound(before, after);
        const viewerIds = viewersOf(studentsOf(after, everyone));
        const { id, ...fields } = after;
        transaction.update(db.doc(lessonPath(id)), { ...fields, viewerIds });
        return { before, after };
      });
    });

    await finishAll(updates.filter(({ after }) => !after.inNotebook).map(updateFreshBoard));
    await tellFamilies(updates);
  },
  SENDS_MAIL,
);
