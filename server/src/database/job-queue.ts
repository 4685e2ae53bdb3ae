import type pg from 'pg';
import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

export function startJobQueue(pool: pg.Pool, logger: Logger): Promise<PgBoss> {
  const jobs = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  jobs.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  return jobs.start();
}
