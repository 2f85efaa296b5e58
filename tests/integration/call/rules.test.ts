import { createHmac } from 'node:crypto';
import * as z from 'zod';
import { getRelay } from '@/domain/call/contracts';
import { removeParticipant } from '@/domain/sharing/contracts';
import { latestChatOf } from '@/services/api/call.api';
import { membershipOf } from '@/services/api/sharing.api';
import { SERVER_TIME } from '@/services/firebase/database';
import { SECRETS } from '../../../dev/addresses';
import { adminDb } from '../../../dev/node/admin';
import { createClient, createPerson } from '../../../dev/node/client';
import { createBoardFor, createGuest, enter } from '../../support/boards';
import { refused } from '../../support/refused';

let teacher, leo, ana, stranger, boardId;

beforeAll(async () => {
  [teacher, stranger] = await Promise.all([createPerson('teacher'), createPerson('teacher')]);
  boardId = await createBoardFor(teacher);
  leo = await createGuest(teacher, boardId, 'Leo');
  ana = await createGuest(teacher, boardId, 'Ana');
});

const under = (path) => `boards/${boardId}/${path}`;
const set = (person, path, fields) => person.database.set(under(path), fields);
const update = (person, path, fields) => person.database.update(under(path), fields);
const list = (person, name, where = []) =>
  person.database.list({ collection: under(name), schema: z.unknown(), where });

const caller = { session: 'one', joinedAt: SERVER_TIME, mutes: {} };
const signal = (from, to) => ({ from: from.uid, to: to.uid, body: '{}', sentAt: SERVER_TIME });
const signalPath = (from, to) => `signals/${from.uid}~${to.uid}`;
const run = ({ uid }) => ({
  uid,
  peerIds: ['someone'],
  from: SERVER_TIME,
  to: SERVER_TIME,
  left: false,
});
const message = ({ uid }, text = 'Hello') => ({ uid, text, sentAt: SERVER_TIME });

test('a signal is written only by its sender, and read only by its addressee', async () => {
  const path = signalPath(leo, ana);
  await set(leo, path, signal(leo, ana));
  const toAna = [['to', '==', ana.uid]];
  expect(await list(ana, 'signals', toAna)).toHaveLength(1);

  await refused(list(teacher, 'signals', toAna));
  await refused(list(ana, 'signals'));
  await refused(set(teacher, path, signal(leo, ana)));
  await refused(set(teacher, path, signal(teacher, ana)));
  await refused(update(ana, path, { body: '', sentAt: SERVER_TIME }));
  await refused(ana.database.remove(under(path)));
  await refused(set(leo, path, { ...signal(leo, ana), body: 'x'.repeat(50_000) }));
  await refused(set(leo, signalPath(leo, stranger), signal(leo, stranger)));
});

test('people list only themselves as callers, and only the teacher mutes', async () => {
  await set(leo, `callers/${leo.uid}`, caller);
  await set(teacher, `callers/${teacher.uid}`, caller);
  await update(teacher, `callers/${teacher.uid}`, { mutes: { one: 1 } });
  expect(await list(ana, 'callers')).toHaveLength(2);

  await refused(update(leo, `callers/${leo.uid}`, { mutes: { one: 1 } }));
  await refused(set(leo, `callers/${leo.uid}`, { ...caller, joinedAt: 'never' }));
  await refused(set(teacher, `callers/${ana.uid}`, caller));
  await refused(teacher.database.remove(under(`callers/${leo.uid}`)));
  await leo.database.remove(under(`callers/${leo.uid}`));
});

test('heartbeats carry the server’s time, and stretch over no silence', async () => {
  const beat = { to: SERVER_TIME, left: false };
  await set(leo, 'heartbeats/a', run(leo));
  await update(leo, 'heartbeats/a', beat);
  expect(await list(teacher, 'heartbeats')).toHaveLength(1);

  await refused(list(leo, 'heartbeats'));
  await refused(set(teacher, 'heartbeats/b', run(leo)));
  await refused(update(teacher, 'heartbeats/a', beat));
  await refused(set(leo, 'heartbeats/b', { ...run(leo), from: new Date(0) }));
  await refused(update(leo, 'heartbeats/a', { to: new Date(Date.now() + 60_000) }));
  await refused(update(leo, 'heartbeats/a', { ...beat, peerIds: [teacher.uid] }));
  await refused(leo.database.remove(under('heartbeats/a')));

  await adminDb.doc(under('heartbeats/a')).update({ to: new Date(Date.now() - 91_000) });
  await refused(update(leo, 'heartbeats/a', beat));

  await set(leo, 'heartbeats/b', run(leo));
  await update(leo, 'heartbeats/b', { ...beat, left: true });
  await refused(update(leo, 'heartbeats/b', beat));
});

test('a chat message is its writer’s, bounded, and never changed', async () => {
  await set(leo, 'chat/a', message(leo, 'π'.repeat(1000)));
  expect(await list(teacher, 'chat')).toHaveLength(1);
  await refused(set(ana, 'chat/b', message(leo)));
  await refused(set(leo, 'chat/a', message(leo, 'Edited')));
  await refused(set(leo, 'chat/b', message(leo, 'x'.repeat(1001))));
  await refused(set(leo, 'chat/b', message(leo, 7)));
});

test('a guest reads only the chat written since they joined, also on coming back', async () => {
  await set(teacher, 'chat/before', message(teacher, 'Before'));
  const late = await createGuest(teacher, boardId);
  await set(teacher, 'chat/since', message(teacher, 'Since'));
  await enter(late, boardId);

  const { joinedAt } = await late.database.get(membershipOf(boardId, late.uid));
  expect(await late.database.list(latestChatOf(boardId, joinedAt))).toMatchObject([
    { text: 'Since' },
  ]);
  await refused(late.database.list(latestChatOf(boardId)));
  await refused(late.database.get({ document: under('chat/before'), schema: z.unknown() }));
});

test('only the server says that a lesson is live', async () => {
  expect(await list(leo, 'liveLessons')).toEqual([]);
  await refused(set(teacher, 'liveLessons/a', { withCall: true }));
});

test('a member gets relay credentials that last an hour', async () => {
  const [{ urls, username, credential }] = await leo.call(getRelay, { boardId });
  const [, expiry, uid] = /^(\d+):(.+)$/.exec(username);
  expect({ urls, uid }).toEqual({ urls: ['turn:127.0.0.1:3478'], uid: leo.uid });
  expect((expiry - Date.now() / 1000) / 3600).toBeCloseTo(1, 1);
  expect(credential).toBe(
    createHmac('sha1', SECRETS.TURN_SECRET).update(username).digest('base64'),
  );
});

test('a stranger, a removed guest and a visitor get nothing of the call', async () => {
  await teacher.call(removeParticipant, { boardId, uid: ana.uid });
  for (const person of [stranger, ana, { ...createClient(), uid: 'nobody' }]) {
    for (const name of ['callers', 'chat', 'heartbeats', 'liveLessons'])
      await refused(list(person, name));
    await refused(list(person, 'signals', [['to', '==', person.uid]]));
    await refused(set(person, `callers/${person.uid}`, caller));
    await refused(set(person, signalPath(person, leo), signal(person, leo)));
    await refused(set(person, 'heartbeats/z', run(person)));
    await refused(set(person, 'chat/z', message(person)));
    await expect(person.call(getRelay, { boardId })).rejects.toThrow(
      /notAllowed|removedFromBoard|signInRequired/,
    );
  }
});
