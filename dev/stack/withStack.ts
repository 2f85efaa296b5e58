// Usage: withStack [--web] <command…>
// Runs a command against fresh emulators and the mail inbox, all on loopback. With --web it also
// serves what `npm run build:dev-web` exports. It fails if a query ran that has no declared index.
import { createServer } from 'node:http';
import sirv, { type RequestHandler } from 'sirv';
import { LOOPBACK, PORTS, WEB_EXPORT } from '../addresses';
import { startEmulators } from './emulators';
import { startInbox } from './inbox';
import { missingIndexes } from './indexes';
import { checkPrerequisites } from './prerequisites';
import { run, runOrExit } from './run';

/** The folder is read at the first request, so the command itself can make the export. */
function serveWebExport() {
  let serve: RequestHandler | undefined;
  createServer((request, response) => {
    serve ??= sirv(WEB_EXPORT, { single: true });
    serve(request, response);
  }).listen(PORTS.app, LOOPBACK);
}

async function main(args: string[]) {
  const withWeb = args[0] === '--web';
  await checkPrerequisites(Object.values(PORTS).filter((port) => withWeb || port !== PORTS.app));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));

  await runOrExit(['npm', 'run', '--silent', 'build:functions']);
  const stopEmulators = await startEmulators({ host: LOOPBACK });
  startInbox();
  if (withWeb) serveWebExport();

  const code = await run(args.slice(withWeb ? 1 : 0));
  const missing = await missingIndexes();
  for (const index of missing) console.error(`firestore.indexes.json lacks ${index}`);
  await stopEmulators();
  process.exit(code || Math.sign(missing.length));
}

void main(process.argv.slice(2));
