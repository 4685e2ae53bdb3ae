import { systemClock, type Clock } from '@regulars/core/time/clock.ts';
import { once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { startOwnerFileDeletionWorker } from './accounts/deletion.ts';
import { startExpiryCleanup } from './accounts/expiry-cleanup.ts';
import { buildApp } from './app.ts';
import { startRenewalCheck } from './billing/renewal-check.ts';
import type { ServerContext } from './context.ts';
import { createDatabase, createPool, migrateDatabase } from './database/connection.ts';
import { startJobQueue } from './database/job-queue.ts';
import { openFileStore } from './files/open-file-store.ts';
import { createLogger } from './logger.ts';
import { createMailer } from './mail/mailer.ts';
import { startOwnerMailWorker } from './mail/owner-mail.ts';
import { startDeliveryWorkers } from './messages/delivery-worker.ts';
import { startPhotoDeletionWorker } from './photos/photo-deletion.ts';
import { startReminderScheduler } from './reminders/scheduler.ts';
import { SettingsError, type Settings } from './settings.ts';
import { assertPhoneHashKeyUnchanged } from './texts/conversations.ts';
import { createTextCarrier } from './texts/text-carrier.ts';

export interface ServerOptions {
  clock?: Clock;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  close(): Promise<void>;
}

/** Migrates the database, starts the job workers and listens. */
export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  // Resources are released in reverse order, on `close` or if a later step throws.
  await using resources = new AsyncDisposableStack();
  const logger = createLogger(settings.LOG_LEVEL);

  const pool = createPool(settings, logger);
  resources.defer(() => pool.end());
  await migrateDatabase(pool);

  const mailer = createMailer(settings);
  resources.defer(() => mailer.close());

  const files = await openFileStore(settings);
  resources.defer(() => files.close());

  const jobs = await startJobQueue(pool, logger);
  resources.defer(() => jobs.stop());

  const context: ServerContext = {
    settings,
    clock: options.clock ?? systemClock,
    logger,
    db: createDatabase(pool),
    jobs,
    mailer,
    textCarrier: createTextCarrier(settings),
    files,
  };
  await assertPhoneHashKeyUnchanged(context);
  await startOwnerMailWorker(context);
  await startOwnerFileDeletionWorker(context);
  await startExpiryCleanup(context);
  await startRenewalCheck(context);
  await startPhotoDeletionWorker(context);
  await startDeliveryWorkers(context);
  resources.defer(startReminderScheduler(context));

  const app = await buildApp(context);
  resources.defer(() => app.close());
  await app.ready();
  const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new SettingsError(`Cannot listen on HOST and PORT: ${error.message}`);
  });

  const runningResources = resources.move();
  return { url, app, context, close: once(() => runningResources.disposeAsync()) };
}
