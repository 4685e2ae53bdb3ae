import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { MAX_ERASURE_ID_COUNT } from '@regulars/core/messages/erasure-routes.ts';
import { accountLinkState } from '../account/account-link.ts';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { detachMessage } from './message-archive.ts';
import type { SenderContext } from './message-sender.ts';
import { countRecipients, storeAcceptedMessage, storeReply } from './message-storage.ts';
import { areOptOutsCurrent, replaceOptOuts } from './opt-outs.ts';
import { listMessagesByStatus } from './outbox.ts';
import { pendingErasuresState, removePendingErasures } from './pending-erasures.ts';
import type { Message } from './tables.ts';

type RefreshContext = Omit<SenderContext, 'locale'>;

interface Feed<Page> {
  name: string;
  fetchPage: (cursor: number) => Promise<Page>;
  storePage: (tx: BookTransaction, page: Page) => Promise<void>;
}

/** The owner may have cleared or untied the book while a response was in flight. */
function writeIfLinked({ book, ownerId }: RefreshContext, work: (tx: BookTransaction) => Promise<void>): Promise<void> {
  return book.write(async (tx) => {
    if ((await accountLinkState.read(tx))?.ownerId === ownerId) await work(tx);
  });
}

/** Commits each page together with its cursor. Returns whether the feed had changes. */
async function pullFeed<Page extends { cursor: number; hasMore: boolean }>(
  context: RefreshContext,
  { name, fetchPage, storePage }: Feed<Page>,
): Promise<boolean> {
  const cursorState = defineLocalState(`${name}Cursor:${context.ownerId}`, 0);
  const initialCursor = await cursorState.read(context.book);
  let cursor = initialCursor;
  for (let hasMore = true; hasMore;) {
    const page = await fetchPage(cursor);
    if (page.cursor === cursor) break;
    await writeIfLinked(context, async (tx) => {
      await storePage(tx, page);
      await cursorState.write(tx, page.cursor);
    });
    ({ cursor, hasMore } = page);
  }
  return cursor !== initialCursor;
}

/** The feed reports a message when it starts and finishes. Its progress in between is polled. */
async function refreshProgress(context: RefreshContext, cached: Message): Promise<void> {
  const { sender, ownerId } = context;
  try {
    const message = await sender.getMessage(ownerId, cached.id);
    if (countRecipients(message.perRecipient).pendingCount === cached.pendingCount) return;
    await writeIfLinked(context, (tx) => storeAcceptedMessage(tx, ownerId, message));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    // The server was restored from a backup that predates the message.
    await writeIfLinked(context, (tx) => detachMessage(tx, cached));
  }
}

async function refreshOptOuts(context: RefreshContext): Promise<void> {
  const optOuts = await context.sender.listOptOuts(context.ownerId);
  if (await areOptOutsCurrent(context.book, optOuts)) return;
  await writeIfLinked(context, (tx) => replaceOptOuts(tx, optOuts));
}

/** Uploads one batch. Any remaining ids follow with the next refresh. */
async function uploadPendingErasures(context: RefreshContext): Promise<void> {
  const { clientIds, replyIds } = await pendingErasuresState.read(context.book);
  if (clientIds.length === 0 && replyIds.length === 0) return;
  const batch = {
    clientIds: clientIds.slice(0, MAX_ERASURE_ID_COUNT),
    replyIds: replyIds.slice(0, MAX_ERASURE_ID_COUNT),
  };
  await context.sender.eraseHistory(context.ownerId, batch);
  await writeIfLinked(context, (tx) => removePendingErasures(tx, batch));
}

/** Updates the cached history, replies and opt-outs. It commits nothing unless something changed. */
export async function refreshMessages(context: RefreshContext): Promise<{ hasMessageChanges: boolean }> {
  const { book, sender, ownerId } = context;
  const hasMessageChanges = await pullFeed(context, {
    name: 'message',
    fetchPage: (cursor) => sender.listMessages(ownerId, cursor),
    async storePage(tx, { messages }) {
      for (const message of messages) await storeAcceptedMessage(tx, ownerId, message);
    },
  });
  for (const message of await listMessagesByStatus(book, ownerId, 'sending')) {
    if (!message.isInOutbox) await refreshProgress(context, message);
  }
  await pullFeed(context, {
    name: 'reply',
    fetchPage: (cursor) => sender.listReplies(ownerId, cursor),
    async storePage(tx, { replies }) {
      for (const reply of replies) await storeReply(tx, reply);
    },
  });
  await refreshOptOuts(context);
  await uploadPendingErasures(context);
  return { hasMessageChanges };
}
