import { MOST_CANDIDATES, type Signal } from '@/domain/call/signalling';
import { inTurn } from '../../inTurn';

export type Proposal = Pick<Signal, 'round' | 'sdp' | 'candidates'>;

interface NegotiationOptions {
  /** One end of a pair makes every offer, so two offers can never cross. */
  offers: boolean;
  configuration(): RTCConfiguration;
  send(proposal: Proposal): void;
  /** Each end has heard the other in this round. */
  onAgreed(): void;
  onError(error: unknown): void;
}

/** The offers, answers and candidates of one connection. */
export function negotiate(connection: RTCPeerConnection, options: NegotiationOptions) {
  const { offers, configuration, send, onAgreed } = options;
  const queue = inTurn();
  const enqueue = (step: () => Promise<void>) => void queue(step).catch(options.onError);
  let ours: Proposal = { round: 0, sdp: '', candidates: [] };
  let theirs = { round: 0, candidatesAdded: 0 };

  connection.onicecandidate = ({ candidate: found }) => {
    if (!found?.candidate || ours.candidates.length >= MOST_CANDIDATES) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    ours.candidates.push({ candidate, sdpMid, sdpMLineIndex });
    send(ours);
  };

  async function propose(round: number, description: RTCSessionDescriptionInit) {
    ours = { round, sdp: description.sdp ?? '', candidates: [] };
    await connection.setLocalDescription(description);
    send(ours);
  }

  const offer = () =>
    enqueue(async () => {
      const iceRestart = ours.round > 0;
      if (iceRestart) connection.setConfiguration(configuration());
      await propose(ours.round + 1, await connection.createOffer({ iceRestart }));
    });

  async function answer({ round, sdp }: Proposal) {
    if (ours.round > 0) connection.setConfiguration(configuration());
    await connection.setRemoteDescription({ type: 'offer', sdp });
    for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
    await propose(round, await connection.createAnswer());
  }

  async function hear(proposal: Proposal) {
    const { round, sdp, candidates } = proposal;
    if (round < ours.round) return;
    if (round > theirs.round) {
      await (offers ? connection.setRemoteDescription({ type: 'answer', sdp }) : answer(proposal));
      theirs = { round, candidatesAdded: 0 };
      onAgreed();
    }
    const fresh = candidates.slice(theirs.candidatesAdded);
    theirs.candidatesAdded += fresh.length;
    // One candidate that this device cannot use says nothing about the others.
    await Promise.allSettled(fresh.map((candidate) => connection.addIceCandidate(candidate)));
  }

  if (offers) {
    // With both made up front, turning a device on or off needs no new offer.
    for (const kind of ['audio', 'video'])
      connection.addTransceiver(kind, { direction: 'sendrecv' });
    offer();
  }

  return { hear: (proposal: Proposal) => enqueue(() => hear(proposal)), restart: offer };
}
