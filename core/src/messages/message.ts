export const CHANNELS = ['email', 'text'] as const;
export type Channel = (typeof CHANNELS)[number];

export const MESSAGE_KINDS = ['general', 'reviewRequest', 'returnInvite', 'confirmation', 'reminder'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const MESSAGE_STATUSES = ['queued', 'sending', 'sent', 'partial', 'failed'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

/** `unknown` means that the provider may have accepted the message. It is never retried automatically. */
export const RECIPIENT_STATUSES = ['sending', 'sent', 'delivered', 'failed', 'unknown', 'skipped'] as const;
export type RecipientStatus = (typeof RECIPIENT_STATUSES)[number];
