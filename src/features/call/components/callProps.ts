import type { CallSession } from '@/services/call/transport';
import type { OpenBoard } from '@/services/sync';

export interface SessionProps {
  session: CallSession;
}

export interface CallProps extends SessionProps {
  board: OpenBoard;
}
