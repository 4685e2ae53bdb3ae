import type { LocalDate } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const CIRCLE_SIZE = 36;
const DOT_SIZE = 4;

interface WeekStripProps {
  dates: LocalDate[];
  selectedDate: LocalDate | null;
  /** The dates that get a dot. */
  bookedDates?: LocalDate[];
  onSelect: (date: LocalDate) => void;
  style?: ViewStyle;
}

export function WeekStrip({ dates, selectedDate, bookedDates = [], onSelect, style }: WeekStripProps): ReactElement {
  const colors = useColors();
  const { formatter, today } = useProfile();
  return (
    <Row role="radiogroup" aria-label="Days of the week" style={style}>
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const circleColors = {
          backgroundColor: isSelected ? colors.accent : colors.background,
          borderColor: isSelected || date === today ? colors.accent : colors.background,
        };
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatter.formatDate(date, 'long')}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <Text variant="small" color="softText" maxFontSizeMultiplier={1.2}>
              {formatter.formatDate(date, 'weekdayNarrow')}
            </Text>
            <View style={[styles.circle, circleColors]}>
              <Text variant="label" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.2}>
                {Number(date.slice(-2))}
              </Text>
              {!isSelected && bookedDates.includes(date) && (
                <View style={[styles.dot, { backgroundColor: colors.accent }]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CIRCLE_SIZE / 2,
  },
  dot: { position: 'absolute', bottom: 3, width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
