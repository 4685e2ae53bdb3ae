import { addDays, getDatePart, getTimePart, type LocalDateTime } from '../time/local-time.ts';

const QUIET_HOURS_START = '21:00';
const QUIET_HOURS_END = '08:00';

export function isInQuietHours(local: LocalDateTime): boolean {
  const time = getTimePart(local);
  return time >= QUIET_HOURS_START || time < QUIET_HOURS_END;
}

/** Returns the first 08:00 after `local`. */
export function getQuietHoursEnd(local: LocalDateTime): LocalDateTime {
  const dayCount = getTimePart(local) < QUIET_HOURS_END ? 0 : 1;
  return `${addDays(getDatePart(local), dayCount)}T${QUIET_HOURS_END}`;
}
