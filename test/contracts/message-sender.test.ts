import { randomUUID } from 'node:crypto';
import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import { senderProfileSchema } from '@regulars/core/messages/sender-profile.ts';
import { getEntitlementsRoute } from '@regulars/core/plans/entitlements.ts';
import { createTestOwner, startTestBackend } from '../support/backend.ts';
import { createLocalOwner } from '../support/messages.ts';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

async function createShippedFixture() {
  const { api, ownerId, email, params } = await createTestOwner(backend);
  return {
    ownerId,
    sender: createMessageSender(api),
    getEntitlements: () => api.request(getEntitlementsRoute, { params }),
    listEmails: () =>
      backend.smtp.mails
        .filter(({ replyTo }) => replyTo?.includes(email))
        .map(({ to, subject, text }) => ({ to, subject, body: text })),
  };
}

async function createLocalFixture() {
  const { ownerId, messageSender, billing, deliveries } = await createLocalOwner();
  return { ownerId, sender: messageSender, getEntitlements: billing.getEntitlements, listEmails: () => deliveries };
}

function createRequest(overrides = {}) {
  return {
    id: randomUUID(),
    channel: 'email',
    businessName: 'Juniper',
    subject: 'For {first_name}',
    body: 'Hello from {business_name}',
    recipients: [{ clientId: 'ana', to: 'ana@example.com', firstName: 'Ana' }],
    ...overrides,
  };
}

describe.each([
  ['shipped', createShippedFixture],
  ['local', createLocalFixture],
])('the %s MessageSender', (_name, createFixture) => {
  let ownerId, sender, getEntitlements, listEmails;

  beforeEach(async () => {
    ({ ownerId, sender, getEntitlements, listEmails } = await createFixture());
  });

  test('fills the merge fields', async () => {
    await sender.sendMessage(ownerId, createRequest());
    expect(listEmails()).toMatchObject([
      { to: 'ana@example.com', subject: 'For Ana', body: expect.stringContaining('Hello from Juniper') },
    ]);
  });

  test('returns the results in request order, with the reason for each skip', async () => {
    const recipients = [
      { clientId: 'cy', to: null },
      { clientId: 'ana', to: 'ana@example.com' },
      { clientId: 'ben', to: 'ben@example.com', optedOut: true },
    ];
    const { results } = await sender.sendMessage(ownerId, createRequest({ recipients }));
    expect(results).toEqual([
      { clientId: 'cy', status: 'skipped', error: 'No email address' },
      { clientId: 'ana', status: 'sent', error: null },
      { clientId: 'ben', status: 'skipped', error: 'Opted out' },
    ]);
  });

  test('delivers and charges a repeated id once', async () => {
    const request = createRequest();
    await Promise.all([sender.sendMessage(ownerId, request), sender.sendMessage(ownerId, request)]);
    expect(listEmails()).toHaveLength(1);
    expect(await getEntitlements()).toMatchObject({ emailsUsedThisMonth: 1 });
  });

  test('does not resend to a recipient whose status is sent', async () => {
    const { messageId } = await sender.sendMessage(ownerId, createRequest());
    const resending = sender.resendMessage(ownerId, messageId, { clientIds: ['ana'], addresses: ['ana@example.com'] });
    await expect(resending).rejects.toMatchObject({ code: 'conflict' });
    expect(listEmails()).toHaveLength(1);
  });

  test('refuses a send that exceeds the quota, and stores nothing', async () => {
    const request = createRequest({ channel: 'text', recipients: [{ clientId: 'ana', to: '+12025550143' }] });
    await expect(sender.sendMessage(ownerId, request)).rejects.toMatchObject({ code: 'quota_exceeded' });
    await expect(sender.getMessage(ownerId, request.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses a text of more than four segments', async () => {
    const recipients = [{ clientId: 'ana', to: '+12025550143' }];
    const sending = sender.sendMessage(ownerId, createRequest({ channel: 'text', body: 'a'.repeat(613), recipients }));
    await expect(sending).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('adds the saved review links to a review request', async () => {
    const reviewLinks = { google: 'https://g.page/r/juniper/review' };
    await sender.saveProfile(ownerId, senderProfileSchema.parse({ reviewLinks }));
    await sender.sendMessage(ownerId, createRequest({ kind: 'reviewRequest' }));
    expect(listEmails()[0].body).toContain(reviewLinks.google);
  });

  test('lists only the messages that changed after a cursor', async () => {
    await sender.sendMessage(ownerId, createRequest({ recipients: [{ clientId: 'cy', to: null }] }));
    const { cursor } = await sender.listMessages(ownerId, 0);
    const { messageId } = await sender.sendMessage(ownerId, createRequest());
    const { messages } = await sender.listMessages(ownerId, cursor);
    expect(messages).toEqual([await sender.getMessage(ownerId, messageId)]);
  });

  test('keeps the cursor of a feed without changes', async () => {
    expect(await sender.listMessages(ownerId, 7)).toEqual({ messages: [], cursor: 7, hasMore: false });
    expect(await sender.listReplies(ownerId, 7)).toEqual({ replies: [], cursor: 7, hasMore: false });
  });

  test('erases the content of a message to one deleted client', async () => {
    const { messageId } = await sender.sendMessage(ownerId, createRequest());
    await sender.eraseHistory(ownerId, { clientIds: ['ana'], replyIds: [] });
    expect(await sender.getMessage(ownerId, messageId)).toMatchObject({ subject: null, body: '', status: 'sent' });
  });

  test('lists no opt-outs for a new account', async () => {
    expect(await sender.listOptOuts(ownerId)).toEqual([]);
  });
});
