import type { FigureKind } from '@regulars/book/insights/figure-clients.ts';
import { getTotalRange } from '@regulars/core/insights/periods.ts';
import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../../ui/theme/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useOpenFigure } from '../use-open-figure.ts';
import { ChartColumn, type ChartBar, type ChartSeries } from './ChartColumn.tsx';

interface ChartCardProps {
  /** The figure that the headline and each bar open. */
  kind: FigureKind;
  title: string;
  headline: string;
  caption?: string;
  series: readonly ChartSeries[];
  bars: ChartBar[];
  /** The height in points of the tallest bar. */
  barHeight?: number;
}

function Legend({ series }: Pick<ChartCardProps, 'series'>): ReactElement {
  const colors = useColors();
  return (
    <Row aria-hidden wrap gap="lg" justify="center">
      {series.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="small" color="softText">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A total above a bar chart of its periods. */
export function ChartCard({
  kind,
  title,
  headline,
  caption,
  series,
  bars,
  barHeight = 124,
}: ChartCardProps): ReactElement {
  const openFigure = useOpenFigure();
  const maxValue = Math.max(1, ...bars.map(({ values }) => sum(values)));
  const totalRange = getTotalRange(bars.map(({ range }) => range));
  return (
    <Card role="group" aria-label={title}>
      <Touchable onPress={() => openFigure({ kind, range: totalRange })} style={styles.header}>
        <Column fill>
          <Text variant="label" color="softText">
            {title}
          </Text>
          <Text variant="display">{headline}</Text>
          {caption ? (
            <Text variant="caption" color="softText">
              {caption}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-right" color="softText" />
      </Touchable>
      <Row align="stretch" style={styles.chart}>
        {bars.map((bar) => (
          <ChartColumn
            key={bar.range.start}
            bar={bar}
            series={series}
            scale={barHeight / maxValue}
            onPress={() => openFigure({ kind, range: bar.range })}
          />
        ))}
      </Row>
      {series.length > 1 && <Legend series={series} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chart: { marginHorizontal: -spacing.sm },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
