// Usage: exportWeb <Expo project> <output folder>
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const [project = '.', output = 'dist'] = process.argv.slice(2);

execFileSync('expo', ['export', '-p', 'web', '--output-dir', resolve(output), project], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
});
