import type { EntrySegment } from '@regulars/book/appointments/calendar-days.ts';
import { splitAtMidnight } from '@regulars/core/appointments/day-layout.ts';
import { addMinutes, toLocalTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { getSpanStyle, type Grid } from './grid-metrics.ts';

/** Shows the gaps of a booked visit as slots on top of it, unless another entry already shares its time. */
export function ProcessingGaps({ segment, grid }: { segment: EntrySegment; grid: Grid }): ReactElement[] | null {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { profile, formatter } = useProfile();
  const { item: entry, date, columnCount } = segment;
  if (entry.kind !== 'visit' || entry.status !== 'booked' || columnCount > 1) return null;

  return entry.processingGaps
    .flatMap(({ offsetMin, durationMin }) =>
      splitAtMidnight({ startAt: addMinutes(entry.startAt, offsetMin), durationMin }, profile.timezone),
    )
    .filter((gap) => gap.date === date && gap.endMinute <= segment.endMinute)
    .map((gap) => {
      const localStart = `${date}T${toLocalTime(gap.startMinute)}`;
      return (
        <Touchable
          key={localStart}
          aria-label={`Processing gap, book ${formatter.formatTime(localStart)}`}
          onPress={() =>
            navigation.navigate('AppointmentForm', { localStart, durationMin: gap.endMinute - gap.startMinute })
          }
          style={[styles.gap, getSpanStyle(gap, grid), { backgroundColor: colors.card, borderColor: colors.outline }]}
        >
          <Text variant="small" color="softText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            Processing
          </Text>
        </Touchable>
      );
    });
}

const styles = StyleSheet.create({
  gap: {
    position: 'absolute',
    right: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.small,
  },
});
