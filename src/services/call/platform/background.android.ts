import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { fixedColors } from '@/design-system';
import { i18n } from '../../i18n';

const { BLUETOOTH_CONNECT, RECORD_AUDIO } = PermissionsAndroid.PERMISSIONS;
/** From this version, a Bluetooth headset needs a permission of its own. */
const ANDROID_12 = 31;

let latest: { untilCallEnds: Promise<void>; speaks: boolean } | undefined;

function startService(untilCallEnds: Promise<void>, speaks: boolean) {
  latest = { untilCallEnds, speaks };
  return BackgroundService.start(() => untilCallEnds, {
    taskName: 'call',
    taskTitle: i18n.t('call:ongoing.title'),
    taskDesc: i18n.t('call:ongoing.detail'),
    // The drawable that expo-notifications makes from the icon in app.json.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: fixedColors.chalkboard,
    foregroundServiceType: speaks ? ['mediaPlayback', 'microphone'] : ['mediaPlayback'],
  });
}

/** Android silences an app's microphone, and pauses its timers, unless a foreground service runs. */
export async function prepareSystem(untilCallEnds: Promise<void>): Promise<void> {
  // Claiming the microphone without its permission would crash the app.
  await startService(untilCallEnds, await PermissionsAndroid.check(RECORD_AUDIO));
  if (Number(Platform.Version) >= ANDROID_12) await PermissionsAndroid.request(BLUETOOTH_CONNECT);
}

/** For a microphone allowed during a call. The library sets a service's types only as it starts. */
export async function claimMicrophone(): Promise<void> {
  if (!BackgroundService.isRunning() || !latest || latest.speaks) return;
  latest.speaks = true;
  // `start` alone would replace the service, but leave its task running for ever.
  await BackgroundService.stop();
  await startService(latest.untilCallEnds, true);
}
