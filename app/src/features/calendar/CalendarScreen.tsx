import { listBookedDates } from '@regulars/book/appointments/appointment-queries.ts';
import { listCalendarDays } from '@regulars/book/appointments/calendar-days.ts';
import { suggestStart } from '@regulars/core/appointments/suggested-starts.ts';
import {
  addDays,
  getWeekRange,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@regulars/core/time/local-time.ts';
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

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactElement {
  const { clock } = useServices();
  const { profile, formatter, today, firstWeekday } = useProfile();
  const [view, setView] = useState(route.params?.view ?? 'day');
  /** Null while the calendar shows today, so that it follows the date past midnight. */
  const [chosenDate, setChosenDate] = useState(route.params?.date ?? null);
  const date = chosenDate ?? today;
  const weekDates = useWeekDates(date);
  const days = useBookQuery(listCalendarDays, view === 'week' ? weekDates : [date]);
  const bookedDates = useBookQuery(listBookedDates, getWeekRange(date, firstWeekday));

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
        <CalendarMenu
          date={date}
          onBlockTime={() => navigation.navigate('TimeBlockForm', { localStart: getSuggestedStart() })}
        />
      </DateNavigator>
      <SwipeArea onSwipe={stepDate}>
        <WeekStrip
          dates={weekDates}
          bookedDates={view === 'day' ? bookedDates : []}
          selectedDate={view === 'day' ? date : null}
          onSelect={openDay}
          style={view === 'day' ? { paddingHorizontal: spacing.xs } : COLUMN_INSETS}
        />
        {days && <AllDayRow days={days} />}
        <Divider />
        {days && <TimeGrid days={days} />}
      </SwipeArea>
    </Screen>
  );
}
