import type { BirthdayInput } from '@regulars/core/clients/client-form.ts';
import { addMonths } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { FieldFrame, type FieldProps } from '../../ui/fields/FieldFrame.tsx';
import { SelectBox } from '../../ui/fields/SelectField.tsx';
import { TextBox } from '../../ui/fields/TextField.tsx';
import { Column, Row } from '../../ui/layout.tsx';

export function BirthdayField({ value, onChange, ...frame }: FieldProps<BirthdayInput>): ReactElement {
  const { formatter } = useProfile();
  const months = range(12).map((index) => ({
    value: String(index + 1),
    label: formatter.formatDate(addMonths('2000-01-01', index), 'month'),
  }));
  return (
    <FieldFrame {...frame} hint="The year is optional.">
      <Row gap="sm">
        <Column fill>
          <SelectBox
            label="Birthday month"
            placeholder="Month"
            options={value.month ? [...months, { value: '', label: 'No birthday' }] : months}
            value={value.month}
            onChange={(month) => onChange(month ? { ...value, month } : { month, day: '', year: '' })}
          />
        </Column>
        <TextBox
          label="Birthday day"
          placeholder="Day"
          kind="integer"
          maxLength={2}
          style={{ width: 64 }}
          maxFontSizeMultiplier={1.2}
          value={value.day}
          onChange={(day) => onChange({ ...value, day })}
        />
        <TextBox
          label="Birthday year"
          placeholder="Year"
          kind="integer"
          maxLength={4}
          style={{ width: 76 }}
          maxFontSizeMultiplier={1.2}
          value={value.year}
          onChange={(year) => onChange({ ...value, year })}
        />
      </Row>
    </FieldFrame>
  );
}
