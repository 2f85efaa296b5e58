import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { LOOPBACK, SECRETS } from '../../dev/addresses';
import { eventually } from '../../tests/support/eventually';

const PORT = 3478;

const configurationIn = (folder) => `
listening-ip=${LOOPBACK}
listening-port=${PORT}
relay-ip=${LOOPBACK}
relay-threads=1
realm=chalkhour.test
use-auth-secret
static-auth-secret=${SECRETS.TURN_SECRET}
allow-loopback-peers
denied-peer-ip=0.0.0.0-255.255.255.255
allowed-peer-ip=${LOOPBACK}
no-multicast-peers
no-tcp-relay
no-rfc5780
no-cli
no-tls
no-dtls
userdb=${join(folder, 'turndb')}
pidfile=${join(folder, 'turnserver.pid')}
log-file=${join(folder, 'turnserver.log')}
simple-log
`;

/** Runs a real coturn that listens, and relays, on loopback only. Resolves with a way to stop it. */
export async function startCoturn(folder) {
  const file = join(folder, 'turnserver.conf');
  mkdirSync(folder, { recursive: true });
  writeFileSync(file, configurationIn(folder));
  const relay = spawn('turnserver', ['-c', file], { stdio: 'ignore' });
  await once(relay, 'spawn').catch(() => {
    throw new Error('turnserver is not on your PATH: install coturn.');
  });
  const exited = once(relay, 'exit');
  const kill = () => relay.kill('SIGKILL');
  process.once('exit', kill);
  await eventually(async () => {
    const socket = connect(PORT, LOOPBACK);
    await once(socket, 'connect');
    socket.destroy();
  });
  return async function stop() {
    kill();
    await exited;
  };
}
