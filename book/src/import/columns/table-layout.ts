/** Finds the table in a sheet: its header row, and the data rows among titles, totals and empty rows. */
import { maxBy, uniq } from 'es-toolkit';
import type { Sheet } from '../sources/sheet.ts';
import { isEmailText, isPhoneText } from '../values/addresses.ts';
import { cleanCell } from '../values/cell-text.ts';
import { isDateText } from '../values/dates.ts';
import { isMostly } from './guess-fields.ts';
import { HEADER_RULES, normalizeHeader } from './header-rules.ts';

export interface DataRow {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export const NO_HEADER = -1;
export const HEADER_SEARCH_ROW_COUNT = 30;

const FIELD_RULES = uniq(Object.values(HEADER_RULES).flat()).filter(([, field]) => field);
const FOOTER_PATTERN =
  /^((grand |sub ?)?totals?( \w+)?|count|sum)\W*[\d\s.,]*(clients|customers|rows|records)?$|^(report )?(generated|exported|printed|downloaded)\b|^page \d|^\d+ (rows|records|clients|customers|contacts)\b|^end of |^source:|^# /i;
const TITLE_PATTERN = /\b(clients?|customers?|contacts|appointments|list|report|export)\b|\d{4}/i;

function isAddress(text: string): boolean {
  return isEmailText(text) || isPhoneText(text);
}

function listValues(cells: readonly string[] = []): string[] {
  return cells.map(cleanCell).filter(Boolean);
}

function countKnownHeaders(values: readonly string[]): number {
  if (values.some((text) => isAddress(text) || isDateText(text))) return 0;
  return values.map(normalizeHeader).filter((words) => FIELD_RULES.some(([pattern]) => pattern.test(words))).length;
}

/** Recognizes a header in any language: plain words above a column of phones or emails. */
function isAboveAddresses(cells: readonly string[], followingRows: readonly string[][]): boolean {
  const values = listValues(cells);
  if (values.length < 2 || values.some((text) => /\d{3}|@/.test(text))) return false;
  return cells.some(
    (cell, index) => cleanCell(cell) && isMostly(listValues(followingRows.map((row) => row[index] ?? '')), isAddress),
  );
}

/** Returns the index of the header row, or `NO_HEADER`. */
export function findHeaderIndex({ rows, contactHeaders }: Sheet): number {
  if (contactHeaders) return NO_HEADER;
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = topRows
    .map(listValues)
    .map((values, index) => ({ index, width: values.length, score: countKnownHeaders(values) }));
  const wideCandidates = candidates.filter(({ width }) => width > 1);

  // A title such as "Clients" also reads as a header, so a single cell counts only in a single column.
  const best = maxBy(wideCandidates.length > 0 ? wideCandidates : candidates.reverse(), ({ score }) => score);
  const firstWideIndex = wideCandidates[0]?.index ?? best?.index ?? 0;
  if (best && best.score >= (best.index === firstWideIndex ? 1 : 2)) return best.index;
  return isAboveAddresses(topRows[firstWideIndex] ?? [], topRows.slice(firstWideIndex + 1))
    ? firstWideIndex
    : NO_HEADER;
}

/** Without a header, the title ends at the last empty or title-like row above the first row of several cells. */
function countTitleRows(rows: readonly string[][]): number {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(listValues);
  const narrowRows = topRows.slice(
    0,
    Math.max(
      topRows.findIndex((values) => values.length > 1),
      0,
    ),
  );
  return narrowRows.findLastIndex(([text]) => !text || TITLE_PATTERN.test(text)) + 1;
}

function isDataRow(cells: readonly string[], headerValues: readonly string[]): boolean {
  const firstValue = cleanCell(cells.find(cleanCell));
  if (!firstValue) return false;
  if (firstValue === headerValues[0]) return listValues(cells).join() !== headerValues.join();
  if (!FOOTER_PATTERN.test(firstValue)) return true;
  const otherValues = listValues(cells).slice(1);
  if (otherValues.some(isEmailText)) return true;
  // A bare "Total" can also be a name, but a row of totals holds only figures.
  return !/[:\d]/.test(firstValue) && otherValues.some((text) => /[a-z]/i.test(text) && !isDateText(text));
}

export function listDataRows({ rows, contactHeaders }: Sheet, headerIndex: number): DataRow[] {
  const allRows = rows.map((cells, index) => ({ rowNumber: index + 1, cells }));
  if (contactHeaders) return allRows;
  const headerValues = listValues(rows[headerIndex]);
  const startIndex = headerIndex === NO_HEADER ? countTitleRows(rows) : headerIndex + 1;
  return allRows.slice(startIndex).filter(({ cells }) => isDataRow(cells, headerValues));
}
