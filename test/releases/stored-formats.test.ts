import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { syncRecords } from '@regulars/book/sync/sync-records.ts';
import { signInRoute } from '@regulars/core/accounts/account-routes.ts';
import { listBookingRequestsRoute } from '@regulars/core/booking/booking-request-routes.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { dumpBook, restoreFromBytes } from '../support/archive.ts';
import { createApiClient, startTestBackend, TEST_PASSWORD } from '../support/backend.ts';
import { createTestDirectory, openTestBook } from '../support/book.ts';
import { createTestClock } from '../support/clock.ts';
import { linkBook } from '../support/messages.ts';
import { fetchEntitlements, listStatuses, sendEmail } from '../support/sending.ts';
import { createMemorySessionStore } from '../support/session.ts';
import { fetchText } from '../support/website.ts';

const RELEASES_DIRECTORY = join(import.meta.dirname, '../fixtures/releases');

/** A later install, so that its device defaults lose to those in the fixture. */
const openNewBook = () => openTestBook({ clock: createTestClock('2027-01-07T15:01:00Z') });

function getFieldValues({ records }) {
  return Object.entries(records).flatMap(([collection, list]) =>
    list.map(({ id, fields }) => ({ collection, id, fields })),
  );
}

describe.each(readdirSync(RELEASES_DIRECTORY))('data stored by version %s', (version) => {
  let directory;
  let expected;

  beforeAll(() => {
    directory = createTestDirectory();
    cpSync(join(RELEASES_DIRECTORY, version), directory, { recursive: true });
    expected = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
  });

  test('the phone database opens with every record and photo', async () => {
    const book = await openNodeBook(join(directory, 'phone'), { clock: createTestClock() });
    expect(await dumpBook(book)).toMatchObject(expected.book);
  });

  test('the archive restores every record and photo', async () => {
    const book = await openNewBook();
    await restoreFromBytes(book, readFileSync(join(directory, 'archive.zip')), 'replace');
    expect(await dumpBook(book)).toMatchObject(expected.book);
  });

  describe('the server dump', () => {
    let backend;
    let owner;

    beforeAll(async () => {
      const initialSql = readFileSync(join(directory, 'server.sql'), 'utf8');
      backend = await startTestBackend({ FILES_DIRECTORY: join(directory, 'server-files') }, initialSql);
      const session = createMemorySessionStore();
      const api = createApiClient(backend, session);
      const email = expected.ownerEmail;
      const { token, ownerId } = await api.request(signInRoute, { body: { email, password: TEST_PASSWORD } });
      await session.save({ token, ownerId, email });
      owner = { api, ownerId, email, params: { ownerId } };
    });
    afterAll(() => backend.close());

    test('syncs every record to a new phone', async () => {
      const book = await openNewBook();
      await linkBook(book, owner);
      await syncRecords({ ...owner, book });
      expect(getFieldValues(await dumpBook(book))).toEqual(getFieldValues(expected.book));
    });

    test('serves the uploaded photo', async () => {
      const [{ id }] = expected.book.records.photos;
      const bytes = await owner.api.downloadFile(`/owners/${owner.ownerId}/photos/${id}/original`);
      expect(Buffer.from(bytes).toString('hex')).toBe(expected.book.files[`${id}.original.jpg`]);
    });

    test('keeps the tier and the text balance', async () => {
      expect(await fetchEntitlements(owner)).toMatchObject({ tier: 'website', textBalance: 100 });
    });

    test('keeps an opt-out', async () => {
      const { results } = await sendEmail(owner, [expected.unsubscribedClient]);
      expect(listStatuses(results)).toEqual(['skipped']);
    });

    test('serves the published website', async () => {
      expect(await fetchText(`${backend.url}/s/ana-cuts`)).toContain('Cuts that grow out well');
    });

    test('keeps a pending booking request', async () => {
      const { requests } = await owner.api.request(listBookingRequestsRoute, { params: owner.params });
      expect(requests).toMatchObject([{ firstName: 'Mia' }]);
    });
  });
});
