import { randomUUID } from 'node:crypto';
import { waitForCode } from '../../support/account-codes.ts';
import { TEST_PASSWORD } from '../../support/backend.ts';

export function createOwnerEmail() {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

/** Fills the SignIn screen, which must be open, and taps `buttonName`. */
export async function submitCredentials(phone, buttonName, email, password = TEST_PASSWORD) {
  await phone.fill('Email', email);
  await phone.fill('Password', password);
  await phone.tap(buttonName);
}

/** Creates an account from More and ends there. Returns its email address. */
export async function signUp(phone, email = createOwnerEmail()) {
  await phone.openTab('More');
  await phone.tap(/^Sign up/);
  await submitCredentials(phone, 'Create account', email);
  await phone.getByRole('button', 'Sign out').waitFor();
  return email;
}

/** Submits the sign-in form from More, without waiting for the result. */
export async function startSignIn(phone, email, password = TEST_PASSWORD) {
  await phone.openTab('More');
  await phone.tap(/^Sign in/);
  await submitCredentials(phone, 'Sign in', email, password);
}

/** Signs in and ends on More. The book must be empty, or already linked to this account. */
export async function signIn(phone, email, password = TEST_PASSWORD) {
  await startSignIn(phone, email, password);
  await phone.getByRole('button', 'Sign out').waitFor();
}

/** Signs out, keeps the book and ends on More. */
export async function signOut(phone) {
  await phone.openTab('More');
  await phone.tap('Sign out');
  await phone.tap(/^Sign out and keep the book/);
  await phone.getByRole('button', /^Sign in/).waitFor();
}

/** Enters the mailed code in the confirmation sheet, which must be open. */
export async function enterConfirmationCode(phone, backend, email) {
  await phone.fill('Code', await waitForCode(backend, email, 'Confirm'));
  await phone.tap('Confirm');
  await phone.getByRole('dialog', 'Confirm your email').waitFor({ state: 'hidden' });
}

export async function confirmEmail(phone, backend, email) {
  await phone.openTab('More');
  await phone.tap(/^Confirm your email/);
  await enterConfirmationCode(phone, backend, email);
}

export async function openPlans(phone) {
  await phone.openTab('More');
  await phone.tap(/^Plans & Packs/);
}

/** Opens the store's sheet from Plans & Packs. `productName` is as shown, such as "100 texts" or "Cloud + Email". */
export async function selectProduct(phone, productName) {
  await phone.tap(new RegExp(`^(Buy|Subscribe to|Upgrade to|Switch to) ${RegExp.escape(productName)}`));
}

/** Pays for a product on Plans & Packs, which must be open, and stays there. */
async function payForProduct(phone, productName) {
  await selectProduct(phone, productName);
  await phone.tap('Buy');
  await phone.getByText(new RegExp(`^${RegExp.escape(productName)} (added|is active|starts)`)).waitFor();
}

/** Buys a product from More and ends on Plans & Packs. */
export async function buyProduct(phone, productName) {
  await openPlans(phone);
  await payForProduct(phone, productName);
}
