import { importBytes } from '@regulars/dev/node/import-bytes.ts';
import { createImportReport } from '@regulars/dev/node/import-report.ts';
import { openTestBook } from './book.ts';

/** Imports `content`, which is bytes or an array of lines. Returns the `ImportResult`. */
export function importContent(book, content) {
  return importBytes(book, new Uint8Array(Array.isArray(content) ? Buffer.from(content.join('\n')) : content));
}

/** Imports `content` into `book`, or into an empty one. Returns what `import-check` would print. */
export async function reportImport(content, book = undefined) {
  const targetBook = book ?? (await openTestBook());
  return createImportReport(targetBook, await importContent(targetBook, content));
}
