import type { ImportColumn } from '@regulars/book/import/import-plan.ts';
import { parseBirthdayText, type DateOrder } from '@regulars/book/import/values/dates.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';

interface DateOrderQuestionProps {
  column: ImportColumn;
  onAnswer: (order: DateOrder) => void;
}

const ANSWERS: { order: DateOrder; description: string }[] = [
  { order: 'monthFirst', description: 'month first' },
  { order: 'dayFirst', description: 'day first' },
];

/** Renders nothing if the values of `column` decide the order. */
export function DateOrderQuestion({
  column: { name, ambiguousDate, dateOrder },
  onAnswer,
}: DateOrderQuestionProps): ReactElement | null {
  const { formatter, today } = useProfile();
  const { attention } = useColors();
  if (!ambiguousDate) return null;

  const formatMonthAndDay = (order: DateOrder): string =>
    formatter.formatBirthday(`--${parseBirthdayText(ambiguousDate, order, today)?.slice(-5)}`);

  return (
    <Card style={!dateOrder && { borderColor: attention }}>
      <Column gap="xs">
        <Text variant="heading">Which day is {ambiguousDate}?</Text>
        <Text variant="caption" color="softText">
          Dates in “{name}” can be read both ways. Your answer goes for the whole column.
        </Text>
      </Column>
      <Row role="radiogroup" aria-label={`Date order of ${name}`} gap="sm" wrap>
        {ANSWERS.map(({ order, description }) => (
          <Chip
            key={order}
            role="radio"
            label={formatMonthAndDay(order)}
            accessibleName={`${formatMonthAndDay(order)}, ${description}`}
            isSelected={order === dateOrder}
            onPress={() => onAnswer(order)}
          />
        ))}
      </Row>
    </Card>
  );
}
