import { formatPhone } from '@regulars/core/clients/phone.ts';
import { and, desc, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { enqueueOwnerMail } from '../mail/owner-mail.ts';
import { selectNextRevision } from '../messages/revisions.ts';
import { messages, recipients } from '../messages/tables.ts';
import { addOptOut, removeOptOut } from '../opt-outs/opt-out-store.ts';
import { getSenderProfile } from '../profile/sender-profiles.ts';
import { listCandidateOwnerIds } from '../texts/conversations.ts';
import { parseKeyword } from './keywords.ts';
import { composeReplyMail } from './reply-mail.ts';
import { replies } from './tables.ts';

const UNROUTABLE_AUTO_REPLY = "Sorry, we can't pass on replies to this number. Please contact the business directly.";
const EMPTY_BODY_PLACEHOLDER = '(A picture or attachment that can’t be shown here)';

interface InboundText {
  id: string;
  from: string;
  to: string;
  body: string;
}

async function findLastRecipient(
  tx: Transaction,
  ownerId: string,
  phone: string,
): Promise<{ clientId: string; firstName: string } | undefined> {
  const [recipient] = await tx
    .select({ clientId: recipients.clientId, firstName: recipients.firstName })
    .from(recipients)
    .innerJoin(messages, and(eq(messages.ownerId, ownerId), eq(messages.id, recipients.messageId)))
    .where(and(eq(recipients.ownerId, ownerId), eq(recipients.address, phone)))
    .orderBy(desc(messages.createdAt), desc(messages.revision))
    .limit(1);
  return recipient;
}

/** Stores and mails the reply, once per `id`. */
async function deliverReply(context: ServerContext, ownerId: string, { id, from, body }: InboundText): Promise<void> {
  await context.db.transaction(async (tx) => {
    const owner = await lockOwner(tx, ownerId);
    const receivedAt = context.clock.now();
    const recipient = await findLastRecipient(tx, ownerId, from);
    const content = { body: body.trim() || EMPTY_BODY_PLACEHOLDER, isOptOut: parseKeyword(body) === 'optOut' };
    const revision = selectNextRevision(replies, ownerId, receivedAt);
    const { rowCount } = await tx
      .insert(replies)
      .values({ ...content, ownerId, id, from, clientId: recipient?.clientId, receivedAt, revision })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    const { region } = await getSenderProfile(tx, ownerId);
    const sender = { firstName: recipient?.firstName, displayPhone: formatPhone(from, region) };
    await enqueueOwnerMail(context, tx, composeReplyMail(owner, { ...content, ...sender }));
  });
}

/** Applies opt-out keywords and routes the text to its owner. Returns the automatic reply, if one is due. */
export async function receiveText(context: ServerContext, text: InboundText): Promise<string | undefined> {
  const { db, clock } = context;
  const candidateIds = await listCandidateOwnerIds(context, { senderPhone: text.to, clientPhone: text.from });

  // Twilio blocks and unblocks per sending number, so a keyword applies to every owner who shares it.
  const keyword = parseKeyword(text.body);
  for (const ownerId of compact(candidateIds)) {
    const key = { ownerId, address: text.from };
    if (keyword === 'optOut') await addOptOut(db, { ...key, channel: 'text', createdAt: clock.now() });
    if (keyword === 'optIn') await removeOptOut(db, key);
  }

  const soleOwnerId = candidateIds.length === 1 ? candidateIds[0] : null;
  if (!soleOwnerId) return keyword === 'optOut' ? undefined : UNROUTABLE_AUTO_REPLY;
  await deliverReply(context, soleOwnerId, text);
  return undefined;
}
