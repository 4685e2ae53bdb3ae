/** `npm run test:simulation [-- HISTORY_COUNT [FIRST_SEED]]` runs seeded histories, with one server per core. */
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { chunk, range, sum } from 'es-toolkit';
import { startTestBackend } from '../../support/backend.ts';
import { runHistory } from './run-history.ts';

/** Each history signs up, and a server limits the sign-ups from one address. */
const HISTORIES_PER_SERVER = 250;

async function countFailures(seeds) {
  const backend = await startTestBackend();
  let failureCount = 0;
  for (const seed of seeds) {
    await runHistory(backend, seed).catch((error) => {
      console.error(error.message);
      failureCount += 1;
    });
  }
  await backend.close();
  return failureCount;
}

if (isMainThread) {
  const [historyCount = 2000, firstSeed = 1] = process.argv.slice(2).map(Number);
  const shards = chunk(range(firstSeed, firstSeed + historyCount), Math.ceil(historyCount / availableParallelism()));
  const workers = shards.map((seeds) => new Worker(import.meta.filename, { workerData: seeds }));
  const failureCount = sum((await Promise.all(workers.map((worker) => once(worker, 'message')))).flat());
  console.log(`${historyCount} histories, ${failureCount} failed, ${Math.round(process.uptime())} s`);
  process.exitCode = failureCount === 0 ? 0 : 1;
} else {
  let failureCount = 0;
  for (const seeds of chunk(workerData, HISTORIES_PER_SERVER)) failureCount += await countFailures(seeds);
  parentPort.postMessage(failureCount);
}
