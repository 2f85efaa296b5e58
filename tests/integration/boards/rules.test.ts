import { randomBytes, randomUUID } from 'node:crypto';
import { Bytes } from 'firebase/firestore';
import * as z from 'zod';
import { setScope } from '@/domain/sharing/contracts';
import { PIECE_BYTES } from '@/domain/storedBytes';
import { MAX_EDIT_BYTES, storedEditSchema } from '@/domain/sync/edit';
import { SERVER_TIME } from '@/services/firebase/database';
import { adminDb } from '../../../dev/node/admin';
import { createClient, createPerson } from '../../../dev/node/client';
import { createBoardFor, createGuest, enter } from '../../support/boards';
import { createCentre, hireTeacher } from '../../support/organisation';

const schema = z.unknown();
const succeeds = (attempt) =>
  attempt.then(
    () => true,
    (error) =>
      ['notAllowed', 'signInRequired'].includes(error.code) ? false : Promise.reject(error),
  );

const pieceOf = (length) => Bytes.fromUint8Array(new Uint8Array(length));
const edit = ({ uid = 'nobody' }, fields?) => ({
  writerId: uid,
  at: SERVER_TIME,
  touchesOthers: false,
  elements: new Uint8Array(8),
  ...fields,
});
const presence = ({ uid = 'nobody' }, fields?) => ({
  uid,
  at: SERVER_TIME,
  signals: '{}',
  draft: null,
  ...fields,
});

const lists = (who, collection, where?) =>
  succeeds(who.database.list({ collection, schema, where }));
const writes = (who, path, fields) => succeeds(who.database.set(path, fields));
const readsEdits = (who, boardId) => lists(who, `boards/${boardId}/edits`);
const draws = (who, boardId, fields?) =>
  writes(who, `boards/${boardId}/edits/${randomUUID()}`, edit(who, fields));

describe('a tutor’s board', () => {
  const MEMBERS = ['owner', 'student', 'parent', 'guest'];
  let people, boardId, board;

  beforeAll(async () => {
    const [owner, otherTeacher, student, parent] = await Promise.all(
      ['teacher', 'teacher', 'student', 'parent'].map((role) => createPerson(role)),
    );
    boardId = await createBoardFor(owner, {
      studentLoginIds: [student.uid],
      viewerIds: [student.uid, parent.uid],
    });
    board = `boards/${boardId}`;
    const guest = await createGuest(owner, boardId);
    const otherGuest = await createGuest(otherTeacher, await createBoardFor(otherTeacher));
    people = { owner, student, parent, guest, otherTeacher, otherGuest, nobody: createClient() };
    await Promise.all([student, parent].map((person) => enter(person, boardId)));
  });

  async function whoCan(attempt) {
    const names = Object.keys(people);
    const outcomes = await Promise.all(names.map((name) => attempt(people[name])));
    return names.filter((_, index) => outcomes[index]);
  }

  test('admits only its own people', async () => {
    expect(await whoCan((who) => succeeds(enter(who, boardId)))).toEqual(MEMBERS);
  });

  test('is read only by its members', async () => {
    for (const document of [board, `${board}/room/seats`]) {
      expect(await whoCan((who) => succeeds(who.database.get({ document, schema })))).toEqual(
        MEMBERS,
      );
    }
    for (const name of ['edits', 'checkpoints', 'members', 'presence']) {
      expect(await whoCan((who) => lists(who, `${board}/${name}`))).toEqual(MEMBERS);
    }
  });

  test('shows its codes only to its teacher', async () => {
    expect(await whoCan((who) => lists(who, 'inviteCodes', [['boardId', '==', boardId]]))).toEqual([
      'owner',
    ]);
    expect(await whoCan((who) => lists(who, 'inviteCodes'))).toEqual([]);
  });

  test('is drawn on by all but parents, and only its teacher touches others’ marks', async () => {
    expect(await whoCan((who) => draws(who, boardId))).toEqual(['owner', 'student', 'guest']);
    expect(await whoCan((who) => draws(who, boardId, { touchesOthers: true }))).toEqual(['owner']);
  });

  test.each([
    ['another writer', { writerId: 'someone-else' }],
    ['a chosen time', { at: new Date(2100, 0) }],
    ['too many bytes', { elements: new Uint8Array(MAX_EDIT_BYTES + 1) }],
    ['more in one piece than a phone can read', { elements: pieceOf(PIECE_BYTES + 1) }],
    ['a long piece before a short one', { elements: [pieceOf(MAX_EDIT_BYTES), pieceOf(1)] }],
    ['text among its pieces', { elements: [pieceOf(PIECE_BYTES), 'text'] }],
    ['text for bytes', { elements: 'text' }],
    ['a vague scope', { touchesOthers: 'no' }],
    ['an extra field', { note: 'hello' }],
  ])('refuses an edit with %s', async (_what, fields) => {
    expect(await draws(people.owner, boardId, fields)).toBe(false);
  });

  test('takes the longest edit in pieces, and gives it back whole', async () => {
    const { owner } = people;
    const document = `${board}/edits/longest`;
    const elements = new Uint8Array(randomBytes(MAX_EDIT_BYTES));
    await owner.database.set(document, edit(owner, { elements }));
    const stored = await owner.database.get({ document, schema: storedEditSchema });
    expect(Buffer.compare(stored.elements, elements)).toBe(0);
  });

  test('never lets an edit be changed or deleted', async () => {
    const path = `${board}/edits/kept`;
    await people.guest.database.set(path, edit(people.guest));
    expect(await whoCan((who) => writes(who, path, edit(who)))).toEqual([]);
    expect(await whoCan((who) => succeeds(who.database.remove(path)))).toEqual([]);
  });

  test('lets each member write only their own presence and change mark', async () => {
    const { guest } = people;
    const own = (fields?) => (who) =>
      writes(who, `${board}/presence/${who.uid}`, presence(who, fields));
    expect(await whoCan(own())).toEqual(MEMBERS);
    expect(await whoCan(own({ draft: new Uint8Array(8) }))).toEqual(['owner', 'student', 'guest']);
    expect(await whoCan(own({ signals: 'x'.repeat(5000) }))).toEqual([]);
    expect(
      await whoCan((who) => writes(who, `${board}/presence/${guest.uid}`, presence(guest))),
    ).toEqual(['guest']);
    expect(
      await whoCan((who) => writes(who, `${board}/changeMarks/${guest.uid}`, { at: SERVER_TIME })),
    ).toEqual(['guest']);
  });

  test('leaves the board, memberships, seats, checkpoints and codes to the server', async () => {
    const { guest } = people;
    const paths = [
      board,
      `${board}/room/seats`,
      `${board}/checkpoints/one`,
      `inviteCodes/${guest.code}`,
    ];
    for (const path of paths) expect(await whoCan((who) => writes(who, path, {}))).toEqual([]);
    expect(
      await whoCan((who) => writes(who, `${board}/members/${who.uid}`, { scope: 'all' })),
    ).toEqual([]);
  });

  test('follows the scope that its teacher sets, for one or for all', async () => {
    const { owner, guest } = people;
    const widen = (who) => succeeds(who.call(setScope, { boardId, uid: guest.uid, scope: 'all' }));
    expect(await whoCan(widen)).toEqual(['owner']);
    expect(await whoCan((who) => draws(who, boardId, { touchesOthers: true }))).toEqual([
      'owner',
      'guest',
    ]);

    await owner.call(setScope, { boardId, uid: null, scope: 'view' });
    expect(await whoCan((who) => draws(who, boardId))).toEqual(['owner']);
    expect(await draws(await createGuest(owner, boardId), boardId)).toBe(false);
  });
});

test('a centre’s boards follow its team and its plan, whatever memberships remain', async () => {
  const admin = await createCentre();
  const teacher = await hireTeacher(admin);
  const centre = adminDb.doc(`organisations/${admin.practiceId}`);
  const boardId = await createBoardFor(teacher, { practiceId: admin.practiceId });
  const templateId = await createBoardFor(admin, { isTemplate: true, sharedWithTeam: true });
  await Promise.all([enter(admin, boardId), enter(teacher, templateId)]);
  const access = (who, id) => Promise.all([readsEdits(who, id), draws(who, id)]);

  expect(await access(admin, boardId)).toEqual([true, true]);
  expect(await access(teacher, templateId)).toEqual([true, false]);
  await centre.update({ planStatus: 'past_due' });
  expect(await access(admin, boardId)).toEqual([true, false]);
  await centre.update({ planStatus: 'cancelled' });
  expect(await access(admin, boardId)).toEqual([false, false]);
  expect(await access(teacher, templateId)).toEqual([false, false]);
  expect(await access(teacher, boardId)).toEqual([true, true]);

  await centre.collection('team').doc(teacher.uid).delete();
  expect(await access(teacher, boardId)).toEqual([false, false]);
  expect(await succeeds(enter(teacher, boardId))).toBe(false);
});
