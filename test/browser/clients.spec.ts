import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 1: a first client shows in the list and on Home', async ({ phone }) => {
  await expect(phone.getByRole('button', 'Total clients: 0')).toBeVisible();
  await phone.tap('Add your first client');
  await phone.fill('First name', 'Ana');
  await phone.fill('Last name', 'Ruiz');
  await phone.fill('Phone', '202 555 0143');
  await phone.tap('Save');

  await phone.openTab('Clients');
  await expect(phone.getByRole('button', 'Ana Ruiz (202) 555-0143')).toHaveCount(1);
  await phone.openTab('Home');
  await expect(phone.getByRole('button', 'Total clients: 1')).toBeVisible();
});

test('the book survives a restart', async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz');
  await phone.restart();
  await expect(phone.getByRole('button', 'Total clients: 1')).toBeVisible();
});

test('an invalid field shows its error and keeps the typed text', async ({ phone }) => {
  await phone.tap('Add your first client');
  await phone.fill('First name', 'Ana');
  await phone.fill('Return interval in days', '400');
  await phone.tap('Save');
  await expect(phone.getByText('Enter a whole number from 7 to 365.')).toBeVisible();
  await expect(phone.getByRole('textbox', 'First name')).toHaveValue('Ana');
});

test('leaving a changed form asks first', async ({ phone }) => {
  await phone.tap('Add your first client');
  await phone.fill('First name', 'Ana');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.getByRole('textbox', 'First name')).toHaveValue('Ana');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.getByRole('button', 'Total clients: 0')).toBeVisible();
});

test('a tag typed without Return is saved and becomes a filter', async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz', { Tags: 'VIP' });
  await addClient(phone, 'Ben Cho');
  await phone.openTab('Clients');
  await phone.tap('VIP', 'radio');
  await expect(phone.getByRole('button', 'Ben Cho')).toBeHidden();
  await expect(phone.getByRole('button', 'Ana Ruiz')).toBeVisible();
});

test('a client is deleted after confirmation', async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz');
  await phone.tap('More actions');
  await phone.tap('Delete');
  await phone.tap('Delete client');
  await expect(phone.getByText('No clients yet')).toBeVisible();
});

test('a second tab says that the book is already open', async ({ phone, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto(phone.page.url());
  await expect(secondTab.getByText('This book is open in another tab')).toBeVisible();
});
