/**
 * The queries in each file of `functions/src`, as `collection: matched fields | ordered fields`.
 * A `*` marks a collection group, `[]` an array that is searched, and `-` descending order. A range
 * or a sum counts as ascending.
 */
export const SERVER_QUERIES = {
  'accounts/closePractice': [
    'lessons: practiceId state',
    ...['boards', 'lessons', 'wrapUps', 'ratePackages'].map((name) => `${name}: practiceId`),
  ],
  'accounts/eraseAccount': ['lessons: teacherId state', 'boards: practiceId ownerId'],
  'accounts/profiles': ['lessons: teacherId'],
  'billing/endEmptyLessons': ['heartbeats: | -to', 'lessons: state withCall | startedAt'],
  'billing/importStudents': ['ratePackages: practiceId'],
  'billing/readStatement': [
    'transactions: practiceId accountId currency | -date -createdAt',
    'transactions: practiceId accountId currency | date amountMinor',
    'balances: accountId',
  ],
  'billing/savePackage': [
    'team: defaultPackageId',
    'contacts: packageId',
    'lessons: packageId state',
  ],
  'boards/codes': [
    'inviteCodes: active boardId',
    'inviteCodes: active lessonId',
    'members: inviteId',
  ],
  'boards/joinWithCode': ['members: inviteId'],
  'boards/log': ['edits: | at', 'checkpoints: checkpointId'],
  'boards/packBoard': ['checkpoints: | version'],
  'boards/setScope': ['members: uid'],
  'boards/staffAccess': [
    '*members: uid',
    '*members: practiceId uid',
    '*members: practiceId via',
    'inviteCodes: active practiceId',
  ],
  'boards/sweep': ['inviteCodes: active | expiresAt', '*changeMarks: | at'],
  'call/dropSilentCallers': ['heartbeats: | to', 'callers: | joinedAt', '*callers: | joinedAt'],
  'call/readAttendance': ['heartbeats: | to'],
  'call/sweep': ['*signals: | sentAt', '*chat: | sentAt', '*heartbeats: | to'],
  'lessons/changeLesson': ['lessons: practiceId seriesId state | startAt'],
  'lessons/nameCoveredStudents': ['lessons: practiceId teacherId studentIds[]'],
  'lessons/notebook': ['boards: notebookOf'],
  'lessons/notebookAccess': ['lessons: boardId state', 'lessons: boardId | endedAt'],
  'lib/followUps': ['followUps: | dueAt'],
  'lib/teamAdmins': ['team: role'],
  'library/deleteBoard': ['lessons: boardId state'],
  'links/links': ['emailLinks: email'],
  'media/deleteIfUnheld': ['*assets: storagePath'],
  'media/removeAsset': ['mediaReservations: ownerId hash'],
  'media/reservations': ['mediaReservations: ownerId'],
  'media/reserveMedia': ['mediaReservations: ownerId hash'],
  'media/sweep': ['mediaReservations: | checkAt'],
  'organisation/teacherInvitations': ['team: email'],
  'people/contacts': ['contacts: practiceId', 'contacts: parentId', 'contacts: userId'],
  'people/viewers': [
    'lessons: studentIds[]',
    'boards: studentIds[]',
    'wrapUps: studentId',
    'contacts: userId',
  ],
  'wrapUp/wrapUpMail': ['balances: accountId', 'lessons: studentIds[] state | startAt'],
  'wrapUp/wrapUps': ['wrapUps: lessonId'],
};
