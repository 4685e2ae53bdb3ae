import { randomBytes, randomUUID } from 'node:crypto';
import { chunk, range } from 'es-toolkit';
import { createTestDirectory } from '../../../test/support/book.ts';
import { openFileStore } from './open-file-store.ts';

/** `TEST_S3_URL` has the format of the `S3_URL` setting and names an existing bucket. */
const STORES = [
  ['directory', { FILES_DIRECTORY: createTestDirectory() }],
  ...(process.env.TEST_S3_URL ? [['S3', { S3_URL: process.env.TEST_S3_URL }]] : []),
];

describe.each(STORES)('the %s file store', (_name, settings) => {
  const bytes = Buffer.from('content');
  let store;
  let root;

  beforeEach(async () => {
    store = await openFileStore(settings);
    root = `test-${randomUUID()}`;
  });
  afterEach(async () => {
    await store.deleteDirectory(root);
    store.close();
  });

  test('returns the bytes that were written', async () => {
    const largeBytes = randomBytes(3_000_000);
    await store.writeFile(`${root}/a/file`, largeBytes);
    expect(largeBytes.equals(await store.readFile(`${root}/a/file`))).toBe(true);
  });

  test('returns undefined for a missing file', async () => {
    expect(await store.readFile(`${root}/missing`)).toBeUndefined();
  });

  test('replaces an existing file', async () => {
    await store.writeFile(`${root}/file`, Buffer.from('previous content'));
    await store.writeFile(`${root}/file`, bytes);
    expect(await store.readFile(`${root}/file`)).toEqual(bytes);
  });

  test('deletes a directory with more nested files than one S3 listing holds', async () => {
    const paths = range(1001).map((index) => `${root}/a/nested/${String(index).padStart(4, '0')}`);
    for (const batch of chunk(paths, 50)) await Promise.all(batch.map((path) => store.writeFile(path, bytes)));
    await store.deleteDirectory(`${root}/a`);
    expect([await store.readFile(paths[0]), await store.readFile(paths[1000])]).toEqual([undefined, undefined]);
  });

  test('keeps a directory whose name starts with that of the deleted one', async () => {
    await store.writeFile(`${root}/ab/file`, bytes);
    await store.deleteDirectory(`${root}/a`);
    expect(await store.readFile(`${root}/ab/file`)).toEqual(bytes);
  });
});
