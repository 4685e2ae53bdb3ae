import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { instantSchema } from '../store/collection.ts';
import { ArchiveError } from './archive-error.ts';
import type { ZipEntry } from './zip/zip-format.ts';

export const FORMAT_NAME = 'regulars-archive';
export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'regulars.json';
export const RECORDS_PER_PAGE = 500;
/** One message can have 5,000 recipients. */
export const MESSAGES_PER_PAGE = 20;
/** Messages are paged like a collection, but are neither stamped nor merged. */
export const MESSAGES_SECTION = 'messages';

const MAX_TOTAL_SIZE = 64 * 2 ** 30;
const MAX_ENTRY_SIZE = 128 * 2 ** 20;
const MAX_ENTRY_COUNT = 250_000;

/** The part of the manifest that every format version has. */
export const manifestHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantSchema,
  /** By section: a collection's name or `MESSAGES_SECTION`. */
  pageCounts: z.record(z.string(), z.int().nonnegative().max(MAX_ENTRY_COUNT)),
  photoFileCount: z.int().nonnegative(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function getPageName(section: string, pageIndex: number): string {
  return `data/${section}/${pageIndex + 1}.json`;
}

/** Applies to writing as well as reading, so that no export succeeds that could not be restored. */
export function assertWithinLimits(entries: readonly ZipEntry[]): void {
  if (
    entries.length > MAX_ENTRY_COUNT ||
    entries.some(({ size, compressedSize }) => Math.max(size, compressedSize) > MAX_ENTRY_SIZE) ||
    sumBy(entries, ({ size }) => size) > MAX_TOTAL_SIZE
  )
    throw new ArchiveError('oversized');
}
