/** Who a draft reaches, and what it costs. */
import type { ClientName } from '../clients/client-name.ts';
import type { Channel } from '../messages/message.ts';
import { findSkipReason, type SkipFacts } from '../messages/recipients.ts';
import type { Entitlements } from '../plans/entitlements.ts';
import { getMessagesLeft } from '../plans/quota.ts';

export interface Recipient extends ClientName, Record<Channel, SkipFacts> {
  id: string;
}

export interface Audience {
  /** Each costs one message. */
  reachable: Recipient[];
  skipped: { recipient: Recipient; reason: string }[];
}

export function getAudience(recipients: readonly Recipient[], channel: Channel): Audience {
  const audience: Audience = { reachable: [], skipped: [] };
  for (const recipient of recipients) {
    const reason = findSkipReason(channel, recipient[channel]);
    if (reason === undefined) audience.reachable.push(recipient);
    else audience.skipped.push({ recipient, reason });
  }
  return audience;
}

/** Returns the channel that reaches more of `recipients` within the quota. Email wins a tie, being cheaper. */
export function getDefaultChannel(recipients: readonly Recipient[], entitlements: Entitlements): Channel {
  const emailCount = getAudience(recipients, 'email').reachable.length;
  const textCount = getAudience(recipients, 'text').reachable.length;
  if (emailCount === 0 && textCount > 0) return 'text';

  const affordableEmailCount = Math.min(emailCount, getMessagesLeft(entitlements, 'email'));
  const affordableTextCount = Math.min(textCount, getMessagesLeft(entitlements, 'text'));
  return affordableTextCount > affordableEmailCount ? 'text' : 'email';
}
