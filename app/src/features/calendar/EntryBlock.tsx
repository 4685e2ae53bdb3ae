import type { EntrySegment } from '@regulars/book/appointments/calendar-days.ts';
import type { ScheduleEntry } from '@regulars/book/appointments/schedule-queries.ts';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Icon, type IconName } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { radius, spacing, typography, type ColorName } from '../../ui/theme/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatEntryTitle, joinDetails, STATUS_LABELS, useVisitFormatter } from '../appointments/visit-text.ts';
import { getSpanStyle, type Grid } from './grid-metrics.ts';

interface Appearance {
  background: ColorName;
  foreground: ColorName;
  icon?: IconName;
  isStruckOut?: boolean;
}

const APPEARANCES = {
  block: { background: 'line', foreground: 'softText' },
  booked: { background: 'accentTint', foreground: 'accent' },
  repeating: { background: 'accentTint', foreground: 'accent', icon: 'repeat' },
  alert: { background: 'attentionTint', foreground: 'attention', icon: 'alert-outline' },
  done: { background: 'accentTint', foreground: 'softText', icon: 'check' },
  noShow: { background: 'neutralTint', foreground: 'softText', isStruckOut: true },
  cancelled: { background: 'neutralTint', foreground: 'softText', isStruckOut: true },
} satisfies Record<string, Appearance>;

/** In the week view, a block is too narrow for text if it shares its day with more columns than this. */
const MAX_LABELED_COLUMN_COUNT = 2;
const WEEK_ICON_SIZE = 12;
const FONT_SCALE_LIMIT = 1.2;

function getAppearance(entry: ScheduleEntry): Appearance {
  if (entry.kind === 'block') return APPEARANCES.block;
  if (entry.status !== 'booked') return APPEARANCES[entry.status];
  if (entry.alert) return APPEARANCES.alert;
  return entry.repeatWeeks ? APPEARANCES.repeating : APPEARANCES.booked;
}

interface LabelProps {
  entry: ScheduleEntry;
  height: number;
}

/** The alert is first, so that a short block shows it and a processing gap does not cover it. */
function useDetailLines(entry: ScheduleEntry): string[] {
  const { formatTimeRange, formatPrice } = useVisitFormatter();
  if (entry.kind === 'block') return [formatTimeRange(entry)];
  const status = getAppearance(entry).isStruckOut && STATUS_LABELS[entry.status];
  return compact([
    entry.status === 'booked' && entry.alert,
    joinDetails(status, entry.service, formatPrice(entry.price)),
    formatTimeRange(entry),
  ]);
}

function DayLabel({ entry, height, detailLines }: LabelProps & { detailLines: string[] }): ReactElement {
  const { foreground, icon, isStruckOut } = getAppearance(entry);
  const lineCount = Math.max(
    Math.floor((height - typography.label.lineHeight - spacing.sm) / typography.small.lineHeight),
    0,
  );
  return (
    <>
      <Row gap="xs" style={lineCount > 0 && styles.titleRow}>
        <Text
          variant="label"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          style={[styles.title, isStruckOut && styles.struckOut]}
        >
          {formatEntryTitle(entry)}
        </Text>
        {icon && <Icon name={icon} size={16} color={foreground} />}
      </Row>
      {detailLines.slice(0, lineCount).map((line, index) => (
        <Text key={index} variant="small" color="softText" numberOfLines={1} maxFontSizeMultiplier={FONT_SCALE_LIMIT}>
          {line}
        </Text>
      ))}
    </>
  );
}

function WeekLabel({ entry, height }: LabelProps): ReactElement {
  const { foreground, icon, isStruckOut } = getAppearance(entry);
  return (
    <>
      <Text
        variant="smallStrong"
        color={foreground}
        numberOfLines={1}
        allowFontScaling={false}
        style={isStruckOut && styles.struckOut}
      >
        {(entry.kind === 'visit' && entry.firstName) || formatEntryTitle(entry)}
      </Text>
      {icon && height > typography.small.lineHeight + WEEK_ICON_SIZE && (
        <Icon name={icon} size={WEEK_ICON_SIZE} color={foreground} />
      )}
    </>
  );
}

function getColumnStyle({ columnIndex, columnCount }: EntrySegment): ViewStyle {
  return { position: 'absolute', left: `${(100 * columnIndex) / columnCount}%`, width: `${100 / columnCount}%` };
}

export function EntryBlock({ segment, grid }: { segment: EntrySegment; grid: Grid }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { formatDay } = useVisitFormatter();
  const entry = segment.item;
  const spanStyle = getSpanStyle(segment, grid);
  const detailLines = useDetailLines(entry);
  const { background, isStruckOut } = getAppearance(entry);
  const status = entry.kind === 'visit' && !isStruckOut && STATUS_LABELS[entry.status];
  // The name starts with the visible text, which is what a user of voice control says.
  const accessibleName = [formatEntryTitle(entry), ...detailLines, formatDay(entry.localStart), status];

  function openEntry(): void {
    if (entry.kind === 'visit') navigation.navigate('AppointmentDetail', { appointmentId: entry.id });
    else navigation.navigate('TimeBlockForm', { blockId: entry.id });
  }

  return (
    <Touchable
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={openEntry}
      style={[
        styles.block,
        styles[grid.view],
        spanStyle,
        getColumnStyle(segment),
        { backgroundColor: colors[background], borderColor: colors.card },
      ]}
    >
      {grid.view === 'day' && <DayLabel entry={entry} height={spanStyle.height} detailLines={detailLines} />}
      {grid.view === 'week' && segment.columnCount <= MAX_LABELED_COLUMN_COUNT && (
        <WeekLabel entry={entry} height={spanStyle.height} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { borderWidth: 1, overflow: 'hidden' },
  day: { borderRadius: radius.small, paddingHorizontal: spacing.sm },
  week: { borderRadius: radius.small / 2, paddingLeft: 2 },
  titleRow: { marginTop: 2 },
  title: { flexShrink: 1 },
  struckOut: { textDecorationLine: 'line-through' },
});
