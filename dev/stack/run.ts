import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command in this terminal, and resolves with its exit code. */
export async function run([command = '', ...args]: string[], env = {}): Promise<number> {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

export async function runOrExit(command: string[], env = {}): Promise<void> {
  const code = await run(command, env);
  if (code !== 0) process.exit(code);
}
