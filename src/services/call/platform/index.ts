import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { renewScreenAwake } from '../../device/screenAwake';
import { i18n } from '../../i18n';
import type { DeviceKind } from '../transport';
import { claimMicrophone, prepareSystem } from './background';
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

const PERMISSIONS = {
  camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  microphone: {
    check: Camera.getMicrophonePermissionsAsync,
    ask: Camera.requestMicrophonePermissionsAsync,
  },
};

/**
 * Expo asks Android even for a permission that the app has. That pauses the app, and the answer
 * never comes if Join asks for Bluetooth meanwhile, since an activity keeps only one listener.
 */
async function mayUse(kind: DeviceKind) {
  const { check, ask } = PERMISSIONS[kind];
  const allowed = (await check()).granted || (await ask()).granted;
  // If this fails the microphone still works, for as long as the app is in front.
  if (allowed && kind === 'microphone') await claimMicrophone().catch(() => undefined);
  return allowed;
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
  mayUse,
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
