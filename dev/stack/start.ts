// `npm run dev`
import { networkInterfaces } from 'node:os';
import { INBOX_URL, LOOPBACK, PORTS } from '../addresses';
import { LOGINS, PASSWORD } from '../seed/logins';
import { startEmulators } from './emulators';
import { startInbox } from './inbox';
import { checkPrerequisites } from './prerequisites';
import { run, runOrExit } from './run';
import { runSweep } from './sweep';

const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address ?? LOOPBACK;

function printWelcome(host: string) {
  const logins = Object.values(LOGINS).map(({ email, about }) => `  ${email.padEnd(26)}${about}`);
  console.log(`
Chalkhour     http://localhost:${PORTS.app}
On a phone    http://${host}:${PORTS.app}, or scan Expo's code
Mail inbox    ${INBOX_URL}

Logins, all with the password "${PASSWORD}":
${logins.join('\n')}

Ctrl-C stops everything and keeps your data.
`);
}

async function main() {
  await checkPrerequisites(Object.values(PORTS));
  let stopEmulators = async () => {};
  const stop = (code: number) => stopEmulators().then(() => process.exit(code));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));

  console.log('Starting the Firebase emulators…');
  for (const script of ['build:functions', 'build:engines']) {
    await runOrExit(['npm', 'run', '--silent', script]);
  }
  const host = networkAddress();
  stopEmulators = await startEmulators({ host, dataFolder: 'dev/.data' });
  startInbox();
  await runOrExit(['tsx', 'dev/seed/index.ts']);
  setInterval(() => runSweep().catch((error: Error) => console.warn(error.message)), 60_000);

  printWelcome(host);
  const expo = ['expo', 'start', '--port', String(PORTS.app), ...process.argv.slice(2), 'dev'];
  // Metro cannot serve a lazy bundle from outside its project, and src/ is outside dev/.
  const env = { EXPO_NO_METRO_LAZY: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await stop(await run(expo, env));
}

void main();
