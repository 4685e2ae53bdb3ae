import { formatRepeat, listRepeatStarts, REPEAT_WEEK_OPTIONS } from '@regulars/core/appointments/repeat.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { getDatePart } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../ui/fields/DateField.tsx';
import { SelectField } from '../../ui/fields/SelectField.tsx';
import { FormField } from '../../ui/forms/FormField.tsx';
import type { AppointmentForm } from './use-appointment-form.ts';

const REPEAT_OPTIONS = [
  { value: null, label: 'Never' },
  ...REPEAT_WEEK_OPTIONS.map((value) => ({ value, label: formatRepeat(value) })),
];

export function RepeatFields({ form }: { form: AppointmentForm }): ReactElement {
  const { control } = form;
  const [localStart, repeatWeeks, repeatUntil] = useWatch({
    control,
    name: ['localStart', 'repeatWeeks', 'repeatUntil'],
  });
  const isNewRepeat = repeatWeeks !== null && repeatWeeks !== form.formState.defaultValues?.repeatWeeks;
  const laterStarts = listRepeatStarts(localStart, repeatWeeks, repeatUntil);

  function selectRepeat(weekCount: number | null): void {
    form.setValue('repeatWeeks', weekCount, { shouldDirty: true });
    form.setValue('repeatUntil', null, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SelectField label="Repeat" options={REPEAT_OPTIONS} value={repeatWeeks} onChange={selectRepeat} />
      {isNewRepeat && (
        <FormField
          control={control}
          name="repeatUntil"
          render={(field) => (
            <DateField
              {...field}
              label="Until"
              value={field.value ?? getDatePart(laterStarts.at(-1) ?? localStart)}
              hint={`${formatCount(laterStarts.length + 1, 'visit')} in all`}
            />
          )}
        />
      )}
    </>
  );
}
