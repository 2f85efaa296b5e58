const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
];

/** Declares the foreground service that keeps a call going while the Android app is not in front. */
module.exports = function withCallService(config) {
  const permitted = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withAndroidManifest(permitted, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const $ = {
      'android:name': SERVICE,
      'android:foregroundServiceType': 'mediaPlayback|microphone',
    };
    application.service = [...others, { $ }];
    return android;
  });
};
