import { TEST_PASSWORD } from '../support/backend.ts';
import { buyProduct, signIn, signUp } from './support/account-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { composeMessage, sendDraft } from './support/message-steps.ts';
import { addGalleryPhotos, readSharedPhoto } from './support/photo-steps.ts';

async function deleteAccount(phone) {
  await phone.openTab('More');
  await phone.tap('Delete account');
  await phone.fill('Password', TEST_PASSWORD);
  await phone.tap('Delete my account');
  await phone.getByText(/^Your account is deleted/).waitFor();
}

async function openClient(phone) {
  await phone.openTab('Clients');
  await phone.tap(/Ana Ruiz/);
}

async function readFirstPhoto(phone) {
  await openClient(phone);
  await phone.tap('Gallery', 'tab');
  await phone.tap('Photo 1');
  return readSharedPhoto(phone);
}

test('deletion first downloads a photo that is only in the cloud', async ({ phone, secondPhone }) => {
  await addClient(phone, 'Ana Ruiz');
  await addGalleryPhotos(phone);
  const email = await signUp(phone);
  const upload = phone.page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('original'),
  );
  await buyProduct(phone, 'Cloud + Email');
  await upload;

  // Originals are not downloaded automatically on mobile data.
  await secondPhone.setNetwork('mobile');
  await signIn(secondPhone, email);
  await deleteAccount(secondPhone);

  expect(await readFirstPhoto(secondPhone)).toEqual(await readFirstPhoto(phone));
});

test('a phone that finds its account deleted uploads the whole book to its next account', async ({
  phone,
  secondPhone,
}) => {
  await addClient(phone, 'Ana Ruiz');
  const oldEmail = await signUp(phone);
  await buyProduct(phone, 'Cloud + Email');
  await signIn(secondPhone, oldEmail);
  await openClient(secondPhone);
  await deleteAccount(phone);

  await secondPhone.restart();
  const newEmail = await signUp(secondPhone);
  await buyProduct(secondPhone, 'Cloud + Email');

  await phone.reinstall();
  await signIn(phone, newEmail);
  await phone.openTab('Clients');
  await expect(phone.getByText('Ana Ruiz')).toBeVisible();
});

test('a STOP that only the server knows about outlives the account', async ({ phone, backend }) => {
  const clientPhone = '+12025550197';
  await addClient(phone, 'Ana Ruiz', { Phone: clientPhone });
  await signUp(phone);
  await buyProduct(phone, '100 texts');
  await composeMessage(phone, { channel: 'Text', to: ['Ana Ruiz'] });
  await sendDraft(phone);
  await backend.twilio.replyAsClient({ from: clientPhone, body: 'STOP' });
  await deleteAccount(phone);

  await openClient(phone);
  await phone.tap('Edit');
  await expect(phone.getByRole('switch', 'Opted out of texts')).toBeChecked();
});
