import { updateClient } from '@regulars/book/clients/client-commands.ts';
import { clients } from '@regulars/book/clients/tables.ts';
import { MAX_CLOCK_SKEW_MS } from '@regulars/core/sync/sync-routes.ts';
import { DAY_MS, MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { backend, findRow, phoneA, phoneB, syncInOrder } from './support/sync-fixture.ts';

const HOUR_MS = 60 * MINUTE_MS;
const DECADE_MS = 3650 * DAY_MS;

const setLastName = (phone, lastName) => phone.runCommand(updateClient, 'ana', { lastName });
const getLastName = async (phone) => (await findRow(phone, clients, 'ana')).lastName;

test.each([
  ['an hour', HOUR_MS],
  ['ten years', DECADE_MS],
])('an edit wins over one that it received from a phone that runs %s fast', async (_label, clockErrorMs) => {
  phoneA.clockErrorMs = clockErrorMs;
  await setLastName(phoneA, 'From A');
  await syncInOrder(phoneA, phoneB);
  expect(await getLastName(phoneB)).toBe('From A');
  await setLastName(phoneB, 'From B');
  await syncInOrder(phoneB, phoneA);
  expect(await getLastName(phoneA)).toBe('From B');
});

test('a clock ten years ahead does not advance the stamps of another phone', async () => {
  phoneA.clockErrorMs = DECADE_MS;
  await setLastName(phoneA, 'From A');
  await syncInOrder(phoneA, phoneB);
  await setLastName(phoneB, 'From B');
  const { updatedAt } = await findRow(phoneB, clients, 'ana');
  expect(Date.parse(updatedAt) - backend.clock.now()).toBeLessThanOrEqual(MAX_CLOCK_SKEW_MS);
});

test('the later of two concurrent edits wins although its phone runs slow', async () => {
  phoneB.clockErrorMs = -HOUR_MS;
  await phoneB.sync();
  await setLastName(phoneA, 'Earlier');
  backend.clock.advanceBy(MINUTE_MS);
  await setLastName(phoneB, 'Later');
  await syncInOrder(phoneB, phoneA);
  expect(await getLastName(phoneA)).toBe('Later');
});

test('an edit made while the clock of the server is years behind uploads once it is corrected', async () => {
  backend.clock.advanceBy(-DECADE_MS);
  phoneA.clockErrorMs = DECADE_MS;
  await setLastName(phoneA, 'From A');
  await phoneA.sync();
  backend.clock.advanceBy(DECADE_MS);
  phoneA.clockErrorMs = 0;
  await syncInOrder(phoneA, phoneB);
  expect(await getLastName(phoneB)).toBe('From A');
});

test('a push from a fast phone that is delivered again an hour later does not undo a newer edit', async () => {
  const requests = [];
  phoneA.fetch = (url, init) => {
    requests.push([url, init]);
    return fetch(url, init);
  };
  phoneA.clockErrorMs = HOUR_MS;
  await setLastName(phoneA, 'From A');
  await syncInOrder(phoneA, phoneB);
  await setLastName(phoneB, 'From B');

  backend.clock.advanceBy(HOUR_MS);
  for (const [url, init] of requests) await (await fetch(url, init)).text();
  await phoneB.sync();
  expect(await getLastName(phoneB)).toBe('From B');
});
