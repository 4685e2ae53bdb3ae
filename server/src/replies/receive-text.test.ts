import { deleteAccountRoute } from '@regulars/core/accounts/account-routes.ts';
import { listOptOutsRoute } from '@regulars/core/messages/opt-out-routes.ts';
import { listRepliesRoute } from '@regulars/core/messages/reply-routes.ts';
import { createTestOwner, startTestBackend, TEST_PASSWORD, updateOwner } from '../../../test/support/backend.ts';
import { createTestClient, listMailsTo, listTextsTo, sendText } from '../../../test/support/sending.ts';
import { waitUntil } from '../../../test/support/wait-until.ts';
import { assignSenderNumber } from '../texts/sender-numbers.ts';

let backend;
let owner;
let client;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  client = createTestClient();
  owner = await textClientAsNewOwner();
});

async function textClientAsNewOwner(senderPhone) {
  const newOwner = await createTestOwner(backend, { tier: 'cloudText' });
  if (senderPhone) await assignSenderNumber(backend.server.context, newOwner.email, senderPhone);
  await sendText(newOwner, [client]);
  return newOwner;
}

function sendReply(body, to) {
  return backend.twilio.replyAsClient({ from: client.phone, body, to });
}

function createInboundForm(body) {
  return { MessageSid: `SM-${client.id}`, From: client.phone, To: backend.environment.TWILIO_FROM, Body: body };
}

async function listReplies({ api, params }) {
  return (await api.request(listRepliesRoute, { params, query: {} })).replies;
}

async function listOptOuts({ api, params }) {
  return (await api.request(listOptOutsRoute, { params })).optOuts;
}

function waitForReplyMail() {
  return waitUntil(() => {
    const mail = listMailsTo(backend, owner).find(({ subject }) => subject.includes('replied'));
    expect(mail).toBeDefined();
    return mail;
  });
}

describe('a reply', () => {
  test('is stored with the client who was texted', async () => {
    await sendReply('Friday works');
    expect(await listReplies(owner)).toMatchObject([{ clientId: client.id, body: 'Friday works', isOptOut: false }]);
  });

  test('is mailed to the owner', async () => {
    await sendReply('Friday works');
    const { subject, text } = await waitForReplyMail();
    expect(subject).toBe('Ana replied to your text');
    expect(text).toContain('Friday works');
  });

  test('is mailed without client data to an unconfirmed owner', async () => {
    await updateOwner(backend, owner.ownerId, { emailConfirmedAt: null });
    await sendReply('Friday works');
    const { subject, text } = await waitForReplyMail();
    expect(subject + text).not.toMatch(/Ana|555|Friday/);
  });

  test('is stored once if its webhook repeats', async () => {
    const url = `${backend.url}/webhooks/twilio/inbound`;
    await backend.twilio.postWebhook(url, createInboundForm('Thanks'));
    await backend.twilio.postWebhook(url, createInboundForm('Thanks'));
    expect(await listReplies(owner)).toHaveLength(1);
  });

  test('changes nothing if it is unsigned', async () => {
    const body = new URLSearchParams(createInboundForm('STOP'));
    expect((await fetch(`${backend.url}/webhooks/twilio/inbound`, { method: 'POST', body })).status).toBe(403);
    expect([await listReplies(owner), await listOptOuts(owner)]).toEqual([[], []]);
  });
});

describe('routing', () => {
  test('a client of two owners on the shared number is asked to contact the business', async () => {
    const otherOwner = await textClientAsNewOwner();
    await sendReply('Friday works');
    expect([await listReplies(owner), await listReplies(otherOwner)]).toEqual([[], []]);
    expect(listTextsTo(backend, client).at(-1).body).toContain('contact the business directly');
  });

  test('a reply that may be meant for a deleted account reaches nobody', async () => {
    await owner.api.request(deleteAccountRoute, { params: owner.params, body: { password: TEST_PASSWORD } });
    const otherOwner = await textClientAsNewOwner();
    await sendReply('Friday works');
    expect(await listReplies(otherOwner)).toEqual([]);
  });

  test('an assigned number separates two owners', async () => {
    const otherOwner = await textClientAsNewOwner('+18005550101');
    await sendReply('Friday works', '+18005550101');
    expect(await listReplies(otherOwner)).toHaveLength(1);
    expect(await listReplies(owner)).toEqual([]);
  });

  test('the new holder of a number does not get replies meant for the previous one', async () => {
    const previousHolder = await textClientAsNewOwner('+18005550102');
    await assignSenderNumber(backend.server.context, previousHolder.email, null);
    await assignSenderNumber(backend.server.context, owner.email, '+18005550102');
    await sendReply('Friday works', '+18005550102');
    expect(await listReplies(owner)).toEqual([]);
  });
});

describe('keywords', () => {
  test('"Cancel" opts out and also shows as a reply', async () => {
    await sendReply('Cancel');
    expect((await sendText(owner, [client])).results).toMatchObject([{ status: 'skipped', error: 'Replied STOP' }]);
    expect(await listReplies(owner)).toMatchObject([{ body: 'Cancel', isOptOut: true }]);
  });

  test('a sentence that contains a keyword does not opt out', async () => {
    await sendReply('Cancel Friday please');
    expect(await listOptOuts(owner)).toEqual([]);
  });

  test('STOP applies to every owner who shares the number', async () => {
    const otherOwner = await textClientAsNewOwner();
    await sendReply('STOP');
    expect([...(await listOptOuts(owner)), ...(await listOptOuts(otherOwner))]).toHaveLength(2);
  });

  test('an owner who first texts after a STOP learns of it from the refusal', async () => {
    await sendReply('STOP');
    expect(await listOptOuts(await textClientAsNewOwner())).toMatchObject([{ address: client.phone }]);
  });

  test('START allows texts again', async () => {
    await sendReply('STOP');
    await sendReply('start');
    await sendText(owner, [client]);
    expect(listTextsTo(backend, client)).toHaveLength(2);
  });
});
