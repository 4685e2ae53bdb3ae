import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { getTableColumns, type InferSelectModel } from 'drizzle-orm';
import { integer, text, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

/** The columns that every synced table starts with. */
export const recordColumns = {
  id: text().primaryKey(),
  stamp: text().notNull(),
  fieldStamps: text({ mode: 'json' }).$type<Record<string, Stamp>>().notNull(),
  /** Fields written by a newer app version, kept so that they survive a round trip. */
  unknownFields: text({ mode: 'json' }).$type<Record<string, unknown>>(),
  updatedAt: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull().default(false),
};

const METADATA_COLUMNS = ['id', 'stamp', 'fieldStamps', 'unknownFields', 'updatedAt'] as const;

type RecordTable = SQLiteTable & Record<keyof typeof recordColumns, SQLiteColumn>;
type ColumnName<Table extends RecordTable> = keyof InferSelectModel<Table> & string;
export type Row = Record<string, unknown>;

export interface Field {
  defaultValue: unknown;
  schema: z.ZodType;
  isSet: boolean;
}

export interface Collection<Fields = Row> {
  name: string;
  table: RecordTable;
  fields: ReadonlyMap<string, Field>;
  freeTextFields: readonly string[];
  deriveColumns(row: Row, timezone: string): Row;
  defaults: Fields;
  /** The metadata and field columns, from which a record is built. */
  storedColumns: readonly { key: string; dataType: string }[];
  /** Has every stored column, so that rows copied from it share one object shape. */
  blankRow: Row;
}

interface CollectionOptions<Table extends RecordTable, Derived extends ColumnName<Table>> {
  name: string;
  table: Table;
  /** Columns that are computed on each device instead of being synced. */
  derivedColumns?: readonly Derived[];
  /** Computes the derived columns that depend on the row alone. */
  deriveColumns?(row: InferSelectModel<Table>, timezone: string): Partial<Record<NoInfer<Derived>, unknown>>;
  /** String arrays whose members merge one by one. */
  setFields?: readonly ColumnName<Table>[];
  /** Texts whose losing version the server saves as a note after a concurrent edit. */
  freeTextFields?: readonly ColumnName<Table>[];
  /** Required for JSON columns, and for any column with a stricter format than its SQL type. */
  schemas?: Partial<Record<ColumnName<Table>, z.ZodType>>;
}

export type FieldsOf<Declared> = Declared extends Collection<infer Fields> ? Fields : never;

export const instantSchema = z.iso.datetime({ precision: 3 });
export const localDateSchema = z.iso.date();

function inferSchema(column: SQLiteColumn, isSet: boolean): z.ZodType {
  if (isSet) return z.boolean();
  if (column.enumValues?.length) return z.enum(column.enumValues);
  if (column.dataType === 'string') return z.string();
  if (column.dataType === 'number') return z.int();
  if (column.dataType === 'boolean') return z.boolean();
  throw new Error(`Column "${column.name}" of type "${column.dataType}" needs an entry in "schemas"`);
}

/**
 * Declares a table as a synced and archived collection. Each column that is neither metadata nor
 * derived is a field. A field must be nullable or have a default, because tombstones are blank.
 * Records omit default values, so a released default must never change.
 */
export function defineCollection<Table extends RecordTable, Derived extends ColumnName<Table> = never>(
  options: CollectionOptions<Table, Derived>,
): Collection<Omit<InferSelectModel<Table>, Derived | keyof typeof recordColumns>> {
  const { name, table, derivedColumns = [], setFields = [], freeTextFields = [] } = options;
  const nonFieldColumns = new Set<string>([...METADATA_COLUMNS, ...derivedColumns]);
  const fields = new Map<string, Field>();
  const defaults: Row = {};
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));

  for (const [fieldName, column] of columns) {
    if (nonFieldColumns.has(fieldName)) continue;
    const isSet = setFields.includes(fieldName);
    const schema = options.schemas?.[fieldName as ColumnName<Table>] ?? inferSchema(column, isSet);
    const defaultValue = column.default ?? null;
    fields.set(fieldName, { defaultValue, isSet, schema: column.notNull ? schema : schema.nullable() });
    defaults[fieldName] = defaultValue;
  }

  const storedColumns = columns
    .filter(([key]) => !derivedColumns.includes(key as Derived))
    .map(([key, { dataType }]) => ({ key, dataType }));

  return {
    name,
    table,
    fields,
    freeTextFields,
    deriveColumns: (row, timezone) => options.deriveColumns?.(row as InferSelectModel<Table>, timezone) ?? {},
    defaults: defaults as InferSelectModel<Table>,
    storedColumns,
    blankRow: Object.fromEntries(storedColumns.map(({ key }) => [key, defaults[key] ?? null])),
  };
}
