import { composeText } from '@regulars/core/messages/text-message.ts';
import type { ServerContext } from '../context.ts';
import type { RecipientSender } from '../messages/deliver-recipient.ts';
import type { Message } from '../messages/tables.ts';
import { addOptOut } from '../opt-outs/opt-out-store.ts';
import { recordConversation } from './conversations.ts';
import { findSenderNumber } from './sender-numbers.ts';
import { classifyTwilioError } from './twilio-errors.ts';
import { getStatusCallbackUrl } from './webhooks.ts';

export async function createTextSender(context: ServerContext, message: Message): Promise<RecipientSender> {
  const { db, textCarrier, settings, clock, logger } = context;
  if (!textCarrier) return () => Promise.resolve({ status: 'failed', error: 'Texts aren’t set up on this server' });
  const { ownerId, body, mergeValues, links } = message;
  const senderPhone = (await findSenderNumber(db, ownerId)) ?? textCarrier.sharedPhone;

  return async (recipient) => {
    const { address, firstName } = recipient;
    try {
      // Recorded first, because a reply can arrive even if this process never learns the outcome.
      await recordConversation(context, ownerId, { senderPhone, clientPhone: address });
    } catch (error) {
      logger.warn({ err: error }, 'Conversation could not be recorded');
      return { status: 'deferred', error: 'Regulars was unavailable' };
    }
    try {
      await textCarrier.sendText({
        from: senderPhone,
        to: address,
        body: composeText({ body, values: { ...mergeValues, first_name: firstName }, links }),
        statusCallback: getStatusCallbackUrl(settings, recipient),
      });
      return { status: 'sent' };
    } catch (error) {
      logger.warn({ err: error }, 'Twilio request failed');
      const outcome = classifyTwilioError(error);
      if (outcome.status === 'skipped')
        await addOptOut(db, { ownerId, address, channel: 'text', createdAt: clock.now() });
      return outcome;
    }
  };
}
