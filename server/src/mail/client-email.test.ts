import { putSenderProfileRoute } from '@regulars/core/messages/sender-profile.ts';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import { createTestClient, getUnsubscribeUrl, listMailsTo, sendEmail } from '../../../test/support/sending.ts';

const PROFILE = {
  businessName: 'Juniper',
  postalAddress: '12 Elm Street\nPortland, ME',
  reviewLinks: { google: 'https://g.page/r/juniper/review', yelp: 'https://yelp.com/biz/juniper' },
};

let backend;
let owner;

beforeAll(async () => {
  backend = await startTestBackend();
  owner = await createTestOwner(backend);
  await owner.api.request(putSenderProfileRoute, { params: owner.params, body: PROFILE });
});
afterAll(() => backend.close());

async function receiveEmail(overrides, firstName) {
  const client = createTestClient(firstName);
  await sendEmail(owner, [client], overrides);
  return listMailsTo(backend, client)[0];
}

test('each recipient gets a personalized email', async () => {
  const clients = [createTestClient('Ana'), createTestClient('José')];
  await sendEmail(owner, clients, { subject: '{first_name} at {business_name}' });
  expect(clients.flatMap((client) => listMailsTo(backend, client))).toMatchObject([
    { subject: 'Ana at Juniper', text: expect.stringContaining('Hi Ana!') },
    { subject: 'José at Juniper', text: expect.stringContaining('Hi José!') },
  ]);
});

test('an email is from the business and its replies go to the owner', async () => {
  expect(await receiveEmail()).toMatchObject({ from: '"Juniper" <mail@regulars.example>', replyTo: owner.email });
});

test.each(['text', 'html'])('the %s part has the postal address and the unsubscribe link', async (part) => {
  const mail = await receiveEmail();
  expect(mail[part]).toContain('12 Elm Street');
  expect(mail[part]).toContain(getUnsubscribeUrl(mail));
});

test('an email declares one-click unsubscribe', async () => {
  expect((await receiveEmail()).headers['list-unsubscribe-post']).toContain('List-Unsubscribe=One-Click');
});

test('a review request has a button for each link, and does not ask for Yelp reviews', async () => {
  const { html } = await receiveEmail({ kind: 'reviewRequest' });
  expect(html).toMatch(/href="https:\/\/g.page\/r\/juniper\/review"[^>]*>Review us on Google</);
  expect(html).toMatch(/href="https:\/\/yelp.com\/biz\/juniper"[^>]*>Find us on Yelp</);
  expect(html).not.toContain('Facebook');
});

test('line breaks in names and subjects add no header', async () => {
  const text = 'Ana\r\nX-Injected: yes';
  const mail = await receiveEmail({ subject: `${text} {first_name}`, businessName: text }, text);
  expect(mail.headers).not.toHaveProperty('x-injected');
  expect(mail.subject).toBe('Ana X-Injected: yes Ana X-Injected: yes');
});

test('HTML in names, subjects and bodies stays text', async () => {
  const markup = '<img src="x">';
  const mail = await receiveEmail({ subject: markup, businessName: markup, body: `{first_name} ${markup}` }, markup);
  expect(mail.html).not.toContain('<img');
  expect(mail.text).toContain(`${markup} ${markup}`);
});

test('a review link must be a web address', async () => {
  const body = { reviewLinks: { google: 'javascript:alert(1)' } };
  const request = owner.api.request(putSenderProfileRoute, { params: owner.params, body });
  await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
});
