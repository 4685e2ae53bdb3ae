import { DAY_MS, type Instant } from '@regulars/core/time/local-time.ts';
import { and, count, gt, max } from 'drizzle-orm';
import type { Book } from '../book.ts';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { replies } from './tables.ts';

/** Older replies count as read, because a new phone downloads the whole history. */
const MAX_UNREAD_AGE_MS = 7 * DAY_MS;

/** The `receivedAt` of the newest reply that this device has shown. */
const lastReadReplyState = defineLocalState<Instant>('lastReadReplyAt', '');

export async function countUnreadReplies(book: Book): Promise<number> {
  const lastReadAt = await lastReadReplyState.read(book);
  const oldestUnreadAt = new Date(book.clock.now().getTime() - MAX_UNREAD_AGE_MS).toISOString();
  const row = await book.db
    .select({ replyCount: count() })
    .from(replies)
    .where(and(gt(replies.receivedAt, lastReadAt), gt(replies.receivedAt, oldestUnreadAt)))
    .get();
  return row?.replyCount ?? 0;
}

export async function markRepliesRead(tx: BookTransaction): Promise<void> {
  const newest = await tx.db
    .select({ receivedAt: max(replies.receivedAt) })
    .from(replies)
    .get();
  if (newest?.receivedAt) await lastReadReplyState.write(tx, newest.receivedAt);
}
