import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import { deleteClient } from '@regulars/book/clients/client-commands.ts';
import { clientCollection } from '@regulars/book/clients/tables.ts';
import { refreshMessages } from '@regulars/book/messages/refresh-messages.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { messages, recipients } from '@regulars/server/messages/tables.ts';
import { replies } from '@regulars/server/replies/tables.ts';
import { assignSenderNumber } from '@regulars/server/texts/sender-numbers.ts';
import { eq } from 'drizzle-orm';
import { createTestOwner, startTestBackend } from '../support/backend.ts';
import { BEN, createSenderContext } from '../support/messages.ts';
import {
  createTestClient,
  fetchEntitlements,
  fetchMessage,
  getUnsubscribeUrl,
  listMailsTo,
  listTextsTo,
  resendMessage,
  sendEmail,
  sendText,
} from '../support/sending.ts';
import { waitUntil } from '../support/wait-until.ts';

let backend, owner, context, client;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

beforeEach(async () => {
  owner = await createTestOwner(backend, { textBalance: 10 });
  context = await createSenderContext({ ...owner, messageSender: createMessageSender(owner.api) });
  client = createTestClient('Zelda');
  await context.book.write((tx) => tx.insert(clientCollection, client));
});

async function deleteAndRefresh(clientId = client.id) {
  await context.book.write((tx) => deleteClient(tx, clientId));
  await refreshMessages(context);
}

/** Returns those of the client's details that occur in the server's history tables. */
async function listStoredDetails() {
  const rows = await Promise.all(
    [messages, recipients, replies].map((table) =>
      backend.db.select().from(table).where(eq(table.ownerId, owner.ownerId)),
    ),
  );
  return [client.firstName, client.email, client.phone].filter((detail) => JSON.stringify(rows).includes(detail));
}

function unsubscribeClient() {
  return fetch(getUnsubscribeUrl(listMailsTo(backend, client)[0]), { method: 'POST' });
}

describe('deleting a client', () => {
  test('erases their name, addresses and replies from the server', async () => {
    await sendEmail(owner, [client], { body: 'Dear Zelda' });
    await sendText(owner, [client, BEN]);
    await backend.twilio.replyAsClient({ from: client.phone, body: 'Zelda here' });
    await deleteAndRefresh();
    expect(await listStoredDetails()).toEqual([]);
  });

  test('erases a client who was merged into them', async () => {
    await sendEmail(owner, [client]);
    await refreshMessages(context);
    await context.book.write((tx) => tx.delete(clientCollection, [client.id], { mergedInto: BEN.id }));
    await deleteAndRefresh(BEN.id);
    expect(await listStoredDetails()).toEqual([]);
  });

  test('erases a reply that only the phone could attribute to them', async () => {
    await assignSenderNumber(backend.server.context, owner.email, '+12025559000');
    await backend.twilio.replyAsClient({ from: client.phone, to: '+12025559000', body: 'Zelda here' });
    await refreshMessages(context);
    await deleteAndRefresh();
    expect(await listStoredDetails()).toEqual([]);
  });

  test('repeats an erasure request that failed', async () => {
    await sendEmail(owner, [client]);
    await context.book.write((tx) => deleteClient(tx, client.id));
    const sender = { ...context.sender, eraseHistory: () => Promise.reject(new ApiError('unreachable', 'Offline')) };
    await expect(refreshMessages({ ...context, sender })).rejects.toThrow('Offline');
    await refreshMessages(context);
    expect(await listStoredDetails()).toEqual([]);
  });

  test('leaves the content and results of a group message unchanged', async () => {
    const { messageId } = await sendEmail(owner, [client, BEN]);
    const expected = await fetchMessage(owner, messageId);
    await deleteAndRefresh();
    expect(await fetchMessage(owner, messageId)).toEqual(expected);
  });

  test('keeps their own opt-out', async () => {
    await sendEmail(owner, [client]);
    await unsubscribeClient();
    await deleteAndRefresh();
    expect((await sendEmail(owner, [client])).results).toMatchObject([{ status: 'skipped', error: 'Unsubscribed' }]);
  });

  test('leaves their unsubscribe link working', async () => {
    await sendEmail(owner, [client]);
    await deleteAndRefresh();
    await unsubscribeClient();
    expect((await sendEmail(owner, [client])).results).toMatchObject([{ status: 'skipped', error: 'Unsubscribed' }]);
  });

  test('excludes them from a resend', async () => {
    backend.twilio.faults.set(client.phone, { type: 'refusal', status: 400, code: 21614 });
    const { messageId, results } = await sendText(owner, [client]);
    await deleteAndRefresh();
    expect((await resendMessage(owner, messageId, [client])).results).toEqual(results);
  });

  test('skips and refunds their deferred text', async () => {
    backend.twilio.faults.set(client.phone, { type: 'refusal', status: 429, code: 20429 });
    const sending = sendText(owner, [client]);
    await waitUntil(() => expect(backend.twilio.faults.has(client.phone)).toBe(false));
    await context.sender.eraseHistory(owner.ownerId, { clientIds: [client.id], replyIds: [] });
    await sending;
    await waitUntil(async () => expect(await fetchEntitlements(owner)).toMatchObject({ textBalance: 10 }));
    expect(listTextsTo(backend, client)).toEqual([]);
  });
});
