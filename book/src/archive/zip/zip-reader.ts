/** Reads by the central directory. Scanning for local headers would mistake bytes inside a photo for one. */
import { Inflate, strFromU8 } from 'fflate';
import type { FileReader } from '../../files/file-store.ts';
import { ArchiveError } from '../archive-error.ts';
import { computeCrc } from './checksum.ts';
import * as zip from './zip-format.ts';

const MAX_DIRECTORY_SIZE = 64 * 2 ** 20;
/** Deflate expands at most about 1,000 times, which bounds the memory that one chunk can take. */
const INFLATE_CHUNK_SIZE = 16 * 2 ** 10;
/** The order of the values in a Zip64 extra field. */
const ZIP64_FIELDS = ['size', 'compressedSize', 'headerOffset'] as const;

type DirectoryLocation = Record<'entryCount' | 'directoryOffset' | 'directorySize', number>;

function assertIntact(condition: boolean): asserts condition {
  if (!condition) throw new ArchiveError('damaged');
}

function readRange(file: FileReader, offset: number, length: number): Promise<Uint8Array> {
  assertIntact(offset >= 0 && offset + length <= file.size);
  return file.readBytes(offset, length);
}

async function readStruct<Field extends string>(
  file: FileReader,
  struct: zip.Struct<Field>,
  offset: number,
): Promise<Record<Field, number>> {
  return struct.decode(await readRange(file, offset, struct.byteLength));
}

/** The end record is followed by a comment of up to 65,535 bytes. */
async function findEndRecordOffset(file: FileReader): Promise<number> {
  const tailOffset = Math.max(0, file.size - zip.endRecord.byteLength - zip.MAX_UINT16);
  const tail = await readRange(file, tailOffset, file.size - tailOffset);
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  for (let index = tail.length - zip.endRecord.byteLength; index >= 0; index -= 1) {
    if (view.getUint32(index, true) === zip.SIGNATURES.endRecord) return tailOffset + index;
  }
  const { signature } = zip.localHeader.decode(await file.readBytes(0, zip.localHeader.byteLength));
  throw new ArchiveError(signature === zip.SIGNATURES.localHeader ? 'damaged' : 'foreign');
}

async function locateDirectory(file: FileReader): Promise<DirectoryLocation> {
  const endRecordOffset = await findEndRecordOffset(file);
  const locator = await readStruct(file, zip.zip64Locator, Math.max(0, endRecordOffset - zip.zip64Locator.byteLength));
  if (locator.signature !== zip.SIGNATURES.zip64Locator) return readStruct(file, zip.endRecord, endRecordOffset);

  const record = await readStruct(file, zip.zip64EndRecord, locator.endRecordOffset);
  assertIntact(record.signature === zip.SIGNATURES.zip64EndRecord);
  return record;
}

function findZip64Data(extra: Uint8Array): Uint8Array {
  let offset = 0;
  while (offset < extra.length) {
    const { id, dataLength } = zip.extraHeader.decode(extra, offset);
    offset += zip.extraHeader.byteLength;
    if (id === zip.ZIP64_EXTRA_ID) return extra.subarray(offset, offset + dataLength);
    offset += dataLength;
  }
  throw new ArchiveError('damaged');
}

function applyZip64Values(entry: zip.ZipEntry, extra: Uint8Array): void {
  const overflowedFields = ZIP64_FIELDS.filter((field) => entry[field] === zip.MAX_UINT32);
  for (const [index, field] of overflowedFields.entries()) {
    entry[field] = zip.zip64Value.decode(findZip64Data(extra), index * zip.zip64Value.byteLength).value;
  }
}

export async function readZipDirectory(file: FileReader): Promise<zip.ZipEntry[]> {
  const { entryCount, directoryOffset, directorySize } = await locateDirectory(file);
  if (directorySize > MAX_DIRECTORY_SIZE && directorySize < file.size) throw new ArchiveError('oversized');
  const directory = await readRange(file, directoryOffset, directorySize);
  const entries: zip.ZipEntry[] = [];

  let offset = 0;
  while (offset < directory.length) {
    const header = zip.centralHeader.decode(directory, offset);
    assertIntact(header.signature === zip.SIGNATURES.centralHeader);
    if (header.flags & zip.FLAG_ENCRYPTED) throw new ArchiveError('encrypted');

    const { method, crc, compressedSize, size, headerOffset } = header;
    const nameOffset = offset + zip.centralHeader.byteLength;
    const extraOffset = nameOffset + header.nameLength;
    const name = strFromU8(directory.subarray(nameOffset, extraOffset), true);
    const entry = { name, method, crc, compressedSize, size, headerOffset };
    applyZip64Values(entry, directory.subarray(extraOffset, extraOffset + header.extraLength));
    entries.push(entry);
    offset = extraOffset + header.extraLength + header.commentLength;
  }
  assertIntact(entries.length === entryCount);
  return entries;
}

/** Stops as soon as the output exceeds `size`. */
function inflateData(data: Uint8Array, size: number): Uint8Array {
  const output = new Uint8Array(size);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < data.length; offset += INFLATE_CHUNK_SIZE) {
      const endOffset = offset + INFLATE_CHUNK_SIZE;
      inflater.push(data.subarray(offset, endOffset), endOffset >= data.length);
    }
  } catch {
    throw new ArchiveError('damaged');
  }
  return output;
}

/** Returns the content of an entry that `readZipEntry` has already verified. */
export async function rereadZipEntry(file: FileReader, entry: zip.ZipEntry): Promise<Uint8Array> {
  const headerBytes = await readRange(file, entry.headerOffset, zip.localHeader.byteLength + entry.name.length);
  const { signature, nameLength, extraLength } = zip.localHeader.decode(headerBytes);
  // No CRC covers the name, so it is compared with its second copy.
  const name = strFromU8(headerBytes.subarray(zip.localHeader.byteLength), true);
  assertIntact(signature === zip.SIGNATURES.localHeader && name === entry.name);

  const dataOffset = entry.headerOffset + zip.localHeader.byteLength + nameLength + extraLength;
  const data = await readRange(file, dataOffset, entry.compressedSize);
  return entry.method === zip.METHOD_STORED ? data : inflateData(data, entry.size);
}

/** Returns the content of `entry` after verifying its size and CRC. */
export async function readZipEntry(file: FileReader, entry: zip.ZipEntry): Promise<Uint8Array> {
  const bytes = await rereadZipEntry(file, entry);
  assertIntact(bytes.length === entry.size && computeCrc(bytes) === entry.crc);
  return bytes;
}
