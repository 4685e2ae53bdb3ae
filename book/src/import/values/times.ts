import { addMinutes, type Instant, type LocalDate } from '@regulars/core/time/local-time.ts';

const TIME_SOURCE = String.raw`(\d{1,2})(?:[:h](\d{2})(?::\d{2}(?:\.\d+)?)?(?:\s*([ap])\.?m?\b\.?)?|(?:\.(\d{2}))?\s*([ap])\.?m\b\.?)`;
const TIME_PATTERN = new RegExp(String.raw`(?<!\d)${TIME_SOURCE}`, 'i');
/** A negative offset looks like the end of a range, so it counts only after an ISO "T" or without a colon. */
const UTC_OFFSET_PATTERN =
  /(?:T[\d:.]+(?=-)|(?:UTC|GMT)(?=-)|\s(?=-\d{4})|(?=\+))([+-])(\d{1,2}):?(\d{2})?$|(?:\dZ|UTC|GMT)$/;
const BARE_TIME_PATTERN = /^(\d{1,2})(?:\.?(\d{2}))?(\s*(?:[-–]|to)\s*[\d:.]+\s*(?:[ap]m)?)?$/i;
const HOURS_AND_MINUTES_PATTERN = /^(?:(\d+(?:[.,]\d+)?)\s*(?:h|std)[a-z.]*)?[\s,]*(?:(\d+)\s*(?:m[a-z.]*)?)?$/i;
const NOON_MIN = 720;
/** A time such as "2:30" is in the afternoon up to this hour. */
const LAST_IMPLIED_AFTERNOON_HOUR = 6;

export interface TimeOfDay {
  minuteOfDay: number;
  /** Whether the text has no AM or PM and was read as an afternoon time. */
  isAssumedAfternoon: boolean;
  /** The text after the time, such as the end of a range. */
  remainder: string;
}

/** Returns the part of `text` that precedes its first time of day. */
export function removeTime(text: string): string {
  const timeIndex = text.search(TIME_PATTERN);
  return timeIndex < 0 ? text : text.slice(0, timeIndex).replace(/(T|\bat|[\s,@-])+$/, '');
}

/** Finds the first time of day in `text`: "14:30", "2:30 PM", "2pm" or the start of "7:00 - 8:00 PM". */
export function findTime(text: string): TimeOfDay | undefined {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const hourText = match[1] ?? '';
  const hour = Number(hourText);
  const minute = Number(match[2] ?? match[4] ?? 0);
  const meridiem = (match[3] ?? match[5])?.toLowerCase();
  if (hour > 23 || minute > 59) return undefined;

  const remainder = text.slice(match.index + match[0].length);
  const time = { minuteOfDay: hour * 60 + minute, isAssumedAfternoon: false, remainder };
  const afternoonMinute = (time.minuteOfDay % NOON_MIN) + NOON_MIN;
  if (meridiem) return { ...time, minuteOfDay: meridiem === 'p' ? afternoonMinute : afternoonMinute - NOON_MIN };
  if (/pm/i.test(remainder) && afternoonMinute < (findTime(remainder)?.minuteOfDay ?? 0))
    return { ...time, minuteOfDay: afternoonMinute };
  const isAssumedAfternoon = !hourText.startsWith('0') && hour <= LAST_IMPLIED_AFTERNOON_HOUR;
  return isAssumedAfternoon ? { minuteOfDay: afternoonMinute, isAssumedAfternoon, remainder } : time;
}

/** Like `findTime`, for a column of times. Also reads "14.30", "1430", "9" and "2-3pm". */
export function parseTime(text: string): TimeOfDay | undefined {
  const [, hour, minute = '00', rangeEnd = ''] = BARE_TIME_PATTERN.exec(text) ?? [];
  return findTime(hour ? `${hour}:${minute}${rangeEnd}` : text);
}

/** Returns the instant of a timestamp on `date`, or `undefined` unless `text` has a time and a UTC offset. */
export function findInstant(date: LocalDate, text: string): Instant | undefined {
  const match = UTC_OFFSET_PATTERN.exec(text);
  const time = match && findTime(text);
  if (!time) return undefined;
  const [, sign, hours = 0, minutes = 0] = match;
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return addMinutes(`${date}T00:00:00.000Z`, time.minuteOfDay - offsetMin);
}

/** Parses "90", "1:30", "1h 30min" or "1.5 hours" into minutes. `header` can give the unit of a bare number. */
export function parseDuration(text: string, header: string): number | undefined {
  const toNumber = (digits = '0'): number => Number(digits.replace(',', '.'));
  if (/^\d+([.,]\d+)?$/.test(text)) return Math.round(toNumber(text) * (/\b(hours?|hrs?|h)\b/i.test(header) ? 60 : 1));
  const match = /^(\d{1,2}):(\d{2})(?::\d{2})?$/.exec(text) ?? HOURS_AND_MINUTES_PATTERN.exec(text);
  return match ? Math.round(toNumber(match[1]) * 60 + toNumber(match[2])) : undefined;
}
