import type { MinuteSpan } from '@regulars/core/appointments/day-layout.ts';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens.ts';

export const CALENDAR_VIEWS = ['day', 'week'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** The part of the day that the grid shows, and the view that sets its scale. */
export interface Grid extends MinuteSpan {
  view: CalendarView;
}

export const HOUR_LABEL_WIDTH = 52;
/** Aligns a row above the grid with the day columns. */
export const COLUMN_INSETS = { paddingLeft: HOUR_LABEL_WIDTH, paddingRight: spacing.sm };

/** A slot is the unit that a tap books. */
export const SLOTS = {
  day: { durationMin: 30, height: MIN_TARGET_SIZE },
  week: { durationMin: 60, height: 60 },
};

export function toHeight(durationMin: number, view: CalendarView): number {
  return (durationMin / SLOTS[view].durationMin) * SLOTS[view].height;
}

export function getSpanStyle({ startMinute, endMinute }: MinuteSpan, grid: Grid): { top: number; height: number } {
  return {
    top: toHeight(startMinute - grid.startMinute, grid.view),
    height: toHeight(endMinute - startMinute, grid.view),
  };
}
