import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isTeacher } from '@/domain/sharing/member';
import { sendHeartbeats } from '@/services/call/heartbeats';
import type { CallSession } from '@/services/call/transport';
import { useServices } from '@/services/context';
import type { OpenBoard } from '@/services/sync';
import { useCallMachine } from './useCallMachine';

export type Call = ReturnType<typeof useCall>;

function admitMembers({ members }: OpenBoard, session: CallSession) {
  const admit = () => {
    const known = members.getState();
    if (known)
      session.admit(known.map((member) => ({ uid: member.uid, isTeacher: isTeacher(member) })));
  };
  admit();
  return members.subscribe(admit);
}

/** A board's call, for as long as the board is open. */
export function useCall(board: OpenBoard) {
  const { callTransport, database } = useServices();
  const place = { boardId: board.place.id, uid: board.authorId };
  const [{ value, context, views }, send] = useCallMachine({
    open: (notify) => callTransport.open(place, notify),
    attend: ({ company }) => sendHeartbeats(database, place, company),
  });
  const { session, joinedAt } = context;
  const barred = useStore(board.status, (status) => status.barred !== null);
  const offline = useStore(board.status, (status) => status.sync === 'offline');

  useEffect(() => (session ? admitMembers(board, session) : undefined), [board, session]);
  useEffect(() => {
    if (barred && session) send({ type: 'leave' });
  }, [barred, session, send]);

  const step = value === 'idle' ? value : value.active;
  const [stage, health] =
    typeof step === 'string' ? [step, null] : ['joined' as const, step.joined];
  return { stage, health, session, joinedAt, offline, views, send };
}
