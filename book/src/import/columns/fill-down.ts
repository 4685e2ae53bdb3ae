import type { ImportPlan } from '../import-plan.ts';
import { cleanCell } from '../values/cell-text.ts';
import type { DataRow } from './table-layout.ts';

/** Below these thresholds, blank dates are omissions instead of a layout. */
const MIN_UNDATED_ROW_COUNT = 2;
const MIN_UNDATED_FRACTION = 1 / 3;

/**
 * A hand-typed schedule, or one with merged cells, has the date only in the first row of each day.
 * For that layout, returns the plan's rows with the date copied to the following rows that have a time.
 */
export function fillDownDates({ rows, columns }: ImportPlan): DataRow[] {
  const dateIndex = columns.findIndex(({ field }) => field === 'date');
  const timeIndex = columns.findIndex(({ field }) => field === 'time');
  if (dateIndex < 0 || timeIndex < 0) return rows;

  const isUndated = ({ cells }: DataRow): boolean => !cells[dateIndex]?.trim() && cleanCell(cells[timeIndex]) !== '';
  const undatedCount = rows.filter(isUndated).length;
  if (undatedCount < Math.max(MIN_UNDATED_ROW_COUNT, rows.length * MIN_UNDATED_FRACTION)) return rows;

  let currentDate = '';
  return rows.map((row) => {
    const cells = [...row.cells];
    if (isUndated(row)) cells[dateIndex] = currentDate;
    else if (cells[dateIndex]) currentDate = cells[dateIndex];
    return { ...row, cells };
  });
}
