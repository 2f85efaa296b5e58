import { Camera, CameraView } from 'expo-camera';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { CallMember, Peer } from '@/domain/call/peers';
import type {
  CallPlace,
  CallSession,
  Company,
  Device,
  DeviceKind,
  Devices,
} from '@/services/call/transport';
import clip from './caller.mp4';

const ASK = {
  microphone: Camera.requestMicrophonePermissionsAsync,
  camera: Camera.requestCameraPermissionsAsync,
};

const CAMERAS = [
  { value: 'front', label: 'Front camera' },
  { value: 'back', label: 'Back camera' },
];

const playedBy = (member: CallMember, microphone: boolean): Peer => ({
  ...member,
  ...{ microphone, speaking: false, spokeAt: 0 },
  ...{ link: 'connected', video: 'on', wantsVideo: true },
});

function Clip() {
  const player = useVideoPlayer(clip, (created) => {
    created.loop = true;
    created.muted = true;
    created.play();
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** For Expo Go, which has no WebRTC. It sends nothing, and a clip plays each other board member. */
export function openFakeSession(place: CallPlace): CallSession {
  const company = createStore<Company>(() => ({ online: true, peers: [] }));
  const devices = createStore<Devices>(() => ({
    microphone: { status: 'starting', choices: [], chosen: null },
    camera: { status: 'starting', choices: CAMERAS, chosen: 'front' },
    level: 0,
    speaking: false,
    loudspeaker: null,
  }));
  const muted = new Set<string>();

  const change = (kind: DeviceKind, changes: Partial<Device>) =>
    devices.setState((state) => ({ [kind]: { ...state[kind], ...changes } }));

  async function turn(kind: DeviceKind, on: boolean) {
    if (!on) return change(kind, { status: 'off' });
    change(kind, { status: (await ASK[kind]()).granted ? 'on' : 'refused' });
  }

  function admit(members: readonly CallMember[]) {
    const others = members.filter(({ uid }) => uid !== place.uid);
    company.setState({ peers: others.map((member) => playedBy(member, !muted.has(member.uid))) });
  }

  function Picture({ uid }: { uid: string }) {
    const facing = useStore(devices, ({ camera }) => (camera.chosen === 'back' ? 'back' : 'front'));
    if (uid !== place.uid) return <Clip />;
    return <CameraView facing={facing} style={StyleSheet.absoluteFill} />;
  }

  void turn('microphone', true).then(() => turn('camera', true));

  return {
    ...{ devices, company, Picture, turn, admit },
    choose: (kind, chosen) => change(kind, { chosen }),
    flipCamera: () =>
      change('camera', { chosen: devices.getState().camera.chosen === 'back' ? 'front' : 'back' }),
    async mute(uid) {
      muted.add(uid);
      admit(company.getState().peers);
    },
    async join() {},
    setLoudspeaker() {},
    watch() {},
    close() {},
  };
}
