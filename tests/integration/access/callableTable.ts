import { randomUUID } from 'node:crypto';
import { createBoard } from '@/domain/library/contracts';
import { today } from '../../support/billing';
import { createGuest, inviteTo } from '../../support/boards';
import { bookingBy, bookLesson } from '../../support/lessons';
import { hashOf } from '../../support/media';
import { newAddress } from '../../support/people';

const ADMIN = ['admin'];
const STAFF = ['admin', 'teacher'];
const TEAM = [...STAFF, 'colleague'];
const DRAWING = [...STAFF, 'student', 'guest'];
const ON_BOARD = [...DRAWING, 'parent'];
const ACCOUNTS = [...TEAM, 'otherAdmin', 'student', 'parent'];
const EVERYONE = [...ACCOUNTS, 'guest', 'otherGuest', 'nobody'];

/** The plans under which an admin may still make a call. Without one of these, only while active. */
const WHILE_PAST_DUE = ['past_due'];
const ALWAYS = ['past_due', 'cancelled', 'free'];

/** Every callable: who gets past its checks, and an input about the work of `teacher`. */
export function callableTable({ users, student, parent, lesson, past, packageId, wrapUpId }) {
  const { teacher, colleague, guest } = users;
  const { practiceId } = teacher;
  const { boardId, id: lessonId } = lesson;
  const studentIds = [student.id];
  const assetId = hashOf('worksheet');
  const timezone = 'Europe/Madrid';
  const unknownLink = { code: 'f'.repeat(32) };
  const rate = { name: 'Standard', basis: 'hourly', amountMinor: 4000, currency: 'EUR' };
  const payment = {
    type: 'payment',
    accountId: parent.id,
    currency: 'EUR',
    date: today(),
    note: '',
  };
  const blankBoard = () => ({ boardId: randomUUID(), title: 'Spare', practiceId });

  async function spareBoard() {
    const board = blankBoard();
    await teacher.call(createBoard, board);
    return board;
  }

  return {
    createProfile: [ACCOUNTS, { role: 'teacher', displayName: 'Again', timezone }, ALWAYS],
    updateProfile: [ACCOUNTS, { reminders: false }, ALWAYS],
    deleteMyAccount: [ACCOUNTS, { email: 'not-mine@chalkhour.test' }, ALWAYS],
    requestLink: [EVERYONE, () => ({ purpose: 'signIn', email: newAddress() }), ALWAYS],
    previewLink: [EVERYONE, unknownLink, ALWAYS],
    redeemLink: [EVERYONE, unknownLink, ALWAYS],

    saveCentre: [ADMIN, { practiceId, name: 'Northside', timezone }, ['free']],
    switchPractice: [TEAM, { practiceId }, ALWAYS],
    inviteTeacher: [ADMIN, () => ({ practiceId, email: newAddress() })],
    withdrawTeacherInvitation: [ADMIN, { practiceId, email: newAddress() }],
    setTeamRole: [ADMIN, { practiceId, uid: colleague.uid, role: 'teacher' }],
    removeFromTeam: [ADMIN, { practiceId, uid: users.parent.uid }],

    saveContact: [STAFF, { id: student.id, practiceId, kind: 'student', name: 'Leo' }],
    changeContactLogin: [STAFF, { contactId: student.id, action: 'invite' }],
    importStudents: [ADMIN, { practiceId, rows: [] }, ALWAYS],

    scheduleLesson: [STAFF, () => bookingBy(teacher, { studentIds })],
    changeLesson: [
      STAFF,
      async () => ({ lessonId: (await bookLesson(teacher)).id, changes: { title: 'Algebra' } }),
    ],
    cancelLessons: [
      STAFF,
      async () => ({ practiceId, lessonIds: [(await bookLesson(teacher)).id] }),
    ],
    clearLessonFlag: [STAFF, { lessonId: past.id }],
    nameCoveredStudents: [TEAM, { practiceId, studentIds: [] }, ALWAYS],
    startLesson: [STAFF, { lessonId }],
    quoteLesson: [STAFF, { lessonId }],
    carryOnWithoutCall: [STAFF, { lessonId }],
    endLesson: [STAFF, { lessonId: past.id, startedAt: past.startAt, endedAt: past.startAt }],
    saveWrapUp: [
      STAFF,
      { lessonId: past.id, summary: '', homework: 'Page 4', dueDate: '', notes: '' },
    ],
    mailWrapUp: [STAFF, { lessonId: past.id, pages: null }],
    markHomework: [[...STAFF, 'student', 'parent'], { wrapUpId, done: true }],

    savePackage: [ADMIN, { id: packageId, practiceId, ...rate }],
    setDefaultPackage: [ADMIN, { practiceId, teacherId: teacher.uid, packageId }],
    postEntry: [ADMIN, () => ({ ...payment, id: randomUUID(), amountMinor: 100 })],
    issueStatement: [
      ['admin', 'parent'],
      { accountId: parent.id, period: { from: today(), to: today() } },
      WHILE_PAST_DUE,
    ],

    createBoard: [TEAM, blankBoard, ALWAYS],
    updateBoard: [STAFF, { boardId, change: 'rename', title: 'Algebra' }],
    deleteBoard: [STAFF, spareBoard],
    enterBoard: [ON_BOARD, { boardId, seat: 'none' }, WHILE_PAST_DUE],
    getRelay: [ON_BOARD, { boardId }, WHILE_PAST_DUE],
    createInviteCode: [STAFF, () => ({ inviteId: randomUUID(), boardId })],
    revokeInviteCode: [STAFF, async () => inviteTo(teacher, (await spareBoard()).boardId)],
    joinWithCode: [EVERYONE, { code: users.otherGuest.code, displayName: 'Visitor' }, ALWAYS],
    setScope: [STAFF, { boardId, uid: guest.uid, scope: 'own' }],
    removeParticipant: [
      STAFF,
      async () => {
        const spare = await spareBoard();
        return { ...spare, uid: (await createGuest(teacher, spare.boardId)).uid };
      },
    ],
    reserveMedia: [DRAWING, { boardId, assetId, kind: 'image', bytes: 10 }],
    attachAssets: [DRAWING, { boardId, source: { from: 'board', boardId, assetIds: [] } }],
    removeAsset: [DRAWING, { boardId, assetId }],
  };
}
