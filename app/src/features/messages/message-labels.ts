import { formatClientName, type ClientName } from '@regulars/core/clients/client-name.ts';
import type { Channel, MessageKind } from '@regulars/core/messages/message.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { IconName } from '../../ui/Icon.tsx';

export const CHANNEL_LABELS: Record<Channel, string> = { email: 'Email', text: 'Text' };
export const CHANNEL_ICONS: Record<Channel, IconName> = { email: 'email-outline', text: 'message-outline' };

/** Fills {first_name} where a message is shown for no particular client. */
export const FIRST_NAME_PLACEHOLDER = '(first name)';

export const KIND_LABELS: Record<MessageKind, string> = {
  general: 'Message',
  returnInvite: 'Invitation',
  reviewRequest: 'Review request',
  confirmation: 'Confirmation',
  reminder: 'Reminder',
};

/** `client` is null if the message was sent from a phone with another book. */
export function formatRecipientName(client: ClientName | null): string {
  return client ? formatClientName(client) : 'Client not in this book';
}

/** "Ana Ruiz", or "Ana Ruiz and 2 others". */
export function formatRecipientSummary(firstClient: ClientName | null, recipientCount: number): string {
  if (recipientCount === 1) return formatRecipientName(firstClient);
  if (!firstClient?.firstName) return formatCount(recipientCount, 'client');
  return `${formatClientName(firstClient)} and ${formatCount(recipientCount - 1, 'other')}`;
}
