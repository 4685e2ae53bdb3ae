/**
 * `node test/releases/create-fixture.ts VERSION` saves what this version stores: a phone's
 * directory, an archive, a server dump and the server's files. A released fixture is never changed.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportArchive } from '@regulars/book/archive/export-archive.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { dumpBook } from '../support/archive.ts';
import { startTestBackend } from '../support/backend.ts';
import { createTestClient, getUnsubscribeUrl, listMailsTo, sendEmail, sendText } from '../support/sending.ts';
import { purchaseProduct } from '../support/store.ts';
import { addUploadedPhoto, createWebsiteOwner, postBookingForm, publishSite } from '../support/website.ts';
import { addRecordToEveryCollection } from './fixture-records.ts';

const version = process.argv[2];
if (!version) throw new Error('Usage: node test/releases/create-fixture.ts VERSION');

const outputDirectory = join(import.meta.dirname, '../fixtures/releases', version);
mkdirSync(outputDirectory);
mkdirSync(join(outputDirectory, 'phone'));

const backend = await startTestBackend({ FILES_DIRECTORY: join(outputDirectory, 'server-files') });
const book = await openNodeBook(join(outputDirectory, 'phone'), { clock: backend.clock });
const owner = await createWebsiteOwner(backend, book);
await purchaseProduct(backend, owner, 'website_monthly');
await purchaseProduct(backend, owner, 'texts_100');

await book.write(addRecordToEveryCollection);
await addUploadedPhoto(owner);
await postBookingForm(await publishSite(owner, { slug: 'ana-cuts' }));

const unsubscribedClient = createTestClient();
await sendText(owner, [unsubscribedClient]);
await sendEmail(owner, [unsubscribedClient]);
await fetch(getUnsubscribeUrl(listMailsTo(backend, unsubscribedClient)[0]), { method: 'POST' });

const { path: archivePath } = await exportArchive(book);
renameSync(join(outputDirectory, 'phone', archivePath), join(outputDirectory, 'archive.zip'));

const expected = { ownerEmail: owner.email, unsubscribedClient, book: await dumpBook(book) };
writeFileSync(join(outputDirectory, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);

// Without psql's backslash commands, the dump loads through the `pg` driver.
const dump = execFileSync(
  'pg_dump',
  [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--exclude-table-data=pgboss.instance',
    backend.environment.DATABASE_URL,
  ],
  {
    encoding: 'utf8',
  },
);
writeFileSync(join(outputDirectory, 'server.sql'), dump.replace(/^(\\|--).*\n|^\n/gm, ''));

await book.close();
await backend.close();
rmSync(join(outputDirectory, 'server-files/store-purchases.json'));
