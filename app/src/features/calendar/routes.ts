import type { LocalDate } from '@regulars/core/time/local-time.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Calendar: { date?: LocalDate; view?: 'day' | 'week' } | undefined;
  }
}

export const calendarScreens: ScreenDefinitions = {};
