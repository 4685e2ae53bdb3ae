import type { LocalDate } from '@regulars/core/time/local-time.ts';
import { sortBy } from 'es-toolkit';
import { expandSerial } from '../values/dates.ts';
import { findTime } from '../values/times.ts';
import { REPEATABLE_FIELDS, type ImportField, type ImportKind } from './fields.ts';
import { HEADER_RULES, normalizeHeader } from './header-rules.ts';
import { listValueRules } from './value-rules.ts';

export interface ColumnSample {
  /** "" if the column has no header. */
  header: string;
  /** The first non-empty values. */
  samples: string[];
}

/** `undefined` while no rule has decided the column. */
type Guess = ImportField | null | undefined;

export function isMostly(samples: readonly string[], predicate: (text: string) => boolean): boolean {
  return samples.filter(predicate).length * 2 >= Math.max(samples.length, 1);
}

function guessFromHeaders(columns: readonly ColumnSample[], kind: ImportKind): Guess[] {
  const rules = HEADER_RULES[kind];
  const matches = columns.map(({ header, samples }) => {
    const words = normalizeHeader(header);
    const ruleIndex = rules.findIndex(
      ([pattern, , acceptsValue]) => pattern.test(words) && (!acceptsValue || isMostly(samples, acceptsValue)),
    );
    return { ruleIndex, field: rules[ruleIndex]?.[1], isEmpty: samples.length === 0 };
  });
  const rankedMatches = sortBy(matches, ['isEmpty', 'ruleIndex']);

  return matches.map((match) => {
    if (!match.field || REPEATABLE_FIELDS.has(match.field)) return match.field;
    return rankedMatches.find(({ field }) => field === match.field) === match ? match.field : null;
  });
}

/** Returns the field of each column, or `null` for a column to leave out. */
export function guessFields(
  columns: readonly ColumnSample[],
  kind: ImportKind,
  today: LocalDate,
): (ImportField | null)[] {
  const headerGuesses = guessFromHeaders(columns, kind);
  const guesses = [...headerGuesses];
  const lastHeaderIndex = columns.findLastIndex(({ header }) => header);

  for (const { field, unlessMapped = [field], acceptsValue } of listValueRules(kind, today)) {
    for (const [index, { header, samples }] of columns.entries()) {
      if (guesses[index] !== undefined || unlessMapped.some((other) => guesses.includes(other))) continue;
      const isPastHeaders = lastHeaderIndex >= 0 && index > lastHeaderIndex;
      const previousNames =
        guesses[index - 1] === 'fullName' && headerGuesses[index - 1] === undefined
          ? columns[index - 1]?.samples
          : undefined;
      const followsFirstNames = isMostly(previousNames ?? [], (text) => !text.includes(' '));
      if (isMostly(samples, (text) => acceptsValue(text, { header, isPastHeaders, followsFirstNames })))
        guesses[index] = field;
    }
  }
  return guesses.map((field) => field ?? null);
}

/** A table holds appointments if its rows have a date and a time, or are a log of services by date. */
export function guessKind(columns: readonly ColumnSample[], today: LocalDate): ImportKind {
  const visitFields = guessFields(columns, 'appointments', today);
  const allFields = [...visitFields, ...guessFromHeaders(columns, 'clients')];
  const hasField = (...fields: ImportField[]): boolean => fields.some((field) => allFields.includes(field));
  const getSamples = (...fields: (ImportField | null)[]): string[] =>
    columns[visitFields.findIndex((field) => fields.includes(field))]?.samples ?? [];

  if (!hasField('date')) return 'clients';
  if (hasField('time', 'endTime', 'duration')) return 'appointments';
  if (!hasField('service', 'price')) return 'clients';
  if (isMostly(getSamples('date'), (text) => findTime(expandSerial(text)) !== undefined)) return 'appointments';
  const names = getSamples('fullName', 'lastName');
  const hasRepeatedNames = new Set(names).size < names.length;
  return hasRepeatedNames || !hasField('mobile', 'phone', 'email', 'birthday') ? 'appointments' : 'clients';
}
