import { randomUUID } from 'node:crypto';
import * as contracts from '@/domain/sharing/contracts';
import { rebuildBoard } from '@/domain/sync/checkpoint';
import { isOwnMark, storedEditSchema } from '@/domain/sync/edit';
import { liveElementsOf } from '@/domain/sync/merge';
import { packEdits } from '@/domain/sync/packedEdit';
import { finish } from '@/domain/sync/steps';
import { HOUR_MS } from '@/domain/time';
import { SERVER_TIME } from '@/services/firebase/database';
import { adminDb } from '../../dev/node/admin';
import { clientWithToken, createClient } from '../../dev/node/client';
import { runSweep } from '../../dev/stack/sweep';
import { blankBoard } from './blankBoard';
import { eventually } from './eventually';

/** Makes `person` a member, as opening the board would. */
export const enter = (person, boardId, seat = 'none') =>
  person.call(contracts.enterBoard, { boardId, seat });

/** A blank board that its owner has entered. `fields` override the board's own. */
export async function createBoardFor(owner, fields = {}) {
  const boardId = randomUUID();
  const board = blankBoard({ ownerId: owner.uid, practiceId: owner.practiceId || null, ...fields });
  await adminDb.doc(`boards/${boardId}`).set(board);
  await enter(owner, boardId);
  return boardId;
}

export const inviteTo = (teacher, boardId, options = {}) =>
  teacher.call(contracts.createInviteCode, { inviteId: randomUUID(), boardId, ...options });

/** A new device that has joined with a code. */
export async function joinAsGuest(code, name = 'Guest') {
  const { token } = await createClient().call(contracts.joinWithCode, { code, displayName: name });
  return { ...(await clientWithToken(token)), name, code };
}

export const createGuest = async (teacher, boardId, name?) =>
  joinAsGuest((await inviteTo(teacher, boardId)).code, name);

/** The same marks as new elements of this person's. */
export const drawnBy = ({ uid }, elements) =>
  elements.map((element) => ({
    ...element,
    id: `${uid}:${randomUUID()}`,
    authorId: uid,
    updatedAt: Date.now(),
  }));

/** Writes elements as they are, through the rules, as a member's device would. */
export async function writeElements({ uid, database }, boardId, elements) {
  const touchesOthers = !elements.every((element) => isOwnMark(element, uid));
  for (const { packed } of finish(packEdits(elements))) {
    const edit = { writerId: uid, at: SERVER_TIME, touchesOthers, elements: packed };
    await database.set(`boards/${boardId}/edits/${randomUUID()}`, edit);
  }
  await database.set(`boards/${boardId}/changeMarks/${uid}`, { at: SERVER_TIME });
}

/** What the server's whole log adds up to. */
export async function liveElementsOn(boardId) {
  const { docs } = await adminDb.collection(`boards/${boardId}/edits`).get();
  const edits = docs.map((edit) => storedEditSchema.parse({ ...edit.data(), id: edit.id }));
  return liveElementsOf(await rebuildBoard([], edits));
}

/** Ages a board's edits by an hour, and waits for the sweep to pack them into a checkpoint. */
export async function packNow(boardId) {
  const board = adminDb.doc(`boards/${boardId}`);
  const version = (await board.get()).get('version');
  for (const name of ['edits', 'changeMarks']) {
    const { docs } = await board.collection(name).select('at').get();
    const earlier = (each) => new Date(each.get('at').toMillis() - HOUR_MS);
    await Promise.all(docs.map((each) => each.ref.update({ at: earlier(each) })));
  }
  await runSweep();
  await eventually(async () => {
    if ((await board.get()).get('version') === version) throw new Error('Not packed yet.');
  });
}
