import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_UNPACKED_BYTES, MEGABYTE } from '../limits.ts';

/** Messages for files that cannot be imported. Each says how to get one that can. */
export const REFUSALS = {
  empty: 'There’s nothing in this file. Export your list again and choose the new file.',
  unreadable: 'This file can’t be read. Save or export it again as .xlsx, .csv or .vcf, and choose the new file.',
  tooLarge: `This file is over ${MAX_FILE_BYTES / MEGABYTE} MB, which is too large to import. Split it into smaller files.`,
  unpacksTooLarge: `This workbook unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB, which is too large to import. Save just the sheet you need as .csv.`,
  tooManyCells: 'A sheet in this workbook has too many cells to import. Copy just your list into a new workbook.',
  tooManyColumns: `This file has over ${MAX_COLUMN_COUNT} columns. Copy just the ones you need into a new file.`,
  cellTooLong: `A cell in this file has over ${MAX_CELL_LENGTH.toLocaleString('en')} characters. Shorten it and try again.`,
  legacyWorkbook: 'This is an old Excel file (.xls). Open it in Excel, choose Save As, and save it as .xlsx or .csv.',
  lockedWorkbook:
    'This workbook is locked with a password. Open it in Excel, remove the password, and save it again as .xlsx or .csv.',
  numbersDocument: 'This is a Numbers file. Open it in Numbers, choose Export, and save it as Excel (.xlsx) or .csv.',
  openDocument: 'This is an OpenDocument file. Open it, choose Save As, and save it as .xlsx or .csv.',
  zipArchive: 'This is a zip file, not a spreadsheet. Unzip it first, then choose the .xlsx or .csv inside.',
} as const;
