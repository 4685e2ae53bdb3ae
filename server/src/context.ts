import type { Clock } from '@regulars/core/time/clock.ts';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './database/connection.ts';
import type { FileStore } from './files/file-store.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Settings } from './settings.ts';
import type { TextCarrier } from './texts/text-carrier.ts';

/** The dependencies of routes and jobs. */
export interface ServerContext {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  db: Database;
  jobs: PgBoss;
  mailer: Mailer;
  /** Null without the Twilio settings. */
  textCarrier: TextCarrier | null;
  files: FileStore;
}
