import { VISIT_MESSAGE_TEMPLATES, type VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { createNextStamp } from '@regulars/core/sync/stamp.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { getSenderProfile } from '../profile/sender-profiles.ts';
import { dispatchReminder, type DispatchResult } from './dispatch-reminder.ts';
import { updateReminders } from './update-reminders.ts';

/** Lower than any phone's stamp, so that a phone can still change or withdraw a waiting confirmation. */
const SERVER_STAMP = createNextStamp(null, 0, '00000000');

type OptionalField = 'locale' | 'preferredChannel' | 'body';
type Visit = Omit<VisitMessage, OptionalField> & Partial<Pick<VisitMessage, OptionalField>>;

/** Sends the one confirmation of an appointment, under the same key as a phone would. It never throws a refusal. */
export async function confirmVisit(
  context: ServerContext,
  tx: Transaction,
  ownerId: string,
  appointmentId: string,
  visit: Visit,
): Promise<DispatchResult> {
  const key = { kind: 'confirmation', appointmentId } as const;
  const { locale } = await getSenderProfile(tx, ownerId);
  const message: VisitMessage = {
    locale,
    preferredChannel: 'email',
    body: VISIT_MESSAGE_TEMPLATES.confirmation.body,
    ...visit,
  };
  await updateReminders(tx, ownerId, [{ ...key, stamp: SERVER_STAMP, message }], context.clock.now());
  return dispatchReminder(context, tx, ownerId, key);
}
