/** fflate's own ZIP writer lacks Zip64, and zip.js relies on `Blob`, `Worker` and `import.meta`. */
import { deflateSync, strToU8 } from 'fflate';
import type { FileWriter } from '../../files/file-store.ts';
import { computeCrc } from './checksum.ts';
import * as zip from './zip-format.ts';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** The length of the Zip64 end record after its first two fields. */
const ZIP64_REMAINING_LENGTH = 44;
const DOS_EPOCH_YEAR = 1980;

function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function toDosDate(date: Date): number {
  const year = Math.max(0, date.getFullYear() - DOS_EPOCH_YEAR);
  return (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
}

function encodeCentralHeader(entry: zip.ZipEntry, date: number): Uint8Array {
  const name = strToU8(entry.name);
  const needsZip64 = entry.headerOffset >= zip.MAX_UINT32;
  const extra = needsZip64
    ? concatBytes([
        zip.extraHeader.encode({ id: zip.ZIP64_EXTRA_ID, dataLength: zip.zip64Value.byteLength }),
        zip.zip64Value.encode({ value: entry.headerOffset }),
      ])
    : new Uint8Array();
  const header = zip.centralHeader.encode({
    ...entry,
    signature: zip.SIGNATURES.centralHeader,
    versionMadeBy: ZIP64_VERSION,
    versionNeeded: needsZip64 ? ZIP64_VERSION : BASE_VERSION,
    date,
    nameLength: name.length,
    extraLength: extra.length,
    headerOffset: Math.min(entry.headerOffset, zip.MAX_UINT32),
  });
  return concatBytes([header, name, extra]);
}

function encodeEndRecords(entryCount: number, directoryOffset: number, directorySize: number): Uint8Array {
  const endRecord = zip.endRecord.encode({
    signature: zip.SIGNATURES.endRecord,
    diskEntryCount: Math.min(entryCount, zip.MAX_UINT16),
    entryCount: Math.min(entryCount, zip.MAX_UINT16),
    directorySize,
    directoryOffset: Math.min(directoryOffset, zip.MAX_UINT32),
  });
  if (entryCount < zip.MAX_UINT16 && directoryOffset < zip.MAX_UINT32) return endRecord;

  const zip64EndRecord = zip.zip64EndRecord.encode({
    signature: zip.SIGNATURES.zip64EndRecord,
    remainingLength: ZIP64_REMAINING_LENGTH,
    versionMadeBy: ZIP64_VERSION,
    versionNeeded: ZIP64_VERSION,
    diskEntryCount: entryCount,
    entryCount,
    directorySize,
    directoryOffset,
  });
  const locator = zip.zip64Locator.encode({
    signature: zip.SIGNATURES.zip64Locator,
    endRecordOffset: directoryOffset + directorySize,
    diskCount: 1,
  });
  return concatBytes([zip64EndRecord, locator, endRecord]);
}

/** Writes a ZIP file entry by entry. Calls must not overlap, names must be ASCII, and an entry must be under 4 GB. */
export class ZipWriter {
  readonly entries: zip.ZipEntry[] = [];
  private readonly output: FileWriter;
  private readonly date: number;
  private offset = 0;

  constructor(output: FileWriter, modifiedAt: Date) {
    this.output = output;
    this.date = toDosDate(modifiedAt);
  }

  async addEntry(name: string, bytes: Uint8Array, { compress }: { compress: boolean }): Promise<void> {
    const data = compress ? deflateSync(bytes, { level: 1 }) : bytes;
    const encodedName = strToU8(name);
    const entry = {
      name,
      method: compress ? zip.METHOD_DEFLATED : zip.METHOD_STORED,
      crc: computeCrc(bytes),
      compressedSize: data.length,
      size: bytes.length,
      headerOffset: this.offset,
    };
    const header = zip.localHeader.encode({
      ...entry,
      signature: zip.SIGNATURES.localHeader,
      versionNeeded: BASE_VERSION,
      date: this.date,
      nameLength: encodedName.length,
    });
    await this.writeBytes(concatBytes([header, encodedName]));
    await this.writeBytes(data);
    this.entries.push(entry);
  }

  /** Completes the file. It does not close `output`. */
  async writeDirectory(): Promise<void> {
    const directoryOffset = this.offset;
    const directory = concatBytes(this.entries.map((entry) => encodeCentralHeader(entry, this.date)));
    await this.writeBytes(directory);
    await this.writeBytes(encodeEndRecords(this.entries.length, directoryOffset, directory.length));
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    await this.output.writeBytes(bytes);
    this.offset += bytes.length;
  }
}
