/** The values here are those in the Limits tables of the docs. */
import { createSampleAccount, SAMPLE_SERVICE } from '@regulars/dev/routes/sample-account.ts';
import { sendSampleRequest } from '@regulars/dev/routes/sample-request.ts';
import { prepareSampleRequest } from '@regulars/dev/routes/sample-requests.ts';
import { createReminderUpdate } from '@regulars/dev/routes/sending-requests.ts';
import { bookingRequests } from '@regulars/server/booking/tables.ts';
import { rateLimitWindows } from '@regulars/server/throttling/tables.ts';
import { range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { startTestBackend } from '../support/backend.ts';
import { openTestBook } from '../support/book.ts';

const SEND = 'POST /owners/:ownerId/messages';
const PUBLISH = 'PUT /owners/:ownerId/website/publication';
const REQUEST_BOOKING = 'POST /s/:siteKey/book/details';

let backend;
let account;
beforeAll(async () => {
  backend = await startTestBackend();
  account = await createSampleAccount(backend, await openTestBook());
});
afterAll(() => backend.close());

function createText(length) {
  return 'x'.repeat(length);
}

function createListFactory(createItem) {
  return (length) => range(length).map(createItem);
}

test.each([
  ['POST /auth/signup', 'json.password', 200, createText],
  [SEND, 'json.subject', 300, createText],
  [SEND, 'json.body', 10_000, createText],
  [
    SEND,
    'json.recipients',
    10_000,
    createListFactory((index) => ({ clientId: String(index), to: null, firstName: 'Ana', optedOut: true })),
  ],
  [
    'POST /owners/:ownerId/reminders',
    'json.updates',
    200,
    createListFactory(() => createReminderUpdate(backend.clock.now())),
  ],
  ['POST /owners/:ownerId/changes', 'json.changes', 1000, createListFactory(() => ({}))],
  ['GET /owners/:ownerId/clients', 'query.limit', 1000, String],
  [PUBLISH, 'json.slug', 30, createText],
  [PUBLISH, 'json.content.headline', 100, createText],
  [PUBLISH, 'json.content.about', 2000, createText],
  [PUBLISH, 'json.content.photoIds', 24, createListFactory(String)],
  [PUBLISH, 'json.content.services', 200, createListFactory(() => SAMPLE_SERVICE)],
  [REQUEST_BOOKING, 'form.note', 1000, createText],
])('%s limits %s to %d, and says so', async (routeName, path, limit, createValue) => {
  async function sendWithSize(size) {
    const request = structuredClone(await prepareSampleRequest(account, routeName));
    return sendSampleRequest(backend, routeName, set(request, path, createValue(size)));
  }

  const acceptance = await sendWithSize(limit);
  await acceptance.arrayBuffer();
  expect(acceptance.status).toBeLessThan(400);
  const refusal = await sendWithSize(limit + 1);
  expect(refusal.status).toBe(400);
  expect((await refusal.text()).replaceAll(',', '')).toContain(String(limit));
});

test.each([
  ['POST /auth/signup', 30],
  ['POST /auth/confirm/code', 5],
  ['POST /owners/:ownerId/purchases/verification', 120],
])('%s is refused after %d requests in one window', async (routeName, maxCount) => {
  const request = await prepareSampleRequest(account, routeName);
  await sendSampleRequest(backend, routeName, request);
  await backend.db.update(rateLimitWindows).set({ requestCount: maxCount - 1 });
  expect((await sendSampleRequest(backend, routeName, request)).status).not.toBe(429);
  expect((await sendSampleRequest(backend, routeName, request)).status).toBe(429);
});

test('a site with 500 unanswered requests refuses another', async () => {
  const row = { ownerId: account.ownerId, createdAt: backend.clock.now(), submission: {} };
  await backend.db.delete(bookingRequests);
  await backend.db.insert(bookingRequests).values(Array(500).fill(row));
  const response = await sendSampleRequest(
    backend,
    REQUEST_BOOKING,
    await prepareSampleRequest(account, REQUEST_BOOKING),
  );
  expect(await response.text()).toContain('Please contact us directly');
});
