import { addClient } from '@regulars/book/clients/client-commands.ts';
import { eq } from 'drizzle-orm';
import { createTestOwner, startTestBackend } from '../../support/backend.ts';
import { createTestDirectory } from '../../support/book.ts';
import { TEST_NOW } from '../../support/clock.ts';
import { SyncedPhone } from './synced-phone.ts';

/** Importing this module gives each test a new owner with a tier, and two synced phones that hold client `ana`. */
export let backend, owner, phoneA, phoneB;

export function openPhone(phoneOwner = owner) {
  return SyncedPhone.open(backend, phoneOwner, createTestDirectory());
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

export function findRow({ book }, table, id) {
  return book.db.select().from(table).where(eq(table.id, id)).get();
}

/** Runs a sync in which the server receives the first request and the phone never gets the response. */
export async function syncWithLostResponse(phone) {
  phone.fetch = async (url, init) => {
    await (await fetch(url, init)).text();
    throw new TypeError('Network request failed');
  };
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unreachable' });
  phone.fetch = fetch;
}

/** Calls `callback` after the server has answered the phone's next request, and before the phone gets the response. */
export function interceptNextResponse(phone, callback) {
  phone.fetch = async (url, init) => {
    phone.fetch = fetch;
    const response = await fetch(url, init);
    await callback();
    return response;
  };
}

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

beforeEach(async () => {
  backend.clock.setTime(TEST_NOW);
  owner = await createTestOwner(backend, { tier: 'cloudEmail' });
  phoneA = await openPhone();
  phoneB = await openPhone();
  await phoneA.runCommand(addClient, { id: 'ana', firstName: 'Ana', lastName: 'Ruiz', notes: 'original' });
  await syncInOrder(phoneA, phoneB, phoneA);
  backend.clock.advanceBy(1000);
});
