import { TrackView } from './TrackView';
import type { RtcPlatform } from './types';

const INPUTS = { microphone: 'audioinput', camera: 'videoinput' } as const;

function meter(track: MediaStreamTrack) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  analyser.fftSize = 4096;
  context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
  const wave = new Float32Array(analyser.fftSize);
  return {
    async read() {
      // A page that has not been touched yet may start with its sound suspended.
      if (context.state === 'suspended') context.resume().catch(() => undefined);
      analyser.getFloatTimeDomainData(wave);
      return wave.reduce((peak, sample) => Math.max(peak, sample), 0);
    },
    close: () => void context.close(),
  };
}

/** Sound has an element of its own, since a `<video>` never starts while the camera is off. */
function play(sound: MediaStreamTrack) {
  const audio = document.createElement('audio');
  audio.autoplay = true;
  audio.srcObject = new MediaStream([sound]);
  document.body.append(audio);
  // Safari holds sound back from a page that captures nothing, until the next tap.
  const resume = () => audio.paused && audio.play().catch(() => undefined);
  document.addEventListener('pointerup', resume);
  return () => {
    document.removeEventListener('pointerup', resume);
    audio.srcObject = null;
    audio.remove();
  };
}

export const platform: RtcPlatform = {
  connect: (configuration) => new RTCPeerConnection(configuration),
  // Capturing asks by itself, and expo-camera's request would leave the microphone live.
  mayUse: async () => true,
  capture: async (constraints) =>
    (await navigator.mediaDevices.getUserMedia(constraints)).getTracks(),
  release: (track) => track.stop(),
  deviceKey: 'deviceId',
  listDevices: async (kind) =>
    (await navigator.mediaDevices.enumerateDevices())
      .filter((device) => device.kind === INPUTS[kind] && device.label)
      .map(({ deviceId, label }) => ({ value: deviceId, label })),
  meter,
  play,
  async holdCall(untilEnded, hangUp) {
    window.addEventListener('pagehide', hangUp);
    await untilEnded;
    window.removeEventListener('pagehide', hangUp);
  },
  setLoudspeaker: null,
  TrackView,
};
