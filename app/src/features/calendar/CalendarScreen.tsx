import { listCalendarDays, type CalendarDay } from '@regulars/book/appointments/calendar-days.ts';
import { isOccupyingEntry } from '@regulars/book/appointments/schedule-queries.ts';
import { suggestStart } from '@regulars/core/appointments/suggested-starts.ts';
import { addDays, toLocalDateTime, type LocalDate, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices } from '../../state/use-services.ts';
import { Divider } from '../../ui/Card.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { AllDayRow } from './AllDayRow.tsx';
import { CalendarMenu } from './CalendarMenu.tsx';
import { DateNavigator } from './DateNavigator.tsx';
import { CALENDAR_VIEWS, COLUMN_INSETS } from './grid-metrics.ts';
import { SwipeArea } from './SwipeArea.tsx';
import { TimeGrid } from './TimeGrid.tsx';
import { useWeekDates } from './use-week-dates.ts';
import { WeekStrip } from './WeekStrip.tsx';

const VIEW_LABELS = { day: 'Day', week: 'Week' };
const VIEW_DAY_COUNTS = { day: 1, week: 7 };

/** Both views load a whole week, so moving between its days needs no query. Days are empty until loaded. */
function useCalendarWeek(date: LocalDate): CalendarDay[] {
  const dates = useWeekDates(date);
  const loadedDays = useBookQuery(listCalendarDays, dates);
  if (loadedDays && loadedDays[0]?.date === dates[0]) return loadedDays;
  return dates.map((emptyDate) => ({ date: emptyDate, allDayBlocks: [], segments: [] }));
}

function hasVisits({ segments }: CalendarDay): boolean {
  return segments.some(({ item }) => item.kind === 'visit' && isOccupyingEntry(item));
}

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactElement {
  const { clock } = useServices();
  const { profile, formatter, today } = useProfile();
  const [view, setView] = useState(route.params?.view ?? 'day');
  /** Null while the calendar shows today, so that it follows the date past midnight. */
  const [chosenDate, setChosenDate] = useState(route.params?.date ?? null);
  const date = chosenDate ?? today;
  const weekDays = useCalendarWeek(date);
  const visibleDays = view === 'week' ? weekDays : weekDays.filter((day) => day.date === date);

  const selectDate = (nextDate: LocalDate): void => setChosenDate(nextDate === today ? null : nextDate);
  const stepDate = (direction: number): void => selectDate(addDays(date, direction * VIEW_DAY_COUNTS[view]));
  const getSuggestedStart = (): LocalDateTime =>
    suggestStart(date, toLocalDateTime(clock.now(), profile.timezone), profile.workingHours);

  function openDay(nextDate: LocalDate): void {
    selectDate(nextDate);
    setView('day');
  }

  return (
    <Screen
      title={formatter.formatDate(date, 'month')}
      isScrollable={false}
      actions={
        <SegmentedControl
          label="View"
          options={CALENDAR_VIEWS}
          optionLabels={VIEW_LABELS}
          value={view}
          onChange={setView}
        />
      }
      fab={{
        label: 'Book',
        onPress: () => navigation.navigate('AppointmentForm', { localStart: getSuggestedStart() }),
      }}
    >
      <DateNavigator date={date} view={view} onSelect={selectDate} onStep={stepDate}>
        <CalendarMenu onBlockTime={() => navigation.navigate('TimeBlockForm', { localStart: getSuggestedStart() })} />
      </DateNavigator>
      <SwipeArea onSwipe={stepDate}>
        <WeekStrip
          dates={weekDays.map((day) => day.date)}
          bookedDates={view === 'day' ? weekDays.filter(hasVisits).map((day) => day.date) : []}
          selectedDate={view === 'day' ? date : null}
          onSelect={openDay}
          style={view === 'day' ? { paddingHorizontal: spacing.xs } : COLUMN_INSETS}
        />
        <AllDayRow days={visibleDays} />
        <Divider />
        <TimeGrid days={visibleDays} view={view} />
      </SwipeArea>
    </Screen>
  );
}
