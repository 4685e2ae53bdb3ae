import { checkAccountRoute, deleteAccountRoute } from '@regulars/core/accounts/account-routes.ts';
import { sendMessageRoute } from '@regulars/core/messages/message-routes.ts';
import { sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';
import { createApiClient, createTestOwner, startTestBackend, TEST_PASSWORD } from '../../../test/support/backend.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { purchaseProduct } from '../../../test/support/store.ts';
import {
  addUploadedPhoto,
  createWebsiteOwner,
  fetchText,
  postBookingForm,
  publishSite,
} from '../../../test/support/website.ts';
import { getPhotoFilePath } from '../photos/photo-files.ts';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

function deleteAccount({ api, params }, password = TEST_PASSWORD) {
  return api.request(deleteAccountRoute, { params, body: { password } });
}

function checkAccount({ ownerId }) {
  return createApiClient(backend).request(checkAccountRoute, { body: { ownerId } });
}

/** Searches every table in the catalog, including those of the job queue. */
async function listTablesContaining(text) {
  const { rows: tables } = await backend.db.execute(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss') order by tablename`,
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const { rowCount } = await backend.db.execute(
      sql`select from ${table} as item where strpos(item::text, ${text}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** Creates an owner with a cloud copy, a photo, a site, a booking request, a message, a pack and queued mail. */
async function createOwnerWithData() {
  const owner = await createWebsiteOwner(backend, await openTestBook());
  const { ownerId, email, api, params, slug } = owner;
  const clientEmail = `client@${slug}.example`;

  const { clientId, photoId } = await addUploadedPhoto(owner);
  const siteUrl = await publishSite(owner);
  await postBookingForm(siteUrl, { email: clientEmail });
  const body = { channel: 'email', subject: 'Hello', body: 'Hello', recipients: [{ clientId, to: clientEmail }] };
  await api.request(sendMessageRoute, { params, body });
  await purchaseProduct(backend, owner, 'website_monthly');
  const transactionId = await purchaseProduct(backend, owner, 'texts_100');
  const mail = { ownerId, to: email, subject: 'Reply', text: clientEmail };
  await backend.server.context.jobs.send('owner-mail', mail, { startAfter: 3600 });

  const filePath = getPhotoFilePath(ownerId, photoId, 'original');
  return { ...owner, clientId, clientEmail, siteUrl, filePath, transactionId };
}

test('every table cascades from owners, except those that must outlive an account', async () => {
  const { rows } = await backend.db.execute(sql`
    with recursive cascaded (table_id) as (
      select 'owners'::regclass::oid
      union
      select conrelid from pg_constraint join cascaded on confrelid = table_id where confdeltype = 'c'
    )
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and oid not in (select table_id from cascaded)
    order by relname`);
  expect(rows.map(({ relname }) => relname)).toEqual([
    'pack_transactions',
    'rate_limit_windows',
    'text_conversations',
    'website_slugs',
  ]);
});

test('a wrong password deletes nothing', async () => {
  const owner = await createTestOwner(backend);
  await expect(deleteAccount(owner, 'wrong password')).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(await checkAccount(owner)).toEqual({ exists: true });
});

describe('after a deletion', () => {
  let deletedOwner;
  let otherOwner;
  beforeAll(async () => {
    deletedOwner = await createOwnerWithData();
    otherOwner = await createOwnerWithData();
    // This request puts the page in the server's cache.
    await fetchText(deletedOwner.siteUrl);
    await deleteAccount(deletedOwner);
  });

  test('the account is reported as deleted', async () => {
    expect(await checkAccount(deletedOwner)).toEqual({ exists: false });
  });

  test.each([
    ['email', []],
    ['clientId', []],
    ['clientEmail', []],
    ['transactionId', ['pack_transactions']],
    ['slug', ['website_slugs']],
  ])('%s remains only in the tables %j', async (field, expectedTables) => {
    expect(await listTablesContaining(deletedOwner[field])).toEqual(expectedTables);
  });

  test('the website is offline', async () => {
    expect((await fetch(deletedOwner.siteUrl)).status).toBe(404);
  });

  test('the queued mail of another owner remains', async () => {
    expect(await listTablesContaining(otherOwner.clientEmail)).toContain('job');
  });

  test('only the files of the deleted account are erased', async () => {
    const { files } = backend.server.context;
    await retry(async () => expect(await files.readFile(deletedOwner.filePath)).toBeUndefined(), {
      retries: 200,
      delay: 100,
    });
    expect(await files.readFile(otherOwner.filePath)).toBeDefined();
  });
});
