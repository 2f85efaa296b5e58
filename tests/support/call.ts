import { heartbeatsPath } from '@/domain/call/attendance';
import { adminDb } from '../../dev/node/admin';

/** Leaves the heartbeats of someone who was in a board's call between two instants. */
export const wasInCall = (boardId, uid, from, to) =>
  adminDb.collection(heartbeatsPath(boardId)).add({ uid, peerIds: [], from, to, left: true });
