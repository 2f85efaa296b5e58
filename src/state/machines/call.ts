import {
  assign,
  createActor,
  fromCallback,
  fromPromise,
  setup,
  type Actor,
  type SnapshotFrom,
} from 'xstate';
import { healthOf, type CallHealth } from '@/domain/call/peers';
import type { CallNotice, CallSession, Company } from '@/services/call/transport';
import { i18n } from '@/services/i18n';
import { showError, showToast } from '../toast';

export interface CallInput {
  open(notify: (notice: CallNotice) => void): Promise<CallSession>;
  /** Records that we are in the call, until the function that it returns is called. */
  attend(session: CallSession): () => void;
}

interface CallContext extends CallInput {
  session: CallSession | null;
  joinedAt: number;
}

export type CallEvent =
  | { type: 'open' | 'join' | 'lessonEnded' | CallHealth }
  | { type: 'opened'; session: CallSession }
  | CallNotice;

type Reason = 'mutedByTeacher' | 'mutedInCrowd' | 'displaced' | 'lessonEnded';

/** Holds the camera and the microphone for exactly as long as it runs. */
const holdSession = fromCallback<CallEvent, CallContext>(({ input, sendBack }) => {
  let held: CallSession | null = null;
  let stopped = false;
  input.open(sendBack).then(
    (session) => {
      held = session;
      if (stopped) session.close();
      else sendBack({ type: 'opened', session });
    },
    (error: unknown) => sendBack({ type: 'failed', error }),
  );
  return () => {
    stopped = true;
    held?.close();
  };
});

const takePart = fromCallback<CallEvent, CallContext>(
  ({ input: { session, attend }, sendBack }) => {
    if (!session) return;
    const report = ({ online, peers }: Company) => sendBack({ type: healthOf(online, peers) });
    report(session.company.getState());
    const stops = [session.company.subscribe(report), attend(session)];
    return () => stops.forEach((stop) => stop());
  },
);

const wholeContext = ({ context }: { context: CallContext }) => context;
const explain = (reason: Reason) => ({ type: 'explain', params: reason }) as const;

export const callMachine = setup({
  types: {} as { input: CallInput; context: CallContext; events: CallEvent },
  actors: {
    holdSession,
    takePart,
    join: fromPromise<void, CallContext>(async ({ input }) => input.session?.join()),
  },
  actions: { explain: (_, reason: Reason) => showToast(i18n.t(`call:notices.${reason}`)) },
}).createMachine({
  id: 'call',
  context: ({ input }) => ({ ...input, session: null, joinedAt: 0 }),
  initial: 'idle',
  states: {
    idle: { on: { open: 'active' } },
    active: {
      invoke: { src: 'holdSession', input: wholeContext },
      exit: assign({ session: null }),
      on: {
        leave: 'idle',
        lessonEnded: 'idle',
        displaced: { target: 'idle', actions: explain('displaced') },
        failed: { target: 'idle', actions: ({ event }) => showError(event.error) },
        mutedByTeacher: { actions: explain('mutedByTeacher') },
        mutedInCrowd: { actions: explain('mutedInCrowd') },
      },
      initial: 'opening',
      states: {
        opening: {
          on: {
            opened: {
              target: 'preview',
              actions: assign({ session: ({ event }) => event.session }),
            },
          },
        },
        preview: { on: { join: 'joining' } },
        joining: {
          invoke: {
            src: 'join',
            input: wholeContext,
            onDone: 'joined',
            onError: { target: '#call.idle', actions: ({ event }) => showError(event.error) },
          },
        },
        joined: {
          entry: assign({ joinedAt: () => Date.now() }),
          invoke: { src: 'takePart', input: wholeContext },
          on: {
            lessonEnded: { target: '#call.idle', actions: explain('lessonEnded') },
            alone: '.alone',
            connecting: '.connecting',
            connected: '.connected',
            partly: '.partly',
            reconnecting: '.reconnecting',
            noRoute: '.noRoute',
          },
          initial: 'alone',
          states: {
            alone: {},
            connecting: {},
            connected: {},
            partly: {},
            reconnecting: {},
            noRoute: {},
          },
        },
      },
    },
  },
});

export type CallActor = Actor<typeof callMachine>;

export interface CallState {
  value: SnapshotFrom<typeof callMachine>['value'];
  context: Pick<CallContext, 'session' | 'joinedAt'>;
}

export function startCall(input: CallInput, onChange: (state: CallState) => void): CallActor {
  const actor = createActor(callMachine, { input }).start();
  actor.subscribe(onChange);
  return actor;
}
