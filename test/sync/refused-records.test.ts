import { addClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import { clients } from '@regulars/book/clients/tables.ts';
import { countQuarantinedRecords, retryQuarantinedRecords } from '@regulars/book/sync/quarantine.ts';
import { quarantinedRecords } from '@regulars/book/sync/tables.ts';
import { createNextStamp } from '@regulars/core/sync/stamp.ts';
import { MAX_RECORD_LENGTH, pullChangesRoute, pushChangesRoute } from '@regulars/core/sync/sync-routes.ts';
import { backend, findRow, owner, phoneA, phoneB, syncInOrder } from './support/sync-fixture.ts';

function createChange(id, fields, { collection = 'clients', time = backend.clock.now() } = {}) {
  return {
    collection,
    record: { id, stamp: createNextStamp(null, time.getTime(), 'external'), fieldStamps: {}, fields },
  };
}

function pushChanges(...changes) {
  return owner.api.request(pushChangesRoute, { params: owner.params, query: {}, body: { changes } });
}

test.each([
  ['a malformed change', 'invalid', () => ({ record: 7 })],
  ['a write to the server’s own collection', 'invalid', () => createChange('x', {}, { collection: 'photoFiles' })],
  ['an oversized record', 'too_large', () => createChange('x', { notes: 'x'.repeat(MAX_RECORD_LENGTH) })],
  ['a stamp in the future', 'future_stamp', () => createChange('x', {}, { time: new Date('2030-01-01') })],
])('the server refuses %s and stores the next change', async (_label, reason, createRefusedChange) => {
  const { refusals } = await pushChanges(createRefusedChange(), createChange('ben', { firstName: 'Ben' }));
  await phoneB.sync();
  expect(refusals).toEqual([{ index: 0, reason }]);
  expect((await findRow(phoneB, clients, 'ben')).firstName).toBe('Ben');
});

test('the server stores values that PostgreSQL columns would reject', async () => {
  const fields = { note: 'a\0b\uD83D\n', clientId: 'a\0\n', startAt: 'soon', durationMin: 1e300 };
  await pushChanges(createChange('odd', fields, { collection: 'appointments' }));
  const { cursor } = await owner.api.request(pullChangesRoute, { params: owner.params, query: {} });
  const { changes } = await owner.api.request(pullChangesRoute, { params: owner.params, query: { cursor } });
  expect(changes.appointments).toMatchObject([{ fields }]);
});

test('an oversized record stays pending without blocking the others', async () => {
  await phoneA.runCommand(updateClient, 'ana', { notes: 'x'.repeat(MAX_RECORD_LENGTH) });
  await phoneA.runCommand(addClient, { id: 'ben', firstName: 'Ben' });
  expect(await phoneA.sync()).toEqual({ refusedCount: 1 });
  await phoneB.sync();
  expect((await findRow(phoneB, clients, 'ben')).firstName).toBe('Ben');
});

test('a phone quarantines the records that it cannot read and stores the others', async () => {
  await pushChanges(
    createChange('invalid', { firstName: 7 }),
    createChange('gift', {}, { collection: 'giftCards' }),
    createChange('ben', { firstName: 'Ben' }),
  );
  await phoneB.sync();
  expect(await countQuarantinedRecords(phoneB.book)).toBe(2);
  expect((await findRow(phoneB, clients, 'ben')).firstName).toBe('Ben');
});

test('a readable version of a record ends its quarantine', async () => {
  await pushChanges(createChange('ben', { firstName: 7 }));
  await phoneB.sync();
  backend.clock.advanceBy(1000);
  await pushChanges(createChange('ben', { deleted: true }));
  await phoneB.sync();
  expect(await countQuarantinedRecords(phoneB.book)).toBe(0);
});

test('a quarantined record is merged once the app can read it', async () => {
  const { collection, record } = createChange('ben', { firstName: 'Ben' });
  await phoneB.runCommand(({ db }) => db.insert(quarantinedRecords).values({ collection, recordId: 'ben', record }));
  await retryQuarantinedRecords(phoneB.book);
  expect((await findRow(phoneB, clients, 'ben')).firstName).toBe('Ben');
});

test('a field from a newer app version survives an edit on an older one', async () => {
  await pushChanges(createChange('ana', { pronouns: 'she' }));
  await phoneA.sync();
  await phoneA.runCommand(updateClient, 'ana', { lastName: 'Lopez' });
  await syncInOrder(phoneA, phoneB);
  expect(await findRow(phoneB, clients, 'ana')).toMatchObject({
    lastName: 'Lopez',
    unknownFields: { pronouns: 'she' },
  });
});
