import { formatRepeat, getRepeatLimit } from '@regulars/core/appointments/repeat.ts';
import type { TimeBlockFormValues } from '@regulars/core/appointments/time-block-form.ts';
import { isMultiDayBlock, moveEndTime } from '@regulars/core/appointments/time-block.ts';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ListCard } from '../../ui/Card.tsx';
import { DateField } from '../../ui/fields/DateField.tsx';
import { SelectField, type SelectOption } from '../../ui/fields/SelectField.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { TimeField } from '../../ui/fields/TimeField.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { Row } from '../../ui/layout.tsx';

const REPEAT_OPTIONS: SelectOption<TimeBlockFormValues['repeat']>[] = [
  { value: null, label: 'Never' },
  { value: 'workingDays', label: 'Every working day' },
  ...[1, 2, 3, 4].map((value) => ({ value, label: formatRepeat(value) })),
];
const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface FieldsProps {
  form: UseFormReturn<TimeBlockFormValues, unknown, TimeBlockFormValues>;
  values: Omit<TimeBlockFormValues, 'title'>;
}

function TimeRangeFields({ form, values }: FieldsProps): ReactElement {
  function selectStartTime(startTime: string): void {
    form.setValue('startTime', startTime, AS_USER_EDIT);
    form.setValue('endTime', moveEndTime(values, startTime), AS_USER_EDIT);
  }
  return (
    <Row gap="md" align="flex-start">
      <FormField
        control={form.control}
        name="startTime"
        render={(field) => <TimeField {...field} fill label="From" onChange={selectStartTime} />}
      />
      <FormField control={form.control} name="endTime" render={(field) => <TimeField {...field} fill label="To" />} />
    </Row>
  );
}

function BlockRepeatFields({ form: { control }, values }: FieldsProps): ReactElement {
  return (
    <>
      <FormField
        control={control}
        name="repeat"
        render={(field) => <SelectField {...field} label="Repeat" options={REPEAT_OPTIONS} />}
      />
      {values.repeat !== null && (
        <FormField
          control={control}
          name="repeatUntil"
          render={(field) => <DateField {...field} label="Until" value={field.value ?? getRepeatLimit(values.date)} />}
        />
      )}
    </>
  );
}

/** Only a new block can span several days or start a repeat. */
export function TimeBlockFields({ form, values, isNew }: FieldsProps & { isNew: boolean }): ReactElement {
  const { control } = form;
  const hasDateRange = isNew && values.isAllDay;

  function selectDate(date: string): void {
    form.setValue('date', date, AS_USER_EDIT);
    if (!isMultiDayBlock(values) || values.lastDate < date) form.setValue('lastDate', date, AS_USER_EDIT);
  }

  return (
    <>
      <FormTextField control={control} name="title" label="Title" placeholder="Lunch, errand, vacation" />
      <ListCard>
        <FormField control={control} name="isAllDay" render={(field) => <SwitchField {...field} label="All day" />} />
      </ListCard>
      <Row gap="md" align="flex-start">
        <DateField fill label={hasDateRange ? 'First day' : 'Date'} value={values.date} onChange={selectDate} />
        {hasDateRange && (
          <FormField
            control={control}
            name="lastDate"
            render={(field) => <DateField {...field} fill label="Last day" />}
          />
        )}
      </Row>
      {!values.isAllDay && <TimeRangeFields form={form} values={values} />}
      {isNew && !isMultiDayBlock(values) && <BlockRepeatFields form={form} values={values} />}
    </>
  );
}
