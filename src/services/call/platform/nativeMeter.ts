import { connect } from './nativeRtc';

async function linkUp(sending: RTCPeerConnection, receiving: RTCPeerConnection) {
  await sending.setLocalDescription(await sending.createOffer());
  await receiving.setRemoteDescription({ type: 'offer', sdp: sending.localDescription?.sdp });
  const answer = await receiving.createAnswer();
  // The sender must have the answer before the receiver starts finding candidates for it.
  await sending.setRemoteDescription(answer);
  await receiving.setLocalDescription(answer);
}

/** A phone records, and so measures, only what it is sending. So it sends to itself, unheard. */
export function meter(track: MediaStreamTrack) {
  const sending = connect({});
  const receiving = connect({});
  const sender = sending.addTrack(track);
  receiving.ontrack = (event) => (event.track.enabled = false);
  receiving.onicecandidate = ({ candidate }) =>
    candidate && sending.addIceCandidate(candidate).catch(() => undefined);
  // This fails only if the meter is closed first.
  linkUp(sending, receiving).catch(() => undefined);

  return {
    async read(): Promise<number> {
      const stats = [...(await sender.getStats()).values()];
      return stats.find(({ type }) => type === 'media-source')?.audioLevel ?? 0;
    },
    close() {
      sending.close();
      receiving.close();
    },
  };
}
