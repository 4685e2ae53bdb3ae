import type { ReminderKey } from '@regulars/core/reminders/reminder-routes.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { and, eq, gt } from 'drizzle-orm';
import type { Owner } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { enqueueOwnerMail } from '../mail/owner-mail.ts';
import { matchReminder } from './reminder-keys.ts';
import { reminders } from './tables.ts';

/** Tells the owner, at most once in 24 hours, that a message was refused. The mail holds no client data. */
export async function mailRefusal(
  context: ServerContext,
  tx: Transaction,
  owner: Owner,
  key: ReminderKey,
  reason: string,
): Promise<void> {
  const now = context.clock.now();
  const recentMailCount = await tx.$count(
    reminders,
    and(eq(reminders.ownerId, owner.id), gt(reminders.refusalMailedAt, new Date(now.getTime() - DAY_MS))),
  );
  if (recentMailCount > 0) return;

  await tx.update(reminders).set({ refusalMailedAt: now }).where(matchReminder(owner.id, key));
  await enqueueOwnerMail(context, tx, {
    ownerId: owner.id,
    to: owner.email,
    subject: `A ${key.kind} wasn’t sent`,
    text: [
      `We couldn’t send a client’s ${key.kind}. ${reason}`,
      'Open Messages in Regulars to see who was missed and send it again. You can add emails and texts under More, in Plans & Packs.',
      'If others are missed in the next 24 hours, they will show in Messages too.',
    ].join('\n\n'),
  });
}
