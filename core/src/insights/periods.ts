import { range } from 'es-toolkit';
import { addDays, addMonths, getMonthRange, getWeekRange, type DateRange, type LocalDate } from '../time/local-time.ts';

export const PERIOD_UNITS = ['week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** The most bars that are each 44 points wide on a screen of 320 points. */
const PERIODS_PER_PAGE = 6;

interface PeriodPage {
  unit: PeriodUnit;
  /** Page 0 ends with the period that contains `today`. Higher pages are earlier. */
  pageIndex: number;
}

/** Returns consecutive weeks or months, earliest first. */
export function listPeriods({ unit, pageIndex }: PeriodPage, today: LocalDate, firstWeekday: number): DateRange[] {
  return range(PERIODS_PER_PAGE).map((index) => {
    const offset = index + 1 - (pageIndex + 1) * PERIODS_PER_PAGE;
    return unit === 'week'
      ? getWeekRange(addDays(today, offset * 7), firstWeekday)
      : getMonthRange(addMonths(today, offset));
  });
}

/** Returns the range from the start of the first of `periods` to the end of the last. */
export function getTotalRange(periods: readonly DateRange[]): DateRange {
  return periods.reduce(({ start }, { end }) => ({ start, end }));
}
