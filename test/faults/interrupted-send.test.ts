import { createTemporaryDatabase } from '@regulars/dev/host/postgres.ts';
import { startServerProcess } from '@regulars/dev/host/server-process.ts';
import { createDatabase, createPool } from '@regulars/server/database/connection.ts';
import { createLogger } from '@regulars/server/logger.ts';
import { sql } from 'drizzle-orm';
import { createApiClient, createTestOwner } from '../support/backend.ts';
import { createTestDirectory } from '../support/book.ts';
import { createTestClients, fetchEntitlements, fetchMessage, sendEmail } from '../support/sending.ts';
import { startFaultySmtpServer } from '../support/smtp-faults.ts';
import { waitUntil } from '../support/wait-until.ts';

const RECOVERY_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 120_000;
/** One job has at most this many recipients claimed. */
const MAX_UNKNOWN_COUNT = 15;

let database;
let pool;
let smtp;
let server;
let owner;

function startProcess() {
  return startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    FILES_DIRECTORY: createTestDirectory(),
    LOG_LEVEL: 'silent',
  });
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = createPool({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 1 }, createLogger('silent'));
  smtp = await startFaultySmtpServer();
  server = await startProcess();
});
afterAll(async () => {
  await server.stop();
  await Promise.all([smtp.close(), pool.end()]);
  await database.drop();
});
beforeEach(async () => {
  owner = await createTestOwner(
    { url: server.url, db: createDatabase(pool), clock: { now: () => new Date() } },
    { tier: 'cloudEmail' },
  );
});

async function restartServer(signal) {
  await server.stop(signal);
  server = await startProcess();
  owner.api = createApiClient(server, owner.session);
}

/** Sends to `clients`, calls `interrupt` after the 50th delivery, and returns the clients by final status. */
async function sendWithInterruption(clients, interrupt) {
  const { messageId } = await sendEmail(owner, clients);
  await waitUntil(() => expect(smtp.countDeliveries(clients[50])).toBe(1));
  expect(smtp.countDeliveries(clients.at(-1))).toBe(0);
  await interrupt();

  const { perRecipient } = await waitUntil(async () => {
    const message = await fetchMessage(owner, messageId);
    expect(message.status).not.toBe('sending');
    return message;
  }, RECOVERY_TIMEOUT_MS);
  return {
    sent: [],
    failed: [],
    unknown: [],
    ...Object.groupBy(clients, (_client, index) => perRecipient[index].status),
  };
}

async function expectAtMostOnceDelivery({ sent, unknown }) {
  expect(sent.filter((client) => smtp.countDeliveries(client) !== 1)).toEqual([]);
  expect(unknown.filter((client) => smtp.countDeliveries(client) > 1)).toEqual([]);
  expect(unknown.length).toBeLessThanOrEqual(MAX_UNKNOWN_COUNT);
  expect((await fetchEntitlements(owner)).emailsUsedThisMonth).toBe(sent.length + unknown.length);
}

test(
  'a server killed during a 1,000-recipient send finishes it after a restart',
  async () => {
    const clients = createTestClients(1000);
    const refusedClients = [clients[0], clients[900]];
    for (const { email } of refusedClients) smtp.faults.set(email, [550]);

    const outcome = await sendWithInterruption(clients, () => restartServer('SIGKILL'));
    expect(outcome.failed).toEqual(refusedClients);
    expect(outcome.sent.length + outcome.unknown.length).toBe(998);
    await expectAtMostOnceDelivery(outcome);
  },
  TEST_TIMEOUT_MS,
);

test('a clean shutdown during a send leaves no recipient unknown', async () => {
  const outcome = await sendWithInterruption(createTestClients(1000), () => restartServer('SIGTERM'));
  expect(outcome.sent).toHaveLength(1000);
  await expectAtMostOnceDelivery(outcome);
});

test(
  'a send finishes after its database connections are terminated',
  async () => {
    const outcome = await sendWithInterruption(createTestClients(400), () =>
      createDatabase(pool).execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`),
    );
    expect(outcome.sent.length + outcome.unknown.length).toBe(400);
    await expectAtMostOnceDelivery(outcome);
  },
  TEST_TIMEOUT_MS,
);

test('an email sent while the mail server is down is delivered when it returns', async () => {
  const clients = createTestClients(1);
  await smtp.close();
  const { messageId, results } = await sendEmail(owner, clients);
  expect(results).toMatchObject([{ status: 'sending' }]);

  smtp = await startFaultySmtpServer(Number(new URL(smtp.url).port));
  await waitUntil(async () => expect((await fetchMessage(owner, messageId)).status).toBe('sent'));
  expect(smtp.countDeliveries(clients[0])).toBe(1);
});
