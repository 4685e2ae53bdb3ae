import { UserError } from '@regulars/core/errors/user-error.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import type { ReminderKey } from '@regulars/core/reminders/reminder-routes.ts';
import { getVisitMergeValues, VISIT_MESSAGE_TEMPLATES } from '@regulars/core/reminders/visit-message.ts';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { acceptMessage, storeRefusedMessage, type OutgoingMessage } from '../messages/accept-message.ts';
import { getSenderProfile } from '../profile/sender-profiles.ts';
import { createCalendarFile } from './calendar-file.ts';
import { planDispatches, type DispatchPlan } from './dispatch-plan.ts';
import { mailRefusal } from './refusal-mail.ts';
import { deriveMessageId, matchReminder } from './reminder-keys.ts';
import { reminders } from './tables.ts';

/** `waiting` means that the message is not due yet. `reason` is written for the owner. */
export type DispatchResult =
  { status: 'accepted'; channel: Channel } | { status: 'waiting' | 'skipped' } | { status: 'refused'; reason: string };

async function toOutgoingMessage(tx: Transaction, ownerId: string, plan: DispatchPlan): Promise<OutgoingMessage> {
  const { kind, message, channel, to, sendAt } = plan;
  const id = deriveMessageId(plan, message.startAt);
  const { postalAddress } = await getSenderProfile(tx, ownerId);
  const hasCalendarFile = kind === 'confirmation' && channel === 'email';
  return {
    id,
    kind,
    channel,
    businessName: message.businessName,
    subject: VISIT_MESSAGE_TEMPLATES[kind].subject,
    body: message.body,
    recipients: [{ clientId: message.clientId, firstName: message.firstName, to }],
    mergeValues: getVisitMergeValues(message),
    calendarFile: hasCalendarFile ? createCalendarFile({ ...message, id, postalAddress }, sendAt) : undefined,
    expiresAt: new Date(message.startAt),
  };
}

/** Turns a waiting row into a message, which is charged now. A row that cannot be sent yet is postponed. */
export async function dispatchReminder(
  context: ServerContext,
  tx: Transaction,
  ownerId: string,
  key: ReminderKey,
): Promise<DispatchResult> {
  const owner = await lockOwner(tx, ownerId);
  const matchesKey = matchReminder(ownerId, key);
  const [plan] = await planDispatches(context, tx, ownerId, matchesKey);
  if (!plan) {
    await tx.update(reminders).set({ message: null, dueAt: null }).where(matchesKey);
    return { status: 'skipped' };
  }
  if (plan.sendAt > context.clock.now()) {
    await tx.update(reminders).set({ dueAt: plan.sendAt }).where(matchesKey);
    return { status: 'waiting' };
  }

  await tx
    .update(reminders)
    .set({ message: null, dueAt: null, dispatchedStartAt: plan.message.startAt, dispatchedAt: plan.sendAt })
    .where(matchesKey);
  const request = await toOutgoingMessage(tx, ownerId, plan);
  try {
    await acceptMessage(context, tx, ownerId, request);
    return { status: 'accepted', channel: plan.channel };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    await storeRefusedMessage(context, tx, owner, request, error.message);
    await mailRefusal(context, tx, owner, key, error.message);
    return { status: 'refused', reason: error.message };
  }
}
