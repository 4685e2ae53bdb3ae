import CRC32 from 'crc-32';

/** Returns the unsigned CRC-32 of `bytes`. */
export function computeCrc(bytes: Uint8Array): number {
  return CRC32.buf(bytes) >>> 0;
}
