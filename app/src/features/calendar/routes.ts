import type { LocalDate, LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { CalendarScreen } from './CalendarScreen.tsx';
import type { CalendarView } from './grid-metrics.ts';
import { TimeBlockFormScreen } from './TimeBlockFormScreen.tsx';
import { WorkingHoursScreen } from './WorkingHoursScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Calendar: { date?: LocalDate; view?: CalendarView } | undefined;
    TimeBlockForm: { blockId: string } | { localStart: LocalDateTime };
    WorkingHours: undefined;
  }
}

export const calendarScreens: ScreenDefinitions = {
  Calendar: { getComponent: () => CalendarScreen },
  TimeBlockForm: { getComponent: () => TimeBlockFormScreen, hidesTabBar: true },
  WorkingHours: { getComponent: () => WorkingHoursScreen, hidesTabBar: true },
};
