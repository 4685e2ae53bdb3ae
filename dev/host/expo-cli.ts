import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { retry } from 'es-toolkit';
import getPort from 'get-port';

const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const WEB_EXPORT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

function spawnExpo(args: string[]): ChildProcess {
  return spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', BROWSER: 'none' },
  });
}

export async function startMetro(): Promise<{ url: string; process: ChildProcess }> {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const child = spawnExpo(['start', '--port', String(port)]);
  process.on('exit', () => child.kill());
  await retry(() => fetch(`${url}/status`), { retries: 600, delay: 200, shouldRetry: () => child.exitCode === null });
  return { url, process: child };
}

/** Builds the production browser bundle into `WEB_EXPORT_DIRECTORY`. */
export async function exportWebBundle(): Promise<void> {
  // By default, Metro uses only one of two cores.
  const workerArgs = ['--max-workers', String(availableParallelism())];
  const child = spawnExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, ...workerArgs]);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`"expo export" exited with code ${String(child.exitCode)}`);
}
