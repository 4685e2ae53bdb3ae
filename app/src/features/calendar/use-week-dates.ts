import { addDays, getWeekRange, type LocalDate } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import { useProfile } from '../../state/ProfileProvider.tsx';

/** Returns the seven dates of the owner's week that contains `date`. */
export function useWeekDates(date: LocalDate): LocalDate[] {
  const { start } = getWeekRange(date, useProfile().firstWeekday);
  return range(7).map((dayIndex) => addDays(start, dayIndex));
}
