import { MAX_SERVICE_TEXT_LENGTH } from '@regulars/core/appointments/appointment-form.ts';
import {
  DEFAULT_DURATION_MIN,
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
  type AppointmentStatus,
} from '@regulars/core/appointments/appointment.ts';
import { MAX_FREE_TEXT_LENGTH } from '@regulars/core/forms/input-schemas.ts';
import { getFractionDigits, parseMoney } from '@regulars/core/money/money.ts';
import { toInstant, toLocalDateTime, toLocalTime, type Instant } from '@regulars/core/time/local-time.ts';
import type { AppointmentFields } from '../../appointments/tables.ts';
import { expandSerial } from '../values/dates.ts';
import { parseBoolean, parsePaymentMethod, parseStatus } from '../values/keywords.ts';
import { findInstant, findTime, parseDuration, parseTime, type TimeOfDay } from '../values/times.ts';
import type { Cell, RowContext, RowReader } from './row-reader.ts';

export type ImportedAppointment = Pick<
  AppointmentFields,
  'startAt' | 'durationMin' | 'service' | 'status' | 'price' | 'tip' | 'paymentMethod' | 'formula' | 'note'
>;

const DEFAULT_TIME: TimeOfDay = { minuteOfDay: 720, isAssumedAfternoon: false, remainder: '' };
const DEFAULT_SERVICE = 'Visit';

function parseTimeCell({ text }: Cell): TimeOfDay | undefined {
  return parseTime(expandSerial(text));
}

function readStart(row: RowReader): { startAt: Instant; time: TimeOfDay } | undefined {
  const { today, timezone, parseDate } = row.context;
  const cell = row.listCells('date')[0];
  const date = cell && parseDate(cell);
  if (!date) return undefined;

  const separateTime = row.parseField('time', parseTimeCell);
  const time = separateTime ?? findTime(expandSerial(cell.text)) ?? DEFAULT_TIME;
  const instant = separateTime ? undefined : findInstant(date, cell.text);
  if (instant) return { startAt: instant, time: { ...time, remainder: '' } };

  const localStart = `${date}T${toLocalTime(time.minuteOfDay)}`;
  const startAt = toInstant(localStart, timezone);
  if (time === DEFAULT_TIME && date >= today) row.warnings.push('It has no time, so it’s booked at noon.');
  if (time.isAssumedAfternoon) row.warnings.push('The time has no AM or PM, so it’s taken as PM.');
  if (toLocalDateTime(startAt, timezone) !== localStart)
    row.warnings.push('The clocks skip this time on that day, so it’s moved forward.');
  return { startAt, time };
}

function validateDuration(durationMin: number | undefined): number | undefined {
  return durationMin && durationMin >= MIN_DURATION_MIN && durationMin <= MAX_DURATION_MIN ? durationMin : undefined;
}

function readDuration(row: RowReader, start: TimeOfDay): number {
  // Modulo 12 hours, which covers an end after midnight and an end without AM or PM.
  const getMinutesUntil = (end: TimeOfDay | undefined): number | undefined =>
    end && validateDuration((end.minuteOfDay - start.minuteOfDay + 1440) % 720);
  return (
    row.parseField('duration', ({ text, column }) => validateDuration(parseDuration(text, column.header))) ??
    row.parseField('endTime', (cell) => getMinutesUntil(parseTimeCell(cell))) ??
    getMinutesUntil(findTime(start.remainder)) ??
    DEFAULT_DURATION_MIN
  );
}

/** Reads a column such as "Canceled", whose cells hold a yes, a date or a status. */
function readStatusFlag(row: RowReader, status: 'cancelled' | 'noShow'): ReturnType<typeof parseStatus> {
  const cell = row.listCells(status)[0];
  return cell && parseBoolean(cell.text) !== false ? (parseStatus(cell.text) ?? status) : undefined;
}

function readStatus(row: RowReader, startAt: Instant): AppointmentStatus {
  const statuses = row.listCells('status').map((cell) => {
    const status = parseStatus(cell.text);
    if (!status) row.reportCell(cell);
    return status;
  });
  statuses.push(readStatusFlag(row, 'noShow'), readStatusFlag(row, 'cancelled'));
  for (const status of statuses) if (status && status !== 'scheduled') return status;
  return startAt < row.context.now ? 'done' : 'booked';
}

/** Rounds a computed amount such as 33.3333. "1.200" could be 1.2 or 1,200, so it is unreadable. */
function parseAmount({ text }: Cell, { currency }: RowContext): number | undefined {
  if (/^(free|comp|no charge)$/i.test(text)) return 0;
  const fractionDigits = getFractionDigits(currency);
  if (fractionDigits === 2 && /^\d+\.\d{3}$/.test(text)) return undefined;
  return parseMoney(/^\d+\.\d{4,}$/.test(text) ? Number(text).toFixed(fractionDigits) : text, currency);
}

/** Returns `undefined` if the row has no readable date. Call it after `readPerson`, since it reads the notes. */
export function readAppointment(row: RowReader): ImportedAppointment | undefined {
  const start = readStart(row);
  if (!start) return undefined;
  return {
    startAt: start.startAt,
    durationMin: readDuration(row, start.time),
    service: row.readLine('service', MAX_SERVICE_TEXT_LENGTH) || DEFAULT_SERVICE,
    status: readStatus(row, start.startAt),
    price: row.parseField('price', parseAmount),
    tip: row.parseField('tip', parseAmount),
    paymentMethod: row.parseField('paymentMethod', ({ text }) => parsePaymentMethod(text)),
    formula: row.parseField('formula', (cell) => row.truncateCell(cell, MAX_FREE_TEXT_LENGTH)) ?? '',
    note: row.readNotes(),
  };
}

/** The reason to show when `readAppointment` returns `undefined`. */
export function describeMissingDate(row: RowReader): string {
  const cell = row.listCells('date')[0];
  return cell ? `“${cell.text}” isn’t a whole date with a year` : 'No date';
}
