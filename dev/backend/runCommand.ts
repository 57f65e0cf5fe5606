import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './config';

interface CommandOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs a command on this process's terminal, and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  { cwd = ROOT_DIRECTORY, env }: CommandOptions = {},
): Promise<void> {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    const status = child.exitCode ?? child.signalCode;
    throw new Error(`"${command} ${args.join(' ')}" exited with status ${status}`);
  }
}
