import { combineServices, type MenuService } from '@regulars/core/appointments/service-selection.ts';
import { addMinutes, toInstant } from '@regulars/core/time/local-time.ts';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { TextField } from '../../ui/fields/TextField.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import {
  NO_SERVICES,
  setServiceFields,
  toServiceInput,
  useVisitTiming,
  type AppointmentForm,
} from './use-appointment-form.ts';
import { useVisitFormatter } from './visit-text.ts';

/** A longer menu scrolls sideways, so that it does not push the other fields off the screen. */
const MAX_WRAPPED_CHIP_COUNT = 12;

interface ServiceFieldsProps {
  form: AppointmentForm;
  menu: MenuService[];
}

function ServiceChips({ form, menu }: ServiceFieldsProps): ReactElement {
  const navigation = useAppNavigation();
  const { currency } = useProfile().profile;
  const selectedIds = useWatch({ control: form.control, name: 'serviceItems' }).map(({ serviceId }) => serviceId);

  function toggleService(serviceId: string): void {
    const services = xor(selectedIds, [serviceId]).flatMap(
      (selectedId) => menu.find(({ id }) => id === selectedId) ?? [],
    );
    setServiceFields(form, toServiceInput(services.length > 0 ? combineServices(services) : NO_SERVICES, currency));
  }

  const chips = menu.map(({ id, name }) => (
    <Chip
      key={id}
      role="checkbox"
      label={name}
      isSelected={selectedIds.includes(id)}
      onPress={() => toggleService(id)}
    />
  ));
  if (chips.length > MAX_WRAPPED_CHIP_COUNT) return <ChipScroller>{chips}</ChipScroller>;
  return (
    <Row gap="sm" wrap>
      {chips}
      {chips.length === 0 && (
        <Chip icon="plus" label="Set up your service menu" onPress={() => navigation.navigate('ServiceMenu')} />
      )}
    </Row>
  );
}

function ProcessingHint({ form }: { form: AppointmentForm }): ReactElement | null {
  const { timezone } = useProfile().profile;
  const { formatTimeRange } = useVisitFormatter();
  const timing = useVisitTiming(form);
  const startAt = toInstant(useWatch({ control: form.control, name: 'localStart' }), timezone);
  const timeRanges = timing.processingGaps
    .filter((gap) => gap.offsetMin + gap.durationMin <= timing.durationMin)
    .map((gap) => formatTimeRange({ startAt: addMinutes(startAt, gap.offsetMin), durationMin: gap.durationMin }));
  if (timeRanges.length === 0) return null;
  return (
    <Text variant="caption" color="softText">
      Processing: you’re free {timeRanges.join(' and ')}
    </Text>
  );
}

export function ServiceFields({ form, menu }: ServiceFieldsProps): ReactElement {
  const { control } = form;

  return (
    <>
      <Column gap="sm">
        <FormField
          control={control}
          name="service"
          render={(field) => (
            <TextField
              {...field}
              label="Service"
              placeholder="Choose below, or type one"
              onChange={(service) => setServiceFields(form, { service, serviceItems: [], processingGaps: [] })}
            />
          )}
        />
        <ServiceChips form={form} menu={menu} />
        <ProcessingHint form={form} />
      </Column>
      <Row gap="md" align="flex-start">
        <FormTextField fill control={control} name="durationMin" label="Duration in minutes" kind="integer" />
        <FormTextField fill control={control} name="price" label="Price" kind="money" />
      </Row>
    </>
  );
}
