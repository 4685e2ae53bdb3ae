import { addAppointment, updateAppointment } from '@regulars/book/appointments/appointment-commands.ts';
import type { Appointment } from '@regulars/book/appointments/tables.ts';
import {
  createAppointmentFormSchema,
  type AppointmentFormInput,
  type AppointmentFormValues,
} from '@regulars/core/appointments/appointment-form.ts';
import { DEFAULT_DURATION_MIN, MAX_DURATION_MIN, MIN_DURATION_MIN } from '@regulars/core/appointments/appointment.ts';
import type { ServiceSelection } from '@regulars/core/appointments/service-selection.ts';
import { formatMoneyInput } from '@regulars/core/money/money.ts';
import { toInstant } from '@regulars/core/time/local-time.ts';
import { clamp } from 'es-toolkit';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import type { Action } from '../../state/use-action.ts';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';

export type AppointmentForm = UseFormReturn<AppointmentFormInput, unknown, AppointmentFormValues>;

/** What the form opens with. `id` is absent for a new visit. */
export type AppointmentDraft = ServiceSelection &
  Pick<Appointment, 'clientId' | 'localStart' | 'note' | 'repeatWeeks'> & { id?: string };

type ServiceInput = Pick<AppointmentFormInput, keyof ServiceSelection>;

export const NO_SERVICES: ServiceSelection = {
  service: '',
  serviceItems: [],
  processingGaps: [],
  durationMin: DEFAULT_DURATION_MIN,
  price: null,
};

export function toServiceInput(selection: ServiceSelection, currency: string): ServiceInput {
  const { service, serviceItems, processingGaps, durationMin, price } = selection;
  return {
    service,
    serviceItems,
    processingGaps,
    durationMin: String(durationMin),
    price: formatMoneyInput(price, currency),
  };
}

export function setServiceFields(form: AppointmentForm, input: Partial<ServiceInput>): void {
  for (const [name, value] of Object.entries(input))
    form.setValue(name as keyof ServiceInput, value, { shouldDirty: true, shouldValidate: true });
}

/** The duration as typed so far, clamped to the valid range, and the processing gaps. */
export function useVisitTiming({ control }: AppointmentForm): Pick<ServiceSelection, 'durationMin' | 'processingGaps'> {
  const [durationText, processingGaps] = useWatch({ control, name: ['durationMin', 'processingGaps'] });
  return { durationMin: clamp(Number(durationText) || 0, MIN_DURATION_MIN, MAX_DURATION_MIN), processingGaps };
}

export function useAppointmentForm(draft: AppointmentDraft): { form: AppointmentForm; save: Action<[]> } {
  const book = useBook();
  const { profile } = useProfile();
  const { id, clientId, localStart, note, repeatWeeks } = draft;
  const initialValues: AppointmentFormInput = {
    ...toServiceInput(draft, profile.currency),
    clientId,
    localStart,
    note,
    repeatWeeks,
    repeatUntil: null,
    scope: 'single',
  };

  return useEditForm({
    schema: createAppointmentFormSchema(profile),
    initialValues,
    onSave: (values, changedValues) =>
      book.write(async (tx) => {
        const startAt = toInstant(values.localStart, tx.timezone);
        if (!id) return addAppointment(tx, { ...values, startAt });
        return updateAppointment(
          tx,
          id,
          { ...changedValues, ...(changedValues.localStart && { startAt }) },
          values.scope,
        );
      }),
  });
}
