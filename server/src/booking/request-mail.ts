import type { BookingSubmission } from '@regulars/core/booking/booking-request.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import type { Formatter } from '@regulars/core/locale/formatter.ts';
import { formatStart } from '@regulars/core/booking/format-start.ts';
import type { Owner } from '../accounts/tables.ts';
import type { OwnerMail } from '../mail/owner-mail.ts';

const NEXT_STEP = 'Open Regulars to accept or decline. Nothing is booked until you accept.';

/** An unconfirmed address can belong to a stranger, so its mail has no visitor data. */
export function createRequestMail(
  owner: Owner,
  submission: BookingSubmission,
  { formatter, timezone }: { formatter: Formatter; timezone: string },
): OwnerMail {
  const envelope = { ownerId: owner.id, to: owner.email };
  if (!owner.emailConfirmedAt) {
    return { ...envelope, subject: 'New booking request', text: `You have a new booking request.\n\n${NEXT_STEP}` };
  }
  const { service, startAt, phone, email, note } = submission;
  const name = formatClientName(submission);
  const details = [
    service && `Service: ${service.name}`,
    startAt && `Time: ${formatStart(formatter, startAt, timezone)}`,
    phone && `Phone: ${formatter.formatPhone(phone)}`,
    email && `Email: ${email}`,
    note && `They wrote: ${note}`,
  ];
  return {
    ...envelope,
    subject: `New booking request from ${name}`,
    text: [`${name} sent a request from your website.`, details.filter(Boolean).join('\n'), NEXT_STEP].join('\n\n'),
  };
}
