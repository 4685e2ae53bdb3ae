import type { Owner } from '../accounts/tables.ts';
import type { OwnerMail } from '../mail/owner-mail.ts';

const OPT_OUT_ADVICE =
  'That word also stops your texts to this number until they reply START. If they may have meant a visit, check with them.';
const REPLY_ADVICE = 'To answer, open Messages in Regulars. Replying to this email won’t reach them.';

interface ReplySummary {
  firstName: string | undefined;
  displayPhone: string;
  body: string;
  isOptOut: boolean;
}

/** An unconfirmed address may belong to someone else, so the mail to it holds no client data. */
export function composeReplyMail(owner: Owner, { firstName, displayPhone, body, isOptOut }: ReplySummary): OwnerMail {
  const envelope = { ownerId: owner.id, to: owner.email };
  if (owner.emailConfirmedAt === null) {
    return { ...envelope, subject: 'A client replied to your text', text: 'Open Messages in Regulars to read it.' };
  }
  const sender = firstName ? `${firstName}, ${displayPhone},` : displayPhone;
  return {
    ...envelope,
    subject: `${firstName || displayPhone} replied to your text`,
    text: `${sender} wrote:\n\n${body}\n\n${isOptOut ? OPT_OUT_ADVICE : REPLY_ADVICE}`,
  };
}
