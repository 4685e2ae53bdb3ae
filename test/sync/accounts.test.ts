import { clearBook, hasRecords } from '@regulars/book/account/account-commands.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { clientCollection, clients } from '@regulars/book/clients/tables.ts';
import { syncRecords } from '@regulars/book/sync/sync-records.ts';
import { SyncCancelledError } from '@regulars/book/sync/sync-run.ts';
import { listRecords } from '@regulars/server/sync/record-storage.ts';
import { range } from 'es-toolkit';
import { createTestOwner, updateOwner } from '../support/backend.ts';
import {
  backend,
  findRow,
  interceptNextResponse,
  openPhone,
  owner,
  phoneA,
  phoneB,
  syncInOrder,
} from './support/sync-fixture.ts';

const createOtherOwner = () => createTestOwner(backend, { tier: 'cloudEmail' });
const listCloudClients = ({ ownerId }) => listRecords(backend.db, ownerId, 'clients', '', 100);
const setTierExpiry = (tierExpiresAt) => updateOwner(backend, owner.ownerId, { tierExpiresAt });

test('a book does not sync with an account that it is not tied to', async () => {
  const { api, ownerId } = await createOtherOwner();
  await expect(syncRecords({ book: phoneA.book, api, ownerId })).rejects.toThrow(SyncCancelledError);
});

test('signing in to another account during a push uploads nothing to it', async () => {
  const otherOwner = await createOtherOwner();
  await phoneA.runCommand((tx) =>
    tx.insertMany(
      clientCollection,
      range(4).map(() => ({ firstName: 'Ben' })),
    ),
  );
  interceptNextResponse(phoneA, () => phoneA.session.save(otherOwner.session.getValue()));
  await expect(phoneA.sync({ pageSize: 1 })).rejects.toMatchObject({ code: 'forbidden' });
  expect(await listCloudClients(otherOwner)).toEqual([]);
});

test('a page that arrives after the book was cleared for another account is discarded', async () => {
  const otherOwner = await createOtherOwner();
  await phoneA.runCommand(addClient, { firstName: 'Ben' });
  await phoneA.sync();
  interceptNextResponse(phoneB, () => clearBook(phoneB.book).then(() => phoneB.linkTo(otherOwner)));
  await expect(phoneB.sync()).rejects.toThrow(SyncCancelledError);
  expect(await hasRecords(phoneB.book)).toBe(false);
});

test('a book that is cleared during a pull downloads everything again', async () => {
  interceptNextResponse(phoneB, () => clearBook(phoneB.book).then(() => phoneB.linkTo(owner)));
  await expect(phoneB.sync()).rejects.toThrow(SyncCancelledError);
  await phoneB.sync();
  expect((await findRow(phoneB, clients, 'ana')).firstName).toBe('Ana');
});

test('a book that is tied to a new account uploads whole', async () => {
  const otherOwner = await createOtherOwner();
  await phoneB.linkTo(otherOwner);
  await phoneB.sync();
  expect(await listCloudClients(otherOwner)).toMatchObject([{ id: 'ana' }]);
});

test('a lapse pauses the pull', async () => {
  await setTierExpiry(backend.clock.now());
  await expect(phoneA.sync()).rejects.toMatchObject({
    code: 'plan_required',
    message: 'Sync paused – check your plan',
  });
});

test('changes made during a lapse upload after a renewal', async () => {
  await setTierExpiry(backend.clock.now());
  await phoneA.runCommand(addClient, { id: 'ben', firstName: 'Ben' });
  await expect(phoneA.sync()).rejects.toMatchObject({ code: 'plan_required' });
  await setTierExpiry(null);
  await syncInOrder(phoneA, phoneB);
  expect((await findRow(phoneB, clients, 'ben')).firstName).toBe('Ben');
});

test('a new phone restores from the cloud after a lapse', async () => {
  await setTierExpiry(backend.clock.now());
  const newPhone = await openPhone();
  expect(await newPhone.restoreFromCloud()).toEqual({ hasCloudCopy: true });
  expect((await findRow(newPhone, clients, 'ana')).firstName).toBe('Ana');
});
