import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { retry } from 'es-toolkit';
import getPort from 'get-port';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the production entry point on a free loopback port. `settings` must hold `DATABASE_URL` and `SMTP_URL`. */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  const port = String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const defaults = { PUBLIC_URL: url, MAIL_FROM: 'mail@regulars.example', LOG_LEVEL: 'error' };
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: { ...process.env, ...defaults, ...settings, HOST: '127.0.0.1', PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
  }

  try {
    await retry(() => fetch(`${url}/healthz`), {
      retries: 600,
      delay: 100,
      shouldRetry: () => child.exitCode === null,
    });
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
  return { url, stop };
}
