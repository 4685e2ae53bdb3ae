import type { CalendarDay } from '@regulars/book/appointments/calendar-days.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { MIN_TARGET_SIZE, radius, spacing } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatEntryTitle, joinDetails, useVisitFormatter } from '../appointments/visit-text.ts';
import { COLUMN_INSETS } from './grid-metrics.ts';

/** Shows all-day blocks above the grid, where they do not scroll out of view. */
export function AllDayRow({ days }: { days: CalendarDay[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const backgroundColor = useColors().line;
  const { formatDay } = useVisitFormatter();
  if (days.every(({ allDayBlocks }) => allDayBlocks.length === 0)) return null;

  const isSingleDay = days.length === 1;
  return (
    <Row align="flex-start" style={COLUMN_INSETS}>
      {days.map(({ date, allDayBlocks }) => (
        <Column key={date} fill>
          {allDayBlocks.map((block) => (
            <Touchable
              key={block.id}
              aria-label={`${formatEntryTitle(block)}, ${formatDay(date)}, all day`}
              onPress={() => navigation.navigate('TimeBlockForm', { blockId: block.id })}
              style={[styles.block, { backgroundColor }]}
            >
              <Text
                variant={isSingleDay ? 'label' : 'smallStrong'}
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {joinDetails(formatEntryTitle(block), isSingleDay && 'All day')}
              </Text>
            </Touchable>
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginHorizontal: 1,
    marginBottom: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radius.small,
  },
});
