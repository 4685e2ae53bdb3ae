import {
  buyProduct,
  createOwnerEmail,
  enterConfirmationCode,
  signUp,
  submitCredentials,
} from './support/account-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { composeMessage, listClientMails, openReturnReminders, sendDraft } from './support/message-steps.ts';

const PHONES = { 'Ana Ruiz': '+12025550161', 'Ben Cho': '+12025550162', 'Cy Young': '+12025550163' };
const CLIENT_NAMES = Object.keys(PHONES);

async function addThreeClients(phone) {
  for (const [name, number] of Object.entries(PHONES)) await addClient(phone, name, { Phone: number });
}

test('acceptance 5: a text without a balance is blocked and Plans & Packs opens', async ({ phone, backend }) => {
  await addThreeClients(phone);
  await signUp(phone);
  await composeMessage(phone, { channel: 'Text', to: CLIENT_NAMES, body: 'Closed on Monday' });
  await expect(phone.getByText('Uses 3 texts · 0 left')).toBeVisible();
  await phone.tap('Send');

  await expect(phone.getByRole('heading', 'Plans & Packs')).toBeVisible();
  expect(backend.twilio.texts.filter(({ body }) => body.includes('Closed on Monday'))).toEqual([]);
  await phone.tap('Back');
  await expect(phone.getByRole('textbox', 'Message')).toHaveValue('Closed on Monday');
});

test('acceptance 6: three texts from a pack of 100 leave 97 and show as 3 sent', async ({ phone, backend }) => {
  await addThreeClients(phone);
  await signUp(phone);
  await buyProduct(phone, '100 texts');
  await phone.tap('Back');
  await composeMessage(phone, { channel: 'Text', to: CLIENT_NAMES, body: 'New hours, {first_name}' });
  await sendDraft(phone);

  await expect(phone.getByText('3 sent')).toBeVisible();
  const texts = backend.twilio.texts.filter(({ body }) => body.startsWith('New hours'));
  expect(texts.map(({ to }) => to).sort()).toEqual(Object.values(PHONES));
  await phone.openTab('Home');
  await expect(phone.getByText(/97 texts/)).toBeVisible();
});

test('acceptance 7: without review links, sending is disabled and a hint points to Business profile', async ({
  phone,
}) => {
  await addClient(phone, 'Ana Ruiz', { Email: 'ana@example.com' });
  await phone.tap('Review request');
  await expect(phone.getByRole('button', 'Send')).toBeDisabled();

  await phone.tap('Open Business profile');
  await phone.fill('Google review link', 'g.page/r/juniper/review');
  await phone.tap('Save');
  await expect(phone.getByRole('button', 'Send')).toBeEnabled();
  await expect(phone.getByRole('group', 'Preview')).toContainText('Review us on Google');
});

test('Invite the first 30 keeps its draft through sign-up and the address code', async ({ phone, backend }) => {
  const email = createOwnerEmail();
  await phone.loadSampleBook();
  await openReturnReminders(phone);
  await phone.tap(/^Invite all \d/);
  await phone.tap('Invite the first 30');
  await phone.fill('Subject', 'We miss you');
  await phone.tap('Send');
  await submitCredentials(phone, 'Create account', email);
  await phone.tap('Send');
  await enterConfirmationCode(phone, backend, email);

  await expect(phone.getByText(/^Leaves out 30 invited in the last 14 days$|^30 sent$/)).toBeVisible();
  expect(listClientMails(backend, email).map(({ subject }) => subject)).toEqual(Array(30).fill('We miss you'));
});

test('a message to a tag goes to its clients, and skips one without an address', async ({ phone, backend }) => {
  await addClient(phone, 'Ana Ruiz', { Email: 'ana@example.com', Tags: 'VIP' });
  await addClient(phone, 'Ben Cho', { Tags: 'VIP' });
  await addClient(phone, 'Cy Young', { Email: 'cy@example.com' });
  const email = await signUp(phone);
  await composeMessage(phone, { channel: 'Email', to: [] });
  await phone.tap(/^To: /);
  await phone.tap('VIP', 'radio');
  await phone.tap('Select all 2');
  await phone.tap('Done');
  await expect(phone.getByText('Ben Cho will be skipped: no email address.')).toBeVisible();
  await sendDraft(phone);

  expect(listClientMails(backend, email).map(({ to }) => to)).toEqual(['ana@example.com']);
  await phone.tap(/^Ana Ruiz and 1 other/);
  await expect(phone.getByRole('button', 'Ben Cho No email address Skipped')).toBeVisible();
});
