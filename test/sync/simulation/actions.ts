/** The steps of a history. Each takes the simulated world and the phone that acts. */
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { clearBook } from '@regulars/book/account/account-commands.ts';
import { appointmentCollection } from '@regulars/book/appointments/tables.ts';
import { exportArchive } from '@regulars/book/archive/export-archive.ts';
import { openArchive } from '@regulars/book/archive/open-archive.ts';
import { planReplace } from '@regulars/book/archive/replace-plan.ts';
import { restoreArchive } from '@regulars/book/archive/restore-archive.ts';
import { clientCollection } from '@regulars/book/clients/tables.ts';
import { COLLECTIONS } from '@regulars/book/collections.ts';
import { noteCollection } from '@regulars/book/notes/tables.ts';
import { countPendingChanges } from '@regulars/book/sync/pending-changes.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { MAX_CLOCK_SKEW_MS } from '@regulars/core/sync/sync-routes.ts';
import { DAY_MS, MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { openNodeFileReader } from '@regulars/dev/node/file-store.ts';
import { updateOwner } from '../../support/backend.ts';
import { backUpCloudCopy } from '../support/cloud-backup.ts';
import { takeSnapshot, TRACKED_FIELDS } from './book-snapshot.ts';

const CLOCK_ERRORS_MS = [0, 3 * MINUTE_MS, 60 * MINUTE_MS, -60 * MINUTE_MS, 3650 * DAY_MS, -365 * DAY_MS];

const findCollection = (name) => COLLECTIONS.find((collection) => collection.name === name);

/** Calls `edit(tx, id, collectionName)` with a random live record of `collectionNames`, if there is one. */
async function editLiveRecord({ random, ledger }, { book }, collectionNames, edit) {
  const before = await takeSnapshot(book);
  const candidates = [...before].filter(
    ([, { collection, deleted }]) => !deleted && collectionNames.includes(collection),
  );
  if (candidates.length === 0) return;
  const [id, { collection }] = random.pickItem(candidates);
  await book.write((tx) => edit(tx, id, collection));
  ledger.recordEdits(before, await takeSnapshot(book));
}

async function insertRecord(world, { book }, collection, values) {
  const before = await takeSnapshot(book);
  await book.write((tx) => tx.insert(collection, { id: world.createValue(`${collection.name}-id`), ...values }));
  world.ledger.recordEdits(before, await takeSnapshot(book));
}

async function ignoreExpectedErrors(promise) {
  await promise.catch((error) => {
    if (!hasErrorCode(error, 'unreachable', 'plan_required', 'conflict')) throw error;
  });
}

export function addClient(world, phone) {
  return insertRecord(world, phone, clientCollection, { firstName: world.createValue('name') });
}

export function addNote(world, phone) {
  return insertRecord(world, phone, noteCollection, { body: world.createValue('body') });
}

export function addVisit(world, phone) {
  const [startAt, status] = world.random.pickItem([
    ['2020-03-01T15:00:00.000Z', 'done'],
    ['2050-03-01T15:00:00.000Z', 'booked'],
  ]);
  const values = { id: world.createValue('appointments-id'), startAt, status, durationMin: 30 };
  return editLiveRecord(world, phone, ['clients'], (tx, clientId) =>
    tx.insert(appointmentCollection, { ...values, clientId }),
  );
}

export function editField(world, phone) {
  return editLiveRecord(world, phone, Object.keys(TRACKED_FIELDS), (tx, id, name) => {
    const field = world.random.pickItem(TRACKED_FIELDS[name].fields);
    return tx.update(findCollection(name), id, { [field]: world.createValue(field) });
  });
}

export function editTags(world, phone) {
  const tags = ['VIP', 'Color', 'Curly'].filter(() => world.random.pickBoolean(50));
  return editLiveRecord(world, phone, ['clients'], (tx, id) => tx.update(clientCollection, id, { tags }));
}

export function deleteRecord(world, phone) {
  return editLiveRecord(world, phone, ['clients', 'appointments', 'notes'], (tx, id, name) =>
    tx.delete(findCollection(name), [id]),
  );
}

export function syncPhone({ random }, phone) {
  return ignoreExpectedErrors(phone.sync({ pageSize: random.pickItem([1, 2, 5, 1000]) }));
}

export async function stopBetweenPages({ random, network }, phone) {
  network.remainingRequestCount = random.pickInteger(2, 6);
  await ignoreExpectedErrors(phone.sync({ pageSize: 1 }));
  network.remainingRequestCount = Infinity;
  await phone.restart();
}

export function deliverDelayedRequests({ network }) {
  return network.deliverDelayedRequests();
}

export function setWrongClock({ random }, phone) {
  phone.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
}

export function changeTier({ backend, owner, random }) {
  return updateOwner(backend, owner.ownerId, { tier: random.pickItem(['none', 'cloudEmail']) });
}

export function restoreFromCloud({ random }, phone) {
  return ignoreExpectedErrors(phone.restoreFromCloud({ pageSize: random.pickItem([2, 1000]) }));
}

/** Clears the phone if all of its changes are in the cloud. */
export async function reinstall(world, phone) {
  await syncPhone(world, phone);
  if ((await countPendingChanges(phone.book)) > 0) return;
  await clearBook(phone.book);
  await phone.linkTo(world.owner);
}

export async function backUpServer(world) {
  world.serverBackups.push(await backUpCloudCopy(world.backend, world.owner.ownerId));
}

export function restoreServer({ random, serverBackups }) {
  return random.pickItem(serverBackups).restore();
}

export async function exportBook(world, { book, directory }) {
  const path = join(world.directory, world.createValue('archive'));
  await copyFile(join(directory, (await exportArchive(book)).path), path);
  const limitMs = world.backend.clock.now().getTime() + MAX_CLOCK_SKEW_MS;
  const futureRecords = [...(await takeSnapshot(book))].filter(([, { updatedAt }]) => Date.parse(updatedAt) > limitMs);
  world.archives.push({ path, futureIds: futureRecords.map(([id]) => id) });
}

export async function restoreBook({ random, archives, ledger }, { book }) {
  if (archives.length === 0) return;
  const { path, futureIds } = random.pickItem(archives);
  const mode = random.pickItem(['merge', 'replace']);
  const countsAsEdits = mode === 'replace' && (await planReplace(book)).strategy === 'edit';
  const before = await takeSnapshot(book);

  const reader = await openNodeFileReader(path);
  await restoreArchive(book, await openArchive(reader), mode);
  await reader.close();

  ledger.markUnordered(futureIds);
  if (countsAsEdits) ledger.recordReplace(before, await takeSnapshot(book));
}
