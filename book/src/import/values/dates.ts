import { createBirthday, type Birthday } from '@regulars/core/clients/birthday.ts';
import { foldText } from '@regulars/core/text/normalize.ts';
import { DAY_MS, MINUTE_MS, type LocalDate } from '@regulars/core/time/local-time.ts';
import { parseMonthName } from './month-names.ts';
import { removeTime } from './times.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface DateParts {
  /** Two or four digits, or undefined if the text has no year. */
  yearText: string | undefined;
  month: number;
  day: number;
}

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+|^'/i;
const YEAR_FIRST_PATTERN = /^(?:(\d{4})[-/. ]|--)(\d{1,2})[-/. ](\d{1,2})\.?$/;
const COMPACT_PATTERN = /^(?:((?:16|19|20)\d{2})|--)(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2}) ?[-/. ] ?(\d{1,2})(?: ?[-/. ] ?(\d{4}|\d{2})|\.)?$/;
const NAMED_MONTH_PATTERNS = [
  /^(?<month>[a-z]{3,})[-/.\s]*(?<day>\d{1,2})(?:st|nd|rd|th)?(?:[-/,\s']+(?<year>\d{4}|\d{2}))?$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th|er)?(?: of| de(?= ))?[-/.\s]*(?<month>[a-z]{3,})(?: de)?[-/.,\s']*(?<year>\d{4}|\d{2})?$/,
  /^(?<year>\d{4})[-/\s](?<month>[a-z]{3,})[-/\s](?<day>\d{1,2})$/,
];
/** Days since 30 December 1899. Four digits would be ambiguous with a year. */
const SERIAL_PATTERN = /^(\d{5}([.,]\d+)?|0[.,]\d+)$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Address books and databases store "no year" as 0000, 1604, 1900 or 1904. */
const LAST_PLACEHOLDER_YEAR = 1904;
const MAX_YEARS_AHEAD = 10;

/** Rewrites a spreadsheet's serial number as a date, a time or both. Returns other text unchanged. */
export function expandSerial(text: string): string {
  if (!SERIAL_PATTERN.test(text)) return text;
  const serial = Number(text.replace(',', '.'));
  const timestamp = new Date(SERIAL_EPOCH_MS + Math.round((serial * DAY_MS) / MINUTE_MS) * MINUTE_MS).toISOString();
  return timestamp.slice(serial < 1 ? 11 : 0, Number.isInteger(serial) ? 10 : 16);
}

function extractDateText(text: string): string {
  return removeTime(expandSerial(text)).replace(WEEKDAY_PATTERN, '');
}

function parseNamedMonth(text: string): DateParts | undefined {
  const foldedText = foldText(text);
  for (const pattern of NAMED_MONTH_PATTERNS) {
    const { year, month, day } = pattern.exec(foldedText)?.groups ?? {};
    if (month) return { yearText: year, month: parseMonthName(month), day: Number(day) };
  }
  return undefined;
}

/** `order` applies only if both numbers could be the month. */
function parseDateParts(text: string, order: DateOrder | undefined): DateParts | undefined {
  const dateText = YEAR_FIRST_PATTERN.test(text) ? text : extractDateText(text);
  const yearFirst = YEAR_FIRST_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
  if (yearFirst) return { yearText: yearFirst[1], month: Number(yearFirst[2]), day: Number(yearFirst[3]) };

  const yearLast = YEAR_LAST_PATTERN.exec(dateText);
  if (!yearLast) return parseNamedMonth(dateText);
  const [first, second] = [Number(yearLast[1]), Number(yearLast[2])];
  const isDayFirst = first > 12 || (second <= 12 && order === 'dayFirst');
  return { yearText: yearLast[3], month: isDayFirst ? second : first, day: isDayFirst ? first : second };
}

/** A two-digit year is the latest such year up to `maxYear`. */
function expandYear(yearText: string, maxYear: number): number {
  return yearText.length === 2 ? maxYear - ((maxYear - Number(yearText)) % 100) : Number(yearText);
}

/** Returns the order that `text` proves, "ambiguous" if its meaning depends on the order, or else `undefined`. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | undefined {
  const match = /^\d{4}/.test(text) ? null : YEAR_LAST_PATTERN.exec(extractDateText(text));
  if (!match || !isDateText(match[0])) return undefined;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first > 12) return 'dayFirst';
  if (second > 12) return 'monthFirst';
  return first === second ? undefined : 'ambiguous';
}

export function isDateText(text: string): boolean {
  const parts = parseDateParts(text, undefined);
  return parts !== undefined && createBirthday({ year: null, month: parts.month, day: parts.day }) !== undefined;
}

/** Returns `undefined` unless `text` is a calendar date with a plausible year. A time of day is ignored. */
export function parseDate(text: string, order: DateOrder | undefined, today: LocalDate): LocalDate | undefined {
  const parts = parseDateParts(text, order);
  if (!parts?.yearText) return undefined;
  const maxYear = parseInt(today, 10) + MAX_YEARS_AHEAD;
  const year = expandYear(parts.yearText, maxYear);
  const isPlausible = year > LAST_PLACEHOLDER_YEAR && year <= maxYear;
  return isPlausible ? createBirthday({ year, month: parts.month, day: parts.day }) : undefined;
}

/** Returns the latest date up to `today` with the month and day of `text`, which must have no year. */
export function parseYearlessDate(text: string, order: DateOrder | undefined, today: LocalDate): LocalDate | undefined {
  const parts = parseDateParts(text, order);
  if (!parts || parts.yearText) return undefined;
  const currentYear = parseInt(today, 10);
  return [currentYear, currentYear - 1]
    .map((year) => createBirthday({ year, month: parts.month, day: parts.day }))
    .find((date) => date !== undefined && date <= today);
}

/** Returns the first day of a year or month such as "2019", "Mar 2021" or "3/2021". */
export function parsePeriodStart(text: string, today: LocalDate): LocalDate | undefined {
  const [, month = '1', year] = /^(?:([^\s./-]+)[\s./-]+)?(\d{4})$/.exec(text) ?? [];
  return year ? parseDate(`1 ${month} ${year}`, 'dayFirst', today) : undefined;
}

/**
 * Drops the current year, which spreadsheets add to a typed month and day, and placeholder years.
 * Returns `null` for 1 January of a placeholder year, which databases use for "no date".
 */
export function parseBirthdayText(
  text: string,
  order: DateOrder | undefined,
  today: LocalDate,
): Birthday | null | undefined {
  const parts = parseDateParts(text, order);
  if (!parts) return undefined;
  const { yearText, month, day } = parts;
  const currentYear = parseInt(today, 10);
  const year = yearText ? expandYear(yearText, currentYear) : currentYear;
  const isPlaceholderYear = year <= LAST_PLACEHOLDER_YEAR || year > currentYear + MAX_YEARS_AHEAD;
  if (isPlaceholderYear && month === 1 && day === 1) return null;
  return createBirthday({ year: isPlaceholderYear || year >= currentYear ? null : year, month, day });
}
