import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { queueMessage } from '@regulars/book/messages/outbox.ts';
import { signUpRoute } from '@regulars/core/accounts/account-routes.ts';
import { openTestBook } from './book.ts';
import { TEST_NOW } from './clock.ts';
import { createTestLocalBackend } from './local-backend.ts';

export const ANA = { id: 'ana', firstName: 'Ana', lastName: 'Ruiz', email: 'ana@example.com', phone: '+12025550143' };
export const BEN = { id: 'ben', firstName: 'Ben', lastName: 'Cho', email: 'ben@example.com', phone: '+12025550144' };

/** Signs up on the SQLite stand-ins. `deliveries` collects what the local sender sends. */
export async function createLocalOwner(overrides = {}) {
  const deliveries = [];
  const backend = createTestLocalBackend({
    deliverMessages: async (batch) => void deliveries.push(...batch),
    ...overrides,
  });
  const email = 'owner@example.com';
  const { token, ownerId } = await backend.api.request(signUpRoute, { body: { email, password: 'a long password' } });
  await backend.session.save({ token, ownerId, email });
  return { ...backend, ownerId, email, deliveries };
}

/** Adds Ana and Ben, who are both due. Ana is the more recently due. */
export function addDueClients(book) {
  return book.write(async (tx) => {
    await addClient(tx, { ...ANA, recordedLastVisitOn: '2026-11-20' });
    await addClient(tx, { ...BEN, recordedLastVisitOn: '2026-11-01' });
  });
}

export function linkBook(book, { ownerId, email }) {
  return book.write((tx) => accountLinkState.write(tx, { ownerId, email }));
}

/** Returns a `SenderContext` for `owner` on a new book that holds Ana and Ben. */
export async function createSenderContext(owner) {
  const book = await openTestBook();
  await addDueClients(book);
  await linkBook(book, owner);
  return { book, sender: owner.messageSender, ownerId: owner.ownerId, locale: 'en-US' };
}

/** Queues an email to Ana and Ben, unless `overrides` says otherwise. */
export function queueTestMessage({ book, ownerId }, overrides = {}) {
  const draft = { channel: 'email', kind: 'general', subject: 'News', body: 'Hi {first_name}!' };
  return book.write((tx) => queueMessage(tx, ownerId, { ...draft, clientIds: [ANA.id, BEN.id], ...overrides }));
}

/** Returns a message as the server reports it. `statuses` maps client ids to recipient statuses. */
export function createSentMessage(statuses, overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    channel: 'email',
    kind: 'general',
    subject: 'News',
    body: 'Hi {first_name}!',
    status: 'sent',
    createdAt: TEST_NOW,
    perRecipient: Object.entries(statuses).map(([clientId, status]) => ({ clientId, status, error: null })),
    ...overrides,
  };
}
