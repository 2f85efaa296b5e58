// Usage: exportWeb <Expo project> <output folder>
import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { expo } from '../app.json';
import { lightColors } from '../src/design-system/tokens/colors';

const [project = '.', output = 'dist'] = process.argv.slice(2);
const folder = resolve(output);

const run = (command: string, args: string[]) =>
  execFileSync(command, args, {
    stdio: 'inherit',
    // Live bindings make a getter of every export, which costs 24 kB of Welcome and 1.5 MB of heap.
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_LIVE_BINDINGS: 'false' },
  });

function exportApp() {
  // Metro's cache keeps old EXPO_PUBLIC values, which only the production entry reads.
  const afresh = resolve(project) === resolve('.') ? ['--clear'] : [];
  run('npm', ['run', '--silent', 'build:engines']);
  run('expo', ['export', '-p', 'web', ...afresh, '--output-dir', folder, project]);
}

function addWebManifest() {
  const manifest = {
    name: expo.name,
    description: expo.description,
    start_url: '/',
    display: 'standalone',
    theme_color: expo.web.themeColor,
    background_color: lightColors.ground,
    icons: [{ src: '/icon.png', sizes: '1024x1024', type: 'image/png' }],
  };
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(manifest));
  copyFileSync(expo.icon, join(folder, 'icon.png'));
}

function finishPage() {
  const page = join(folder, 'index.html');
  const additions = [
    '<link rel="manifest" href="/manifest.json">',
    '<link rel="apple-touch-icon" href="/icon.png">',
    '<!-- The scripts include the Firebase SDK, Copyright Google LLC, licensed under the Apache',
    'License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0 -->',
  ];
  const html = readFileSync(page, 'utf8')
    // Otherwise the keyboard of Chrome on Android covers a dialog's buttons.
    .replace('shrink-to-fit=no', 'interactive-widget=resizes-content')
    .replace('</head>', `${additions.join('\n')}</head>`);
  writeFileSync(page, html);
}

/** Keeps the whole app, the PDF engine included, so that all of it works with no network. */
async function addServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out any node_modules, which is where Expo puts the fonts.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    swDest: join(folder, 'sw.js'),
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

exportApp();
addWebManifest();
finishPage();
void addServiceWorker();
