import type { NodemailerError } from 'nodemailer';
import { getOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import type { RecipientSender } from '../messages/deliver-recipient.ts';
import { UNKNOWN_OUTCOME, type DeliveryOutcome } from '../messages/delivery-outcome.ts';
import type { Message } from '../messages/tables.ts';
import { getUnsubscribeUrl } from '../opt-outs/unsubscribe-routes.ts';
import { getSenderProfile } from '../profile/sender-profiles.ts';
import { renderClientEmail } from './client-email.ts';

const SETUP_ERROR_CODES = new Set(['EDNS', 'ETLS', 'EAUTH', 'ENOAUTH']);

/** Whether the session failed before it could transfer a message. */
function isSetupError({ code = '', syscall, timeoutType }: NodemailerError): boolean {
  const isSetupTimeout = timeoutType !== undefined && timeoutType !== 'SOCKET_TIMEOUT';
  return SETUP_ERROR_CODES.has(code) || syscall === 'connect' || isSetupTimeout;
}

/** A connection that is lost in mid-session may already have transferred the message. */
function classifySmtpError(error: NodemailerError): DeliveryOutcome {
  if (isSetupError(error)) return { status: 'deferred', error: 'The mail server couldn’t be reached' };
  if (error.responseCode === undefined || error.responseCode < 400) return UNKNOWN_OUTCOME;
  if (error.responseCode < 500) return { status: 'deferred', error: 'The mail server was too busy' };
  return {
    status: 'failed',
    error: `The mail server refused this ${error.command === 'RCPT TO' ? 'address' : 'email'}`,
  };
}

export async function createEmailSender(context: ServerContext, message: Message): Promise<RecipientSender> {
  const { db, mailer, settings, logger } = context;
  const owner = await getOwner(db, message.ownerId);
  const { postalAddress } = await getSenderProfile(db, message.ownerId);

  return async ({ address, firstName, token }) => {
    const unsubscribeUrl = getUnsubscribeUrl(settings, token);
    const { senderName, ...content } = renderClientEmail(message, { firstName, postalAddress, unsubscribeUrl });
    try {
      await mailer.sendMail(senderName, {
        ...content,
        to: { name: '', address },
        replyTo: { name: '', address: owner.email },
        list: { unsubscribe: unsubscribeUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
        attachments: message.calendarFile ? [{ filename: 'visit.ics', content: message.calendarFile }] : [],
      });
      return { status: 'sent' };
    } catch (error) {
      const smtpError = error as NodemailerError;
      logger.warn({ err: smtpError, responseCode: smtpError.responseCode }, 'SMTP delivery failed');
      return classifySmtpError(smtpError);
    }
  };
}
