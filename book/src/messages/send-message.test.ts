import { ApiError } from '@regulars/core/api/api-error.ts';
import { ANA, BEN, createLocalOwner, createSenderContext, queueTestMessage } from '../../../test/support/messages.ts';
import { deleteClient, setClientsArchived, updateClient } from '../clients/client-commands.ts';
import { findMessage } from './message-storage.ts';
import { claimOutboxMessage, discardOutboxMessage, failInterruptedMessages } from './outbox.ts';
import { refreshMessages } from './refresh-messages.ts';
import { sendOutboxMessage } from './send-message.ts';

let owner, context, book;

beforeEach(async () => {
  owner = await createLocalOwner();
  context = await createSenderContext(owner);
  book = context.book;
});

function listDeliveredAddresses() {
  return owner.deliveries.map(({ to }) => to);
}

/** The sender accepts the message, and its response times out. */
async function sendWithLostResponse(messageId) {
  async function sendMessage(ownerId, request) {
    await context.sender.sendMessage(ownerId, request);
    throw new ApiError('timeout', 'Timed out.');
  }
  const sending = sendOutboxMessage({ ...context, sender: { ...context.sender, sendMessage } }, messageId);
  await expect(sending).rejects.toMatchObject({ code: 'timeout' });
}

test('a timeout marks the message as failed', async () => {
  const messageId = await queueTestMessage(context);
  await sendWithLostResponse(messageId);
  expect(await findMessage(book, messageId)).toMatchObject({ status: 'failed', error: 'Timed out.', isInOutbox: true });
});

test('a retry after a lost response delivers and charges once', async () => {
  const messageId = await queueTestMessage(context);
  await sendWithLostResponse(messageId);
  await sendOutboxMessage(context, messageId);
  expect(listDeliveredAddresses()).toEqual([ANA.email, BEN.email]);
  expect(await owner.billing.getEntitlements()).toMatchObject({ emailsUsedThisMonth: 2 });
  expect(await findMessage(book, messageId)).toMatchObject({ status: 'sent', sentCount: 2, error: null });
});

test('a refresh shows that a message with a lost response was sent', async () => {
  const messageId = await queueTestMessage(context);
  await sendWithLostResponse(messageId);
  await refreshMessages(context);
  expect(await findMessage(book, messageId)).toMatchObject({ status: 'sent', isInOutbox: false });
});

test('a request that was interrupted by the app closing can be retried', async () => {
  const messageId = await queueTestMessage(context);
  await book.write((tx) => claimOutboxMessage(tx, owner.ownerId, messageId));
  await book.write(failInterruptedMessages);
  await sendOutboxMessage(context, messageId);
  expect(listDeliveredAddresses()).toEqual([ANA.email, BEN.email]);
});

test('a refresh does not send a queued message', async () => {
  await queueTestMessage(context);
  await refreshMessages(context);
  expect(owner.deliveries).toEqual([]);
});

test('a discarded message is not sent', async () => {
  const messageId = await queueTestMessage(context);
  await book.write((tx) => discardOutboxMessage(tx, messageId));
  await sendOutboxMessage(context, messageId);
  expect(owner.deliveries).toEqual([]);
});

test('a message queued under another account is not sent', async () => {
  await sendOutboxMessage(context, await queueTestMessage({ book, ownerId: 'previous-owner' }));
  expect(owner.deliveries).toEqual([]);
});

test.each([
  ['opted out', (tx) => updateClient(tx, ANA.id, { optOutEmail: true })],
  ['archived', (tx) => setClientsArchived(tx, [ANA.id], true)],
  ['deleted', (tx) => deleteClient(tx, ANA.id)],
])('a client who is %s while a group message is queued does not get it', async (_change, changeClient) => {
  const messageId = await queueTestMessage(context);
  await book.write(changeClient);
  await sendOutboxMessage(context, messageId);
  expect(listDeliveredAddresses()).toEqual([BEN.email]);
});

test('an address corrected while the message is queued is used', async () => {
  const messageId = await queueTestMessage(context, { clientIds: [ANA.id] });
  await book.write((tx) => updateClient(tx, ANA.id, { email: 'ana.ruiz@example.com' }));
  await sendOutboxMessage(context, messageId);
  expect(listDeliveredAddresses()).toEqual(['ana.ruiz@example.com']);
});

test('an archived client can be the only recipient', async () => {
  await book.write((tx) => setClientsArchived(tx, [ANA.id], true));
  await sendOutboxMessage(context, await queueTestMessage(context, { clientIds: [ANA.id] }));
  expect(listDeliveredAddresses()).toEqual([ANA.email]);
});
