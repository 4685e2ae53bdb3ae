import { bookAppointment } from './support/appointment-steps.ts';
import { chooseArchive, exportBook } from './support/archive-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { addGalleryPhotos, readSharedPhoto } from './support/photo-steps.ts';

async function readFirstPhoto(phone) {
  await phone.openTab('Clients');
  await phone.tap(/^Ana Ruiz/);
  await phone.tap('Gallery', 'tab');
  await phone.tap('Photo 1');
  const bytes = await readSharedPhoto(phone);
  await phone.tap('Back');
  return bytes;
}

async function openNotes(phone) {
  await phone.openTab('More');
  await phone.tap('Notes & Lists');
}

test('acceptance 11: after a reinstall, replace returns clients, photos, appointments and notes', async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz');
  await bookAppointment(phone, { time: '2:30 PM', service: 'Balayage' });
  await addGalleryPhotos(phone, 2);
  const photoBytes = await readFirstPhoto(phone);
  await openNotes(phone);
  await phone.tap('New note');
  await phone.fill('Note', 'Raise prices in March');
  await phone.tap('Save');
  const archive = await exportBook(phone);

  await phone.reinstall();
  await expect(phone.getByRole('button', 'Total clients: 0')).toBeVisible();
  await chooseArchive(phone, archive);
  await phone.tap(/^Replace/);

  await expect(phone.getByText('Your book is restored.')).toBeVisible();
  await expect(phone.getByText('1 client, 1 visit, 2 photos, 1 note')).toBeVisible();
  expect(await readFirstPhoto(phone)).toEqual(photoBytes);
  await phone.tap('Visits', 'tab');
  await expect(phone.getByText('Balayage').first()).toBeVisible();
  await openNotes(phone);
  await expect(phone.getByRole('button', 'Raise prices in March')).toBeVisible();
});

test('replace names the clients that will go, and its copy brings them back', async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz');
  const archive = await exportBook(phone);
  await addClient(phone, 'Ben Cho');
  await chooseArchive(phone, archive);
  await phone.tap(/^Replace/);
  await expect(phone.getByText('Not in the archive: Ben Cho.')).toBeVisible();
  await phone.tap('Replace my book');

  await phone.tap(/2 clients$/);
  await phone.tap('Restore this copy');
  await phone.tap(/^Merge/);
  await expect(phone.getByText('The archive is merged into your book.')).toBeVisible();
  await phone.openTab('Clients');
  await expect(phone.getByRole('button', /^Ben Cho/)).toBeVisible();
});

test('a damaged archive is refused by name', async ({ phone }) => {
  const archive = await exportBook(phone);
  await chooseArchive(phone, { ...archive, buffer: archive.buffer.subarray(0, 200) });
  await expect(phone.getByText('Can’t restore “Regulars-2027-01-07.zip”. This archive is damaged')).toBeVisible();
});

test('Home asks for an export after a month, until one is made', async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz');
  await phone.restartAt('2027-02-07T15:00:00Z');
  await expect(phone.getByRole('button', /^Back up your book/)).toBeVisible();
  await exportBook(phone);
  await phone.openTab('Home');
  await expect(phone.getByRole('button', /^Back up your book/)).toBeHidden();
});
