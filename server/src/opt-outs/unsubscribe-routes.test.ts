import { listOptOutsRoute } from '@regulars/core/messages/opt-out-routes.ts';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import { createTestClient, getUnsubscribeUrl, listMailsTo, sendEmail } from '../../../test/support/sending.ts';

let backend;
let owner;
let client;
let unsubscribeUrl;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  owner = await createTestOwner(backend);
  client = createTestClient();
  await sendEmail(owner, [client], { businessName: '<b>Juniper</b>' });
  unsubscribeUrl = getUnsubscribeUrl(listMailsTo(backend, client)[0]);
});

async function listOptOuts() {
  return (await owner.api.request(listOptOutsRoute, { params: owner.params })).optOuts;
}

test('opening the link does not unsubscribe', async () => {
  expect(await (await fetch(unsubscribeUrl)).text()).toContain('<button>Unsubscribe</button>');
  expect(await listOptOuts()).toEqual([]);
});

test('the page escapes the business name', async () => {
  expect(await (await fetch(unsubscribeUrl)).text()).toContain('&lt;b&gt;Juniper');
});

test.each([
  ['URL-encoded', URLSearchParams],
  ['multipart', FormData],
])('a %s one-click POST unsubscribes', async (_encoding, Form) => {
  const body = new Form();
  body.set('List-Unsubscribe', 'One-Click');
  expect((await fetch(unsubscribeUrl, { method: 'POST', body })).status).toBe(200);
  expect(await listOptOuts()).toMatchObject([{ channel: 'email', address: client.email }]);
});

test('an opt-out applies to the address, whatever its case or client id', async () => {
  await fetch(unsubscribeUrl, { method: 'POST' });
  const { results } = await sendEmail(owner, [
    { id: 'reimported', email: client.email.toUpperCase(), optedOut: false },
  ]);
  expect(results).toMatchObject([{ status: 'skipped', error: 'Unsubscribed' }]);
});

test('an opt-out does not apply to another owner', async () => {
  await fetch(unsubscribeUrl, { method: 'POST' });
  expect((await sendEmail(await createTestOwner(backend), [client])).results).toMatchObject([{ status: 'sent' }]);
});

test('a truncated link gets an explanation', async () => {
  const response = await fetch(unsubscribeUrl.slice(0, -3), { method: 'POST' });
  expect(response.status).toBe(404);
  expect(await response.text()).toContain('This link doesn’t work');
});
