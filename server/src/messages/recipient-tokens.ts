import type { MergeValues } from '@regulars/core/messages/merge-fields.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connection.ts';
import { messages, recipients, type Recipient } from './tables.ts';

const tokenSchema = z.guid();

/** `token` comes from a public URL and may be any string. */
export async function findRecipientByToken(
  db: Database,
  channel: Channel,
  token: string,
): Promise<{ recipient: Recipient; mergeValues: MergeValues } | undefined> {
  if (!tokenSchema.safeParse(token).success) return undefined;
  const [match] = await db
    .select({ recipient: recipients, mergeValues: messages.mergeValues })
    .from(recipients)
    .innerJoin(messages, and(eq(messages.ownerId, recipients.ownerId), eq(messages.id, recipients.messageId)))
    .where(and(eq(recipients.token, token), eq(messages.channel, channel)));
  return match;
}
