import type { CalendarDay } from '@regulars/book/appointments/calendar-days.ts';
import { getWeekday, toMinuteOfDay } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { spacing, typography } from '../../ui/theme/tokens.ts';
import { COLUMN_INSETS, getSpanStyle, HOUR_LABEL_WIDTH, toHeight, type Grid } from './grid-metrics.ts';

const HourLines = memo(function HourLines({ view, startMinute, endMinute }: Grid): ReactElement[] {
  const { formatter } = useProfile();
  const backgroundColor = useColors().line;
  return range(startMinute, endMinute + 1, 60).map((minute) => {
    const top = toHeight(minute - startMinute, view);
    return (
      <Fragment key={minute}>
        <Text
          variant="small"
          color="softText"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.hourLabel, { top }]}
        >
          {formatter.formatHour(minute / 60)}
        </Text>
        <View style={[styles.hourLine, { top, backgroundColor }]} />
      </Fragment>
    );
  });
});

/** Working hours have the card color, so the rest of the day looks shaded. */
function DayBackground({ day, grid }: { day: CalendarDay; grid: Grid }): ReactElement {
  const colors = useColors();
  const hours = useProfile().profile.workingHours.find(({ weekday }) => weekday === getWeekday(day.date));
  const workingSpan = hours && { startMinute: toMinuteOfDay(hours.start), endMinute: toMinuteOfDay(hours.end) };
  return (
    <View style={[styles.day, grid.view === 'week' && { borderLeftWidth: 1, borderColor: colors.line }]}>
      {workingSpan && day.allDayBlocks.length === 0 && (
        <View style={[getSpanStyle(workingSpan, grid), { backgroundColor: colors.card }]} />
      )}
    </View>
  );
}

export function GridBackground({ days, grid }: { days: CalendarDay[]; grid: Grid }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      {days.map((day, index) => (
        <DayBackground key={index} day={day} grid={grid} />
      ))}
      <HourLines {...grid} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...COLUMN_INSETS, flexDirection: 'row', pointerEvents: 'none' },
  day: { flex: 1 },
  hourLabel: {
    position: 'absolute',
    left: 0,
    width: HOUR_LABEL_WIDTH - spacing.sm,
    marginTop: -typography.small.lineHeight / 2,
    textAlign: 'right',
  },
  hourLine: { position: 'absolute', left: COLUMN_INSETS.paddingLeft, right: COLUMN_INSETS.paddingRight, height: 1 },
});
