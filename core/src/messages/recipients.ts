import { normalizeEmail } from '../clients/email.ts';
import { normalizePhone } from '../clients/phone.ts';
import type { Channel, MessageStatus, RecipientStatus } from './message.ts';

export interface SkipFacts {
  /** The normalized address on the channel, if the client has one. */
  address: string | null | undefined;
  /** The opt-out that the owner set on the client form. */
  isOptedOutByOwner: boolean;
  /** The client's own opt-out (unsubscribe link or STOP), which the server keeps per address. */
  isOptedOutByClient: boolean;
}

/** Returns the form of `to` under which opt-outs are stored, or `undefined` if it is not one valid address. */
export function normalizeAddress(channel: Channel, to: string, region: string): string | undefined {
  return channel === 'email' ? normalizeEmail(to) : normalizePhone(to, region);
}

export function describeClientOptOut(channel: Channel): string {
  return channel === 'email' ? 'Unsubscribed' : 'Replied STOP';
}

/** Returns why the recipient is skipped, in the owner's words. A skipped recipient costs nothing. */
export function findSkipReason(channel: Channel, facts: SkipFacts): string | undefined {
  if (!facts.address) return channel === 'email' ? 'No email address' : 'No phone number';
  if (facts.isOptedOutByClient) return describeClientOptOut(channel);
  return facts.isOptedOutByOwner ? 'Opted out' : undefined;
}

export function isSentStatus(status: RecipientStatus): boolean {
  return status === 'sent' || status === 'delivered';
}

/** Skipped recipients do not make a message partial, but a message that reached nobody has failed. */
export function getMessageStatus(recipients: { status: RecipientStatus }[]): MessageStatus {
  const statuses = recipients.map(({ status }) => status).filter((status) => status !== 'skipped');
  if (statuses.includes('sending')) return 'sending';
  if (!statuses.some(isSentStatus)) return 'failed';
  return statuses.every(isSentStatus) ? 'sent' : 'partial';
}
