import { formatCount } from '@regulars/core/text/format-count.ts';
import type { LocalDate } from '@regulars/core/time/local-time.ts';
import { orderBy, range } from 'es-toolkit';
import { DATE_FIELDS, REPEATABLE_FIELDS, type ImportField, type ImportKind } from './columns/fields.ts';
import { guessFields, guessKind, type ColumnSample } from './columns/guess-fields.ts';
import { findHeaderIndex, listDataRows, NO_HEADER, type DataRow } from './columns/table-layout.ts';
import { MAX_ROW_COUNTS } from './limits.ts';
import type { Sheet } from './sources/sheet.ts';
import { cleanCell } from './values/cell-text.ts';
import { detectDateOrder, type DateOrder } from './values/dates.ts';

export interface ImportColumn extends ColumnSample {
  index: number;
  /** The header, or "Column 3" if there is none. */
  name: string;
  field: ImportField | null;
  dateOrder?: DateOrder;
  /** A value with two readings. Set only if the column's other values do not decide `dateOrder`. */
  ambiguousDate?: string;
}

/** How a sheet will be read. It starts as a guess, which the owner can correct. */
export interface ImportPlan {
  sheet: Sheet;
  kind: ImportKind;
  headerIndex: number;
  columns: ImportColumn[];
  rows: DataRow[];
}

const SAMPLE_COUNT = 30;

function collectSamples(rows: readonly DataRow[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const text = cleanCell(cells[columnIndex]);
    if (text) samples.push(text);
    if (samples.length === SAMPLE_COUNT) break;
  }
  return samples;
}

function inferDateOrder(
  rows: readonly DataRow[],
  columnIndex: number,
): Pick<ImportColumn, 'dateOrder' | 'ambiguousDate'> {
  const examples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  for (const cell of new Set(rows.map(({ cells }) => cells[columnIndex]))) {
    const text = cleanCell(cell);
    const order = detectDateOrder(text);
    if (order) examples[order] ??= text;
  }
  if (examples.dayFirst && !examples.monthFirst) return { dateOrder: 'dayFirst' };
  if (examples.monthFirst && !examples.dayFirst) return { dateOrder: 'monthFirst' };
  return { ambiguousDate: examples.ambiguous };
}

function createColumn(
  { header, samples }: ColumnSample,
  index: number,
  field: ImportField | null,
  rows: readonly DataRow[],
): ImportColumn {
  const column = { header, samples, index, field, name: header || `Column ${index + 1}` };
  return field && DATE_FIELDS.has(field) ? { ...column, ...inferDateOrder(rows, index) } : column;
}

/** Guesses whatever `choices` leaves open. */
export function createPlan(
  sheet: Sheet,
  today: LocalDate,
  choices: Partial<Pick<ImportPlan, 'kind' | 'headerIndex'>> = {},
): ImportPlan {
  const headerIndex = choices.headerIndex ?? findHeaderIndex(sheet);
  const headers = sheet.contactHeaders ?? sheet.rows[headerIndex] ?? [];
  const rows = listDataRows(sheet, headerIndex);
  const lastColumnIndex = rows.reduce(
    (maxIndex, { cells }) => Math.max(maxIndex, cells.findLastIndex(Boolean)),
    headers.findLastIndex(Boolean),
  );
  const samples = range(lastColumnIndex + 1).map((index) => ({
    header: cleanCell(headers[index]).replace(/\s+/g, ' '),
    samples: collectSamples(rows, index),
  }));
  const kind = choices.kind ?? guessKind(samples, today);
  const fields = guessFields(samples, kind, today);
  const columns = samples.map((sample, index) => createColumn(sample, index, fields[index] ?? null, rows));
  return { sheet, kind, headerIndex, columns, rows };
}

function hasField({ columns }: ImportPlan, ...fields: ImportField[]): boolean {
  return columns.some(({ field }) => field && fields.includes(field));
}

/** Returns the plan of the sheet that looks most like a client list. `sheets` must not be empty. */
export function createBestPlan(sheets: readonly Sheet[], today: LocalDate): ImportPlan {
  const criteria: ((plan: ImportPlan) => unknown)[] = [
    (plan) => plan.rows.length > 0 && hasField(plan, 'firstName', 'fullName'),
    (plan) => hasField(plan, 'mobile', 'phone', 'email', 'date'),
    (plan) => plan.headerIndex !== NO_HEADER,
    (plan) => plan.kind === 'clients',
    (plan) => /client|customer|contact/i.test(plan.sheet.name),
    (plan) => plan.rows.length,
  ];
  const [bestPlan] = orderBy(
    sheets.map((sheet) => createPlan(sheet, today)),
    criteria,
    ['desc'],
  );
  if (!bestPlan) throw new RangeError('"sheets" must not be empty');
  return bestPlan;
}

/** A field that takes one column is removed from the column that had it. */
export function setColumnField(plan: ImportPlan, columnIndex: number, field: ImportField | null): ImportPlan {
  const columns = plan.columns.map((column) => {
    if (column.index === columnIndex) return createColumn(column, column.index, field, plan.rows);
    const isDisplaced = field !== null && column.field === field && !REPEATABLE_FIELDS.has(field);
    return isDisplaced ? createColumn(column, column.index, null, plan.rows) : column;
  });
  return { ...plan, columns };
}

export function setDateOrder(plan: ImportPlan, columnIndex: number, dateOrder: DateOrder): ImportPlan {
  return {
    ...plan,
    columns: plan.columns.map((column) => (column.index === columnIndex ? { ...column, dateOrder } : column)),
  };
}

/** Returns a message for the owner if the rows or the mapping rule out an import. */
export function findPlanError(plan: ImportPlan): string | undefined {
  const { kind, rows } = plan;
  if (rows.length === 0) return 'There are no rows to import under the column names.';
  if (rows.length > MAX_ROW_COUNTS[kind])
    return `This list has ${formatCount(rows.length, 'row')}, and an import of ${kind} can take ${formatCount(MAX_ROW_COUNTS[kind], 'row')}. Split it and import each part.`;
  if (kind === 'clients')
    return hasField(plan, 'firstName', 'fullName')
      ? undefined
      : 'Choose the column that holds the first name or the full name.';
  if (!hasField(plan, 'date')) return 'Choose the column that holds the date.';
  return hasField(plan, 'firstName', 'fullName', 'mobile', 'phone', 'email')
    ? undefined
    : 'Choose the column that holds the client’s name.';
}

/** Returns the question about day and month order that the owner has yet to answer, if any. */
export function findOpenQuestion({ columns }: ImportPlan): string | undefined {
  const column = columns.find(({ ambiguousDate, dateOrder }) => ambiguousDate && !dateOrder);
  return column && `In “${column.name}”, does ${column.ambiguousDate} have the day or the month first?`;
}
