import { randomBytes } from 'node:crypto';
import { createMemoryReader } from '@regulars/dev/node/import-bytes.ts';
import { createSampleWorkbook } from '@regulars/dev/sample/sample-workbook.ts';
import { zipSync } from 'fflate';
import { TEST_TODAY } from '../../../../test/support/clock.ts';
import { MAX_CELL_LENGTH, MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from '../limits.ts';
import { readImportFile } from './read-file.ts';
import { REFUSALS } from './refusals.ts';

const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const UNCOMPRESSED_SIZE_OFFSET = 24;

function readContent(content) {
  return readImportFile(createMemoryReader(new Uint8Array(Buffer.from(content))), 'file');
}

function createZip(entryName, text = '') {
  return Buffer.from(zipSync({ [entryName]: new Uint8Array(Buffer.from(text)) }));
}

function createWorkbookDeclaringSize(byteCount) {
  // Deflate expands at most 1,032 times, so a plausible entry needs this many incompressible bytes.
  const zip = createZip('xl/workbook.xml', randomBytes(Math.ceil(byteCount / 1000)));
  zip.writeUInt32LE(byteCount, zip.indexOf('PK\x01\x02') + UNCOMPRESSED_SIZE_OFFSET);
  return zip;
}

test.each([
  ['an empty file', 'empty', '\n,,\n'],
  ['an .xls file', 'legacyWorkbook', COMPOUND_FILE_HEADER],
  [
    'an encrypted workbook',
    'lockedWorkbook',
    Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')]),
  ],
  ['a Numbers file', 'numbersDocument', createZip('Index/Document.iwa')],
  ['an .ods file', 'openDocument', createZip('content.xml')],
  ['a zipped CSV', 'zipArchive', createZip('members.csv')],
  ['a workbook that unpacks past the limit', 'unpacksTooLarge', createWorkbookDeclaringSize(MAX_UNPACKED_BYTES + 1)],
  ['a huge used range', 'tooManyCells', createZip('xl/workbook.xml', '<dimension ref="A1:XFD1048576"/>')],
  ['501 columns', 'tooManyColumns', 'a,'.repeat(501)],
  ['an oversized cell', 'cellTooLong', `Name\nA${' '.repeat(MAX_CELL_LENGTH)}`],
  ['a PDF', 'unreadable', '%PDF-1.7\n1 0 obj'],
  ['a PNG', 'unreadable', Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c489', 'hex')],
  ['a web page', 'unreadable', '<!doctype html><p>Sign in'],
  ['a truncated vCard', 'unreadable', 'BEGIN:VCARD\nVERSION:3.0\nFN:Ana'],
])('%s is refused as %s', async (_description, refusal, content) => {
  await expect(readContent(content)).rejects.toThrow(REFUSALS[refusal]);
});

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
])('one accent amid English prose is decoded from %s', async (_encoding, encodeText) => {
  const [{ rows }] = await readContent(encodeText('Søren,likes to talk about the kids and the dog in the morning'));
  expect(rows[0][0]).toBe('Søren');
});

test('a truncated workbook is refused', async () => {
  const workbook = await createSampleWorkbook(10, TEST_TODAY);
  await expect(readContent(workbook.subarray(0, workbook.length / 2))).rejects.toThrow(REFUSALS.unreadable);
});

test('an oversized file is refused by its size alone', async () => {
  await expect(readImportFile({ size: MAX_FILE_BYTES + 1 }, 'file')).rejects.toThrow(REFUSALS.tooLarge);
});

test('an unclosed quote is refused with its row number', async () => {
  await expect(readContent('Name,Notes\nAna,ok\nBen,"oops\nCleo,ok')).rejects.toThrow('Row 3');
});

test('a vCard 4.0 is unfolded and unescaped', async () => {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:4.0',
    'FN:Ana Ruiz',
    'TEL;VALUE=uri;TYPE="voice,cell":tel:+1-202-555-0143',
    'NOTE:6N\\, 2',
    ' 0 vol\\nTea',
    'END:VCARD',
  ];
  const [{ rows }] = await readContent(lines.join('\n'));
  expect(rows).toEqual([['', '', 'Ana Ruiz', '+1-202-555-0143', '', '', '', '', '6N, 20 vol\nTea']]);
});
