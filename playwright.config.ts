import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/addresses';
import { launchOptions } from './e2e/support/chromium';

/** At the usual 20 frames a second, encoding a call of four starves a small machine. */
const SLOW_CAMERA = '--use-fake-device-for-media-stream=fps=5';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    launchOptions: { ...launchOptions, args: [...launchOptions.args, SLOW_CAMERA] },
  },
});
