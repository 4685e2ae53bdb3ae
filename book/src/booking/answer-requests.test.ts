import { createRequestedVisit, deriveAppointmentId, deriveClientId } from '@regulars/core/booking/booking-request.ts';
import { declineBookingRequestRoute } from '@regulars/core/booking/booking-request-routes.ts';
import { listMessagesRoute } from '@regulars/core/messages/message-routes.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { startTestBackend } from '../../../test/support/backend.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { createWebsiteOwner, CUT, FRIDAY_START, postBookingForm, publishSite } from '../../../test/support/website.ts';
import { accountLinkState } from '../account/account-link.ts';
import { deleteAppointment, updateAppointment } from '../appointments/appointment-commands.ts';
import { appointments } from '../appointments/tables.ts';
import { addClient } from '../clients/client-commands.ts';
import { clients } from '../clients/tables.ts';
import { syncRecords } from '../sync/sync-records.ts';
import { acceptBookingRequest, refreshBookingRequests } from './answer-requests.ts';
import { listClientCandidates } from './client-candidates.ts';

const LATER_START = '2027-01-08T21:00:00.000Z';

let backend;
let owner;
let siteUrl;
let request;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  owner = await createWebsiteOwner(backend, await openTestBook());
  siteUrl = await publishSite(owner);
  await postBookingForm(siteUrl, { email: 'mia@example.com', note: 'Just a trim' });
  [request] = await refreshBookingRequests(owner);
});
afterAll(() => backend.close());

function acceptRequest(source, { startAt = FRIDAY_START, client } = {}) {
  return acceptBookingRequest(source, { request, visit: createRequestedVisit(CUT, startAt), client, locale: 'en-US' });
}

async function acceptForExistingClient(fields) {
  await owner.book.write((tx) => addClient(tx, { firstName: 'Mia', lastName: 'Chen', ...fields }));
  const [client] = await listClientCandidates(owner.book, request);
  return acceptRequest(owner, { client });
}

function declineRequest() {
  return owner.api.request(declineBookingRequestRoute, { params: { ...owner.params, requestId: request.id } });
}

async function openSecondPhone() {
  const book = await openTestBook();
  await book.write((tx) => accountLinkState.write(tx, { ownerId: owner.ownerId, email: owner.email }));
  return { ...owner, book };
}

function listRows({ book }, table) {
  return book.db.select().from(table);
}

async function listMessageKinds() {
  const { messages } = await owner.api.request(listMessagesRoute, { params: owner.params, query: {} });
  return messages.map(({ kind }) => kind);
}

test('accepting adds the client and books the visit', async () => {
  await acceptRequest(owner);
  const clientId = deriveClientId(request.id);
  expect(await listRows(owner, clients)).toMatchObject([{ id: clientId, firstName: 'Mia', phone: '+12025550143' }]);
  expect(await listRows(owner, appointments)).toMatchObject([
    { clientId, startAt: FRIDAY_START, service: 'Cut', price: 5000, source: 'website', note: 'Just a trim' },
  ]);
});

test('a matched client gains a missing address and keeps an existing one', async () => {
  await acceptForExistingClient({ email: 'work@example.com' });
  expect(await listRows(owner, clients)).toMatchObject([{ phone: '+12025550143', email: 'work@example.com' }]);
});

test('a client who opted out gets no confirmation', async () => {
  const { confirmationNotice } = await acceptForExistingClient({ optOutEmail: true, optOutText: true });
  expect(confirmationNotice).toContain('let them know yourself');
  expect(await listMessageKinds()).toEqual([]);
});

test('an accepted time is no longer free, even before the phone syncs', async () => {
  await acceptRequest(owner);
  expect((await postBookingForm(siteUrl, { firstName: 'Leo' })).status).toBe(409);
});

test('two phones that accept make one visit and one confirmation', async () => {
  const secondPhone = await openSecondPhone();
  await Promise.all([acceptRequest(owner), acceptRequest(secondPhone, { startAt: LATER_START })]);
  const visits = await listRows(owner, appointments);
  expect(visits).toHaveLength(1);
  expect(await listRows(secondPhone, appointments)).toEqual(visits);
  expect(await listMessageKinds()).toEqual(['confirmation']);
});

test('a visit is booked on the next refresh if the app died after the claim', async () => {
  const failingBook = { ...owner.book, write: () => Promise.reject(new Error('Process killed')) };
  await expect(acceptRequest({ ...owner, book: failingBook })).rejects.toThrow('Process killed');
  expect(await refreshBookingRequests(owner)).toEqual([]);
  expect(await listRows(owner, appointments)).toMatchObject([{ startAt: FRIDAY_START }]);
});

test('a phone that books late does not undo a move made on the first phone', async () => {
  await acceptRequest(owner);
  await owner.book.write((tx) => updateAppointment(tx, deriveAppointmentId(request.id), { startAt: LATER_START }));
  const secondPhone = await openSecondPhone();
  secondPhone.book.clock.advanceBy(MINUTE_MS);
  await refreshBookingRequests(secondPhone);
  await syncRecords(owner);
  await syncRecords(secondPhone);
  expect(await listRows(secondPhone, appointments)).toMatchObject([{ startAt: LATER_START }]);
});

test('a refresh does not restore a deleted visit', async () => {
  await acceptRequest(owner);
  await owner.book.write((tx) => deleteAppointment(tx, deriveAppointmentId(request.id)));
  await refreshBookingRequests(owner);
  expect(await listRows(owner, appointments)).toMatchObject([{ deleted: true }]);
});

test('a declined request cannot be accepted', async () => {
  await declineRequest();
  await expect(acceptRequest(owner)).rejects.toMatchObject({ code: 'not_found' });
  expect(await listRows(owner, appointments)).toEqual([]);
});

test('an accepted request cannot be declined', async () => {
  await acceptRequest(owner);
  await expect(declineRequest()).rejects.toMatchObject({ code: 'conflict' });
});

test('another owner cannot accept the request', async () => {
  const otherOwner = await createWebsiteOwner(backend, await openTestBook());
  await expect(acceptRequest(otherOwner)).rejects.toMatchObject({ code: 'not_found' });
});
