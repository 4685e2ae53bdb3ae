import { unzipSync } from 'fflate';
import { createMemoryReader } from '../../../../test/support/archive.ts';
import { readZipDirectory, readZipEntry } from './zip-reader.ts';
import { ZipWriter } from './zip-writer.ts';

const FIVE_GB = 5 * 2 ** 30;

async function writeZip(contentsByName, { compress = false, startOffset = 0 } = {}) {
  const chunks = [];
  const writer = new ZipWriter({ writeBytes: async (bytes) => chunks.push(bytes) }, new Date(0));
  writer.offset = startOffset;
  for (const [name, content] of Object.entries(contentsByName))
    await writer.addEntry(name, Buffer.from(content), { compress });
  await writer.writeDirectory();
  return Buffer.concat(chunks);
}

async function readLastEntry(file) {
  const entries = await readZipDirectory(file);
  return Buffer.from(await readZipEntry(file, entries.at(-1))).toString();
}

test.each([true, false])('fflate reads an entry written with compress: %s', async (compress) => {
  const bytes = await writeZip({ 'a/b.txt': 'Muñoz '.repeat(100) }, { compress });
  expect(Buffer.from(unzipSync(bytes)['a/b.txt']).toString()).toBe('Muñoz '.repeat(100));
});

test('ZIP signatures inside an entry are read as content', async () => {
  const content = ['PK\x03\x04', 'PK\x07\x08', 'PK\x01\x02', 'PK\x05\x06'].map((text) => text.padEnd(60, '\0')).join();
  expect(await readLastEntry(createMemoryReader(await writeZip({ 'photo.jpg': content })))).toBe(content);
});

test('more than 65,535 entries are written as Zip64', async () => {
  const contents = Object.fromEntries(Array.from({ length: 65_537 }, (_item, index) => [index, String(index)]));
  expect(await readLastEntry(createMemoryReader(await writeZip(contents)))).toBe('65536');
});

test('an entry beyond 4 GB is located through Zip64', async () => {
  const bytes = await writeZip({ 'photo.jpg': 'x'.repeat(70_000) }, { startOffset: FIVE_GB });
  const file = {
    size: FIVE_GB + bytes.length,
    readBytes: (offset, length) => createMemoryReader(bytes).readBytes(offset - FIVE_GB, length),
  };
  expect(await readLastEntry(file)).toBe('x'.repeat(70_000));
});

test('an entry that inflates beyond its declared size is damaged', async () => {
  const file = createMemoryReader(await writeZip({ 'a.json': '0'.repeat(100_000) }, { compress: true }));
  const [entry] = await readZipDirectory(file);
  await expect(readZipEntry(file, { ...entry, size: 10 })).rejects.toMatchObject({ reason: 'damaged' });
});
