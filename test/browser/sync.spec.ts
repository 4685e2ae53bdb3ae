import { buyProduct, signIn, signUp } from './support/account-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { addGalleryPhotos, readSharedPhoto } from './support/photo-steps.ts';
import { openCloudSync, syncNow, waitUntilSynced } from './support/sync-steps.ts';

async function signUpWithTier(phone) {
  const email = await signUp(phone);
  await buyProduct(phone, 'Cloud + Email');
  return email;
}

async function openClient(phone, name) {
  await phone.openTab('Clients');
  await phone.tap(new RegExp(name));
}

async function editClient(phone, name, label, text) {
  await openClient(phone, name);
  await phone.tap('Edit');
  await phone.fill(label, text);
  await phone.tap('Save');
  await phone.getByRole('button', 'Edit').waitFor();
}

async function readFirstPhoto(phone, clientName) {
  await openClient(phone, clientName);
  await phone.tap('Gallery', 'tab');
  await phone.tap('Photo 1');
  return readSharedPhoto(phone);
}

test('acceptance 10: a client added on one phone appears on a second phone after sync', async ({
  phone,
  secondPhone,
}) => {
  const email = await signUpWithTier(phone);
  await addClient(phone, 'Ana Ruiz');
  await waitUntilSynced(phone);

  await signIn(secondPhone, email);
  await secondPhone.openTab('Clients');
  await expect(secondPhone.getByRole('button', /Ana Ruiz/)).toBeVisible();
});

test('two phones exchange a photo, an edit on each side and a deletion', async ({ phone, secondPhone }) => {
  const email = await signUpWithTier(phone);
  await addClient(phone, 'Ben Cole');
  await addClient(phone, 'Ana Ruiz');
  await addGalleryPhotos(phone);
  await waitUntilSynced(phone);
  await signIn(secondPhone, email);
  await waitUntilSynced(secondPhone);

  await secondPhone.setNetwork('offline');
  await editClient(phone, 'Ana Ruiz', 'First name', 'Anabel');
  await editClient(secondPhone, 'Ana Ruiz', 'Last name', 'Lopez');
  await openClient(secondPhone, 'Ben Cole');
  await secondPhone.tap('More actions');
  await secondPhone.tap(/^Delete/);
  await secondPhone.tap('Delete client');
  await waitUntilSynced(phone);
  await secondPhone.setNetwork('wifi');
  await waitUntilSynced(secondPhone);
  await syncNow(phone);

  await phone.openTab('Clients');
  await expect(phone.getByRole('button', /Anabel Lopez/)).toBeVisible();
  await expect(phone.getByRole('button', /Ben Cole/)).toBeHidden();
  expect(await readFirstPhoto(secondPhone, 'Anabel Lopez')).toEqual(await readFirstPhoto(phone, 'Anabel Lopez'));
});

test('a photo waits for Wi-Fi until the owner allows mobile data', async ({ phone }) => {
  await signUpWithTier(phone);
  await phone.setNetwork('mobile');
  await addClient(phone, 'Ana Ruiz');
  await addGalleryPhotos(phone);
  await phone.openTab('More');
  await phone.tap(/^Cloud sync Photos are waiting for Wi-Fi Synced: Today.* 1 photo waiting/);

  await phone.tap('Photos over mobile data', 'switch');
  await expect(phone.getByRole('heading', 'Up to date')).toBeVisible();
});

test('after a lapse, sync is paused and Restore from cloud downloads the book', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const email = await signUpWithTier(phone);
  await addClient(phone, 'Ana Ruiz');
  await waitUntilSynced(phone);
  const { transactionId } = backend.revenueCat.listPurchases().at(-1);
  await backend.revenueCat.runCommand({ type: 'endSubscription', transactionId });

  await signIn(secondPhone, email);
  await openCloudSync(secondPhone);
  await expect(secondPhone.getByRole('heading', 'Sync paused – check your plan')).toBeVisible();
  await secondPhone.tap(/^Restore from cloud/);
  await secondPhone.tap('Restore');
  await secondPhone.openTab('Clients');
  await expect(secondPhone.getByRole('button', /Ana Ruiz/)).toBeVisible();
});
