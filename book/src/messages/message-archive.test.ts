import { TEST_NOW } from '../../../test/support/clock.ts';
import { ANA, createLocalOwner, createSenderContext, queueTestMessage } from '../../../test/support/messages.ts';
import { listHistory } from './history-queries.ts';
import { archivedMessageSchema, listArchivedMessages, restoreArchivedMessages } from './message-archive.ts';
import { findMessage, storeReply } from './message-storage.ts';
import { sendOutboxMessage } from './send-message.ts';

let owner, source, target;

beforeEach(async () => {
  owner = await createLocalOwner();
  source = await createSenderContext(owner);
  target = await createSenderContext(owner);
});

async function copyMessages(sourceBook, targetBook) {
  const archivedMessages = archivedMessageSchema.array().parse(await listArchivedMessages(sourceBook, '', 10));
  await targetBook.write((tx) => restoreArchivedMessages(tx, archivedMessages));
}

test('sent messages and replies are restored as history', async () => {
  await sendOutboxMessage(source, await queueTestMessage(source));
  const reply = { id: 'reply', clientId: null, from: ANA.phone, body: 'Yes!', isOptOut: false, receivedAt: TEST_NOW };
  await source.book.write((tx) => storeReply(tx, reply));
  await copyMessages(source.book, target.book);
  expect(await listHistory(target.book, { kind: 'client', clientId: ANA.id }, 10)).toMatchObject([
    { body: 'Yes!' },
    { subject: 'News', sentCount: 2, ownerId: null },
  ]);
});

test('an export does not contain the owner id', async () => {
  await queueTestMessage(source);
  expect(JSON.stringify(await listArchivedMessages(source.book, '', 10))).not.toContain(owner.ownerId);
});

test('a restored queued message cannot be sent', async () => {
  const messageId = await queueTestMessage(source);
  await copyMessages(source.book, target.book);
  await sendOutboxMessage(target, messageId);
  expect(owner.deliveries).toEqual([]);
  expect(await findMessage(target.book, messageId)).toMatchObject({ status: 'failed', failedCount: 2 });
});

test('an older export does not overwrite a message that was sent since', async () => {
  const messageId = await queueTestMessage(source);
  await copyMessages(source.book, target.book);
  await sendOutboxMessage(source, messageId);
  await copyMessages(target.book, source.book);
  expect(await findMessage(source.book, messageId)).toMatchObject({ status: 'sent' });
});
