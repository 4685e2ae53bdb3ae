import { ApiError } from '@regulars/core/api/api-error.ts';
import type { BookingSubmission } from '@regulars/core/booking/booking-request.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import { enqueueOwnerMail } from '../mail/owner-mail.ts';
import { enforceIpRateLimit, enforceRateLimit, getIpKey } from '../throttling/rate-limit.ts';
import { getSiteFormatter } from '../website/site-formatter.ts';
import { createRequestMail } from './request-mail.ts';
import { bookingRequests } from './tables.ts';

const HOUR_MS = 60 * MINUTE_MS;
const IP_AND_SITE_LIMIT = { name: 'booking-ip-site', maxCount: 10, windowMs: 24 * HOUR_MS };
const IP_LIMIT = { name: 'booking-ip', maxCount: 200, windowMs: HOUR_MS };
const SITE_LIMIT = { name: 'booking-site', maxCount: 200, windowMs: HOUR_MS };
const MAX_STORED_REQUEST_COUNT = 500;

/** Stores the request and mails the owner. A submission equal to a stored one is a double submit and is ignored. */
export async function submitBookingRequest(
  context: ServerContext,
  request: Pick<FastifyRequest, 'ip' | 'site'>,
  submission: BookingSubmission,
  timezone: string,
): Promise<void> {
  const { ownerId, content, isPreview } = request.site;
  if (isPreview) throw new ApiError('forbidden', 'This is a preview, so the request wasn’t sent.');
  // The narrowest limit is first, so that one blocked address does not use up the limit of the site.
  await enforceRateLimit(context, IP_AND_SITE_LIMIT, `${ownerId}/${getIpKey(request)}`);
  await enforceIpRateLimit(context, IP_LIMIT, request);
  await enforceRateLimit(context, SITE_LIMIT, ownerId);

  await context.db.transaction(async (tx) => {
    const owner = await lockOwner(tx, ownerId);
    const storedRows = await tx.select().from(bookingRequests).where(eq(bookingRequests.ownerId, ownerId));
    if (storedRows.some((row) => isEqual(row.submission, submission))) return;
    if (storedRows.length >= MAX_STORED_REQUEST_COUNT) {
      throw new ApiError('rate_limited', 'We can’t take more requests right now. Please contact us directly.');
    }
    await tx.insert(bookingRequests).values({ ownerId, submission, createdAt: context.clock.now() });
    const mail = createRequestMail(owner, submission, { formatter: getSiteFormatter(content), timezone });
    await enqueueOwnerMail(context, tx, mail);
  });
}
