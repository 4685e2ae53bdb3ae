import { buyProduct, confirmEmail, signUp } from './account-steps.ts';

/** Signs up, confirms the address and buys the Website plan. Returns the owner's email address. */
export async function subscribeToWebsite(phone, backend) {
  const email = await signUp(phone);
  await confirmEmail(phone, backend, email);
  await buyProduct(phone, 'Website');
  return email;
}

export async function openWebsiteEditor(phone) {
  await phone.openTab('More');
  await phone.tap(/^Website/);
}

/** Starts and ends in the editor. */
export async function setSlug(phone, slug) {
  await phone.tap(/^Web address/);
  await phone.fill('Name in your link', slug);
  await phone.tap('Save');
}

/** Starts and ends in the editor. */
export async function publishWebsite(phone, slug) {
  await setSlug(phone, slug);
  await phone.tap('Publish');
  await phone.getByRole('button', 'Unpublish').waitFor();
}

/** Sends a request from the home page of a website, for `time` on the first free day. `fields` maps labels to text. */
export async function requestBooking(page, { service, time, fields }) {
  await page.getByRole('link', { name: 'Request a booking' }).click();
  await page.getByRole('link', { name: service }).click();
  await page.getByRole('link', { name: time, exact: true }).click();
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label).fill(text);
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('heading', { name: 'Request sent' }).waitFor();
}
