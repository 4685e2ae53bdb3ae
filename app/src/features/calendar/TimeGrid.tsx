import type { CalendarDay } from '@regulars/book/appointments/calendar-days.ts';
import { getFirstBusyMinute, getVisibleSpan } from '@regulars/core/appointments/day-layout.ts';
import { getTimePart, toLocalDateTime, toMinuteOfDay } from '@regulars/core/time/local-time.ts';
import { memo, useEffectEvent, useLayoutEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useServices } from '../../state/use-services.ts';
import { Badge } from '../../ui/Badge.tsx';
import { FAB_CLEARANCE } from '../../ui/screen/Screen.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { DayColumn } from './DayColumn.tsx';
import { COLUMN_INSETS, toHeight, type CalendarView } from './grid-metrics.ts';
import { GridBackground } from './GridBackground.tsx';

/** Today's day view opens with this much of the past above the current time. */
const ELAPSED_CONTEXT_MIN = 120;

/** Depends on `days` alone, so a change of date or view renders it once, when the data arrives. */
export const TimeGrid = memo(function TimeGrid({ days }: { days: CalendarDay[] }): ReactElement {
  const { clock } = useServices();
  const { profile, today } = useProfile();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const segments = days.flatMap((day) => day.segments);
  const view: CalendarView = days.length === 1 ? 'day' : 'week';
  const grid = { ...getVisibleSpan(profile.workingHours, segments), view };
  const isEmpty = segments.length === 0 && days.every(({ allDayBlocks }) => allDayBlocks.length === 0);
  const firstDate = days[0]?.date;
  const firstBusyMinute = getFirstBusyMinute(profile.workingHours, segments);

  function scrollToStart(): void {
    const nowMinute = toMinuteOfDay(getTimePart(toLocalDateTime(clock.now(), profile.timezone)));
    const isToday = view === 'day' && firstDate === today;
    const topMinute = Math.max(firstBusyMinute, isToday ? nowMinute - ELAPSED_CONTEXT_MIN : 0);
    scrollRef.current?.scrollTo({ y: toHeight(topMinute - grid.startMinute, view), animated: false });
  }
  const handleDatesChange = useEffectEvent(scrollToStart);
  useLayoutEffect(() => handleDatesChange(), [firstDate, firstBusyMinute]);

  return (
    <View style={styles.container}>
      <ScrollView ref={scrollRef} onContentSizeChange={scrollToStart} contentContainerStyle={styles.content}>
        <View style={styles.columns}>
          <GridBackground days={days} grid={grid} />
          {/* Keyed by index, so that moving to another date reuses the views of the slots. */}
          {days.map((day, index) => (
            <DayColumn key={index} day={day} grid={grid} />
          ))}
        </View>
      </ScrollView>
      {isEmpty && (
        <View style={styles.hint}>
          <Badge tone="neutral" label="Nothing booked. Tap a time to book." />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: {
    ...COLUMN_INSETS,
    position: 'absolute',
    top: spacing.xxl,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  content: { paddingTop: spacing.md, paddingBottom: FAB_CLEARANCE },
  columns: { ...COLUMN_INSETS, flexDirection: 'row' },
});
