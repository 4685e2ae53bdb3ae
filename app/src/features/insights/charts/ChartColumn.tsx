import type { DateRange } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme/ThemeProvider.tsx';
import { spacing, type ColorName } from '../../../ui/theme/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { formatAxisLabel, formatRange } from '../figure-text.ts';

const MIN_SEGMENT_HEIGHT = 2;
const LABEL_PROPS = { isCentered: true, numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };

export interface ChartSeries {
  label: string;
  color: ColorName;
}

export interface ChartBar {
  range: DateRange;
  /** One value per series, stacked from the bottom. */
  values: number[];
  valueLabel: string;
  /** The exact values in words, for screen readers. */
  description: string;
}

interface ChartColumnProps {
  bar: ChartBar;
  series: readonly ChartSeries[];
  /** The height in points of a value of 1. */
  scale: number;
  onPress: () => void;
}

export function ChartColumn({ bar, series, scale, onPress }: ChartColumnProps): ReactElement {
  const colors = useColors();
  const { formatter, today } = useProfile();
  const { range, values, valueLabel, description } = bar;
  const axisLabel = formatAxisLabel(range, formatter);
  const isCurrent = today >= range.start && today < range.end;
  const segments = series
    .map(({ color }, index) => ({ color, value: values[index] ?? 0 }))
    .filter(({ value }) => value > 0);

  return (
    <Touchable
      // The name starts with the visible text, which is what a user of voice control says.
      aria-label={`${valueLabel}, ${axisLabel}. ${formatRange(range, formatter, today)}: ${description}`}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.plot, { borderColor: colors.line }]}>
        <Text variant="smallStrong" {...LABEL_PROPS}>
          {valueLabel}
        </Text>
        <View style={styles.stack}>
          {segments.map(({ color, value }) => (
            <View
              key={color}
              style={{ height: Math.max(value * scale, MIN_SEGMENT_HEIGHT), backgroundColor: colors[color] }}
            />
          ))}
        </View>
      </View>
      <Text variant={isCurrent ? 'smallStrong' : 'small'} color={isCurrent ? 'accent' : 'softText'} {...LABEL_PROPS}>
        {axisLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  plot: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs, borderBottomWidth: 1 },
  stack: {
    width: '62%',
    maxWidth: 56,
    alignSelf: 'center',
    flexDirection: 'column-reverse',
    gap: 2,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
  },
});
