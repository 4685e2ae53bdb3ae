import { addService, deleteService, updateService } from '@regulars/book/services/service-menu.ts';
import { DEFAULT_DURATION_MIN } from '@regulars/core/appointments/appointment.ts';
import { createServiceFormSchema, type ServiceFormInput } from '@regulars/core/appointments/service-form.ts';
import type { MenuService } from '@regulars/core/appointments/service-selection.ts';
import { formatMoneyInput } from '@regulars/core/money/money.ts';
import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { DeleteButton } from '../appointments/DeleteButton.tsx';

const DEFAULT_GAP_INPUT = { offsetMin: '30', durationMin: '30' };

function toFormInput(service: MenuService | undefined, currency: string): ServiceFormInput {
  return {
    name: service?.name ?? '',
    durationMin: String(service?.durationMin ?? DEFAULT_DURATION_MIN),
    price: formatMoneyInput(service?.price ?? null, currency),
    processingGap: service?.processingGap
      ? { isEnabled: true, ...mapValues(service.processingGap, String) }
      : { isEnabled: false, ...DEFAULT_GAP_INPUT },
  };
}

export function ServiceFormScreen({ route }: ScreenProps<'ServiceForm'>): ReactElement {
  const book = useBook();
  const { currency } = useProfile().profile;
  const service = route.params?.service;
  const { form, save, closeWithoutSaving } = useEditForm({
    schema: createServiceFormSchema(currency),
    initialValues: toFormInput(service, currency),
    onSave: (values, changedValues) =>
      book.write<unknown>((tx) => (service ? updateService(tx, service.id, changedValues) : addService(tx, values))),
  });
  const { control } = form;
  const hasGap = useWatch({ control, name: 'processingGap.isEnabled' });

  const deleteButton = service && (
    <DeleteButton
      noun="service"
      confirmationMessage="Visits that are already booked keep it."
      command={(tx) => deleteService(tx, service.id)}
      onDeleted={closeWithoutSaving}
    />
  );

  return (
    <Screen
      title={service ? 'Edit service' : 'New service'}
      actions={deleteButton}
      footer={<Button label="Save" onPress={save.run} />}
    >
      <FormTextField control={control} name="name" label="Name" hasNextField autoFocus={!service} />
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="durationMin"
          label="Duration in minutes"
          kind="integer"
          hasNextField
        />
        <FormTextField fill control={control} name="price" label="Price" kind="money" />
      </Row>
      <ListCard>
        <SwitchField
          label="Processing gap"
          hint="While color develops, say. You can book someone else in it."
          value={hasGap}
          onChange={(isEnabled) => form.setValue('processingGap.isEnabled', isEnabled, { shouldDirty: true })}
        />
      </ListCard>
      {hasGap && (
        <Row gap="md" align="flex-start">
          <FormTextField
            fill
            control={control}
            name="processingGap.offsetMin"
            label="Starts after"
            hint="Minutes"
            kind="integer"
          />
          <FormTextField
            fill
            control={control}
            name="processingGap.durationMin"
            label="Lasts"
            hint="Minutes"
            kind="integer"
          />
        </Row>
      )}
    </Screen>
  );
}
