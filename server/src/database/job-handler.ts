import type { Job } from 'pg-boss';
import type { Logger } from 'pino';

/**
 * Adapts `handleJob` to pg-boss, which stores the error of a failed job. An error message can quote
 * an address or a query's parameters, so the error is logged without it and replaced.
 */
export function createJobHandler<Data>(
  logger: Logger,
  handleJob: (job: Job<Data>) => Promise<void>,
): (batch: Job<Data>[]) => Promise<void> {
  return async (batch) => {
    for (const job of batch) {
      await handleJob(job).catch((error: unknown) => {
        logger.error({ err: error, queue: job.name, jobId: job.id }, 'Job failed');
        throw new Error(`Job ${job.id} failed; the cause is in the server log`);
      });
    }
  };
}
