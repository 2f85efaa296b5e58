import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { LOOPBACK } from '../addresses';

export function stopWith(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

const runs = (command: string) => spawnSync(command, { shell: true }).status === 0;

const isPortFree = (port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });

export async function checkPrerequisites(ports: number[]): Promise<void> {
  if (!runs('java -version')) {
    stopWith('The Firestore emulator needs Java 17 or later, which is not on your PATH.');
  }
  if (!runs('firebase --version')) {
    stopWith('The Firebase CLI is missing: install it with "npm install -g firebase-tools@14".');
  }
  for (const port of ports) {
    if (!(await isPortFree(port))) stopWith(`Port ${port} is busy: stop the program that uses it.`);
  }
}
