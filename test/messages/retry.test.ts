import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import { updateClient } from '@regulars/book/clients/client-commands.ts';
import { clientCollection } from '@regulars/book/clients/tables.ts';
import { resendMessage, sendOutboxMessage } from '@regulars/book/messages/send-message.ts';
import { createTestOwner, startTestBackend } from '../support/backend.ts';
import { ANA, BEN, createSenderContext, queueTestMessage } from '../support/messages.ts';

let backend, context, messageId;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

beforeEach(async () => {
  const owner = await createTestOwner(backend, { textBalance: 10 });
  context = await createSenderContext({ ...owner, messageSender: createMessageSender(owner.api) });
  backend.twilio.texts.length = 0;
  backend.twilio.faults.set(ANA.phone, { type: 'refusal', status: 400, code: 21614 });
  messageId = await queueTestMessage(context, { channel: 'text', clientIds: [ANA.id] });
  await sendOutboxMessage(context, messageId);
});

describe('Retry of a refused text', () => {
  test.each([
    ['whose number was corrected', { phone: '+12025550199' }, 'write a new message'],
    ['who was opted out', { optOutText: true }, 'opted out'],
  ])('sends nothing to a client %s since', async (_description, patch, expectedError) => {
    await context.book.write((tx) => updateClient(tx, ANA.id, patch));
    await expect(resendMessage(context, messageId, 'failed')).rejects.toThrow(expectedError);
    expect(backend.twilio.texts).toEqual([]);
  });

  test('reaches a client who was merged since', async () => {
    await context.book.write(async (tx) => {
      await updateClient(tx, BEN.id, { phone: ANA.phone });
      await tx.delete(clientCollection, [ANA.id], { mergedInto: BEN.id });
    });
    await resendMessage(context, messageId, 'failed');
    expect(backend.twilio.texts).toMatchObject([{ to: ANA.phone }]);
  });
});
