import { createObservable } from '@regulars/app/state/observable.ts';
import { storeAcceptedMessage } from '@regulars/book/messages/message-storage.ts';
import { invitations } from '@regulars/book/invitations/tables.ts';
import { saveBookingLink } from '@regulars/book/website/booking-link.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  addDueClients,
  ANA,
  createLocalOwner,
  createSentMessage,
  linkBook,
  queueTestMessage,
} from '../../support/messages.ts';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

/** Renders the app online and signed in on the SQLite stand-ins, with two due clients. */
async function renderSignedInApp(seedBook = async () => {}) {
  const owner = await createLocalOwner();
  const { api, billing, messageSender, session } = owner;
  const app = await renderApp({
    api,
    billing,
    messageSender,
    session,
    network: createObservable('wifi'),
    async seedBook(book) {
      await addDueClients(book);
      await linkBook(book, owner);
      await seedBook({ book, ownerId: owner.ownerId });
    },
  });
  return { ...app, owner };
}

async function openInvitationForAna() {
  await pressControl(/due to come back/);
  await fireEvent.press((await screen.findAllByRole('button', { name: 'Invite back' }))[0]);
  await screen.findByText('Preview for Ana');
}

test('Invite back by text from the owner’s phone needs no account and counts as an invitation', async () => {
  const { services } = await renderApp({ seedBook: addDueClients });
  services.launcher.composeText.mockResolvedValue(true);
  await openInvitationForAna();
  await pressControl('Text', 'radio');
  await pressControl('From my phone');
  if (Platform.OS === 'android') await pressControl('Yes, I sent it');

  expect(await screen.findByText('Invited today')).toBeOnTheScreen();
  expect(services.launcher.composeText).toHaveBeenCalledWith(ANA.phone, expect.stringMatching(/^Hi Ana, /));
});

test('an email that the owner did not send from their phone is no invitation', async () => {
  const { book } = await renderApp({ seedBook: addDueClients });
  await openInvitationForAna();
  await pressControl('From my phone');
  await pressControl('Not yet');
  expect(await book.db.select().from(invitations)).toEqual([]);
});

test('a double tap on Send sends once', async () => {
  const { owner } = await renderSignedInApp();
  await openInvitationForAna();
  const sendButton = screen.getByRole('button', { name: 'Send' });
  await fireEvent.press(sendButton);
  await fireEvent.press(sendButton);
  await screen.findByText('Invited today');
  expect(owner.deliveries).toHaveLength(1);
});

test('a mistyped merge field blocks the send', async () => {
  const { owner } = await renderSignedInApp();
  await openInvitationForAna();
  await typeText('Message', 'Hi {frist_name}');
  await pressControl('Send');
  await screen.findByText('Not sent yet. Check the marked fields.');
  expect(screen.getByText(/^\{frist_name\} can’t be filled in/)).toBeOnTheScreen();
  expect(owner.deliveries).toEqual([]);
});

test('the composer points out a late hour', async () => {
  await renderSignedInApp(({ book }) => book.clock.setTime('2027-01-08T02:30:00.000Z'));
  await openInvitationForAna();
  expect(screen.getByText(/^It’s 9:30\sPM/)).toBeOnTheScreen();
});

test('the invitation has the booking link of a published site', async () => {
  const url = 'https://regulars.example/s/juniper';
  await renderSignedInApp(({ book, ownerId }) => saveBookingLink(book, ownerId, { isOnline: true, url }));
  await openInvitationForAna();
  expect(screen.getByText(url, { exact: false })).toBeOnTheScreen();
});

test('a new template can be chosen in the composer', async () => {
  await renderApp();
  await pressControl('Messages', 'tab');
  await pressControl('Templates');
  await pressControl('New template');
  await typeText('Name', 'Holiday hours');
  await typeText('Message', 'Back on Monday, ');
  await pressControl('First name');
  await pressControl('Save');
  await screen.findByText('Your own');
  await pressControl('Back');

  await pressControl('New message');
  await pressControl('Template: None');
  await pressControl(/^Holiday hours/);
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('Back on Monday, {first_name}'));
});

test('a queued message can be declined and then discarded', async () => {
  const { owner } = await renderSignedInApp(queueTestMessage);
  await pressControl('Not now');
  await pressControl('Messages', 'tab');
  await pressControl(/Ana Ruiz and 1 other/);
  await pressControl('Discard');
  await pressControl('Discard message');
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(owner.deliveries).toEqual([]);
});

test('a client’s page shows their own status in a group message', async () => {
  const message = createSentMessage({ ana: 'failed', ben: 'delivered' }, { status: 'partial' });
  await renderSignedInApp(({ book, ownerId }) => book.write((tx) => storeAcceptedMessage(tx, ownerId, message)));
  await pressControl('Clients', 'tab');
  await pressControl(/Ben Cho/);
  await screen.findByRole('tab', { name: 'Notes' });
  await fireEvent.press(screen.getAllByRole('tab', { name: 'Messages' })[0]);
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});
