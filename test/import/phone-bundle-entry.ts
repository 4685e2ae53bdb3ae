/** The entry that `phone-bundle.test.ts` bundles with Metro. */
import { openBook } from '@regulars/book/book.ts';
import { importBytes } from '@regulars/dev/node/import-bytes.ts';
import { createImportReport } from '@regulars/dev/node/import-report.ts';

globalThis.reportImport = async (bookOptions, bytes) => {
  const book = await openBook(bookOptions);
  return JSON.stringify(await createImportReport(book, await importBytes(book, new Uint8Array(bytes))));
};
