import { createObservable } from '@regulars/app/state/observable.ts';
import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { photoCollection } from '@regulars/book/photos/tables.ts';
import { addService } from '@regulars/book/services/service-menu.ts';
import { getWebsiteDraft } from '@regulars/book/website/website-draft.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { declineBookingRequestRoute, listBookingRequestsRoute } from '@regulars/core/booking/booking-request-routes.ts';
import { getPublicationRoute } from '@regulars/core/website/website-routes.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemorySessionStore } from '../../support/session.ts';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

const ACCOUNT = { ownerId: 'owner', email: 'owner@example.com' };
const SITE_URL = 'https://regulars.example/s/ana-cuts';
const REQUEST = {
  id: 'request',
  firstName: 'Leo',
  lastName: 'Ruiz',
  phone: '+12025550143',
  email: null,
  note: 'Any Saturday',
  service: null,
  startAt: null,
  acceptance: null,
};
const RESPONSES = new Map([
  [getPublicationRoute, { publication: { slug: 'ana-cuts', url: SITE_URL, isOnline: true } }],
  [listBookingRequestsRoute, { requests: [REQUEST] }],
  [declineBookingRequestRoute, {}],
]);

function seedBook(book) {
  return book.write(async (tx) => {
    await accountLinkState.write(tx, ACCOUNT);
    await addService(tx, { id: 'cut', name: 'Cut', durationMin: 60 });
    const clientId = await addClient(tx, { firstName: 'Ana', lastName: 'Ruiz', phone: REQUEST.phone });
    await tx.insert(photoCollection, { id: 'photo', clientId });
  });
}

async function getResponse(route) {
  if (!RESPONSES.has(route)) throw new ApiError('not_configured', `No response for ${route.path}`);
  return RESPONSES.get(route);
}

async function renderSignedInApp() {
  const session = createMemorySessionStore();
  await session.save({ ...ACCOUNT, token: 'token' });
  return renderApp({ seedBook, session, api: { request: getResponse }, network: createObservable('wifi') });
}

async function renderEditor() {
  const app = await renderSignedInApp();
  await pressControl('More', 'tab');
  await pressControl(/Website/);
  return app;
}

function waitForDraft(book, expectedFields) {
  return waitFor(async () => expect(await getWebsiteDraft(book)).toMatchObject(expectedFields));
}

test.each([
  [/Headline and about/, 'Headline', 'Curls welcome', { headline: 'Curls welcome' }],
  [/Web address/, 'Name in your link', 'Ana-Cuts', { slug: 'ana-cuts' }],
  [/Contact buttons/, 'Instagram', 'https://instagram.com/ana.cuts?igsh=1', { instagramHandle: 'ana.cuts' }],
])('the form %s saves to the draft', async (rowName, label, text, expectedFields) => {
  const { book } = await renderEditor();
  await pressControl(rowName);
  await typeText(label, text);
  await pressControl('Save');
  await waitForDraft(book, expectedFields);
});

test('a service can be hidden', async () => {
  const { book } = await renderEditor();
  await pressControl(/Services and prices/);
  await fireEvent(await screen.findByLabelText('Cut'), 'valueChange', false);
  await waitForDraft(book, { hiddenServiceIds: ['cut'] });
});

test('a photo is added only after the owner confirms consent', async () => {
  const { book } = await renderEditor();
  await pressControl(/Photos/);
  await pressControl('Photo of Ana Ruiz', 'checkbox');
  await pressControl('Save');
  await waitForDraft(book, { photoIds: [] });
  await pressControl('Yes, they agreed');
  await waitForDraft(book, { photoIds: ['photo'] });
});

test('Share passes the address to the share sheet', async () => {
  const { services } = await renderEditor();
  await pressControl('Share');
  expect(services.sharer.share).toHaveBeenCalledWith({ text: SITE_URL });
});

test('the address is shown as a QR code', async () => {
  await renderEditor();
  await pressControl('QR code');
  expect(await screen.findByLabelText('QR code of your web address')).toBeOnTheScreen();
});

test('a relative on a client’s phone is a new client by default', async () => {
  await renderSignedInApp();
  await pressControl(/1 booking request/);
  expect(await screen.findByRole('button', { name: 'Book for: A new client' })).toBeOnTheScreen();
});

test('accepting a request without a time asks for one', async () => {
  await renderSignedInApp();
  await pressControl(/1 booking request/);
  await screen.findByRole('button', { name: 'Accept', disabled: false });
  await pressControl('Accept');
  expect(await screen.findByRole('button', { name: /Time: / })).toBeOnTheScreen();
});

test('Decline offers a text with the booking link', async () => {
  const { services } = await renderSignedInApp();
  await pressControl(/1 booking request/);
  await pressControl('Decline');
  await screen.findByDisplayValue(/ana-cuts/);
  await pressControl('Decline and text');
  await waitFor(() =>
    expect(services.launcher.composeText).toHaveBeenCalledWith(REQUEST.phone, expect.stringContaining(SITE_URL)),
  );
});
