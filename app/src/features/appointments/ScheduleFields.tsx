import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { OpenTimes } from './OpenTimes.tsx';
import { StartField } from './StartField.tsx';
import { useVisitTiming, type AppointmentForm } from './use-appointment-form.ts';

interface ScheduleFieldsProps {
  form: AppointmentForm;
  /** Absent for a new visit. */
  appointmentId?: string;
  isInitiallyExpanded?: boolean;
}

export function ScheduleFields({ form, appointmentId, isInitiallyExpanded }: ScheduleFieldsProps): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: 'localStart' }).field;
  const timing = useVisitTiming(form);
  return (
    <>
      <StartField value={value} onChange={onChange} />
      <OpenTimes
        {...timing}
        excludedId={appointmentId}
        isInitiallyExpanded={isInitiallyExpanded}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
