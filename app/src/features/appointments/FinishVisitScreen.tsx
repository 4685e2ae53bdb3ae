import { finishVisit } from '@regulars/book/appointments/finish-visit.ts';
import type { VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import {
  createFinishVisitFormSchema,
  type FinishVisitFormInput,
} from '@regulars/core/appointments/appointment-form.ts';
import { formatMoneyInput } from '@regulars/core/money/money.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { FieldFrame } from '../../ui/fields/FieldFrame.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { VisitPhotos } from '../photos/VisitPhotos.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { BookAgainField } from './BookAgainField.tsx';
import { FormulaField } from './FormulaField.tsx';
import { PaymentFields } from './PaymentFields.tsx';
import { formatVisitClient, joinDetails } from './visit-text.ts';

function FinishVisitForm({ details }: { details: VisitDetails }): ReactElement {
  const book = useBook();
  const { profile } = useProfile();
  const { appointment, client, lastFormula } = details;
  // Read once, so that saving does not relabel the screen during its exit animation.
  const [isDone] = useState(appointment.status === 'done');
  const initialValues: FinishVisitFormInput = {
    price: formatMoneyInput(appointment.price, profile.currency),
    tip: formatMoneyInput(appointment.tip, profile.currency),
    paymentMethod: appointment.paymentMethod,
    formula: appointment.formula,
    nextStart: null,
    supply: '',
  };
  const { form, save } = useEditForm({
    schema: createFinishVisitFormSchema(profile),
    initialValues,
    onSave: (_values, changedValues) => book.write((tx) => finishVisit(tx, appointment.id, changedValues)),
  });
  const { control } = form;

  return (
    <Screen
      title={isDone ? 'Payment & formula' : 'Finish visit'}
      subtitle={joinDetails(formatVisitClient(client), appointment.service)}
      footer={<Button label={isDone ? 'Save' : 'Finish visit'} isPending={save.isPending} onPress={save.run} />}
    >
      {client?.alert ? <Notice message={client.alert} /> : null}
      <PaymentFields control={control} />
      {client && (
        <>
          <FormField
            control={control}
            name="nextStart"
            render={(field) => <BookAgainField {...field} details={details} />}
          />
          <FormField
            control={control}
            name="formula"
            render={(field) => <FormulaField {...field} label="Formula" lastFormula={lastFormula} />}
          />
          <FieldFrame label="Photos">
            <VisitPhotos canAdd clientId={client.id} appointmentId={appointment.id} />
          </FieldFrame>
        </>
      )}
      <FormTextField
        control={control}
        name="supply"
        label="Add to shopping list"
        placeholder="Running low on anything?"
      />
    </Screen>
  );
}

export function FinishVisitScreen({ route }: ScreenProps<'FinishVisit'>): ReactElement {
  return (
    <WithRecord
      isForm
      kind="visit"
      id={route.params.appointmentId}
      render={(details) => <FinishVisitForm details={details} />}
    />
  );
}
