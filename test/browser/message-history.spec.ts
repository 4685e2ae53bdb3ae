import { buyProduct, signUp } from './support/account-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { composeMessage, listClientMails, sendDraft } from './support/message-steps.ts';

/** Returns the owner's email address. */
async function composeEmailToAna(phone) {
  await addClient(phone, 'Ana Ruiz', { Email: 'ana@example.com' });
  const ownerEmail = await signUp(phone);
  await composeMessage(phone, { channel: 'Email', to: ['Ana Ruiz'] });
  return ownerEmail;
}

async function composeTextToAna(phone, phoneNumber) {
  await addClient(phone, 'Ana Ruiz', { Phone: phoneNumber });
  await signUp(phone);
  await buyProduct(phone, '100 texts');
  await phone.tap('Back');
  await composeMessage(phone, { channel: 'Text', to: ['Ana Ruiz'] });
}

test('acceptance 9: an email written offline is queued, and goes out after confirmation', async ({
  phone,
  backend,
}) => {
  const ownerEmail = await composeEmailToAna(phone);
  await phone.setNetwork('offline');
  await phone.tap('Send');
  await expect(phone.getByText(/^Queued$/)).toBeVisible();

  await phone.restart();
  await phone.setNetwork('wifi');
  await expect(phone.getByRole('dialog', 'Send 1 queued message?')).toBeVisible();
  expect(listClientMails(backend, ownerEmail)).toEqual([]);
  await phone.tap('Send now');

  await phone.openTab('Messages');
  await expect(phone.getByText('1 sent')).toBeVisible();
  expect(listClientMails(backend, ownerEmail)).toMatchObject([{ to: 'ana@example.com' }]);
});

test('a send without an answer fails after 20 s, and Retry does not send it twice', async ({
  phone,
  page,
  backend,
}) => {
  const ownerEmail = await composeEmailToAna(phone);
  // Requests reach the server, and their responses never reach the phone.
  await page.route(/\/messages/, (route) => route.fetch());
  await phone.tap('Send');
  await expect.poll(() => listClientMails(backend, ownerEmail)).toHaveLength(1);
  await page.clock.fastForward(20_000);
  await expect(phone.getByRole('button', 'Ana Ruiz Failed')).toBeVisible();

  await page.route(/\/messages$/, (route) => route.continue());
  await phone.tap('Retry');
  await expect(phone.getByRole('button', 'Ana Ruiz Sent')).toBeVisible();
  expect(listClientMails(backend, ownerEmail)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a text that the carrier refused shows its reason, and Retry sends it', async ({ phone, backend }) => {
  const phoneNumber = '+12025550171';
  await composeTextToAna(phone, phoneNumber);
  backend.twilio.faults.set(phoneNumber, { type: 'refusal', status: 400, code: 21614 });
  await phone.tap('Send');
  await expect(phone.getByRole('button', /^Ana Ruiz .+ Failed$/)).toBeVisible();

  await phone.tap('Retry');
  await expect(phone.getByRole('button', /^Ana Ruiz (Sent|Delivered)$/)).toBeVisible();
  expect(backend.twilio.texts.filter(({ to }) => to === phoneNumber)).toHaveLength(1);
});

test('STOP shows in Messages, on the client’s page and in the composer', async ({ phone, backend }) => {
  const phoneNumber = '+12025550172';
  await composeTextToAna(phone, phoneNumber);
  await sendDraft(phone);
  await backend.twilio.replyAsClient({ from: phoneNumber, body: 'STOP' });

  await phone.tap(/^Ana Ruiz replied/);
  await expect(phone.getByText('Replied STOP. Texts resume if they text START.')).toBeVisible();
  await phone.tap('Text');
  await expect(phone.getByText('Ana Ruiz will be skipped: replied STOP.')).toBeVisible();
  await expect(phone.getByRole('button', 'Send')).toBeDisabled();
});
