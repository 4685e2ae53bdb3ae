import type pg from 'pg';
import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

export function startJobQueue(pool: pg.Pool, logger: Logger): Promise<PgBoss> {
  const jobs = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    // These bound how long the job of a dead worker stays active after its heartbeat expires.
    superviseIntervalSeconds: 3,
    monitorIntervalSeconds: 3,
  });
  jobs.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  return jobs.start();
}
