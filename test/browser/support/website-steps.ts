import { buyProduct, confirmEmail, signUp } from './account-steps.ts';

export async function openWebsiteEditor(phone) {
  await phone.openTab('More');
  await phone.tap(/^Website/);
}

/** Signs up, buys the Website plan, names the business and ends in the editor. */
export async function setUpWebsite(phone, backend) {
  await confirmEmail(phone, backend, await signUp(phone));
  await buyProduct(phone, 'Website');
  await openWebsiteEditor(phone);
  await phone.tap(/^Name, logo and hours/);
  await phone.fill('Business name', 'Ana Cuts');
  await phone.tap('Save');
}

/** Adds "Haircut" to the menu. Starts and ends in the editor. */
export async function addWebsiteService(phone) {
  await phone.tap(/^Services and prices/);
  await phone.tap('Edit service menu');
  await phone.tap('Add service');
  await phone.fill('Name', 'Haircut');
  await phone.fill('Duration in minutes', '60');
  await phone.tap('Save');
  await phone.getByRole('button', /^Haircut/).waitFor();
  await phone.tap('Back');
  await phone.getByRole('switch', 'Haircut').waitFor();
  await phone.tap('Back');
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

/** Sends a request from the home page of a website, for the first service and free day. `fields` maps labels to text. */
export async function requestBooking(page, { time, fields }) {
  await page.getByRole('link', { name: 'Request a booking' }).click();
  await page.getByRole('heading', { name: 'Choose a service' }).waitFor();
  await page.getByRole('listitem').first().click();
  await page.getByRole('link', { name: time, exact: true }).click();
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label).fill(text);
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('heading', { name: 'Request sent' }).waitFor();
}
