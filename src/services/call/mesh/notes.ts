import { parseMessage, peerNoteSchema, type PeerNote } from '@/domain/call/signalling';

const LONGEST_NOTE = 200;

/** A data channel over which each end keeps the other told of its state. */
export function openNotes(
  connection: RTCPeerConnection,
  listener: { onNote(note: PeerNote): void; onHangUp(): void },
) {
  const channel = connection.createDataChannel('notes', { negotiated: true, id: 0 });
  let latest = '';
  let told = '';

  function flush() {
    if (channel.readyState !== 'open' || latest === told) return;
    channel.send(latest);
    told = latest;
  }

  channel.onopen = flush;
  channel.onclose = listener.onHangUp;
  channel.onmessage = ({ data }) => {
    const note = data.length <= LONGEST_NOTE && parseMessage(peerNoteSchema, data);
    if (note) listener.onNote(note);
  };

  return function tell(note: PeerNote) {
    latest = JSON.stringify(note);
    flush();
  };
}
