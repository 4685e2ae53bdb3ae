import { SKIPPED_TIME_ERROR } from '@regulars/core/appointments/appointment-form.ts';
import { getDatePart, getTimePart, isSkippedTime, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { DateField } from '../../ui/fields/DateField.tsx';
import type { FieldProps } from '../../ui/fields/FieldFrame.tsx';
import { TimeField } from '../../ui/fields/TimeField.tsx';
import { Row } from '../../ui/layout.tsx';

/** A date and a time. A time that daylight saving skips shows its error before the form is submitted. */
export function StartField({ value, onChange }: Pick<FieldProps<LocalDateTime>, 'value' | 'onChange'>): ReactElement {
  const { timezone } = useProfile().profile;
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <Row gap="md" align="flex-start">
      <DateField fill label="Date" value={date} onChange={(nextDate) => onChange(`${nextDate}T${time}`)} />
      <TimeField
        fill
        label="Time"
        value={time}
        error={isSkippedTime(value, timezone) ? SKIPPED_TIME_ERROR : undefined}
        onChange={(nextTime) => onChange(`${date}T${nextTime}`)}
      />
    </Row>
  );
}
