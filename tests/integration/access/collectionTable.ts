import { Bytes, serverTimestamp } from 'firebase/firestore/lite';

const STAFF = ['teacher', 'admin'];
const TEAM = [...STAFF, 'colleague'];
const FAMILY = ['student', 'parent'];
const ON_BOARD = [...STAFF, ...FAMILY, 'guest'];
const OWNER = ['teacher'];

const readBy = (readers) => ({ get: readers, list: readers });

/**
 * One document of every collection, each belonging to `teacher`, and who may do what to it while
 * the centre's plan is active. An operation that a row leaves out is open to nobody.
 */
export function collectionTable(id) {
  const { centre, board, teacher, student, parent, guest, payer } = id;
  const now = serverTimestamp();
  const bytes = Bytes.fromBase64String('AAAA');
  const inCentre = { practiceId: centre };
  const taught = { ...inCentre, teacherId: teacher };
  const seen = { viewerIds: [student, parent] };
  const ledger = { ...inCentre, accountId: payer };
  const onBoard = (path) => `boards/${board}/${path}`;
  const anywhere = (collection) => `${collection}/${id.document}`;
  const media = anywhere('media');
  const file = { ownerId: teacher, hash: 'h', bytes: 3 };
  const member = { ...inCentre, boardId: board, role: 'teacher', scope: 'all', via: 'owner' };
  const written = { create: OWNER, update: OWNER };

  return [
    [`organisations/${centre}`, null, { get: TEAM }],
    [
      `organisations/${centre}/team/${teacher}`,
      { role: 'teacher' },
      { get: STAFF, list: ['admin'] },
    ],
    [`organisations/${centre}/invitations/one`, {}, readBy(['admin'])],
    [`profiles/${teacher}`, { role: 'admin' }, { get: OWNER }],
    [`profiles/${teacher}/lessonNotes/one`, inCentre, readBy(OWNER)],
    [
      anywhere('contacts'),
      { ...inCentre, ...seen, teacherIds: [teacher] },
      readBy([...STAFF, ...FAMILY]),
    ],
    [anywhere('lessons'), { ...taught, ...seen }, readBy([...STAFF, ...FAMILY])],
    [anywhere('wrapUps'), { ...taught, ...seen }, readBy([...STAFF, ...FAMILY])],

    [anywhere('ratePackages'), taught, readBy(TEAM)],
    [anywhere('lessonRecords'), { ...taught, payerId: payer }, readBy([...STAFF, 'parent'])],
    [anywhere('lessonTotals'), { ...taught, payerId: payer }, readBy([...STAFF, 'parent'])],
    [anywhere('transactions'), ledger, readBy(['admin', 'parent'])],
    [anywhere('balances'), ledger, readBy(['admin', 'parent'])],
    [anywhere('ledgerTotals'), inCentre, readBy(['admin'])],

    [
      `boards/${board}`,
      { ...inCentre, ...seen, ownerId: teacher },
      { get: ON_BOARD, list: [...STAFF, ...FAMILY] },
    ],
    [anywhere('inviteCodes'), { boardId: board }, readBy(STAFF)],
    [onBoard(`members/${teacher}`), member, readBy(ON_BOARD)],
    [
      onBoard('edits/one'),
      { writerId: teacher, at: now, touchesOthers: true, elements: bytes },
      { ...readBy(ON_BOARD), create: OWNER },
    ],
    [onBoard(`changeMarks/${teacher}`), { at: now }, written],
    [onBoard('checkpoints/one'), {}, readBy(ON_BOARD)],
    [onBoard('room/one'), {}, { get: ON_BOARD }],
    [
      onBoard(`presence/${teacher}`),
      { uid: teacher, at: now, signals: '', draft: null },
      { ...readBy(ON_BOARD), ...written },
    ],

    [onBoard('liveLessons/one'), {}, readBy(ON_BOARD)],
    [
      onBoard(`callers/${teacher}`),
      { session: 's', joinedAt: now, mutes: {} },
      { ...readBy(ON_BOARD), ...written, delete: OWNER },
    ],
    [
      onBoard(`signals/${teacher}~${guest}`),
      { from: teacher, to: guest, body: '', sentAt: now },
      { ...readBy(['guest']), ...written },
    ],
    [
      onBoard('heartbeats/one'),
      { uid: teacher, peerIds: [], from: now, to: now, left: false },
      { ...readBy(STAFF), create: OWNER },
    ],
    [
      onBoard('chat/one'),
      { uid: teacher, text: 'Hello', sentAt: now },
      { ...readBy(ON_BOARD), create: OWNER },
    ],

    [onBoard('assets/one'), { storagePath: media }, { get: ON_BOARD }],
    [anywhere('mediaReservations'), file, {}],
    [
      media,
      { ...file, kind: 'image', mimeType: 'image/png', pageCount: null },
      { get: ON_BOARD, ...written },
    ],
    [`${media}/chunks/0`, { data: bytes }, { get: ON_BOARD, ...written }],
    [`${media}/grants/${teacher}`, { boardId: board, assetId: 'one' }, written],

    [onBoard(`removals/${teacher}`), {}, {}],
    ...['lessonRates', 'emailLinks', 'followUps', 'reclaimedLogins', 'throttles'].map((name) => [
      anywhere(name),
      taught,
      {},
    ]),
  ].map(([path, data, allowed]) => ({ path, data, allowed, name: path.split('/').at(-2) }));
}
