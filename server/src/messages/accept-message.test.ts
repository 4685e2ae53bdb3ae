import { randomUUID } from 'node:crypto';
import { listMessagesRoute } from '@regulars/core/messages/message-routes.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { countBy, range } from 'es-toolkit';
import { createApiClient, createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import {
  createTestClient,
  createTestClients,
  fetchEntitlements,
  fetchMessage,
  listMailsTo,
  listStatuses,
  sendEmail,
  sendText,
} from '../../../test/support/sending.ts';
import { waitUntil } from '../../../test/support/wait-until.ts';
import { startServer } from '../server.ts';
import { parseSettings } from '../settings.ts';

let backend;
let secondServer;
let owner;

beforeAll(async () => {
  backend = await startTestBackend({ DAILY_TEXT_LIMIT: '20' });
  secondServer = await startServer(parseSettings({ ...backend.environment, PORT: '0' }), { clock: backend.clock });
});
afterAll(async () => {
  await secondServer.close();
  await backend.close();
});
beforeEach(async () => {
  owner = await createTestOwner(backend, { textBalance: 10 });
});

/** Calls `send` 20 times at once, alternating between the two servers. */
function raceOverTwoServers(send) {
  const apis = [owner.api, createApiClient(secondServer, owner.session)];
  return Promise.allSettled(range(20).map((index) => send({ ...owner, api: apis[index % 2] })));
}

function listMessages(after) {
  return owner.api.request(listMessagesRoute, { params: owner.params, query: { after } });
}

test('a request with only the required fields gets final results', async () => {
  const recipients = [{ clientId: 'any string', to: 'ana@example.com' }];
  const response = await fetch(`${backend.url}/owners/${owner.ownerId}/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ channel: 'email', recipients, subject: 'Hello', body: 'Hi' }),
  });
  expect(await response.json()).toEqual({
    messageId: expect.any(String),
    results: [{ clientId: 'any string', status: 'sent', error: null }],
  });
});

describe('quota', () => {
  test('20 sends racing over two servers never overspend the text balance', async () => {
    const outcomes = await raceOverTwoServers((sender) => sendText(sender, createTestClients(3)));
    expect(countBy(outcomes, ({ reason }) => reason?.code ?? 'accepted')).toEqual({ accepted: 3, quota_exceeded: 17 });
    expect(await fetchEntitlements(owner)).toMatchObject({ textBalance: 1, textsUsedThisMonth: 9 });
  });

  test('20 sends racing over two servers never overspend the free emails', async () => {
    const outcomes = await raceOverTwoServers((sender) => sendEmail(sender, createTestClients(4)));
    expect(countBy(outcomes, ({ reason }) => reason?.code ?? 'accepted')).toEqual({ accepted: 7, quota_exceeded: 13 });
    expect((await fetchEntitlements(owner)).emailsUsedThisMonth).toBe(28);
  });

  test('one id posted 20 times at once is delivered and charged once', async () => {
    const client = createTestClient();
    const id = randomUUID();
    const outcomes = await raceOverTwoServers((sender) => sendEmail(sender, [client], { id }));
    await waitUntil(async () => expect((await fetchMessage(owner, id)).status).toBe('sent'));

    expect(outcomes.map(({ value }) => value.messageId)).toEqual(Array(20).fill(id));
    expect(listMailsTo(backend, client)).toHaveLength(1);
    expect((await fetchEntitlements(owner)).emailsUsedThisMonth).toBe(1);
  });

  test('a refused send is not stored', async () => {
    await expect(sendEmail(owner, createTestClients(31))).rejects.toMatchObject({ code: 'quota_exceeded' });
    expect((await listMessages(0)).messages).toEqual([]);
  });

  test('usage resets after a month', async () => {
    await sendEmail(owner, createTestClients(2));
    backend.clock.advanceBy(31 * DAY_MS);
    expect((await fetchEntitlements(owner)).emailsUsedThisMonth).toBe(0);
  });

  test('an unconfirmed account can email five recipients in all', async () => {
    const unconfirmedOwner = await createTestOwner(backend, { emailConfirmedAt: null });
    await sendEmail(unconfirmedOwner, createTestClients(5));
    backend.clock.advanceBy(31 * DAY_MS);
    const sixthSend = sendEmail(unconfirmedOwner, createTestClients(1));
    await expect(sixthSend).rejects.toMatchObject({ code: 'confirmation_required' });
  });

  test('the daily limit of an unlimited tier applies for 24 hours', async () => {
    const unlimitedOwner = await createTestOwner(backend, { tier: 'cloudText' });
    await sendText(unlimitedOwner, createTestClients(20));
    await expect(sendText(unlimitedOwner, createTestClients(1))).rejects.toMatchObject({ code: 'rate_limited' });
    backend.clock.advanceBy(DAY_MS);
    await expect(sendText(unlimitedOwner, createTestClients(1))).resolves.toBeDefined();
  });
});

describe('skipped recipients', () => {
  test.each([
    [{ email: null }, 'No email address'],
    [{ optedOut: true }, 'Opted out'],
    [{ email: 'a@example.com, b@example.com' }, 'Not a valid email address'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'Not a valid email address'],
  ])('%j is skipped free of charge', async (fields, error) => {
    const { results } = await sendEmail(owner, [{ ...createTestClient(), ...fields }]);
    expect(results).toMatchObject([{ status: 'skipped', error }]);
    expect((await fetchEntitlements(owner)).emailsUsedThisMonth).toBe(0);
  });

  test('a client who is listed twice gets one email', async () => {
    const client = createTestClient();
    expect(listStatuses((await sendEmail(owner, [client, client])).results)).toEqual(['sent', 'skipped']);
  });

  test('a number outside TEXT_COUNTRIES is skipped, even with an allowed calling code', async () => {
    const { results } = await sendText(owner, [{ ...createTestClient(), phone: '+18765550143' }]);
    expect(results).toMatchObject([{ status: 'skipped', error: 'Texts can’t be sent to this country' }]);
  });
});

test('a text of more than four segments is refused', async () => {
  const send = sendText(owner, createTestClients(1), { body: 'x'.repeat(600) });
  await expect(send).rejects.toThrow('too long for a text');
});

describe('history', () => {
  test('a cursor returns only later changes', async () => {
    const clientWithoutAddress = { id: 'ana' };
    await sendEmail(owner, [clientWithoutAddress]);
    const { cursor } = await listMessages(0);
    const { messageId } = await sendEmail(owner, [clientWithoutAddress]);
    expect(await listMessages(cursor)).toMatchObject({ messages: [{ id: messageId }], hasMore: false });
  });

  test('a page is limited by its total number of recipients', async () => {
    const clientsWithoutAddress = range(6000).map((index) => ({ id: String(index) }));
    const { messageId } = await sendEmail(owner, clientsWithoutAddress);
    await sendEmail(owner, clientsWithoutAddress);
    const { messages, hasMore } = await listMessages(0);
    expect({ ids: messages.map(({ id }) => id), hasMore }).toEqual({ ids: [messageId], hasMore: true });
  });

  test('the message id of another owner is not found', async () => {
    const { messageId } = await sendEmail(owner, createTestClients(1));
    await expect(fetchMessage(await createTestOwner(backend), messageId)).rejects.toMatchObject({ code: 'not_found' });
  });
});
