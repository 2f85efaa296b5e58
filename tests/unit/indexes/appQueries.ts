import { attendedBy, inState, taughtBy, visibleTo, withStudent } from '@/services/api/lessons.api';
import { staffScope } from '@/services/api/scope';

const [practiceId, teacherId, studentId, payerId, accountId, id] = Array(6).fill('id');
const [currency, kind] = ['EUR', 'charge'];
const period = { from: '2027-01-01', to: '2027-01-31' };

const staffOf = (role, isCentre, planStatus) => ({
  practice: {
    ...{ id, name: 'Northside', timezone: 'UTC', createdAt: new Date() },
    ...{ isCentre, plan: isCentre ? 'organisation' : 'free', planStatus },
  },
  member: { id, role, displayName: 'Priya', email: null, defaultPackageId: null },
});

const admin = staffOf('admin', true, 'active');
export const STAFF = [
  admin,
  staffOf('admin', false, 'active'),
  staffOf('admin', true, 'cancelled'),
  staffOf('teacher', true, 'active'),
];

const taught = taughtBy(practiceId, teacherId);
const own = [taught, attendedBy(id)];
const ofStudent = STAFF.map((staff) => withStudent(staff, id));
const visible = STAFF.map(visibleTo);
const reports = [{}, { teacherId }, { payerId }].map((whose) => ({ practiceId, ...whose }));
const filteredReports = reports.flatMap((scope) => [scope, { ...scope, studentId }]);

const each = (firsts, ...rest) => firsts.map((first) => [first, ...rest]);
const ONE_SHAPE = [[id, id]];

/** Each list query of `src/services/api`, with every set of arguments that shapes it differently. */
export const APP_QUERIES = {
  packagesOf: ONE_SHAPE,
  balancesIn: [[practiceId], [practiceId, accountId]],
  balancesOf: [[{ id, practiceId }]],
  entriesIn: [
    [{ practiceId }, period],
    [{ practiceId, accountId }],
    [{ practiceId, accountId, currency }],
    [{ practiceId, currency, kind }, period],
    [{ practiceId, currency, kind, teacherId }, period],
  ],
  entriesForLesson: [[{ id, practiceId }, id]],
  recordsIn: each(filteredReports, period),
  recordsOfLesson: each(reports, id),
  lessonTotalsIn: each(filteredReports, period),
  ledgerTotalsIn: [[practiceId, period]],

  teacherBoards: [...each(STAFF, null), ...each(STAFF, 'word')],
  boardsViewedBy: ONE_SHAPE,
  personalBoards: ONE_SHAPE,
  studentBoards: each(STAFF, studentId),
  ownTemplates: each(STAFF),
  teamTemplates: each(STAFF),
  notebookOf: each([...STAFF.map((staff) => staffScope(staff, 'ownerId')), attendedBy(id)], id),
  activeCodesOf: ONE_SHAPE,

  partsOfCheckpoint: ONE_SHAPE,
  editsAfter: ONE_SHAPE,
  pageOfEdits: ONE_SHAPE,
  presenceOfOthers: ONE_SHAPE,
  membersOf: ONE_SHAPE,

  callersOf: ONE_SHAPE,
  signalsTo: ONE_SHAPE,
  latestChatOf: ONE_SHAPE,
  lastHeartbeatOf: ONE_SHAPE,
  liveLessonsOn: ONE_SHAPE,

  lessonsBetween: each([...own, ...visible, withStudent(admin, id)], period),
  lessonsFrom: each([...own, ...ofStudent].map((scope) => inState(scope))),
  lessonsBefore: each([inState(taught), attendedBy(id), ...ofStudent]),
  cancellable: each(visible, period),
  liveLessons: each(own),
  lastTaught: [[taught]],
  flaggedLessons: [[taught]],
  restOfSeries: each(STAFF, {}),

  practiceContacts: each(STAFF),
  familyContacts: ONE_SHAPE,
  teamInvitationsOf: ONE_SHAPE,
  teamOf: ONE_SHAPE,

  wrapUpsOfLesson: each([...visible, attendedBy(id)], id),
  latestHomework: each([...own, ...visible.map((scope) => [...scope, ['studentId', '==', id]])]),
};

/** Scopes and single documents, which need no index, and `readMyData`, which the test runs. */
export const NOT_LISTS = `
  taughtBy attendedBy visibleTo teacherOrTeam withStudent inState
  recordById boardById lessonById contactById profileOf practiceById teamMemberOf membershipOf
  roomOf lessonNotesOf readMyData`.match(/\w+/g);
