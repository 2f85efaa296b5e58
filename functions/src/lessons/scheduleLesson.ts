import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/lessons/contracts';
import { lessonPath, type Lesson } from '@/domain/lessons/lesson';
import { startsOf } from '@/domain/lessons/series';
import type { Contact } from '@/domain/people/contact';
import { dateOf } from '@/domain/time';
import { createBoards } from '../library/newBoards';
import { studentFields } from '../boards/people';
import { db } from '../lib/admin';
import { runWithFollowUps } from '../lib/followUps';
import { implement } from '../lib/implement';
import { findLesson, requireBoard } from '../lib/rows';
import { sha256 } from '../lib/sha256';
import { requireStaff } from '../lib/staff';
import { requireTemplate } from '../library/templates';
import { SENDS_MAIL } from '../mail/send';
import { checkChosenRate, chosenStudents, chosenTeacher } from './choices';
import { shareFreshBoards } from './freshBoards';
import { notebookFor } from './notebook';
import { shareNotebooksOf } from './notebookAccess';
import { studentsIn, viewersOf } from './students';
import { tellFamilies } from './tellFamilies';

/** The same on a retry, yet no caller can aim it at a board that exists. */
const freshBoardId = (lessonId: string) => sha256(lessonId).slice(0, 32);

const lessonIdOf = ({ id }: contracts.Booking, index: number) => (index ? `${id}-${index}` : id);

function lessonsOf(booking: contracts.Booking, teacherName: string, notebookId: string | null) {
  const { date: _date, time: _time, repeat, ...details } = booking;
  return startsOf(booking).map((startAt, index): Lesson => {
    const id = lessonIdOf(booking, index);
    return {
      ...details,
      id,
      teacherName,
      startAt,
      boardId: notebookId ?? freshBoardId(id),
      seriesId: repeat && booking.id,
      seriesDate: repeat && dateOf(startAt, booking.timezone),
      viewerIds: [],
      revision: 0,
      state: 'scheduled',
      startedAt: null,
      endedAt: null,
      flag: null,
    };
  });
}

function chosenNotebook([student, classmate]: Contact[], teacherId: string) {
  if (!student || classmate) throw new AppError('notebookForOne');
  return notebookFor(student, teacherId);
}

function createFreshBoards(booking: contracts.Booking, lessons: Lesson[], students: Contact[]) {
  const { teacherId: ownerId, templateId: templateSourceId, practiceId, title } = booking;
  const common = { ownerId, templateSourceId, practiceId, title, students };
  const boards = lessons.map(({ id, boardId }) => ({ ...common, id: boardId, lessonId: id }));
  return createBoards(boards, templateSourceId);
}

/** Boards are made first, so theirs may be the students of an earlier try, or of a moment ago. */
async function outdatedBoards(lessons: Lesson[], students: Contact[]) {
  const fresh = lessons.filter(({ inNotebook }) => !inNotebook);
  const boards = await Promise.all(fresh.map(({ boardId }) => requireBoard(boardId)));
  return boards
    .filter((board) => !isDeepStrictEqual(board, { ...board, ...studentFields(students) }))
    .map(({ id }) => id);
}

/** The reply to a first try can be lost, and the form edited before it is sent again. */
async function assertBookedAlike(
  booking: contracts.Booking,
  lessons: Lesson[],
  within: Transaction,
) {
  // One beyond the last, in case the series has been shortened.
  const wanted = [...lessons, null];
  const stored = await Promise.all(
    wanted.map((_, index) => findLesson(lessonIdOf(booking, index), within)),
  );
  const asBooked = stored.map((lesson) => lesson && { ...lesson, viewerIds: [] });
  if (!isDeepStrictEqual(asBooked, wanted)) throw new AppError('bookedDifferently');
}

/** Says whether they are new, which on a retry they are not. */
function storeOnce(booking: contracts.Booking, lessons: Lesson[]): Promise<boolean> {
  return runWithFollowUps(async (transaction) => {
    const earlier = await findLesson(booking.id, transaction);
    if (earlier) {
      if (earlier.practiceId !== booking.practiceId) throw new AppError('notAllowed');
      await assertBookedAlike(booking, lessons, transaction);
      return false;
    }
    // Read again in here, so that a login that is being unlinked cannot keep these lessons.
    const students = await studentsIn([booking], transaction);
    const viewerIds = viewersOf(students);
    shareFreshBoards.after(transaction, await outdatedBoards(lessons, students));
    shareNotebooksOf(transaction, lessons);
    for (const { id, ...lesson } of lessons) {
      transaction.create(db.doc(lessonPath(id)), { ...lesson, viewerIds });
    }
    return true;
  });
}

export const scheduleLesson = implement(
  contracts.scheduleLesson,
  async (booking, { uid }) => {
    const staff = await requireStaff(uid, booking.practiceId);
    const { teacherName } = await chosenTeacher(staff, booking.teacherId);
    const [students] = await Promise.all([
      chosenStudents(staff, booking.studentIds),
      booking.packageId && checkChosenRate(staff, booking.packageId),
      booking.templateId && requireTemplate(staff, booking.templateId),
    ]);

    const notebookId = booking.inNotebook
      ? await chosenNotebook(students, booking.teacherId)
      : null;
    const lessons = lessonsOf(booking, teacherName, notebookId);
    if (!lessons[0]) throw new AppError('seriesEmpty');
    if (!notebookId) await createFreshBoards(booking, lessons, students);
    const isNew = await storeOnce(booking, lessons);

    if (isNew) await tellFamilies(lessons.map((after) => ({ before: null, after })));
    return { lessonIds: lessons.map(({ id }) => id), boardId: lessons[0].boardId };
  },
  { ...SENDS_MAIL, memory: '1GiB' },
);
