import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import firebase from '../../firebase.json';
import { LOOPBACK, PORTS, PROJECT_ID, SECRETS } from '../addresses';
import { stopWith } from './prerequisites';

const LOG = 'emulators.log';
const CONFIG = 'firebase.local.json';

interface EmulatorOptions {
  /** This computer's address as the app reaches it. Anything but loopback opens the ports. */
  host: string;
  /** Where data is kept between runs. */
  dataFolder?: string;
}

const asEnvFile = (values: Record<string, string>) =>
  Object.entries(values)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');

function writeConfiguration(host: string) {
  const settings = {
    APP_URL: `http://${host}:${PORTS.app}`,
    MAIL_FROM: 'Chalkhour <lessons@chalkhour.test>',
    TURN_URLS: `turn:${host}:3478`,
  };
  writeFileSync('functions/.env.local', asEnvFile(settings));
  writeFileSync('functions/.secret.local', asEnvFile(SECRETS));
  const listenOn = host === LOOPBACK ? LOOPBACK : '0.0.0.0';
  writeFileSync(CONFIG, JSON.stringify(firebase).replaceAll(LOOPBACK, listenOn));
}

/** Resolves, once all three answer, with a way to stop them. */
export async function startEmulators({ host, dataFolder }: EmulatorOptions) {
  writeConfiguration(host);
  const flags = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--config', CONFIG];
  if (dataFolder) {
    mkdirSync(dataFolder, { recursive: true });
    flags.push('--import', dataFolder, '--export-on-exit');
  }
  const emulators = spawn('firebase', ['emulators:start', ...flags], {
    stdio: ['ignore', 'pipe', 'pipe'],
    // In a group of its own it hears Ctrl-C once, from us; a second would skip saving the data.
    detached: true,
    // With CI set, the CLI does not call home for news and updates.
    env: {
      ...process.env,
      CI: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  const log = createWriteStream(LOG);
  emulators.stdout.pipe(log, { end: false });
  emulators.stderr.pipe(log, { end: false });
  process.on('exit', () => emulators.killed || emulators.kill('SIGINT'));

  const exited = once(emulators, 'exit');
  const ready = new Promise<'ready'>((resolve) =>
    emulators.stdout.on('data', (text) => /All emulators ready/.test(text) && resolve('ready')),
  );
  if ((await Promise.race([ready, exited])) !== 'ready') {
    stopWith(`The Firebase emulators did not start; ${LOG} says why.`);
  }

  return async function stop() {
    if (!emulators.killed) emulators.kill('SIGINT');
    await exited;
  };
}
