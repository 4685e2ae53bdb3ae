import { FIELD_LABELS, FIELDS_BY_KIND } from '@regulars/book/import/columns/fields.ts';
import { setColumnField, type ImportColumn, type ImportPlan } from '@regulars/book/import/import-plan.ts';
import { partition, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ListCard } from '../../ui/Card.tsx';
import { SelectBox } from '../../ui/fields/SelectField.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';

const SHOWN_SAMPLE_COUNT = 3;
/** Fits "First name" on one line on the narrowest phone. */
const MIN_SELECT_WIDTH = 136;

/** Lists the columns that have values, each with a choice of field. */
export function ColumnList({
  plan,
  onChange,
}: {
  plan: ImportPlan;
  onChange: (plan: ImportPlan) => void;
}): ReactElement {
  // Grouping by the initial guess keeps a row in place when its field changes.
  const [initialColumns] = useState(plan.columns);
  const [matchedColumns, otherColumns] = partition(
    plan.columns.filter(({ samples }) => samples.length > 0),
    ({ index }) => Boolean(initialColumns[index]?.field),
  );
  const options = [
    { value: null, label: 'Leave out' },
    ...FIELDS_BY_KIND[plan.kind].map((field) => ({ value: field, label: FIELD_LABELS[field] })),
  ];

  function renderColumn({ index, name, samples, field }: ImportColumn): ReactElement {
    return (
      <Row key={index} gap="md" style={{ paddingVertical: spacing.md }}>
        <Column fill>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="softText" numberOfLines={1}>
            {uniq(samples).slice(0, SHOWN_SAMPLE_COUNT).join(', ')}
          </Text>
        </Column>
        <Column fill style={{ minWidth: MIN_SELECT_WIDTH }}>
          <SelectBox
            label={name}
            options={options}
            value={field}
            onChange={(nextField) => onChange(setColumnField(plan, index, nextField))}
          />
        </Column>
      </Row>
    );
  }

  return (
    <>
      {matchedColumns.length > 0 && (
        <Section title="Matched for you">
          <ListCard>{matchedColumns.map(renderColumn)}</ListCard>
        </Section>
      )}
      {otherColumns.length > 0 && (
        <Section title="Other columns">
          <Text variant="caption" color="softText">
            To keep one, choose where it goes. Anything can go in Notes.
          </Text>
          <ListCard>{otherColumns.map(renderColumn)}</ListCard>
        </Section>
      )}
    </>
  );
}
