import { clamp, median, windowed } from 'es-toolkit';
import { MAX_RETURN_INTERVAL_DAYS, MIN_RETURN_INTERVAL_DAYS } from '../clients/due.ts';

/** How many of a client's latest visit dates decide their rhythm. */
export const RHYTHM_SAMPLE_SIZE = 7;
export const MIN_RHYTHM_VISIT_COUNT = 3;
const MIN_WEEKLY_RHYTHM_DAYS = 6;

/**
 * Returns the median gap in days, rounded to whole weeks from `MIN_WEEKLY_RHYTHM_DAYS` on, or `null`
 * with too few visits. `dayNumbers` are distinct visit dates as days since any epoch, in any order.
 */
export function getRhythmDays(dayNumbers: readonly number[]): number | null {
  if (dayNumbers.length < MIN_RHYTHM_VISIT_COUNT) return null;
  const sortedDays = [...dayNumbers].sort((first, second) => first - second);
  const medianGap = median(windowed(sortedDays, 2).map(([earlier = 0, later = 0]) => later - earlier));
  return medianGap < MIN_WEEKLY_RHYTHM_DAYS ? Math.round(medianGap) : Math.round(medianGap / 7) * 7;
}

export function toReturnInterval(rhythmDays: number): number {
  return clamp(rhythmDays, MIN_RETURN_INTERVAL_DAYS, MAX_RETURN_INTERVAL_DAYS);
}

/** "every week", "every 5 weeks" or "every 30 days". */
export function formatFrequency(intervalDays: number): string {
  const [count, unit] = intervalDays % 7 === 0 ? [intervalDays / 7, 'week'] : [intervalDays, 'day'];
  return count === 1 ? `every ${unit}` : `every ${count} ${unit}s`;
}
