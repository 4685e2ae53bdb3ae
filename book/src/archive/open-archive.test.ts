import { unzipSync, zipSync } from 'fflate';
import {
  addTestPhoto,
  createMemoryReader,
  dumpBook,
  exportToBytes,
  restoreFromBytes,
} from '../../../test/support/archive.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { addClient } from '../clients/client-commands.ts';
import { ArchiveError } from './archive-error.ts';
import { openArchive } from './open-archive.ts';

const CLIENT_PAGE = 'data/clients/1.json';
const CENTRAL_FLAGS_OFFSET = 8;
const CENTRAL_SIZE_OFFSET = 24;

let book;
let bytes;
let photoId;

beforeAll(async () => {
  book = await openTestBook();
  photoId = await addTestPhoto(book, await book.write((tx) => addClient(tx, { firstName: 'Ana' })));
  bytes = await exportToBytes(book);
});

function editJsonEntry(name, editJson) {
  const entries = unzipSync(bytes);
  const json = JSON.parse(Buffer.from(entries[name]));
  editJson(json);
  return zipSync({ ...entries, [name]: new Uint8Array(Buffer.from(JSON.stringify(json))) });
}

function removeEntry(removedName) {
  return zipSync(unzipSync(bytes, { filter: ({ name }) => name !== removedName }));
}

function editCentralHeader(fieldOffset, value) {
  const edited = Buffer.from(bytes);
  edited.writeUInt32LE(value, edited.indexOf('PK\x01\x02') + fieldOffset);
  return edited;
}

test.each([
  ['an empty file', 'foreign', () => Buffer.alloc(0)],
  ['a CSV file', 'foreign', () => Buffer.from('First name,Phone\nAna,202 555 0143\n')],
  ['a zip without a manifest', 'foreign', () => removeEntry('regulars.json')],
  ['another format', 'foreign', () => editJsonEntry('regulars.json', (json) => (json.format = 'other'))],
  ['a later version', 'newer', () => editJsonEntry('regulars.json', (json) => (json.version += 1))],
  ['an unknown collection', 'newer', () => editJsonEntry('regulars.json', (json) => (json.pageCounts.giftCards = 1))],
  ['a truncated file', 'damaged', () => bytes.subarray(0, bytes.length - 30)],
  ['a missing page', 'damaged', () => removeEntry(CLIENT_PAGE)],
  ['a missing photo', 'damaged', () => removeEntry(`photos/${photoId}.original.jpg`)],
  ['an invalid field', 'damaged', () => editJsonEntry(CLIENT_PAGE, ([client]) => (client.fields.firstName = 5))],
  ['an id that is a path', 'damaged', () => editJsonEntry(CLIENT_PAGE, ([client]) => (client.id = '../book'))],
  ['a repeated id', 'damaged', () => editJsonEntry(CLIENT_PAGE, (page) => page.push(page[0]))],
  ['an entry of 2 GB', 'oversized', () => editCentralHeader(CENTRAL_SIZE_OFFSET, 2 ** 31)],
  ['an encrypted entry', 'encrypted', () => editCentralHeader(CENTRAL_FLAGS_OFFSET, 1)],
])('%s is refused as %s', async (_name, reason, createFile) => {
  await expect(openArchive(createMemoryReader(createFile()))).rejects.toMatchObject({ reason });
});

test('a flipped bit in any byte is either refused or changes no content', async () => {
  const entries = Object.entries(unzipSync(bytes));
  for (let index = 0; index < bytes.length; index += 1) {
    const corrupted = Buffer.from(bytes);
    corrupted[index] ^= 1 << (index % 8);
    const result = await openArchive(createMemoryReader(corrupted)).catch((error) => error);
    if (result instanceof ArchiveError) continue;
    for (const [name, content] of entries) expect(Buffer.compare(await result.readEntry(name), content)).toBe(0);
  }
});

test('an archive that was unpacked and zipped again on a Mac restores the same book', async () => {
  const rezipped = zipSync({
    'Regulars copía': unzipSync(bytes),
    __MACOSX: { 'Regulars copía': { '._regulars.json': new Uint8Array(4) } },
  });
  const target = await openTestBook();
  await restoreFromBytes(target, rezipped, 'replace');
  expect(await dumpBook(target)).toEqual(await dumpBook(book));
});
