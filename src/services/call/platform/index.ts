import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { renewScreenAwake } from '../../device/screenAwake';
import { i18n } from '../../i18n';
import { prepareSystem } from './background';
import { meter } from './nativeMeter';
import { connect, mediaDevices, release } from './nativeRtc';
import { TrackView } from './TrackView';
import type { RtcPlatform } from './types';

const SIDES = [
  { facing: 'front', value: 'user' },
  { facing: 'environment', value: 'environment' },
] as const;
const HEADSETS = ['WIRED_HEADSET', 'BLUETOOTH'];

/** A phone lists every lens, under names such as "0"; people think of a front and a back camera. */
async function listCameras() {
  const devices = await mediaDevices.enumerateDevices();
  return SIDES.filter((side) => devices.some(({ facing }) => facing === side.facing)).map(
    ({ value }) => ({ value, label: i18n.t(`call:cameras.${value}`) }),
  );
}

/** incall-manager stops on a thread of its own, and does not say when it has. */
const STOPPING_MS = 3000;

async function holdCall(untilEnded: Promise<void>) {
  // If this fails the call still works, for as long as the app is in front.
  await prepareSystem(untilEnded).catch(() => undefined);
  // As a video call, its sound goes to the loudspeaker unless there is a headset.
  InCallManager.start({ media: 'video' });
  await untilEnded;
  InCallManager.stop();
  // That also lets the screen sleep, although the board may still be open.
  setTimeout(renewScreenAwake, STOPPING_MS);
}

function setLoudspeaker(on: boolean) {
  InCallManager.setForceSpeakerphoneOn(on);
  if (on || Platform.OS !== 'android') return;
  // Android takes "off" to mean the earpiece, even with a headset. It ignores one that is not there.
  for (const headset of HEADSETS) void InCallManager.chooseAudioRoute(headset);
}

export const platform: RtcPlatform = {
  connect,
  async mayUse(kind) {
    const { granted } = await (kind === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : Camera.requestMicrophonePermissionsAsync());
    return granted;
  },
  async capture(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const tracks = stream.getTracks();
    stream.release(false);
    return tracks;
  },
  release,
  deviceKey: 'facingMode',
  // The microphone follows the sound's route, which is the system's to choose.
  listDevices: async (kind) => (kind === 'camera' ? listCameras() : []),
  meter,
  // A phone plays remote sound by itself, until its connection closes.
  play: () => () => {},
  holdCall,
  setLoudspeaker,
  TrackView,
};
