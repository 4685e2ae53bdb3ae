import { toLocalDate } from '@regulars/core/time/local-time.ts';
import { chunk } from 'es-toolkit';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { OUTGOING_DIRECTORY } from '../archive/archive-state.ts';
import type { Book } from '../book.ts';
import { runWithFileLock } from '../files/file-lock.ts';
import { escapeCell } from '../import/values/cell-text.ts';
import { getProfile } from '../profile/profile.ts';
import { CSV_TABLES, type CsvTableName } from './csv-tables.ts';

const PAGE_SIZE = 1000;
/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCsvLines(rows: string[][]): string {
  return `${Papa.unparse(
    rows.map((cells) => cells.map(escapeCell)),
    { quotes: true },
  )}\r\n`;
}

/** Writes a table to a `FileStore` path. The file lasts until the next archive export, restore or app start. */
export function exportCsv(book: Book, tableName: CsvTableName): Promise<{ path: string; rowCount: number }> {
  return runWithFileLock(book.files, async () => {
    const table = CSV_TABLES[tableName];
    const { timezone, currency } = await getProfile(book);
    const now = book.clock.now().toISOString();
    const path = `${OUTGOING_DIRECTORY}/Regulars-${tableName}-${toLocalDate(now, timezone)}.csv`;
    const ids = (await table.listIds(book)).map(({ id }) => id);

    const writer = await book.files.openWriter(path);
    try {
      await writer.writeBytes(strToU8(BYTE_ORDER_MARK + formatCsvLines([table.headers])));
      for (const pageIds of chunk(ids, PAGE_SIZE)) {
        await writer.writeBytes(strToU8(formatCsvLines(await table.listRows(book, pageIds, { currency, now }))));
      }
    } finally {
      await writer.close();
    }
    return { path, rowCount: ids.length };
  });
}
