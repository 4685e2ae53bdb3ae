import { readFileSync } from 'node:fs';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import {
  chooseImportFile,
  confirmImport,
  createImportFile,
  getImportFixturePath,
  importFile,
} from './support/import-steps.ts';

function createCsvFile(...lines) {
  return createImportFile('clients.csv', lines.join('\n'));
}

async function expectClientCount(phone, clientCount) {
  await phone.restart();
  await expect(phone.getByRole('button', `Total clients: ${clientCount}`)).toBeVisible();
}

test('acceptance 8: ten rows, one nameless and one with an existing phone, give 8 added, 2 skipped', async ({
  phone,
}) => {
  await importFile(phone, getImportFixturePath('ten-rows.xlsx'));
  await expect(phone.getByText('8 added, 2 skipped')).toBeVisible();
  await expect(phone.getByText('Row 6 · No first name')).toBeVisible();
  await expect(phone.getByText('Row 11 · Same phone as Ana Ruiz')).toBeVisible();
  await expectClientCount(phone, 8);
});

test('the summary adds a duplicate anyway, fills in details and undoes both', async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz', { Email: 'ana@example.com' });
  await importFile(
    phone,
    createCsvFile('Name,Email,Last visit', 'Ana Ruiz,ana@example.com,2026-10-15', 'Leo Ruiz,ana@example.com,'),
  );
  await phone.tap('Add anyway: Leo Ruiz');
  await expect(phone.getByText('1 added, 1 skipped')).toBeVisible();
  await phone.tap('Fill in missing details');
  await expect(phone.getByText('1 client is due back')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap('Undo import');
  await expect(phone.getByText('Import undone')).toBeVisible();
  await expectClientCount(phone, 1);
});

test('a column mapped by hand asks for its date order', async ({ phone }) => {
  await chooseImportFile(phone, createCsvFile('Name,Cake day', 'Kai Ito,03/04/2015'));
  await phone.tap('Cake day: Leave out');
  await phone.tap('Birthday');
  await expect(phone.getByRole('button', 'Preview')).toBeDisabled();
  await phone.tap('Apr 3, day first', 'radio');
  await phone.tap('Preview');
  await expect(phone.getByText('Birthday Apr 3, 2015')).toBeVisible();
});

test('a double tap on Preview stops at the preview, and Back returns to the mapping', async ({ phone }) => {
  await chooseImportFile(phone, getImportFixturePath('acuity-appointments.csv'));
  await phone.getByRole('button', 'Preview').dblclick({ delay: 30 });
  await expect(phone.getByText('Massage · $110 · Done')).toBeVisible();
  await phone.tap('Back');
  await confirmImport(phone);
  await expect(phone.getByText('2 added, 0 skipped')).toBeVisible();
});

test('an .xls file is refused with a way to save it', async ({ phone }) => {
  await chooseImportFile(phone, createImportFile('clients.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex')));
  await expect(phone.getByText(/old Excel file.*save it as \.xlsx/)).toBeVisible();
});

test('only the checked contacts are imported', async ({ phone }) => {
  await phone.tap('Import your clients');
  await phone.tap('Choose from contacts');
  await phone.tap('Allow');
  await phone.tap(/^Ana Ruiz/, 'checkbox');
  await phone.fill('Search contacts', 'okafor');
  await phone.tap(/^Maya Okafor/, 'checkbox');
  await phone.tap('Import 2 contacts');
  await expect(phone.getByText('2 added, 0 skipped')).toBeVisible();
});

test('denied access to contacts is explained with a Settings button', async ({ phone }) => {
  await phone.tap('Import your clients');
  await phone.tap('Choose from contacts');
  await phone.tap('Deny');
  await expect(phone.getByRole('button', 'Settings')).toBeVisible();
});

test('the Export screen shares the clients as CSV', async ({ phone, page }) => {
  await addClient(phone, 'Ana Ruiz');
  await phone.openTab('More');
  await phone.tap(/^Export/);
  await phone.tap(/^Clients as CSV/);
  const download = page.waitForEvent('download');
  await phone.getByText(/^Download/).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('"Ana","Ruiz"');
});
