import { openTestBook } from '../../../test/support/book.ts';
import { addClientWithVisits, createVisits } from '../../../test/support/insights.ts';
import { findClient } from '../clients/client-queries.ts';
import { getClientHistory } from '../insights/rhythms.ts';
import { replaceOptOuts } from '../messages/opt-outs.ts';
import { photoCollection, photos } from '../photos/tables.ts';
import { mergeClients } from './merge-clients.ts';

let book;

beforeEach(async () => {
  book = await openTestBook();
});

async function addPair(firstFields = {}, secondFields = {}) {
  await addClientWithVisits(book, 'Ana', createVisits('2026-08-01', '2026-09-01', '2026-10-01'), {
    id: 'a',
    ...firstFields,
  });
  await addClientWithVisits(book, 'Ana', createVisits('2026-11-01', '2026-12-01'), { id: 'b', ...secondFields });
}

async function mergePair(primaryId = 'a', secondaryId = 'b') {
  return findClient(book, await book.write((tx) => mergeClients(tx, primaryId, secondaryId)));
}

function addPhotoToEach(kind) {
  return book.write((tx) =>
    tx.insertMany(
      photoCollection,
      ['a', 'b'].map((clientId) => ({ id: `photo-${clientId}`, clientId, kind })),
    ),
  );
}

function listPhotos() {
  return book.db.select().from(photos).orderBy(photos.id);
}

test('three visits and two, with one opt-out, merge into five visits, all photos and notes, opted out', async () => {
  await addPair({ notes: 'Oat latte' }, { notes: 'Parks on Elm', optOutText: true });
  await addPhotoToEach('gallery');
  expect(await mergePair()).toMatchObject({ id: 'a', notes: 'Oat latte\nParks on Elm', optOutText: true });
  expect(await getClientHistory(book, 'a')).toMatchObject({ visitCount: 5 });
  expect(await listPhotos()).toMatchObject([{ clientId: 'a' }, { clientId: 'a' }]);
});

test('the lower id survives with the details of the primary client', async () => {
  await addPair({ phone: '+12025550101' }, { phone: '+12025550102' });
  expect(await mergePair('b', 'a')).toMatchObject({ id: 'a', phone: '+12025550102' });
});

test('displaced details go into the notes', async () => {
  await addPair(
    { phone: '+12025550101', email: 'a@example.com' },
    { firstName: 'Anna', phone: '+12025550102', email: 'b@example.com' },
  );
  expect((await mergePair()).notes).toBe('Other name: Anna\nOther phone: (202) 555-0102\nOther email: b@example.com');
});

test('alerts and tags are combined', async () => {
  await addPair({ alert: 'PPD', tags: ['VIP'] }, { alert: 'Latex', tags: ['vip', 'Color'] });
  expect(await mergePair()).toMatchObject({ alert: 'PPD\nLatex', tags: ['VIP', 'Color'] });
});

test('the earliest client-since date and the latest last visit are kept', async () => {
  await addPair(
    { recordedLastVisitOn: '2026-01-01' },
    { clientSince: '2019-05-01', recordedLastVisitOn: '2026-12-20' },
  );
  expect(await mergePair()).toMatchObject({ clientSince: '2019-05-01', lastVisitOn: '2026-12-20' });
});

test('an unsubscribe of the displaced address opts the merged client out', async () => {
  await addPair({ email: 'a@example.com' }, { email: 'b@example.com', archived: true });
  await book.write((tx) => replaceOptOuts(tx, [{ channel: 'email', address: 'b@example.com' }]));
  expect(await mergePair()).toMatchObject({ optOutEmail: true, optOutText: false });
});

test('the displaced avatar moves to the gallery', async () => {
  await addPair({ avatarPhotoId: 'photo-a' }, { avatarPhotoId: 'photo-b' });
  await addPhotoToEach('avatar');
  await mergePair();
  expect(await listPhotos()).toMatchObject([{ kind: 'avatar' }, { kind: 'gallery', clientId: 'a' }]);
});

test('a merge whose alerts exceed the limit is refused', async () => {
  await addPair({ alert: 'a'.repeat(200) }, { alert: 'b'.repeat(200) });
  await expect(mergePair()).rejects.toThrow('alerts are too long');
});
