import type { Birthday } from '@regulars/core/clients/birthday.ts';
import { MAX_ALERT_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@regulars/core/clients/client-form.ts';
import {
  DEFAULT_RETURN_INTERVAL_DAYS,
  MAX_RETURN_INTERVAL_DAYS,
  MIN_RETURN_INTERVAL_DAYS,
} from '@regulars/core/clients/due.ts';
import { addDays, toLocalDate, type LocalDate } from '@regulars/core/time/local-time.ts';
import type { ClientFields } from '../../clients/tables.ts';
import type { ImportField } from '../columns/fields.ts';
import { parseBirthdayText, parsePeriodStart, parseYearlessDate } from '../values/dates.ts';
import { parseBoolean, parseConsent } from '../values/keywords.ts';
import { findInstant } from '../values/times.ts';
import { readPerson } from './read-person.ts';
import type { Cell, RowContext, RowReader } from './row-reader.ts';

export type ImportedClient = Omit<ClientFields, 'avatarPhotoId' | 'distinctFromIds' | 'mergedInto'>;

function parseDateCell(cell: Cell, { parseDate, timezone }: RowContext): LocalDate | undefined {
  const { text } = cell;
  const date = parseDate(cell);
  // Exports write a plain date as midnight UTC, which must not move to the day before.
  const instant = date && text.includes(':') && !text.includes('00:00:00') ? findInstant(date, text) : undefined;
  return instant ? toLocalDate(instant, timezone) : date;
}

function parsePastDate(cell: Cell, context: RowContext): LocalDate | null | undefined {
  if (/^(never|0)$/i.test(cell.text)) return null;
  const date = parseDateCell(cell, context);
  return date && date <= context.today ? date : undefined;
}

function parseClientSince(cell: Cell, context: RowContext): LocalDate | null | undefined {
  return parsePastDate({ ...cell, text: parsePeriodStart(cell.text, context.today) ?? cell.text }, context);
}

function parseDaysAgo({ text }: Cell, { today }: RowContext): LocalDate | null | undefined {
  if (/^never$/i.test(text)) return null;
  return /^\d{1,4}( days?( ago)?)?$/i.test(text) ? addDays(today, -parseInt(text, 10)) : undefined;
}

function parseReturnInterval({ text, column }: Cell): number | undefined {
  const [, count, unit = column.header] = /^(?:every )?(\d+(?:\.\d+)?) ?([dwm][a-z]*)?$/i.exec(text) ?? [];
  let days = Number(count);
  if (/\bw/i.test(unit)) days *= 7;
  else if (/\bm/i.test(unit)) days *= 30;
  return days >= MIN_RETURN_INTERVAL_DAYS && days <= MAX_RETURN_INTERVAL_DAYS ? Math.round(days) : undefined;
}

function readLastVisit(row: RowReader): LocalDate | null {
  const lastVisit = row.parseField('lastVisit', (cell, context) => {
    const date = parsePastDate(cell, context);
    if (date !== undefined) return date;
    const assumedDate = parseYearlessDate(cell.text, cell.column.dateOrder, context.today);
    if (assumedDate)
      row.warnings.push(`Last visit “${cell.text}” has no year, so it’s taken as ${assumedDate.slice(0, 4)}.`);
    return assumedDate;
  });
  return lastVisit ?? row.parseField('daysSinceVisit', parseDaysAgo);
}

function readBirthday(row: RowReader): Birthday | null {
  const { today } = row.context;
  const birthday = row.parseField('birthday', ({ text, column }) => parseBirthdayText(text, column.dateOrder, today));
  const parts = row.listCells('birthMonth').concat(row.listCells('birthDayOfMonth'), row.listCells('birthYear'));
  if (birthday || parts.length === 0) return birthday;

  const joinedBirthday = parseBirthdayText(parts.map(({ text }) => text).join(' '), 'monthFirst', today);
  if (joinedBirthday === undefined) parts.forEach((cell) => row.reportCell(cell, 'isn’t a whole birthday'));
  return joinedBirthday ?? null;
}

function readTags(row: RowReader): string[] {
  const tags: string[] = [];
  for (const { column, text } of row.listCells('tags')) {
    for (const tag of row.context.parseTags(text)) {
      if (tag.length > MAX_TAG_LENGTH || tags.length === MAX_TAG_COUNT)
        row.reportCell({ column, text: tag }, 'doesn’t fit');
      else if (!tags.includes(tag)) tags.push(tag);
    }
  }
  return tags;
}

function readAlert(row: RowReader): string {
  const cells = row.listCells('alert').filter(({ text }) => parseBoolean(text) !== false);
  if (!cells[0]) return '';
  const lines = cells.map(({ column: { header }, text }) => (/^$|alert/i.test(header) ? text : `${header}: ${text}`));
  return row.truncateCell({ column: cells[0].column, text: lines.join('\n') }, MAX_ALERT_LENGTH);
}

/** Returns `undefined` if the row has a value in neither field. An unclear answer counts as an opt-out. */
function readOptOut(row: RowReader, optOutField: ImportField, optInField: ImportField): boolean | undefined {
  const optOutCells = row.listCells(optOutField);
  const optInCells = row.listCells(optInField);
  if (optOutCells.length + optInCells.length === 0) return undefined;

  const hasOptOut = optOutCells.some(({ text }) => parseConsent(text) !== true && parseBoolean(text) !== false);
  const consents = optInCells.map((cell) => {
    const hasConsent = parseConsent(cell.text) ?? parseBoolean(cell.text);
    if (hasConsent === undefined) row.reportCell(cell, 'isn’t a clear yes and counts as a no');
    return hasConsent;
  });
  return hasOptOut || !consents.every(Boolean);
}

/** "Do not contact" overrides a channel's own column, whereas "Accepts marketing" yields to it. */
function readOptOuts(row: RowReader): Pick<ClientFields, 'optOutEmail' | 'optOutText'> {
  const generalOptOut = readOptOut(row, 'optOutAll', 'optInAll') ?? false;
  if (generalOptOut && row.listCells('optInAll').length === 0) return { optOutEmail: true, optOutText: true };
  return {
    optOutEmail: readOptOut(row, 'optOutEmail', 'optInEmail') ?? generalOptOut,
    optOutText: readOptOut(row, 'optOutText', 'optInText') ?? generalOptOut,
  };
}

export function readClient(row: RowReader): ImportedClient {
  const { firstName, lastName, phone, email } = readPerson(row);
  const { optOutEmail, optOutText } = readOptOuts(row);
  return {
    firstName,
    lastName,
    phone,
    email,
    optOutEmail,
    optOutText,
    birthday: readBirthday(row),
    tags: readTags(row),
    alert: readAlert(row),
    recordedLastVisitOn: readLastVisit(row),
    clientSince: row.parseField('clientSince', parseClientSince),
    snoozedUntil: row.parseField('snoozedUntil', parseDateCell),
    returnIntervalDays: row.parseField('returnInterval', parseReturnInterval) ?? DEFAULT_RETURN_INTERVAL_DAYS,
    archived: row.listCells('archived').some(({ text }) => parseBoolean(text)),
    createdAt: row.context.now,
    notes: row.readNotes(),
  };
}
