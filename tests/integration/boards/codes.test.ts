import { randomUUID } from 'node:crypto';
import { EmailAuthProvider, linkWithCredential, signInWithCredential } from 'firebase/auth';
import * as z from 'zod';
import {
  joinWithCode,
  removeParticipant,
  revokeInviteCode,
  setScope,
} from '@/domain/sharing/contracts';
import { HOUR_MS } from '@/domain/time';
import { adminDb } from '../../../dev/node/admin';
import { clientWithToken, createClient, createPerson } from '../../../dev/node/client';
import { runSweep } from '../../../dev/stack/sweep';
import { createBoardFor, createGuest, enter, inviteTo, joinAsGuest } from '../../support/boards';
import { eventually } from '../../support/eventually';

let teacher, visitor;

beforeAll(async () => {
  teacher = await createPerson('teacher');
  visitor = createClient();
});

const join = (code, who = visitor, displayName = 'Mia') =>
  who.call(joinWithCode, { code, displayName });
const memberOf = async (boardId, { uid }) =>
  (await adminDb.doc(`boards/${boardId}/members/${uid}`).get()).data();
const readEdits = (who, boardId) =>
  who.database.list({ collection: `boards/${boardId}/edits`, schema: z.unknown() });
const hoursLeft = ({ expiresAt }) => Math.round((expiresAt - Date.now()) / HOUR_MS);

async function sharedBoard(fields?, options?) {
  const boardId = await createBoardFor(teacher, fields);
  return inviteTo(teacher, boardId, options);
}

test('a code lasts a day, is made once however often it is asked for, and gives a guest’s token', async () => {
  const invite = await sharedBoard();
  const { code, boardId, inviteId } = invite;
  expect([code, hoursLeft(invite)]).toEqual([expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/), 24]);
  expect((await inviteTo(teacher, boardId, { inviteId })).code).toBe(code);

  const guest = await joinAsGuest(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(), ' Mia ');
  const { claims } = await guest.auth.currentUser.getIdTokenResult();
  expect(claims).toMatchObject({ boardId, guest: true });
  expect(await memberOf(boardId, guest)).toMatchObject({
    name: 'Mia',
    role: 'guest',
    scope: 'own',
  });
  await expect(inviteTo(guest, boardId)).rejects.toThrow('notAllowed');
  await expect(join(code, visitor, ' ')).rejects.toThrow('required');
  await expect(join(code, visitor, 'x'.repeat(41))).rejects.toThrow('guestNameTooLong');
  await expect(sharedBoard({ isTemplate: true })).rejects.toThrow('boardNotShareable');
});

test('joining again changes no membership, and keeps a guest’s uid or a person’s account', async () => {
  const { code, boardId } = await sharedBoard();
  const guest = await joinAsGuest(code, 'Mia');
  await teacher.call(setScope, { boardId, uid: guest.uid, scope: 'view' });
  const again = await clientWithToken((await join(code, guest, 'Someone else')).token);
  expect(again.uid).toBe(guest.uid);
  expect(await memberOf(boardId, guest)).toMatchObject({ name: 'Mia', scope: 'view' });

  expect((await join(code, teacher)).token).toBeNull();
  expect(await memberOf(boardId, teacher)).toMatchObject({ role: 'teacher', inviteId: null });
});

test('revoking a code removes those who used it, and nobody else', async () => {
  const { code, boardId } = await sharedBoard();
  const guest = await joinAsGuest(code);
  const other = await createGuest(teacher, boardId);
  await teacher.call(revokeInviteCode, { code });
  await expect(join(code)).rejects.toThrow('codeRevoked');
  await expect(readEdits(guest, boardId)).rejects.toThrow('notAllowed');
  await expect(enter(guest, boardId)).rejects.toThrow('notAllowed');
  expect(await readEdits(other, boardId)).toEqual([]);
});

test('the sweep clears an expired code’s members, but not while its lesson is live', async () => {
  const plain = await sharedBoard();
  const boardId = await createBoardFor(teacher);
  const lesson = adminDb.doc(`lessons/${randomUUID()}`);
  const startAt = new Date(Date.now() - 5 * HOUR_MS);
  await lesson.set({
    ...{
      boardId,
      practiceId: teacher.practiceId,
      teacherId: teacher.uid,
      teacherName: teacher.name,
    },
    ...{
      kind: 'lesson',
      title: 'Overrun',
      studentIds: [],
      viewerIds: [],
      packageId: null,
      seriesId: null,
    },
    ...{
      state: 'live',
      withCall: false,
      startAt,
      plannedMinutes: 45,
      startedAt: startAt,
      endedAt: null,
    },
  });
  const live = await inviteTo(teacher, boardId, { lessonId: lesson.id });
  const [gone, kept] = [await joinAsGuest(plain.code), await joinAsGuest(live.code)];
  for (const { code } of [plain, live])
    await adminDb.doc(`inviteCodes/${code}`).update({ expiresAt: startAt });

  await expect(join(plain.code)).rejects.toThrow('codeExpired');
  await runSweep();
  await eventually(async () => expect(await memberOf(plain.boardId, gone)).toBeUndefined());
  expect(await memberOf(boardId, kept)).toBeDefined();
  expect((await join(live.code)).lessonId).toBe(lesson.id);

  await lesson.update({ state: 'completed', endedAt: new Date(Date.now() - 1.1 * HOUR_MS) });
  await expect(join(live.code)).rejects.toThrow('codeExpired');
});

test('the 21st participant is told that the board is full, until a seat is free', async () => {
  const { code, boardId } = await sharedBoard();
  const first = await joinAsGuest(code);
  for (let count = 1; count < 17; count++) await join(code);
  const rush = await Promise.allSettled([join(code), join(code), join(code)]);
  expect(rush.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['boardFull']);
  await enter(teacher, boardId, 'take');

  await enter(first, boardId, 'leave');
  await join(code);
  await expect(enter(first, boardId, 'take')).rejects.toThrow('boardFull');
  expect(await readEdits(first, boardId)).toEqual([]);
});

test('someone removed cannot come straight back', async () => {
  const student = await createPerson('student');
  const { code, boardId } = await sharedBoard({
    studentLoginIds: [student.uid],
    viewerIds: [student.uid],
  });
  const [removed, classmate] = [await joinAsGuest(code), await joinAsGuest(code)];
  await enter(student, boardId);
  for (const { uid } of [removed, student]) await teacher.call(removeParticipant, { boardId, uid });

  for (const who of [removed, visitor]) await expect(join(code, who)).rejects.toThrow('codeClosed');
  await expect(enter(student, boardId)).rejects.toThrow('notAllowed');
  expect((await join(code, classmate)).boardId).toBe(boardId);
  await join((await inviteTo(teacher, boardId)).code, student);
  expect(await readEdits(student, boardId)).toEqual([]);
});

test('a notebook has one code and one identity, which a replaced code no longer opens', async () => {
  const invite = await sharedBoard({ notebookOf: randomUUID() }, { lasts: 'term' });
  const { code, boardId } = invite;
  expect(hoursLeft(invite)).toBe(120 * 24);
  const [laptop, phone] = [await joinAsGuest(code), await joinAsGuest(code)];
  expect(phone.uid).toBe(laptop.uid);
  await expect(join(code, await createPerson('student'))).rejects.toThrow('codeIsPersonal');

  const tablet = await createGuest(teacher, boardId);
  expect(tablet.uid).toBe(laptop.uid);
  expect(await readEdits(tablet, boardId)).toEqual([]);
  await expect(join(code)).rejects.toThrow('codeRevoked');
  await expect(readEdits(laptop, boardId)).rejects.toThrow('notAllowed');
  await expect(enter(laptop, boardId)).rejects.toThrow('notAllowed');
});

test('a notebook’s guest cannot outlast their code by adding a password', async () => {
  const { code, boardId } = await sharedBoard({ notebookOf: randomUUID() });
  const former = await joinAsGuest(code);
  const password = EmailAuthProvider.credential(`${randomUUID()}@chalkhour.test`, randomUUID());
  await linkWithCredential(former.auth.currentUser, password);
  await signInWithCredential(former.auth, password);

  await createGuest(teacher, boardId);
  await expect(readEdits(former, boardId)).rejects.toThrow('notAllowed');
  await expect(enter(former, boardId)).rejects.toThrow('signInRequired');
});

test('removing a guest closes no code of another board', async () => {
  const { code, inviteId } = await sharedBoard();
  const namesake = await sharedBoard({}, { inviteId });
  const { uid } = await joinAsGuest(namesake.code);
  await teacher.call(removeParticipant, { boardId: namesake.boardId, uid });
  await expect(join(code)).resolves.toHaveProperty('token');
});

test('after 40 wrong codes an address must wait, even with a right one', async () => {
  const { code } = await sharedBoard();
  // An address of this test's own, as Google's front end would report it, spares the other tests.
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': randomUUID() };
  async function refusalOf(typed) {
    const body = JSON.stringify({ data: { code: typed, displayName: 'Mia' } });
    const reply = await fetch(`${visitor.settings.functionsUrl}/joinWithCode`, {
      method: 'POST',
      headers,
      body,
    });
    return (await reply.json()).error?.message;
  }
  expect(await refusalOf(code)).toBeUndefined();
  for (let count = 0; count < 40; count++) expect(await refusalOf('AAAA2222')).toBe('codeInvalid');
  expect(await refusalOf(code)).toBe('tooManyAttempts');
});
