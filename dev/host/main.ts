/** `npm run dev`: the server, the stand-ins, Metro and the dev page, in one process tree. */
import getPort, { portNumbers } from 'get-port';
import { PHONE_PATH } from '../protocol.ts';
import { startBackend, type Backend } from './backend.ts';
import { startMetro } from './expo-cli.ts';
import { ensureDatabase, getDatabaseUrl } from './postgres.ts';
import { startWebHost } from './web-host.ts';

/** Browser storage is per origin, so stable ports keep the book between runs. */
const DEV_PAGE_PORT = Number(process.env.DEV_PORT || 8080);
const SERVER_PORT = Number(process.env.PORT || 3000);

function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ port: portNumbers(preferredPort, preferredPort + 100) });
}

function describeCause(error: unknown): string {
  return error instanceof AggregateError ? error.errors.map(String).join('; ') : String(error);
}

async function startBackendIfPossible(): Promise<Backend | null> {
  try {
    const databaseUrl = getDatabaseUrl();
    await ensureDatabase(databaseUrl);
    const environment = { PORT: String(await findFreePort(SERVER_PORT)), FILES_DIRECTORY: 'data' };
    return await startBackend({ databaseUrl, environment });
  } catch (error) {
    console.warn(`Cannot start the server on PostgreSQL: ${describeCause(error)}`);
    console.warn('Set DATABASE_URL, for example: DATABASE_URL=postgres://user:password@localhost:5432/regulars_dev');
    console.warn('Continuing on local stand-ins, without sync and the website.\n');
    return null;
  }
}

const [backend, metro] = await Promise.all([startBackendIfPossible(), startMetro()]);
const ports = [await findFreePort(DEV_PAGE_PORT), await findFreePort(DEV_PAGE_PORT + 2)];
const webHost = await startWebHost({ metroUrl: metro.url }, backend, ports);

async function shutDown(exitCode: number): Promise<void> {
  await backend?.close();
  process.exit(exitCode);
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown(0));
metro.process.on('exit', (exitCode) => void shutDown(exitCode ?? 0));

console.log(`Regulars is running. The first load takes up to a minute while the app is bundled.

  Dev page    ${webHost.url}
  App alone   ${webHost.url}${PHONE_PATH}
  Server      ${backend?.url ?? 'not running'}

Press Ctrl-C to stop.`);
