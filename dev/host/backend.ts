import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock, type Clock } from '@regulars/core/time/clock.ts';
import { startServer, type RunningServer } from '@regulars/server/server.ts';
import { parseSettings } from '@regulars/server/settings.ts';
import getPort from 'get-port';
import { startRevenueCatServer, type RevenueCatServer } from './revenuecat-server.ts';
import { startSmtpListener, type SmtpListener } from './smtp-listener.ts';
import { startTwilioStandIn, type TwilioStandIn } from './twilio-stand-in.ts';

export interface BackendOptions {
  databaseUrl: string;
  clock?: Clock;
  /** Server settings that override the ones for the stand-ins. */
  environment?: Record<string, string | undefined>;
}

export interface Backend {
  url: string;
  /** The settings that the server was started with. */
  environment: Record<string, string | undefined>;
  server: RunningServer;
  smtp: SmtpListener;
  twilio: TwilioStandIn;
  revenueCat: RevenueCatServer;
  close(): Promise<void>;
}

/** Starts the real server on the loopback interface, with a stand-in for each outside service. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  await using resources = new AsyncDisposableStack();

  const smtp = await startSmtpListener();
  resources.defer(() => smtp.close());

  const filesDirectory = resources.use(await mkdtempDisposable(join(tmpdir(), 'regulars-files-')));

  const port = options.environment?.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;

  const revenueCat = await startRevenueCatServer({
    serverUrl: url,
    clock: options.clock ?? systemClock,
    stateFile: join(options.environment?.FILES_DIRECTORY ?? filesDirectory.path, 'store-purchases.json'),
  });
  resources.defer(() => revenueCat.close());

  const twilio = await startTwilioStandIn(url);
  resources.defer(() => twilio.close());

  const environment = {
    DATABASE_URL: options.databaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'mail@regulars.example',
    FILES_DIRECTORY: filesDirectory.path,
    LOG_LEVEL: 'error',
    ...revenueCat.environment,
    ...twilio.environment,
    ...options.environment,
  };
  const server = await startServer(parseSettings(environment), { clock: options.clock });
  resources.defer(() => server.close());

  const runningResources = resources.move();
  return { url, environment, server, smtp, twilio, revenueCat, close: () => runningResources.disposeAsync() };
}
