/** The records of the ZIP format that archives use. Sizes are in bytes, and integers are little-endian. */

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;
export const FLAG_ENCRYPTED = 0x1;
/** A field with its maximum value means that the real value is in a Zip64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;
export const ZIP64_EXTRA_ID = 0x1;

export const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  endRecord: 0x06054b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
};

export interface ZipEntry {
  name: string;
  method: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

export interface Struct<Field extends string> {
  byteLength: number;
  /** Omitted fields are zero. */
  encode(values: Partial<Record<Field, number>>): Uint8Array;
  /** Bytes past the end of `bytes` read as zero. */
  decode(bytes: Uint8Array, offset?: number): Record<Field, number>;
}

/** `fieldSizes` lists the unsigned integer fields in order. */
function defineStruct<Field extends string>(fieldSizes: Record<Field, number>): Struct<Field> {
  const fields = Object.entries(fieldSizes) as [Field, number][];
  const byteLength = fields.reduce((total, [, size]) => total + size, 0);
  return {
    byteLength,
    encode(values) {
      const bytes = new Uint8Array(byteLength);
      let position = 0;
      for (const [field, size] of fields) {
        const value = values[field] ?? 0;
        for (let index = 0; index < size; index += 1) bytes[position + index] = Math.floor(value / 256 ** index) % 256;
        position += size;
      }
      return bytes;
    },
    decode(bytes, offset = 0) {
      const values = {} as Record<Field, number>;
      let position = offset;
      for (const [field, size] of fields) {
        values[field] = bytes.subarray(position, position + size).reduceRight((value, byte) => value * 256 + byte, 0);
        position += size;
      }
      return values;
    },
  };
}

const ENTRY_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  time: 2,
  date: 2,
  crc: 4,
  compressedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};

export const localHeader = defineStruct({ signature: 4, ...ENTRY_FIELDS });

export const centralHeader = defineStruct({
  signature: 4,
  versionMadeBy: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  disk: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  headerOffset: 4,
});

export const extraHeader = defineStruct({ id: 2, dataLength: 2 });
export const zip64Value = defineStruct({ value: 8 });

export const endRecord = defineStruct({
  signature: 4,
  disk: 2,
  directoryDisk: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});

export const zip64EndRecord = defineStruct({
  signature: 4,
  remainingLength: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  disk: 4,
  directoryDisk: 4,
  diskEntryCount: 8,
  entryCount: 8,
  directorySize: 8,
  directoryOffset: 8,
});

export const zip64Locator = defineStruct({ signature: 4, disk: 4, endRecordOffset: 8, diskCount: 4 });
