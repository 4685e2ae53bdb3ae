import { addMonths, type LocalDate } from '@regulars/core/time/local-time.ts';
import { sortBy } from 'es-toolkit';
import { isEmailText, isPhoneText } from '../values/addresses.ts';
import { isDateText, parseDate } from '../values/dates.ts';
import { parseBoolean } from '../values/keywords.ts';
import { isNameText } from '../values/names.ts';
import { REPEATABLE_FIELDS, type ImportField, type ImportKind } from './fields.ts';
import { HEADER_RULES, normalizeHeader } from './header-rules.ts';

export interface ColumnSample {
  /** "" if the column has no header. */
  header: string;
  /** The first non-empty values. */
  samples: string[];
}

/** `undefined` while no rule has decided the column. */
type Guess = ImportField | null | undefined;

/** In a column without a header, older dates are birthdays and newer ones are visits. */
const MIN_CLIENT_AGE_MONTHS = 120;
/** These lose their first word in `normalizeHeader`, but are identifiers unless formatted like phones. */
const IDENTIFIER_HEADER_PATTERN = /^(client|customer|patient|guest|member)\w*\W*(number|no|#)/i;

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

/** Fills in the fields that no header named, from the values of the undecided columns. */
function guessFromValues(columns: readonly ColumnSample[], guesses: Guess[], kind: ImportKind, today: LocalDate): void {
  const hasField = (...fields: ImportField[]): boolean => fields.some((field) => guesses.includes(field));
  function assignField(field: ImportField, accepts: (text: string, header: string, index: number) => boolean): number {
    const columnIndex = columns.findIndex(
      ({ header, samples }, index) =>
        guesses[index] === undefined && isMostly(samples, (text) => accepts(text, header, index)),
    );
    if (columnIndex >= 0 && !hasField(field)) guesses[columnIndex] = field;
    return columnIndex;
  }
  const isName = (text: string): boolean => isNameText(text) && parseBoolean(text) === undefined;
  const isIdentifier = (text: string, header: string): boolean =>
    IDENTIFIER_HEADER_PATTERN.test(header) && /^\d+$/.test(text);

  assignField('email', isEmailText);
  if (!hasField('mobile')) assignField('phone', (text, header) => isPhoneText(text) && !isIdentifier(text, header));
  if (!hasField('firstName', 'fullName')) {
    const nameIndex = assignField('fullName', isName);
    const hasSingleWords = isMostly(columns[nameIndex]?.samples ?? [], (text) => !text.includes(' '));
    if (hasSingleWords) assignField('lastName', (text, _header, index) => index === nameIndex + 1 && isName(text));
  }

  if (kind === 'appointments') {
    assignField('date', (text, header) => !header && isDateText(text));
    assignField('time', (text, header) => !header && /^\d{1,2}(:\d\d|\s*[ap]m)/i.test(text));
    assignField('service', (text, header) => !header && hasField('time') && isName(text));
  } else {
    const latestBirthday = addMonths(today, -MIN_CLIENT_AGE_MONTHS);
    const isRecent = (text: string): boolean => (parseDate(text, undefined, today) ?? '') > latestBirthday;
    assignField('birthday', (text, header) => !header && isDateText(text) && !/^\d{5}$/.test(text) && !isRecent(text));
    assignField('lastVisit', (text, header) => !header && !/^\d{5}$/.test(text) && isRecent(text));
  }
  assignField('notes', (text, header) => !header && /[a-z]{3}/i.test(text) && parseBoolean(text) === undefined);
}

/** Returns the field of each column, or `null` for a column to leave out. */
export function guessFields(
  columns: readonly ColumnSample[],
  kind: ImportKind,
  today: LocalDate,
): (ImportField | null)[] {
  const guesses = guessFromHeaders(columns, kind);
  guessFromValues(columns, guesses, kind, today);
  return guesses.map((field) => field ?? null);
}

/** A table holds appointments if it has a date column and further details of a visit. */
export function guessKind(columns: readonly ColumnSample[], today: LocalDate): ImportKind {
  const fields = new Set([...guessFields(columns, 'appointments', today), ...guessFields(columns, 'clients', today)]);
  const hasTimes = fields.has('time') || fields.has('endTime') || fields.has('duration');
  const hasVisitDetails = fields.has('service') || fields.has('price');
  const hasClientDates = fields.has('birthday') || fields.has('lastVisit');
  return fields.has('date') && (hasTimes || (hasVisitDetails && !hasClientDates)) ? 'appointments' : 'clients';
}
