import { UserError } from '@regulars/core/errors/user-error.ts';
import { ensureString } from 'ensure-string';
import type { FileReader } from '../../files/file-store.ts';
import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_FILE_BYTES } from '../limits.ts';
import { createContactSheet } from './contact-sheet.ts';
import { parseDelimitedText } from './delimited-text.ts';
import { REFUSALS } from './refusals.ts';
import type { Sheet } from './sheet.ts';
import { parseVCards } from './vcard.ts';
import { readWorkbook } from './workbook.ts';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Both .xls files and encrypted .xlsx files are OLE compound files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Binary data, PDF, RTF, JSON or markup. */
const NON_TABULAR_PATTERN = /\0.*\0.*\0|^\s*(%PDF|\{\s*["\\]|\[\s*[{[]|<[?!a-z])/is;
const SIGNATURE_LENGTH = 1000;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function assertRowWithinLimits(cells: string[]): void {
  if (cells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) throw new UserError(REFUSALS.tooManyColumns);
  if (cells.some((cell) => cell.length > MAX_CELL_LENGTH)) throw new UserError(REFUSALS.cellTooLong);
}

async function parseSheets(bytes: Uint8Array, fileName: string): Promise<Sheet[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(bytes);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    const isEncrypted = new TextDecoder('utf-16le').decode(bytes).includes('EncryptedPackage');
    throw new UserError(isEncrypted ? REFUSALS.lockedWorkbook : REFUSALS.legacyWorkbook);
  }

  const text = ensureString(bytes);
  if (/^\s*BEGIN:VCARD/i.test(text)) return [createContactSheet(fileName, parseVCards(text))];
  if (NON_TABULAR_PATTERN.test(text.slice(0, SIGNATURE_LENGTH))) throw new UserError(REFUSALS.unreadable);
  return [{ name: fileName, rows: parseDelimitedText(text) }];
}

/**
 * Returns the non-empty sheets of a workbook, delimited text or vCard file, recognized by content.
 * Throws a `UserError` if there is none.
 */
export async function readImportFile(reader: FileReader, fileName: string): Promise<Sheet[]> {
  if (reader.size > MAX_FILE_BYTES) throw new UserError(REFUSALS.tooLarge);
  const bytes = await reader.readBytes(0, reader.size);
  const allSheets = await parseSheets(bytes, fileName).catch((error: unknown) => {
    throw error instanceof UserError ? error : new UserError(REFUSALS.unreadable, { cause: error });
  });

  const sheets = allSheets.filter(({ rows }) => rows.some((cells) => cells.some((cell) => cell.trim())));
  if (sheets.length === 0) throw new UserError(REFUSALS.empty);
  for (const { rows } of sheets) rows.forEach(assertRowWithinLimits);
  return sheets;
}
