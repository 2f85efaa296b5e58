import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { stopWith } from '../../dev/stack/prerequisites';

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  return (
    process.env.CHROMIUM ??
    names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync) ??
    stopWith('Chromium is not on your PATH: install it, or set CHROMIUM to its path.')
  );
}

/** Chromium's own address bar and services cost each new window a second of processor time. */
const UNUSED_FEATURES = [
  'InitialWebUI',
  'MediaRouter',
  'OptimizationHints',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'Translate',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** Chromium reads only the last `--disable-features`, so ours repeats what matters of Playwright's. */
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'NetworkTimeServiceQuerying',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    // No request from any page, worker or frame can leave this computer.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    `--disable-features=WebRtcHideLocalIpsWithMdns,${UNUSED_FEATURES},${OFF_IN_PLAYWRIGHT}`,
  ],
};
