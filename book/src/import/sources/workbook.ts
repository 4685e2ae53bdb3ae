import { UserError } from '@regulars/core/errors/user-error.ts';
import { sumBy } from 'es-toolkit';
import { strFromU8, unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { MAX_SHEET_CELL_COUNT, MAX_UNPACKED_BYTES } from '../limits.ts';
import { REFUSALS } from './refusals.ts';
import type { Sheet } from './sheet.ts';

/** A cell that holds only a time has the date of day zero in the 1900 or the 1904 date system. */
const EPOCH_DATES = new Set(['1899-12-30', '1904-01-01']);
const DIMENSION_PATTERN = /dimension ref="\w+:([A-Z]+)(\d+)"/;
const DIMENSION_SEARCH_BYTES = 2000;

function isXmlPart({ name }: UnzipFileInfo): boolean {
  return /^xl\/.*\.(xml|rels)$/.test(name);
}

/** Reads the central directory without inflating any entry. */
function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function assertImportableWorkbook(entries: UnzipFileInfo[]): void {
  const hasEntry = (pattern: RegExp): boolean => entries.some(({ name }) => pattern.test(name));
  if (hasEntry(/\.iwa$|Index\.zip$/)) throw new UserError(REFUSALS.numbersDocument);
  if (hasEntry(/^content\.xml$/)) throw new UserError(REFUSALS.openDocument);
  if (!hasEntry(/^xl\/workbook\.xml$/))
    throw new UserError(hasEntry(/\.(csv|xlsx|vcf)$/i) ? REFUSALS.zipArchive : REFUSALS.unreadable);
  const unpackedBytes = sumBy(entries.filter(isXmlPart), ({ size, originalSize }) => Math.max(size, originalSize));
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new UserError(REFUSALS.unpacksTooLarge);
}

/** The parser allocates every cell of the used range, which one stray value can make huge. */
function countDeclaredCells(xml: Uint8Array): number {
  const [, letters = '', rowCount = 0] =
    DIMENSION_PATTERN.exec(strFromU8(xml.subarray(0, DIMENSION_SEARCH_BYTES), true)) ?? [];
  const columnCount = Array.from(letters).reduce((count, letter) => count * 26 + parseInt(letter, 36) - 9, 0);
  return columnCount * Number(rowCount);
}

/** The parser returns wall-clock values as UTC, with the rounding error of a fractional day. */
function formatDateCell(value: Date): string {
  const timestamp = new Date(Math.round(value.getTime() / 1000) * 1000);
  if (Number.isNaN(timestamp.getTime())) return String(value);
  const [date = '', time = ''] = timestamp.toISOString().split('T');
  if (EPOCH_DATES.has(date)) return time.slice(0, 5);
  return time.startsWith('00:00') ? date : `${date} ${time.slice(0, 5)}`;
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return value instanceof Date ? formatDateCell(value) : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  assertImportableWorkbook(listEntries(bytes));
  const parts = unzipSync(bytes, { filter: isXmlPart });
  if (Object.values(parts).some((xml) => countDeclaredCells(xml) > MAX_SHEET_CELL_COUNT))
    throw new UserError(REFUSALS.tooManyCells);

  // The parser inflates entries over 512 KB in a Worker, which Hermes lacks, so it gets them uncompressed.
  const sheets = await readExcelFile(zipSync(parts, { level: 0 }).buffer);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(formatCell)) }));
}
