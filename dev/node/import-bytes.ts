import type { Book } from '@regulars/book/book.ts';
import type { FileReader } from '@regulars/book/files/file-store.ts';
import { runImport } from '@regulars/book/import/import-commands.ts';
import { createBestPlan, type ImportPlan } from '@regulars/book/import/import-plan.ts';
import type { ImportResult } from '@regulars/book/import/import-result.ts';
import { readImportFile } from '@regulars/book/import/sources/read-file.ts';
import { getProfile } from '@regulars/book/profile/profile.ts';
import { toLocalDate, type LocalDate } from '@regulars/core/time/local-time.ts';

export function createMemoryReader(bytes: Uint8Array): FileReader {
  return {
    size: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

export async function createPlanFromBytes(bytes: Uint8Array, today: LocalDate): Promise<ImportPlan> {
  return createBestPlan(await readImportFile(createMemoryReader(bytes), 'file'), today);
}

/** Imports the content of a file with the guessed mapping. */
export async function importBytes(book: Book, bytes: Uint8Array): Promise<ImportResult> {
  const { timezone } = await getProfile(book);
  const plan = await createPlanFromBytes(bytes, toLocalDate(book.clock.now(), timezone));
  return book.write((tx) => runImport(tx, plan));
}
