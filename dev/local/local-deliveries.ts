import { ApiError } from '@regulars/core/api/api-error.ts';
import { fillMergeFields } from '@regulars/core/messages/merge-fields.ts';
import type { RecipientResult, SendRequest } from '@regulars/core/messages/message-routes.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import { findSkipReason } from '@regulars/core/messages/recipients.ts';
import { getReviewButtons } from '@regulars/core/messages/review-buttons.ts';
import type { SenderProfile } from '@regulars/core/messages/sender-profile.ts';
import { composeText, findTextLengthProblem } from '@regulars/core/messages/text-message.ts';
import { composePlainBody } from '@regulars/core/templates/plain-body.ts';

/** One email or text as its recipient would get it. */
export interface LocalDelivery {
  channel: Channel;
  from: string;
  to: string;
  subject: string;
  body: string;
}

/** Decides who is skipped, and writes out the message for everyone else. Throws if a text is too long. */
export function planDeliveries(
  request: SendRequest,
  profile: SenderProfile,
): { results: RecipientResult[]; deliveries: LocalDelivery[] } {
  const { channel, kind, body } = request;
  const from = request.businessName || profile.businessName;
  const links = kind === 'reviewRequest' ? getReviewButtons(profile.reviewLinks) : [];
  const recipients = request.recipients.map(({ clientId, to, firstName, optedOut = false }) => ({
    clientId,
    to: to ?? '',
    firstName: firstName ?? '',
    error: findSkipReason(channel, { address: to, isOptedOutByOwner: optedOut, isOptedOutByClient: false }) ?? null,
  }));
  const reachable = recipients.filter(({ error }) => error === null);

  const firstNames = reachable.map(({ firstName }) => firstName);
  const lengthProblem =
    channel === 'text' && findTextLengthProblem({ body, links, values: { business_name: from } }, firstNames);
  if (lengthProblem) throw new ApiError('invalid_request', lengthProblem);

  const composeBody = channel === 'text' ? composeText : composePlainBody;
  return {
    results: recipients.map(({ clientId, error }) => ({ clientId, error, status: error ? 'skipped' : 'sent' })),
    deliveries: reachable.map(({ to, firstName }) => {
      const values = { business_name: from, first_name: firstName };
      const subject = fillMergeFields(request.subject ?? '', values);
      return { channel, from: from || 'Regulars', to, subject, body: composeBody({ body, values, links }) };
    }),
  };
}
