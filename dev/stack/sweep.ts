import { functionsUrlAt, LOOPBACK } from '../addresses';

/** The emulator never fires a schedule, but runs a scheduled function that is posted to. */
export async function runSweep(): Promise<void> {
  const response = await fetch(`${functionsUrlAt(LOOPBACK)}/sweep-0`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{}',
  });
  if (!response.ok) throw new Error(`The sweep answered ${response.status}; see emulators.log.`);
}
