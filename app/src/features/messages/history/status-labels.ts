import type { Message } from '@regulars/book/messages/tables.ts';
import type { RecipientStatus } from '@regulars/core/messages/message.ts';
import type { Tone } from '../../../ui/theme/tokens.ts';

interface StatusBadge {
  label: string;
  tone: Tone;
}

const RECIPIENT_BADGES: Record<RecipientStatus, StatusBadge> = {
  sending: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'accent' },
  delivered: { label: 'Delivered', tone: 'accent' },
  failed: { label: 'Failed', tone: 'attention' },
  unknown: { label: 'Unconfirmed', tone: 'attention' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

function getOutboxBadge({ status }: Message): StatusBadge {
  if (status === 'queued') return { label: 'Queued', tone: 'attention' };
  return status === 'failed' ? RECIPIENT_BADGES.failed : RECIPIENT_BADGES.sending;
}

export function getRecipientBadge(message: Message, status: RecipientStatus): StatusBadge {
  return message.isInOutbox && status === 'sending' ? getOutboxBadge(message) : RECIPIENT_BADGES[status];
}

/** Returns one badge for each outcome that some recipient had, such as "3 sent" and "1 skipped". */
export function getMessageBadges(message: Message): StatusBadge[] {
  if (message.isInOutbox) return [getOutboxBadge(message)];
  const counts: [RecipientStatus, number][] = [
    ['sent', message.sentCount],
    ['sending', message.pendingCount],
    ['failed', message.failedCount],
    ['unknown', message.unknownCount],
    ['skipped', message.skippedCount],
  ];
  return counts
    .filter(([, count]) => count > 0)
    .map(([status, count]) => {
      const { label, tone } = RECIPIENT_BADGES[status];
      return { label: `${count.toLocaleString('en')} ${label.toLowerCase()}`, tone };
    });
}
