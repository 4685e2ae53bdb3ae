import { createTestOwner, startTestBackend, updateOwner } from '../../../test/support/backend.ts';
import {
  createTestClient,
  fetchEntitlements,
  fetchMessage,
  listTextsTo,
  resendMessage,
  sendText,
} from '../../../test/support/sending.ts';
import { waitUntil } from '../../../test/support/wait-until.ts';

const UNDELIVERED = { MessageStatus: 'undelivered', ErrorCode: '30005' };

let backend;
let owner;
let client;
let messageId;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  owner = await createTestOwner(backend, { textBalance: 10 });
  client = createTestClient();
});

async function sendWithFault(fault) {
  backend.twilio.faults.set(client.phone, fault);
  ({ messageId } = await sendText(owner, [client]));
}

function getCallbackUrl() {
  return listTextsTo(backend, client)[0].statusCallback;
}

function postCallback(form) {
  return backend.twilio.postWebhook(getCallbackUrl(), form);
}

async function getState() {
  const [{ status }] = (await fetchMessage(owner, messageId)).perRecipient;
  return { status, textBalance: (await fetchEntitlements(owner)).textBalance };
}

test('a text is personalized, names the business and is reported as delivered', async () => {
  ({ messageId } = await sendText(owner, [client], { businessName: 'Juniper' }));
  expect(listTextsTo(backend, client)).toMatchObject([{ body: 'Juniper: Hi Ana!\nReply STOP to opt out.' }]);
  await waitUntil(async () => expect(await getState()).toEqual({ status: 'delivered', textBalance: 9 }));
});

test.each([
  [{ type: 'refusal', status: 400, code: 21614 }, 'failed', 10],
  [{ type: 'refusal', status: 400, code: 99999 }, 'failed', 10],
  [{ type: 'refusal', status: 400, code: 21610 }, 'skipped', 10],
  [{ type: 'refusal', status: 500, code: 20500 }, 'unknown', 9],
  [{ type: 'lostResponse' }, 'unknown', 9],
])('%j gives the status %s and a balance of %d', async (fault, status, textBalance) => {
  await sendWithFault(fault);
  expect(await getState()).toEqual({ status, textBalance });
});

test('a rate-limited text is retried', async () => {
  await sendWithFault({ type: 'refusal', status: 429, code: 20429 });
  await waitUntil(async () => expect(await getState()).toEqual({ status: 'delivered', textBalance: 9 }));
});

test('a callback resolves an unknown status', async () => {
  await sendWithFault({ type: 'lostResponse' });
  await postCallback({ MessageStatus: 'delivered' });
  expect((await getState()).status).toBe('delivered');
});

describe('status callbacks', () => {
  beforeEach(() => sendWithFault({ type: 'lostCallbacks' }));

  test('a late "sent" does not undo "delivered"', async () => {
    await postCallback({ MessageStatus: 'delivered' });
    await postCallback({ MessageStatus: 'sent' });
    expect((await getState()).status).toBe('delivered');
  });

  test('a repeated failure is refunded once', async () => {
    await Promise.all([UNDELIVERED, { MessageStatus: 'sent' }, UNDELIVERED, UNDELIVERED].map(postCallback));
    expect(await getState()).toEqual({ status: 'failed', textBalance: 10 });
  });

  test('a refund returns to the pack after an upgrade', async () => {
    await updateOwner(backend, owner.ownerId, { tier: 'cloudText' });
    await postCallback(UNDELIVERED);
    expect((await getState()).textBalance).toBe(10);
  });

  test('a callback of an earlier send does not affect a resend', async () => {
    await postCallback(UNDELIVERED);
    backend.twilio.faults.set(client.phone, { type: 'lostCallbacks' });
    await resendMessage(owner, messageId, [client]);
    await postCallback(UNDELIVERED);
    expect(await getState()).toEqual({ status: 'sent', textBalance: 9 });
  });

  test.each([{}, { 'X-Twilio-Signature': 'invalid' }])(
    'a callback with headers %j changes nothing',
    async (headers) => {
      const response = await fetch(getCallbackUrl(), {
        method: 'POST',
        headers,
        body: new URLSearchParams(UNDELIVERED),
      });
      expect(response.status).toBe(403);
      expect(await getState()).toEqual({ status: 'sent', textBalance: 9 });
    },
  );
});

test('without Twilio settings, a text is refused with the reason', async () => {
  const backendWithoutTwilio = await startTestBackend({
    TWILIO_ACCOUNT_SID: '',
    TWILIO_AUTH_TOKEN: '',
    TWILIO_FROM: '',
  });
  try {
    const send = sendText(await createTestOwner(backendWithoutTwilio, { textBalance: 10 }), [client]);
    await expect(send).rejects.toMatchObject({ code: 'not_configured', message: expect.stringContaining('Texts') });
  } finally {
    await backendWithoutTwilio.close();
  }
});
