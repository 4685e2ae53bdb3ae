import { HEADER_SEARCH_ROW_COUNT, NO_HEADER } from '@regulars/book/import/columns/table-layout.ts';
import {
  createPlan,
  findOpenQuestion,
  findPlanError,
  setDateOrder,
  type ImportPlan,
} from '@regulars/book/import/import-plan.ts';
import type { Sheet } from '@regulars/book/import/sources/sheet.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { SelectField, type SelectOption } from '../../ui/fields/SelectField.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { ColumnList } from './ColumnList.tsx';
import { DateOrderQuestion } from './DateOrderQuestion.tsx';

interface ColumnsStepProps {
  sheets: Sheet[];
  plan: ImportPlan;
  onChange: (plan: ImportPlan) => void;
  onPreview: () => void;
}

const KIND_LABELS = { clients: 'Clients', appointments: 'Appointments' };

function listHeaderOptions({ rows }: Sheet): SelectOption<number>[] {
  const rowOptions = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, index) => ({
    value: index,
    label: `In row ${index + 1}`,
    description: cells.filter(Boolean).join(', '),
  }));
  return [{ value: NO_HEADER, label: 'There are none' }, ...rowOptions.filter(({ description }) => description)];
}

export function ColumnsStep({ sheets, plan, onChange, onPreview }: ColumnsStepProps): ReactElement {
  const { today } = useProfile();
  const { sheet, kind, headerIndex, columns, rows } = plan;
  const error = findPlanError(plan);
  const isBlocked = Boolean(error ?? findOpenQuestion(plan));

  return (
    <Screen
      title="Map columns"
      subtitle={`${formatCount(rows.length, 'row')} in ${sheet.name}`}
      footer={<Button label="Preview" isDisabled={isBlocked} onPress={onPreview} />}
    >
      {error ? <Notice message={error} /> : null}
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          hint={`This workbook has ${sheets.length} sheets. Import them one at a time.`}
          options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={sheets.indexOf(sheet)}
          onChange={(index) => onChange(createPlan(sheets[index] ?? sheet, today))}
        />
      )}
      <SegmentedControl
        label="What the rows are"
        options={['clients', 'appointments']}
        optionLabels={KIND_LABELS}
        value={kind}
        onChange={(nextKind) =>
          nextKind !== kind && onChange(createPlan(sheet, today, { headerIndex, kind: nextKind }))
        }
      />
      {columns.map((column) => (
        <DateOrderQuestion
          key={column.index}
          column={column}
          onAnswer={(order) => onChange(setDateOrder(plan, column.index, order))}
        />
      ))}
      <ColumnList key={`${sheet.name} ${kind} ${headerIndex}`} plan={plan} onChange={onChange} />
      <SelectField
        label="Column names"
        options={listHeaderOptions(sheet)}
        value={headerIndex}
        onChange={(index) => onChange(createPlan(sheet, today, { headerIndex: index }))}
      />
    </Screen>
  );
}
