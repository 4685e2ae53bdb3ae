import { sql } from 'drizzle-orm';
import { delay, range } from 'es-toolkit';
import { createTestOwner } from '../../../test/support/backend.ts';
import { startBackendWithSmtpFaults } from '../../../test/support/smtp-faults.ts';
import {
  createTestClient,
  createTestClients,
  fetchEntitlements,
  fetchMessage,
  listStatuses,
  resendMessage,
  sendEmail,
} from '../../../test/support/sending.ts';
import { waitUntil } from '../../../test/support/wait-until.ts';
import { addOptOut } from '../opt-outs/opt-out-store.ts';
import { LAST_ROUND } from './deliver-recipient.ts';

let backend;
let smtp;
let owner;
let client;

beforeAll(async () => {
  backend = await startBackendWithSmtpFaults();
  smtp = backend.smtp;
});
afterAll(() => backend.close());
beforeEach(async () => {
  owner = await createTestOwner(backend, { tier: 'cloudEmail' });
  client = createTestClient();
});

async function getChargedCount() {
  return (await fetchEntitlements(owner)).emailsUsedThisMonth;
}

function waitForFinalResults(messageId) {
  return waitUntil(async () => {
    const { status, perRecipient } = await fetchMessage(owner, messageId);
    expect(status).not.toBe('sending');
    return perRecipient;
  });
}

test('a permanent refusal fails and refunds only that recipient', async () => {
  smtp.faults.set(client.email, [550]);
  const { results } = await sendEmail(owner, [client, createTestClient()]);
  expect(results).toMatchObject([
    { status: 'failed', error: 'The mail server refused this address' },
    { status: 'sent' },
  ]);
  expect(await getChargedCount()).toBe(1);
});

test('a temporary refusal is retried', async () => {
  smtp.faults.set(client.email, [451]);
  const { messageId } = await sendEmail(owner, [client]);
  expect(listStatuses(await waitForFinalResults(messageId))).toEqual(['sent']);
  expect(smtp.countDeliveries(client)).toBe(1);
});

test('a temporary refusal in the last round fails and is refunded', async () => {
  const messageId = crypto.randomUUID();
  smtp.faults.set(client.email, [451, 451]);
  const send = sendEmail(owner, [client], { id: messageId });
  await waitUntil(async () => {
    const { rowCount } = await backend.db.execute(sql`
      update pgboss.job set data = data || ${JSON.stringify({ round: LAST_ROUND })}
      where data @> ${JSON.stringify({ messageId, round: 1 })}`);
    expect(rowCount).toBe(1);
  });
  await send;
  expect(await waitForFinalResults(messageId)).toMatchObject([{ status: 'failed' }]);
  expect(await getChargedCount()).toBe(0);
});

test('an opt-out that arrives while a recipient is queued is honored and refunded', async () => {
  smtp.faults.set(client.email, [451]);
  const send = sendEmail(owner, [client]);
  await waitUntil(() => expect(smtp.faults.get(client.email)).toEqual([]));
  await addOptOut(backend.db, { ...owner.params, address: client.email, channel: 'email', createdAt: new Date(0) });

  expect(await waitForFinalResults((await send).messageId)).toMatchObject([{ status: 'skipped' }]);
  expect(smtp.countDeliveries(client)).toBe(0);
  expect(await getChargedCount()).toBe(0);
});

test('a connection lost after the body is unknown, and neither retried nor refunded', async () => {
  smtp.faults.set(client.email, ['disconnect']);
  const { results } = await sendEmail(owner, [client]);
  expect(listStatuses(results)).toEqual(['unknown']);
  expect(smtp.countDeliveries(client)).toBe(1);
  expect(await getChargedCount()).toBe(1);
});

test('the owner can resend to an unknown recipient', async () => {
  smtp.faults.set(client.email, ['disconnect']);
  const { messageId } = await sendEmail(owner, [client]);
  expect(listStatuses((await resendMessage(owner, messageId, [client])).results)).toEqual(['sent']);
});

test('concurrent resends deliver and charge only the failed recipient, once', async () => {
  const clients = [client, createTestClient()];
  smtp.faults.set(client.email, [550]);
  const { messageId } = await sendEmail(owner, clients);
  await Promise.all(range(5).map(() => resendMessage(owner, messageId, clients)));
  await waitForFinalResults(messageId);

  expect(clients.map(smtp.countDeliveries)).toEqual([1, 1]);
  expect(await getChargedCount()).toBe(2);
});

test('jobs and their errors hold no address or text', async () => {
  smtp.faults.set(owner.email, [550, 550]);
  await backend.server.app.inject({ method: 'POST', url: '/auth/reset/code', body: { email: owner.email } });
  await sendEmail(owner, [client], { body: 'Confidential' });
  const jobRows = await waitUntil(async () => {
    const { rows } = await backend.db.execute(sql`select data, output from pgboss.job`);
    expect(JSON.stringify(rows)).toContain('the cause is in the server log');
    return rows;
  });
  expect(JSON.stringify(jobRows)).not.toMatch(/@example\.com|Confidential|Your code/);
});

test('a small send finishes while large sends of another owner occupy every worker', async () => {
  const busyOwner = await createTestOwner(backend, { tier: 'cloudEmail' });
  const largeSends = await Promise.all(range(6).map(() => sendEmail(busyOwner, createTestClients(1500))));
  await delay(100);

  const { messageId } = await sendEmail(owner, [client]);
  expect(listStatuses(await waitForFinalResults(messageId))).toEqual(['sent']);
  const largeMessages = await Promise.all(largeSends.map((send) => fetchMessage(busyOwner, send.messageId)));
  expect(listStatuses(largeMessages)).toEqual(Array(6).fill('sending'));
});
