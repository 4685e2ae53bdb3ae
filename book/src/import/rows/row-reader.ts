import { MAX_FREE_TEXT_LENGTH } from '@regulars/core/forms/input-schemas.ts';
import { toLocalDate, type Instant, type LocalDate } from '@regulars/core/time/local-time.ts';
import { groupBy, memoize } from 'es-toolkit';
import type { DeviceDefaults } from '../../profile/profile.ts';
import { FIELD_LABELS, type ImportField } from '../columns/fields.ts';
import type { ImportColumn, ImportPlan } from '../import-plan.ts';
import { parsePhone } from '../values/addresses.ts';
import { cleanCell } from '../values/cell-text.ts';
import { parseDate } from '../values/dates.ts';
import { parseTags } from '../values/tags.ts';

/** What is the same for every row of an import. */
export interface RowContext extends DeviceDefaults {
  now: Instant;
  today: LocalDate;
  columnsByField: Partial<Record<ImportField, ImportColumn[]>>;
  // These parsers are memoized, because the rows of a file repeat phones, tags and dates.
  parsePhone: (text: string) => string | undefined;
  parseTags: (text: string) => readonly string[];
  parseDate: (cell: Cell) => LocalDate | undefined;
}

export interface Cell {
  column: ImportColumn;
  text: string;
}

const MAX_QUOTED_LENGTH = 60;
const NO_CELLS: readonly Cell[] = [];

export function createRowContext(
  plan: ImportPlan,
  { timezone, region, currency }: DeviceDefaults,
  now: Date,
): RowContext {
  const filledColumns = plan.columns.filter(({ samples }) => samples.length > 0);
  const columnsByField = groupBy(filledColumns, ({ field }) => field ?? 'unmapped');
  const today = toLocalDate(now, timezone);
  const parseDayFirst = memoize((text: string) => parseDate(text, 'dayFirst', today));
  const parseMonthFirst = memoize((text: string) => parseDate(text, 'monthFirst', today));
  return {
    timezone,
    region,
    currency,
    columnsByField,
    parsePhone: memoize((text: string) => parsePhone(text, region)),
    parseTags: memoize(parseTags),
    parseDate: ({ text, column }) => (column.dateOrder === 'dayFirst' ? parseDayFirst(text) : parseMonthFirst(text)),
    now: now.toISOString(),
    today,
  };
}

function getLabel({ header, field, name }: ImportColumn): string {
  return header || (field ? FIELD_LABELS[field] : name);
}

/** Reads one row by field. It collects the values that fit no field, so that they end up in the notes. */
export class RowReader {
  readonly context: RowContext;
  readonly warnings: string[] = [];
  private readonly cells: readonly string[];
  private readonly extraNotes: string[] = [];

  constructor(cells: readonly string[], context: RowContext) {
    this.cells = cells;
    this.context = context;
  }

  /** Returns the non-empty cells of the columns that are mapped to `field`. */
  listCells(field: ImportField): readonly Cell[] {
    const columns = this.context.columnsByField[field];
    if (!columns) return NO_CELLS;
    const cells: Cell[] = [];
    for (const column of columns) {
      const text = cleanCell(this.cells[column.index]);
      if (text) cells.push({ column, text });
    }
    return cells;
  }

  /** `parse` returns `undefined` for unreadable text, which is reported. Empty and unreadable cells give `null`. */
  parseField<Value>(field: ImportField, parse: (cell: Cell, context: RowContext) => Value | undefined): Value | null {
    const cell = this.listCells(field)[0];
    if (!cell) return null;
    const value = parse(cell, this.context);
    if (value === undefined) this.reportCell(cell);
    return value ?? null;
  }

  /** Returns the text of `field` on one line, or "". */
  readLine(field: ImportField, maxLength: number): string {
    const cell = this.listCells(field)[0];
    return cell ? this.truncateCell({ column: cell.column, text: cell.text.replace(/\s+/g, ' ') }, maxLength) : '';
  }

  /** Text over `maxLength` is reported, which keeps all of it in the notes. */
  truncateCell(cell: Cell, maxLength: number): string {
    if (cell.text.length > maxLength) this.reportCell(cell, 'is too long');
    return cell.text.slice(0, maxLength);
  }

  addToNotes({ column, text }: Cell, label = getLabel(column)): void {
    this.extraNotes.push(`${label}: ${text}`);
  }

  /** Adds a warning, and keeps the text of `cell` in the notes. */
  reportCell(cell: Cell, problem = 'couldn’t be read'): void {
    const quotedText = cell.text.length > MAX_QUOTED_LENGTH ? `${cell.text.slice(0, MAX_QUOTED_LENGTH)}…` : cell.text;
    this.addToNotes(cell);
    this.warnings.push(`${getLabel(cell.column)} “${quotedText}” ${problem}, so it’s kept in the notes.`);
  }

  /** Call this last: it includes the values that the other reads set aside. */
  readNotes(): string {
    const lines = this.listCells('notes').map(({ column: { header }, text }) =>
      /^$|not[aei]|memo|comm?ent|remar|obs|merk|anteck/i.test(header) ? text : `${header}: ${text}`,
    );
    const notes = lines.concat(this.extraNotes).join('\n');
    if (notes.length > MAX_FREE_TEXT_LENGTH)
      this.warnings.push(`The notes were cut off after ${MAX_FREE_TEXT_LENGTH.toLocaleString('en')} characters.`);
    return notes.slice(0, MAX_FREE_TEXT_LENGTH);
  }
}
