import {
  isWeakLink,
  SAMPLES_TO_JUDGE,
  type LinkSample,
  type VideoQuality,
} from '@/domain/call/videoQuality';
import { inTurn } from '../../inTurn';

const SAMPLE_EVERY_MS = 2000;
const TRY_VIDEO_AGAIN_MS = 15_000;

export interface Outgoing {
  microphone: MediaStreamTrack | null;
  camera: MediaStreamTrack | null;
  quality: VideoQuality;
}

async function sampleOf(video: RTCRtpSender): Promise<LinkSample> {
  const stats = [...(await video.getStats()).values()];
  const route = stats.find((entry) => 'availableOutgoingBitrate' in entry);
  const report = stats.find(({ type }) => type === 'remote-inbound-rtp');
  return { capacity: route?.availableOutgoingBitrate ?? Infinity, loss: report?.fractionLost ?? 0 };
}

async function supply(
  sender: RTCRtpSender,
  track: MediaStreamTrack | null,
  encoding: RTCRtpEncodingParameters,
) {
  await sender.replaceTrack(track);
  if (!track) return;
  const parameters = sender.getParameters();
  for (const current of parameters.encodings) Object.assign(current, encoding);
  await sender.setParameters(parameters);
}

/** What we send over one connection. On a weak link it gives up the video to keep the sound. */
export function openSenders(connection: RTCPeerConnection, onPauseChange: () => void) {
  const queue = inTurn();
  // A step fails only if its track or the connection has just closed, and then a later one follows.
  const enqueue = (step: () => Promise<void>) => void queue(step).catch(() => undefined);
  let sent: Partial<Outgoing> = {};
  let samples: LinkSample[] = [];
  let pausedAt: number | null = null;

  function pause(at: number | null) {
    pausedAt = at;
    samples = [];
    onPauseChange();
  }

  async function judgeLink() {
    const [, video] = connection.getSenders();
    if (pausedAt !== null && Date.now() - pausedAt > TRY_VIDEO_AGAIN_MS) return pause(null);
    if (!video || !sent.camera) return;
    samples = [...samples, await sampleOf(video)].slice(-SAMPLES_TO_JUDGE);
    if (isWeakLink(samples)) pause(Date.now());
  }

  const timer = setInterval(() => enqueue(judgeLink), SAMPLE_EVERY_MS);

  return {
    isPaused: () => pausedAt !== null,
    send(outgoing: Outgoing) {
      const [audio, video] = connection.getSenders();
      if (!audio || !video) return;
      const { microphone, quality } = outgoing;
      const camera = pausedAt === null ? outgoing.camera : null;
      if (microphone !== sent.microphone) {
        enqueue(() => supply(audio, microphone, { priority: 'high' }));
      }
      if (camera !== sent.camera || quality !== sent.quality) {
        enqueue(() => supply(video, camera, quality));
      }
      sent = { microphone, camera, quality };
    },
    close: () => clearInterval(timer),
  };
}
