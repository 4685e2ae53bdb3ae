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

/** Calls `callback` between the server's answer and the phone's receipt of it, for the next pull or non-empty push. */
export function interceptNextResponse(phone, callback) {
  phone.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (init.body && JSON.parse(init.body).changes.length === 0) return response;
    phone.fetch = fetch;
    await callback();
    return response;
  };
}

/** Runs a sync in which the server stores the changes and the phone gets no acknowledgement. */
export async function syncWithLostResponse(phone) {
  interceptNextResponse(phone, () => Promise.reject(new TypeError('Network request failed')));
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unreachable' });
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
