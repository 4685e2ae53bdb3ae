import type { CalendarDay } from '@regulars/book/appointments/calendar-days.ts';
import { findFreeMinute } from '@regulars/core/appointments/day-layout.ts';
import { getTimePart, toLocalTime, toMinuteOfDay } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useLocalNow } from '../../state/use-local-now.ts';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { radius } from '../../ui/theme/tokens.ts';
import { EntryBlock } from './EntryBlock.tsx';
import { SLOTS, toHeight, type Grid } from './grid-metrics.ts';
import { ProcessingGaps } from './ProcessingGaps.tsx';

interface DayColumnProps {
  day: CalendarDay;
  grid: Grid;
}

function EmptySlots({ day: { date, segments }, grid }: DayColumnProps): ReactElement[] {
  const navigation = useAppNavigation();
  const { formatter } = useProfile();
  const { accentTint } = useColors();
  const { durationMin, height } = SLOTS[grid.view];
  const dateText = formatter.formatDate(date, 'medium');
  return range(grid.startMinute, grid.endMinute, durationMin).map((startMinute) => {
    const time = toLocalTime(findFreeMinute({ startMinute, endMinute: startMinute + durationMin }, segments));
    return (
      <Pressable
        key={startMinute}
        role="button"
        aria-label={`Book ${dateText}, ${formatter.formatTime(time)}`}
        onPress={() => navigation.navigate('AppointmentForm', { localStart: `${date}T${time}` })}
        style={({ pressed }) => [{ height }, pressed && { backgroundColor: accentTint }]}
      />
    );
  });
}

function NowLine({ grid }: { grid: Grid }): ReactElement | null {
  const { profile, formatter } = useProfile();
  const backgroundColor = useColors().attention;
  const time = getTimePart(useLocalNow(profile.timezone));
  const minute = toMinuteOfDay(time);
  if (minute < grid.startMinute || minute > grid.endMinute) return null;
  return (
    <View
      role="img"
      aria-label={`Now, ${formatter.formatTime(time)}`}
      style={[styles.nowLine, { top: toHeight(minute - grid.startMinute, grid.view), backgroundColor }]}
    >
      <View style={[styles.nowDot, { backgroundColor }]} />
    </View>
  );
}

export function DayColumn({ day, grid }: DayColumnProps): ReactElement {
  const { today } = useProfile();
  return (
    <View style={styles.column}>
      <EmptySlots day={day} grid={grid} />
      {day.segments.map((segment) => (
        <Fragment key={segment.item.id}>
          <EntryBlock segment={segment} grid={grid} />
          {grid.view === 'day' && <ProcessingGaps segment={segment} grid={grid} />}
        </Fragment>
      ))}
      {day.date === today && <NowLine grid={grid} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, marginTop: -1, pointerEvents: 'none' },
  nowDot: { width: 8, height: 8, marginLeft: -4, marginTop: -3, borderRadius: radius.pill },
});
