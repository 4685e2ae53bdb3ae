import { appointmentCollection, timeBlockCollection } from '@regulars/book/appointments/tables.ts';
import { addClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import { clientCollection } from '@regulars/book/clients/tables.ts';
import { COLLECTIONS } from '@regulars/book/collections.ts';
import { addItem, addNote } from '@regulars/book/notes/note-commands.ts';
import { getProfile } from '@regulars/book/profile/profile.ts';
import { listPendingUploads, uploadPhotoFiles } from '@regulars/book/sync/photo-uploads.ts';
import { websiteCollection } from '@regulars/book/website/tables.ts';
import { CLOUD_COPY_DEFAULTS, listCloudCopyRoutes } from '@regulars/core/sync/cloud-copy-routes.ts';
import { getCloudProfile, listScheduledItems } from '@regulars/server/sync/cloud-queries.ts';
import { TEST_NOW } from '../support/clock.ts';
import { addPhoto } from './support/photo-fixture.ts';
import { backend, owner, phoneA } from './support/sync-fixture.ts';

async function listCloudCopy(name, query = {}) {
  await phoneA.sync();
  const { route } = listCloudCopyRoutes.find(({ collection }) => collection === name);
  return owner.api.request(route, { params: owner.params, query });
}

test('the defaults of the list routes equal those of the book', () => {
  expect(Object.fromEntries(COLLECTIONS.map(({ name, defaults }) => [name, defaults]))).toMatchObject(
    CLOUD_COPY_DEFAULTS,
  );
});

test('a listed client has its defaults, tags and last visit', async () => {
  const startAt = '2026-12-01T15:00:00.000Z';
  await phoneA.runCommand(updateClient, 'ana', { tags: ['VIP', 'Removed'], recordedLastVisitOn: '2026-06-01' });
  await phoneA.runCommand(updateClient, 'ana', { tags: ['VIP'] });
  await phoneA.runCommand((tx) => tx.insert(appointmentCollection, { clientId: 'ana', startAt, status: 'done' }));
  expect((await listCloudCopy('clients')).items).toMatchObject([
    {
      id: 'ana',
      firstName: 'Ana',
      phone: null,
      tags: ['VIP'],
      returnIntervalDays: 42,
      lastVisitAt: startAt,
      photoUri: null,
      createdAt: TEST_NOW,
      deleted: false,
    },
  ]);
});

test('every set field is listed as an array', async () => {
  await phoneA.runCommand(updateClient, 'ana', { tags: ['Color: red', 'VIP'] });
  await phoneA.runCommand((tx) => tx.update(clientCollection, 'ana', { distinctFromIds: ['ben'] }));
  const [client] = (await listCloudCopy('clients')).items;
  expect([client.tags.toSorted(), client.distinctFromIds]).toEqual([['Color: red', 'VIP'], ['ben']]);
});

test('nextCursor leads to the following page', async () => {
  await phoneA.runCommand(addClient, { id: 'ben', firstName: 'Ben' });
  const { nextCursor } = await listCloudCopy('clients', { limit: 1 });
  expect(await listCloudCopy('clients', { limit: 1, after: nextCursor })).toMatchObject({
    items: [{ id: 'ben' }],
    nextCursor: null,
  });
});

test('a listed note has its items in order', async () => {
  const noteId = await phoneA.runCommand(addNote, 'list', { title: 'Supplies' });
  for (const text of ['Foils', 'Developer']) await phoneA.runCommand(addItem, noteId, text);
  expect((await listCloudCopy('notes')).items[0].items).toMatchObject([
    { text: 'Foils', qty: 1, checked: false, order: 0 },
    { text: 'Developer', order: 1 },
  ]);
});

test('a listed photo has its remote path and website flag', async () => {
  const photoId = await addPhoto(phoneA);
  await phoneA.runCommand((tx) => tx.insert(websiteCollection, { photoIds: [photoId] }));
  await phoneA.sync();
  await uploadPhotoFiles(phoneA, await listPendingUploads(phoneA.book));
  expect((await listCloudCopy('photos')).items).toMatchObject([
    { remotePath: `/owners/${owner.ownerId}/photos/${photoId}/original`, showOnWebsite: true },
  ]);
});

test('listScheduledItems returns the occupying visits and the blocks that overlap the range', async () => {
  await phoneA.runCommand(async (tx) => {
    await tx.insert(timeBlockCollection, { startAt: '2027-01-08T00:00:00.000Z', durationMin: 1440 });
    await tx.insertMany(appointmentCollection, [
      { startAt: '2027-01-08T14:30:00.000Z', durationMin: 45 },
      { startAt: '2027-01-08T14:00:00.000Z', durationMin: 60 },
      { startAt: '2027-01-08T15:00:00.000Z', durationMin: 30, status: 'cancelled' },
    ]);
  });
  await phoneA.sync();
  const range = { start: Date.parse('2027-01-08T15:00Z'), end: Date.parse('2027-01-08T16:00Z') };
  const items = await listScheduledItems(backend.db, owner.ownerId, range);
  expect(new Set(items.map(({ durationMin }) => durationMin))).toEqual(new Set([45, 1440]));
});

test('getCloudProfile agrees with the profile on the phone', async () => {
  expect(await getProfile(phoneA.book)).toMatchObject(await getCloudProfile(backend.db, owner.ownerId));
});
