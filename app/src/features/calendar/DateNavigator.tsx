import { addDays, getWeekRange, type LocalDate } from '@regulars/core/time/local-time.ts';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { IconButton } from '../../ui/Button.tsx';
import { DateSheet } from '../../ui/fields/DateField.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { CalendarView } from './grid-metrics.ts';

interface DateNavigatorProps extends PropsWithChildren {
  date: LocalDate;
  view: CalendarView;
  onSelect: (date: LocalDate) => void;
  /** Moves by one day or week: `direction` is 1 or -1. */
  onStep: (direction: number) => void;
}

/** Names the shown dates and moves between them. The children follow its buttons. */
export function DateNavigator({ date, view, onSelect, onStep, children }: DateNavigatorProps): ReactElement {
  const { formatter, today, firstWeekday } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const week = getWeekRange(date, firstWeekday);
  const dateText =
    view === 'day'
      ? formatter.formatDate(date, date.startsWith(today.slice(0, 4)) ? 'medium' : 'mediumWithYear')
      : `${formatter.formatDate(week.start, 'short')} – ${formatter.formatNearbyDate(addDays(week.end, -1), today)}`;

  return (
    <Row style={styles.bar}>
      <Touchable aria-label={`Go to date: ${dateText}`} onPress={() => setIsSheetOpen(true)} style={styles.dateButton}>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.dateText}>
          {dateText}
        </Text>
        <Icon name="menu-down" size={20} color="softText" />
      </Touchable>
      {date !== today && (
        <Touchable onPress={() => onSelect(today)} style={styles.todayButton}>
          <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
            Today
          </Text>
        </Touchable>
      )}
      <IconButton icon="chevron-left" label={`Previous ${view}`} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-right" label={`Next ${view}`} onPress={() => onStep(1)} />
      {children}
      {isSheetOpen && (
        <DateSheet title="Go to date" value={date} onChange={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.lg, paddingRight: spacing.xs, marginTop: -spacing.sm },
  dateButton: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  dateText: { flexShrink: 1 },
  todayButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
