import { getMessageRoute, resendMessageRoute, sendMessageRoute } from '@regulars/core/messages/message-routes.ts';
import { getEntitlementsRoute } from '@regulars/core/plans/entitlements.ts';

let clientCount = 0;

/** Returns a client whose addresses are unique within the test file. */
export function createTestClient(firstName = 'Ana') {
  clientCount += 1;
  return {
    id: `client-${clientCount}`,
    firstName,
    email: `client-${clientCount}@example.com`,
    phone: `+1202555${String(clientCount).padStart(4, '0')}`,
  };
}

export function createTestClients(count) {
  return Array.from({ length: count }, () => createTestClient());
}

function sendMessage({ api, params }, clients, body) {
  const recipients = clients.map(({ id, firstName, email, phone, optedOut }) => ({
    clientId: id,
    firstName,
    optedOut,
    to: body.channel === 'email' ? email : phone,
  }));
  return api.request(sendMessageRoute, { params, body: { recipients, body: 'Hi {first_name}!', ...body } });
}

export function sendEmail(owner, clients, overrides = {}) {
  return sendMessage(owner, clients, { channel: 'email', subject: 'News', ...overrides });
}

export function sendText(owner, clients, overrides = {}) {
  return sendMessage(owner, clients, { channel: 'text', ...overrides });
}

export function resendMessage({ api, ownerId }, messageId, clients) {
  const body = { clientIds: clients.map(({ id }) => id) };
  return api.request(resendMessageRoute, { params: { ownerId, messageId }, body });
}

export function fetchMessage({ api, ownerId }, messageId) {
  return api.request(getMessageRoute, { params: { ownerId, messageId } });
}

export function fetchEntitlements({ api, params }) {
  return api.request(getEntitlementsRoute, { params });
}

export function listStatuses(results) {
  return results.map(({ status }) => status);
}

export function listMailsTo(backend, { email }) {
  return backend.smtp.mails.filter(({ to }) => to === email);
}

export function listTextsTo(backend, { phone }) {
  return backend.twilio.texts.filter(({ to }) => to === phone);
}

export function getUnsubscribeUrl(mail) {
  return /<(.+)>/.exec(mail.headers['list-unsubscribe'])[1];
}
