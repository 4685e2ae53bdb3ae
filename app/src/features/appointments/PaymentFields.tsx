import type { FinishVisitFormInput, FinishVisitFormValues } from '@regulars/core/appointments/appointment-form.ts';
import { PAYMENT_METHODS } from '@regulars/core/appointments/appointment.ts';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FieldFrame } from '../../ui/fields/FieldFrame.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { Row } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { PAYMENT_LABELS } from './visit-text.ts';

export function PaymentFields({
  control,
}: {
  control: Control<FinishVisitFormInput, unknown, FinishVisitFormValues>;
}): ReactElement {
  return (
    <>
      <Row gap="md" align="flex-start">
        <FormTextField fill control={control} name="price" label="Price" kind="money" hasNextField />
        <FormTextField fill control={control} name="tip" label="Tip" kind="money" />
      </Row>
      <FieldFrame label="Payment">
        <FormField
          control={control}
          name="paymentMethod"
          render={(field) => (
            <SegmentedControl {...field} label="Payment" options={PAYMENT_METHODS} optionLabels={PAYMENT_LABELS} />
          )}
        />
      </FieldFrame>
    </>
  );
}
