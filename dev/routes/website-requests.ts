import { memoize } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createRequestedVisit } from '@regulars/core/booking/booking-request.ts';
import { loadAvailability } from '@regulars/server/booking/availability.ts';
import { bookingRequests } from '@regulars/server/booking/tables.ts';
import { createFontFaceRules } from '@regulars/server/website/fonts.ts';
import { publishWebsite } from '@regulars/server/website/publications.ts';
import { createPreview } from '@regulars/server/website/sites.ts';
import { eq } from 'drizzle-orm';
import { SAMPLE_CLIENT, SAMPLE_SERVICE, type SampleAccount } from './sample-account.ts';
import type { SampleRequestFactories } from './sample-request.ts';
import { createVisitMessage } from './sending-requests.ts';

type SiteParamsFactory = (account: SampleAccount) => Promise<{ siteKey: string }>;

const VISITOR = { ...SAMPLE_CLIENT, lastName: 'Nair', note: 'Any morning' };

const publishSite: SiteParamsFactory = async ({ context, ownerId, website }) => ({
  siteKey: (await publishWebsite(context, ownerId, website)).slug,
});

const previewSite: SiteParamsFactory = async ({ context, ownerId, website }) => ({
  siteKey: (await createPreview(context, ownerId, website.content)).replace(/.*\//, ''),
});

/** `start` is "" if the calendar is full. */
const chooseFreeTime = memoize(async ({ context, ownerId }: SampleAccount) => {
  const availability = await loadAvailability(context, ownerId);
  const days = await availability.listDays(SAMPLE_SERVICE, availability.bookableDates);
  return { service: SAMPLE_SERVICE.id, start: days.flatMap(({ freeStarts }) => freeStarts)[0] ?? '' };
});

/** Replaces the owner's booking requests with one. */
async function storeRequest({ context, ownerId }: SampleAccount, isAccepted = false): Promise<{ requestId: string }> {
  const id = randomUUID();
  const createdAt = context.clock.now();
  const { clientId, startAt } = createVisitMessage(createdAt);
  const visit = createRequestedVisit(SAMPLE_SERVICE, startAt);
  const acceptance = isAccepted ? { clientId, visit, acceptedAt: createdAt.toISOString() } : null;
  const submission = { ...VISITOR, service: SAMPLE_SERVICE, startAt };
  await context.db.delete(bookingRequests).where(eq(bookingRequests.ownerId, ownerId));
  await context.db.insert(bookingRequests).values({ ownerId, id, createdAt, submission, acceptance });
  return { requestId: id };
}

function createPageRequests(prefix: string, createParams: SiteParamsFactory): SampleRequestFactories {
  return {
    [`GET ${prefix}`]: async (account) => ({ params: await createParams(account) }),
    [`GET ${prefix}/photos/:photoId/:variant`]: async (account) => ({
      params: { ...(await createParams(account)), photoId: account.photoId, variant: '400.webp' },
    }),
    [`GET ${prefix}/book`]: async (account) => ({ params: await createParams(account) }),
    [`GET ${prefix}/book/time`]: async (account) => ({
      params: await createParams(account),
      query: { service: SAMPLE_SERVICE.id, date: '' },
    }),
    [`GET ${prefix}/book/details`]: async (account) => ({
      params: await createParams(account),
      query: await chooseFreeTime(account),
    }),
    [`POST ${prefix}/book/details`]: async (account) => ({
      params: await createParams(account),
      form: { ...VISITOR, ...(await chooseFreeTime(account)), note: randomUUID() },
    }),
    [`GET ${prefix}/book/sent`]: async (account) => ({
      params: await createParams(account),
      query: await chooseFreeTime(account),
    }),
  };
}

export const WEBSITE_REQUESTS: SampleRequestFactories = {
  'PUT /owners/:ownerId/website/publication': ({ website }) => ({ json: website }),
  'GET /owners/:ownerId/website/publication': async (account) => ({ params: await publishSite(account) }),
  'DELETE /owners/:ownerId/website/publication': async (account) => ({ params: await publishSite(account) }),
  'POST /owners/:ownerId/website/preview': ({ website }) => ({ json: { content: website.content } }),
  ...createPageRequests('/s/:siteKey', publishSite),
  ...createPageRequests('/preview/:siteKey', previewSite),
  'GET /fonts/:fileName': () => ({ params: { fileName: /\w+\.woff2/.exec(createFontFaceRules(''))?.[0] ?? '' } }),
  'GET /owners/:ownerId/booking-requests': async (account) => ({ params: await storeRequest(account) }),
  'POST /owners/:ownerId/booking-requests/:requestId/accept': async (account) => {
    const confirmation = createVisitMessage(account.context.clock.now());
    const visit = createRequestedVisit(SAMPLE_SERVICE, confirmation.startAt);
    return { params: await storeRequest(account), json: { clientId: confirmation.clientId, visit, confirmation } };
  },
  'POST /owners/:ownerId/booking-requests/:requestId/complete': async (account) => ({
    params: await storeRequest(account, true),
  }),
  'POST /owners/:ownerId/booking-requests/:requestId/decline': async (account) => ({
    params: await storeRequest(account),
  }),
};
