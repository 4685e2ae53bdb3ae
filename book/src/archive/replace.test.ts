import { BUILT_IN_TEMPLATES } from '@regulars/core/templates/built-in-templates.ts';
import {
  addTestPhoto,
  createMemoryReader,
  dumpBook,
  exportToBytes,
  restoreFromBytes,
} from '../../../test/support/archive.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { accountLinkState } from '../account/account-link.ts';
import { addClient, deleteClient, updateClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { clientCollection } from '../clients/tables.ts';
import { listClientPhotos } from '../photos/photo-queries.ts';
import { listTemplates, updateTemplate } from '../templates/templates.ts';
import { website, WEBSITE_ID, websiteCollection } from '../website/tables.ts';
import { openArchive } from './open-archive.ts';
import { previewReplace } from './replace-plan.ts';
import { deleteSafetyCopy, listSafetyCopies } from './safety-copies.ts';

let book;
let anaId;
let bytes;

beforeEach(async () => {
  book = await openTestBook();
  anaId = await book.write((tx) => addClient(tx, { firstName: 'Ana', tags: ['VIP'] }));
  await addTestPhoto(book, anaId);
  bytes = await exportToBytes(book);
  book.clock.advanceBy(60_000);
});

const linkAccount = (target) => target.write((tx) => accountLinkState.write(tx, { ownerId: 'o', email: 'o@x.test' }));
const addBen = () => book.write((tx) => addClient(tx, { firstName: 'Ben' }));
const editAna = () => book.write((tx) => updateClient(tx, anaId, { firstName: 'Anna', notes: 'New', tags: ['Color'] }));
const listClientRecords = async () => (await dumpBook(book)).records.clients;
const pullClients = (target, records) => target.write((tx) => tx.merge(clientCollection, records, 'server'));

describe.each(['an untied', 'a synced'])('in %s book', (bookKind) => {
  beforeEach(async () => {
    if (bookKind === 'a synced') await linkAccount(book);
  });

  test('later edits are undone', async () => {
    await editAna();
    await restoreFromBytes(book, bytes, 'replace');
    expect(await findClient(book, anaId)).toMatchObject({ firstName: 'Ana', notes: '', tags: ['VIP'] });
  });

  test('a later client is removed with their photo files', async () => {
    const benId = await addBen();
    await addTestPhoto(book, benId);
    await restoreFromBytes(book, bytes, 'replace');
    expect(await findClient(book, benId)).toBeNull();
    expect(await book.files.listFiles('photos')).toHaveLength(2);
  });

  test('a deleted client returns with their photo', async () => {
    await book.write((tx) => deleteClient(tx, anaId));
    await restoreFromBytes(book, bytes, 'replace');
    expect(await findClient(book, anaId)).toMatchObject({ firstName: 'Ana', tags: ['VIP'] });
    expect(await listClientPhotos(book, anaId)).toHaveLength(1);
  });

  test('the safety copy restores what was removed', async () => {
    const benId = await addBen();
    await addTestPhoto(book, benId, 'only in the safety copy');
    const { files } = await dumpBook(book);
    await restoreFromBytes(book, bytes, 'replace');

    const [{ path }] = await listSafetyCopies(book);
    await restoreFromBytes(book, await book.files.readFile(path), 'replace');
    expect(await findClient(book, benId)).toMatchObject({ firstName: 'Ben' });
    expect((await dumpBook(book)).files).toEqual(files);
  });

  test('a built-in template that was edited after the export can be edited again', async () => {
    const [template] = BUILT_IN_TEMPLATES;
    await book.write((tx) => updateTemplate(tx, template.id, { body: 'Edited' }));
    await restoreFromBytes(book, bytes, 'replace');
    await book.write((tx) => updateTemplate(tx, template.id, { name: 'Renamed' }));
    expect((await listTemplates(book))[0]).toEqual({ ...template, name: 'Renamed' });
  });
});

test('in a synced book, the restored values win over the cloud copy', async () => {
  await linkAccount(book);
  await editAna();
  const cloudRecords = await listClientRecords();
  await restoreFromBytes(book, bytes, 'replace');
  await pullClients(book, cloudRecords);
  expect(await findClient(book, anaId)).toMatchObject({ firstName: 'Ana', notes: '', tags: ['VIP'] });
});

test('in a synced book, a later website draft is reset instead of deleted', async () => {
  await linkAccount(book);
  await book.write((tx) => tx.insert(websiteCollection, { id: WEBSITE_ID, headline: 'Hello' }));
  await restoreFromBytes(book, bytes, 'replace');
  expect(await book.db.select().from(website)).toMatchObject([{ headline: '', deleted: false }]);
});

test.each([true, false])('in an empty book (tied: %s), newer cloud data still wins', async (isTied) => {
  await editAna();
  book.clock.advanceBy(60_000);
  const target = await openTestBook({ clock: book.clock });
  if (isTied) await linkAccount(target);
  await restoreFromBytes(target, bytes, 'replace');
  await pullClients(target, await listClientRecords());
  expect(await findClient(target, anaId)).toMatchObject({ firstName: 'Anna' });
});

test('the preview lists removed records and counts reverted ones', async () => {
  const benId = await addBen();
  await editAna();
  const preview = await previewReplace(book, await openArchive(createMemoryReader(bytes)));
  expect(preview).toMatchObject({ removedIds: { clients: [benId], photos: [] }, revertedCount: 1 });
});

test('an empty book gets no safety copy', async () => {
  const target = await openTestBook();
  await restoreFromBytes(target, bytes, 'replace');
  expect(await listSafetyCopies(target)).toEqual([]);
});

test('only the last three safety copies are kept', async () => {
  for (let count = 0; count < 4; count += 1) await restoreFromBytes(book, bytes, 'replace');
  expect(await book.files.listFiles('archives/safety-copies')).toHaveLength(3);
});

test('deleting a safety copy deletes its file', async () => {
  await restoreFromBytes(book, bytes, 'replace');
  const [{ path }] = await listSafetyCopies(book);
  await deleteSafetyCopy(book, path);
  expect(await book.files.hasFile(path)).toBe(false);
});
