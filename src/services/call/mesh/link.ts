import type { LinkState, Peer } from '@/domain/call/peers';
import type { PeerNote } from '@/domain/call/signalling';
import { platform } from '../platform';
import { negotiate, type Proposal } from './negotiation';
import { openNotes } from './notes';
import { watchRecovery } from './recovery';
import { openSenders, type Outgoing } from './senders';

export type Link = ReturnType<typeof openLink>;

interface LinkOptions {
  offers: boolean;
  configuration(): RTCConfiguration;
  send(proposal: Proposal): void;
  onChange(): void;
  /** The other end hung up, or sent what cannot be used. */
  onBroken(): void;
}

/** What is known of the other end. Its `link` is null until it answers, and once it has gone. */
export type FarEnd = Omit<Peer, 'uid' | 'isTeacher' | 'link'> & {
  link: LinkState | null;
  picture: MediaStreamTrack | null;
};

const SILENT: PeerNote = { microphone: false, speaking: false, video: 'off', wantsVideo: false };

/** The connection to one other person. */
export function openLink({ onChange, onBroken, ...signalling }: LinkOptions) {
  const connection = platform.connect(signalling.configuration());
  let far: FarEnd = { ...SILENT, link: null, picture: null, spokeAt: 0 };
  let stopSound: (() => void) | undefined;
  let closed = false;

  function learn(changes: Partial<FarEnd>) {
    if (closed) return;
    far = { ...far, ...changes };
    onChange();
  }

  function close() {
    if (closed) return;
    closed = true;
    far = { ...far, link: null };
    recovery.stop();
    senders.close();
    stopSound?.();
    if (far.picture) platform.release(far.picture);
    connection.close();
  }

  function breakOff() {
    if (closed) return;
    close();
    onBroken();
  }

  const tell = openNotes(connection, {
    onNote: (note) => learn({ ...note, spokeAt: note.speaking ? Date.now() : far.spokeAt }),
    onHangUp: breakOff,
  });
  const senders = openSenders(connection, onChange);
  const recovery = watchRecovery(
    () => signalling.offers && negotiation.restart(),
    (link) => learn({ link }),
  );
  const negotiation = negotiate(connection, {
    ...signalling,
    onAgreed: () => closed || recovery.agreed(),
    onError: breakOff,
  });

  connection.onconnectionstatechange = () =>
    closed || recovery.connectionChanged(connection.connectionState === 'connected');
  connection.ontrack = ({ track }) => {
    if (track.kind === 'video') learn({ picture: track });
    else stopSound ??= platform.play(track);
  };

  return {
    far: () => far,
    hear: (proposal: Proposal) => closed || negotiation.hear(proposal),
    retryNow: () => closed || recovery.retryNow(),
    share(outgoing: Outgoing, note: Pick<PeerNote, 'speaking' | 'wantsVideo'>) {
      if (far.link === null) return;
      senders.send(outgoing);
      const video = senders.isPaused() ? 'paused' : 'on';
      const microphone = outgoing.microphone !== null;
      tell({ ...note, microphone, video: outgoing.camera ? video : 'off' });
    },
    close,
  };
}
