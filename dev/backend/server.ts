import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import waitOn from 'wait-on';

import { SERVER_DIRECTORY } from './config';
import { runCommand } from './runCommand';

const STARTUP_TIMEOUT_MS = 30_000;

export interface ServerSettings {
  databaseUrl: string;
  imageDirectory: string;
  smtpUrl?: string;
}

export interface RunningServer {
  url: string;
  pid: number | undefined;
  stop(): Promise<void>;
}

export function runCargo(args: string[], env: Record<string, string> = {}): Promise<void> {
  // Without SQLX_OFFLINE the query macros check DATABASE_URL, which may have no tables yet.
  return runCommand('cargo', args, {
    cwd: SERVER_DIRECTORY,
    env: { ...env, SQLX_OFFLINE: 'true' },
  });
}

/** Returns the path of SERVER_BINARY if that is set, and of a fresh debug build otherwise. */
export async function prepareServerBinary(): Promise<string> {
  if (process.env.SERVER_BINARY) {
    return path.resolve(process.env.SERVER_BINARY);
  }
  await runCargo(['build', '--locked', '--bin', 'anjeer-server', '--target-dir', 'target']);
  return path.join(SERVER_DIRECTORY, 'target/debug/anjeer-server');
}

export function getServerEnvironment(
  settings: ServerSettings,
  port: number,
): Record<string, string | undefined> {
  return {
    BIND_ADDRESS: `127.0.0.1:${port}`,
    DATABASE_URL: settings.databaseUrl,
    IMAGE_DIRECTORY: settings.imageDirectory,
    SMTP_URL: settings.smtpUrl,
    MAIL_FROM: settings.smtpUrl && 'Anjeer <anjeer@example.com>',
  };
}

export function waitForPorts(ports: number[]): Promise<void> {
  return waitOn({
    resources: ports.map((port) => `tcp:127.0.0.1:${port}`),
    interval: 50,
    timeout: STARTUP_TIMEOUT_MS,
  });
}

/** Starts the server, by default on a free port. Resolves once it has applied its migrations. */
export async function startServer(
  binaryPath: string,
  settings: ServerSettings,
  fixedPort?: number,
): Promise<RunningServer> {
  const port = fixedPort ?? (await getPort());
  const child = spawn(binaryPath, {
    env: { RUST_LOG: 'error', ...process.env, ...getServerEnvironment(settings, port) },
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  await Promise.race([waitForPorts([port]), exit]);
  if (child.exitCode !== null) {
    throw new Error(`${binaryPath} exited with status ${child.exitCode} during start-up`);
  }

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
