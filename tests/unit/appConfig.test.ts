import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

const introspect = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execFileSync(process.execPath, introspect, { env, encoding: 'utf8' }));
const { ios, android } = config._internal.modResults;

function permissionsOf(library) {
  const path = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
  const manifest = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(([, name]) => name);
}

test('both phones have an identifier and an icon, and open the link scheme', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).not.toContain(undefined);
  expect([config.icon, config.android.adaptiveIcon.foregroundImage].every(existsSync)).toBe(true);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(config.scheme);
  expect(JSON.stringify(android.manifest)).toContain(`"android:scheme":"${config.scheme}"`);
});

test('a phone in a right-to-left language does not mirror the board', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
    _: 'false',
  });
});

test('iOS asks only for what the app uses, and says why', () => {
  const plist = ios.infoPlist;
  const texts = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Chalkhour/),
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Chalkhour/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Chalkhour/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Chalkhour/),
  });
  expect(plist.UIBackgroundModes).toEqual(['audio']);
  expect(ios.entitlements).toEqual({});
});

test('Android asks only for what the app uses, whatever its libraries declare', () => {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $['android:name']);
  const asked = [...own, ...Object.keys(dependencies).flatMap(permissionsOf)]
    .filter((name) => !config.android.blockedPermissions.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  const used = {
    sync: ['INTERNET', 'ACCESS_NETWORK_STATE'],
    calls: ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'BLUETOOTH', 'BLUETOOTH_CONNECT'],
    callsInTheBackground: [
      'WAKE_LOCK',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
    ],
    reminders: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
    haptics: ['VIBRATE'],
    photographsBeforeAndroid10: ['WRITE_EXTERNAL_STORAGE'],
  };
  expect(new Set(asked)).toEqual(new Set(Object.values(used).flat()));
});
