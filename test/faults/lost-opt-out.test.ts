import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import { sendOutboxMessage } from '@regulars/book/messages/send-message.ts';
import { exportToBytes, restoreFromBytes } from '../support/archive.ts';
import { createTestOwner, startTestBackend } from '../support/backend.ts';
import { ANA, BEN, createSenderContext, queueTestMessage } from '../support/messages.ts';
import { getUnsubscribeUrl, listMailsTo } from '../support/sending.ts';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

test('lost opt-out: a client who unsubscribed is still skipped after an older archive is restored', async () => {
  const owner = await createTestOwner(backend);
  const context = await createSenderContext({ ...owner, messageSender: createMessageSender(owner.api) });
  const archiveBytes = await exportToBytes(context.book);
  await sendOutboxMessage(context, await queueTestMessage(context));
  await fetch(getUnsubscribeUrl(listMailsTo(backend, ANA)[0]), { method: 'POST' });

  await restoreFromBytes(context.book, archiveBytes, 'replace');
  await sendOutboxMessage(context, await queueTestMessage(context));

  expect([ANA, BEN].map((client) => listMailsTo(backend, client).length)).toEqual([1, 2]);
});
